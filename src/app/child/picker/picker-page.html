<main class="screen" [attr.data-tint]="tint()">
  <div class="bar">
    <h1>{{ t('Whose turn is it?') }}</h1>
    <app-grown-up-lock [marked]="needsGrownUp()" />
  </div>
  <div class="stage">
    <ul [style]="grid()" [class.scenic]="hasScenery()">
      @for (tile of tiles(); track tile.child.id) {
        <li [class.older]="tile.child.isOlder">
          <button
            type="button"
            class="raised"
            [attr.aria-label]="tile.child.name"
            [attr.aria-describedby]="tile.progress && 'progress-' + $index"
            [appLeadsTo]="childUrl(tile.child.id)"
          >
            <span class="picture">
              @if (hasScenery() && !tile.child.isOlder) {
                <app-buddy [buddy]="tile.child.buddy" />
                @if (isDrawn()) {
                  <img [src]="art.garden(tile.plant)" alt="" />
                }
              }
              <app-ringed-avatar [child]="tile.child" [timerLeft]="tile.timerLeft" />
            </span>
            <span class="name" dir="auto">{{ tile.child.name }}</span>
            @if (tile.progress; as progress) {
              <app-dots
                counts="tasks"
                [id]="'progress-' + $index"
                [done]="progress.done"
                [total]="progress.total"
              />
            }
          </button>
        </li>
      }
    </ul>
  </div>
</main>
