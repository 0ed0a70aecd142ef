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
      <button
        #up
        type="button"
        class="icon-button"
        [attr.aria-label]="t('Move {title} up', { title: task.title })"
        [attr.aria-disabled]="$first"
        (click)="nudge($index, $index - 1, up)"
      >
        <app-icon name="up" />
      </button>
      <button
        #down
        type="button"
        class="icon-button"
        [attr.aria-label]="t('Move {title} down', { title: task.title })"
        [attr.aria-disabled]="$last"
        (click)="nudge($index, $index + 1, down)"
      >
        <app-icon name="down" />
      </button>
    </div>
  }
</ion-reorder-group>
<p class="unseen" role="status">{{ announcement() }}</p>
