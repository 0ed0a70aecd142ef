<ion-list inset lines="full">
  <ion-reorder-group [disabled]="false" (ionReorderEnd)="drop($event.detail)">
    @for (task of tasks(); track task.id) {
      <ion-item>
        <ion-reorder slot="start" />
        <button type="button" class="task" (click)="opened.emit(task.id)">
          <app-picture class="thumb" [look]="task" />
          <span
            ><bdi>{{ task.title }}</bdi> <small>{{ view.describeTask(task) }}</small></span
          >
        </button>
        <button
          #up
          type="button"
          class="icon-button"
          [attr.aria-label]="'Move ' + task.title + ' up'"
          [attr.aria-disabled]="$first"
          (click)="nudge($index, $index - 1, up)"
        >
          <app-icon name="up" />
        </button>
        <button
          #down
          type="button"
          class="icon-button"
          [attr.aria-label]="'Move ' + task.title + ' down'"
          [attr.aria-disabled]="$last"
          (click)="nudge($index, $index + 1, down)"
        >
          <app-icon name="down" />
        </button>
      </ion-item>
    }
  </ion-reorder-group>
</ion-list>
<p class="unseen" role="status">{{ announcement() }}</p>
