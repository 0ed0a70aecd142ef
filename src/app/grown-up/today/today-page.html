<app-page-header
  [heading]="t('Today')"
  [about]="child?.name"
  [backTo]="homeUrl"
  [problem]="saving.problem()"
/>

<ion-content>
  @for (entry of entries(); track entry.routine.routineId) {
    @let name = entry.routine.name;
    <section class="card" [attr.aria-label]="name">
      <div class="row">
        <img class="thumb" [src]="art.picture(entry.routine.picture)" alt="" />
        <div>
          <h2>{{ name }}</h2>
          <p>{{ entry.summary }}</p>
        </div>
        @if (entry.action; as action) {
          <button
            type="button"
            class="text-button pill"
            [attr.aria-label]="t('{action}: {what}', { action: t(labels[action]), what: name })"
            (click)="correctRoutine(entry)"
          >
            {{ t(labels[action]) }}
          </button>
        }
      </div>
      @if (entry.offered || entry.run.closed.length > 0) {
        <ul>
          @for (row of entry.tasks; track row.id) {
            <li class="row" [class]="row.state">
              <span class="mark"><app-icon [name]="row.state === 'letGo' ? 'minus' : 'done'" /></span>
              <div>
                <bdi>{{ row.title }}</bdi>
                <p>{{ row.story }}</p>
              </div>
              @if (row.action; as action) {
                <button
                  type="button"
                  class="text-button"
                  [attr.aria-label]="t('{action}: {what}', { action: t(labels[action]), what: row.title })"
                  (click)="correctTask(entry, row)"
                >
                  {{ t(labels[action]) }}
                </button>
              }
            </li>
          }
        </ul>
      }
    </section>
  } @empty {
    <p class="note">{{ t('Nothing is planned. Add tasks under Routines.') }}</p>
  }
  <p class="note">
    {{
      t(
        'Start now opens a routine whatever the time. Do again earns no second star, and takes none back. Not today lets a task go, with no mark against your child.'
      )
    }}
  </p>
</ion-content>
