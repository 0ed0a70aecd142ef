<ion-reorder-group class="rows" [disabled]="false" (ionReorderEnd)="drop($event.detail)">
  @for (task of tasks(); track task.id) {
    <div>
      <ion-reorder><app-icon name="grip" /></ion-reorder>
      <button type="button" class="task" (click)="opened.emit(task.id)">
        <app-picture class="thumb" [look]="task" />
        <span
          ><bdi>{{ task.title }}</bdi> <small>{{ describeTask(task, weekdays()) }}</small></span
        >
      </button>
      <app-move-buttons
        [position]="$index"
        [count]="$count"
        [upLabel]="t('Move {title} up', { title: task.title })"
        [downLabel]="t('Move {title} down', { title: task.title })"
        (moved)="move($index, $event)"
      />
    </div>
  }
</ion-reorder-group>
<p class="unseen" role="status">{{ announcement() }}</p>
