@if (targets().length > 0) {
  <button type="button" class="opener" [attr.aria-expanded]="open()" (click)="toggle()">
    {{ t('Copy to another child') }}
  </button>
  @if (open()) {
    <p class="problem" role="alert">{{ saving.problem() }}</p>
    <ul class="card">
      @for (target of targets(); track target.child.id) {
        @let child = target.child;
        <li>
          <app-avatar class="thumb" [child]="child" />
          <p>
            <bdi>{{ child.name }}</bdi>&ngsp;
            <small>{{
              t('{routine} has {count, plural, =0 {no tasks yet} one {# task} other {# tasks}}', {
                routine: name(),
                count: target.count,
              })
            }}</small>
          </p>
          <div>
            @if (target.count > 0) {
              <button
                type="button"
                [attr.aria-label]="t('Replace {name}’s tasks', { name: child.name })"
                (click)="copy(child, 'replace')"
              >
                {{ t('Replace') }}
              </button>
            }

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
          </div>
        </li>
      }
    </ul>
    <p class="note">
      {{
        taskId()
          ? t('The task is copied as it was last saved, with its photos and voice-overs.')
          : t('Photos and voice-overs come along. So do the days and times, unless you add to other tasks.')
      }}
      {{ t('Changing one afterwards leaves the other as it is.') }}
    </p>
  }
}
