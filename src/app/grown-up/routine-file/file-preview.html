<div class="card heading">
  <img class="thumb" alt="" [class.photo]="routine().photo" [src]="urlOf(routine())" />
  <div>
    <h2>
      <bdi>{{ routine().name }}</bdi>
    </h2>
    <p><app-routine-facts [facts]="facts()" /></p>
    @if (media(); as media) {
      <p>{{ media }}</p>
    }
  </div>
</div>
<div class="rows" role="list" [attr.aria-label]="t('Tasks')">
  @for (task of routine().tasks; track $index) {
    <div role="listitem">
      <img class="thumb" alt="" loading="lazy" [class.photo]="task.photo" [src]="urlOf(task)" />
      <span>
        <bdi>{{ task.title }}</bdi> <small>{{ describeTask(task) }}</small>
        @for (step of task.steps; track $index) {
          @let look = lookOf(task, $index);
          <small class="step"
            ><img alt="" loading="lazy" [class.photo]="look.photo" [src]="urlOf(look)" /><bdi>{{
              step.text
            }}</bdi></small
          >
        }
      </span>
    </div>
  }
</div>
