@let name = nameInHistory(entry().routine);
@let isFolded = folded() && !isUnfolded() && entry().tasks.length > 0;
<section class="card" [attr.aria-label]="name" [attr.tabindex]="isRecord() ? 0 : null">
  <div class="row">
    <app-picture class="thumb" [look]="entry().routine" />
    <div>
      <h2>
        <bdi>{{ name }}</bdi>
      </h2>
      <p>{{ entry().summary }}</p>
    </div>
    @if (actions()[0]; as action) {
      <button
        type="button"
        class="text-button pill"
        [attr.aria-label]="nameOf(action, name)"
        (click)="chosen.emit(action)"
      >
        {{ t(labels[action]) }}
      </button>
    }
  </div>
  @if (entry().tasks.length > 0 && !isFolded) {
    <ul>
      @for (row of entry().tasks; track row.id) {
        <li class="row" [class]="row.state">
          <button
            type="button"
            class="tick"
            role="checkbox"
            [attr.aria-checked]="row.state === 'done'"
            [attr.aria-label]="nameOf('weDidThis', row.title)"
            [disabled]="!row.tick"
            (click)="ticked.emit(row)"
          >
            <span class="mark"><app-icon [name]="row.state === 'letGo' ? 'minus' : 'done'" /></span>
          </button>
          <div>
            <bdi>{{ row.title }}</bdi>
            <p>{{ row.story }}</p>
          </div>
          @if (row.action; as action) {
            <button
              type="button"
              class="text-button"
              [attr.aria-label]="nameOf(action, row.title)"
              (click)="taskChosen.emit(row)"
            >
              {{ t(labels[action]) }}
            </button>
          }
        </li>
      }
    </ul>
  }
  <div class="more">
    @if (folded() && entry().tasks.length > 0) {
      <button
        type="button"
        class="text-button fold"
        [attr.aria-label]="nameOf('tasks', name)"
        [attr.aria-expanded]="!isFolded"
        (click)="isUnfolded.set(isFolded)"
      >
        {{ t(labels.tasks) }}<app-icon [name]="isFolded ? 'down' : 'up'" />
      </button>
    }
    @if (actions()[1]; as action) {
      <button
        type="button"
        class="text-button"
        [attr.aria-label]="nameOf(action, name)"
        (click)="chosen.emit(action)"
      >
        {{ t(labels[action]) }}
      </button>
    }
    @if (entry().markable.length > 0 && !(isFolded && isEarly())) {
      <button
        type="button"
        class="text-button"
        [attr.aria-label]="nameOf('weDidThis', name)"
        (click)="ticked.emit(undefined)"
      >
        {{ t(labels.weDidThis) }}
      </button>
    }
  </div>
</section>
