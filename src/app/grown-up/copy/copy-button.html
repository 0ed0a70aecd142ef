@if (targets().length > 0) {
  <button #opener type="button" class="opener" [attr.aria-expanded]="open()" (click)="toggle()">
    {{ t('Copy to another child') }}
  </button>
  @if (open()) {
    <p class="problem" role="alert">{{ saving.problem() }}</p>
    <ul class="card">
      @for (target of targets(); track target.child.id) {
        @let child = target.child;
        @let hasChoice = !task() && target.count > 0;
        <li>
          <app-avatar class="thumb" [child]="child" />
          <p>
            <bdi>{{ child.name }}</bdi>&ngsp;
            <small [id]="idPrefix() + child.id">
              @if (target.namesake; as namesake) {
                {{ t('{routine} already has “{title}”', { routine: name(), title: namesake.title }) }}
              } @else if (target.isNew) {
                {{ t('Gets {routine} as a new routine, with the same days and times.', { routine: name() }) }}
              } @else {
                {{ describeTarget(name(), target.count, hasChoice) }}
              }
              @for (warning of target.warnings; track warning) {
                <span>{{ warning }}</span>
              }
            </small>
          </p>
          <div>
            @if (hasChoice) {
              <button
                type="button"
                [attr.aria-label]="t('Replace {name}’s tasks', { name: child.name })"
                [attr.aria-describedby]="idPrefix() + child.id"
                (click)="copy(child, 'replace', target.count)"
              >
                {{ t('Replace') }}
              </button>
            }
            @if (target.namesake) {
              <button
                type="button"
                class="filled"
                [attr.aria-label]="t('Replace {name}’s task', { name: child.name })"
                [attr.aria-describedby]="idPrefix() + child.id"
                (click)="copy(child, 'replace', 1)"
              >
                {{ t('Replace') }}
              </button>
            } @else {
              <button
                type="button"
                class="filled"
                [attr.aria-label]="
                  target.count > 0
                    ? t('Add to {name}', { name: child.name })
                    : t('Copy to {name}', { name: child.name })
                "
                (click)="copy(child, 'add')"
              >
                {{ target.count > 0 ? t('Add') : t('Copy') }}
              </button>
            }
          </div>
        </li>
      }
    </ul>
    <p class="note">
      {{
        task()
          ? t('The task is copied as it is on this page, with its photos and voice-overs.')
          : t('Photos and voice-overs come along. So do the days and times, unless you add to other tasks.')
      }}
      {{ t('Changing one afterwards leaves the other as it is.') }}
    </p>
  }
}
