@if (targets().length > 0) {
  <button type="button" class="opener" [attr.aria-expanded]="open()" (click)="toggle()">
    Copy to another child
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
            <small
              >{{ name() }} has {{ target.count > 0 ? countOf(target.count, 'task') : 'no tasks yet' }}</small
            >
          </p>
          <div>
            @if (target.count > 0) {
              <button
                type="button"
                [attr.aria-label]="'Replace ' + child.name + '’s tasks'"
                (click)="copy(child, 'replace')"
              >
                Replace
              </button>
            }
            @let verb = target.count > 0 ? 'Add' : 'Copy';
            <button
              type="button"
              class="filled"
              [attr.aria-label]="verb + ' to ' + child.name"
              (click)="copy(child, 'add')"
            >
              {{ verb }}
            </button>
          </div>
        </li>
      }
    </ul>
    <p class="note">
      {{
        taskId()
          ? 'The task is copied as it was last saved, with its photos and voice-overs.'
          : 'Photos and voice-overs come along. So do the days and times, unless you add to other tasks.'
      }}
      Changing one afterwards leaves the other as it is.
    </p>
  }
}
