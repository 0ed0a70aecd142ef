@if (jar(); as jar) {
  <main class="screen" [attr.data-tint]="tint()">
    <div class="spread">
      <div class="stage"><app-jar [jar]="jar" /></div>
      <div class="panel">
        <div class="words" aria-live="polite">
          @let title = jar.goal?.title ?? describeLevel(jar, child().isOlder);
          <h1 [appFittedText]="title">{{ title }}</h1>
          @if (jar.goal) {
            <p>{{ describeLevel(jar, child().isOlder) }}</p>
          }
        </div>
        @if (jar.choices.length > 1) {
          <div class="goals" role="group" [attr.aria-label]="t('Rewards')">
            @for (reward of shown(); track reward.id) {
              @let colour = lookAlikeColour(reward, jar.choices);
              <button
                type="button"
                class="raised"
                [class.alike]="colour"
                [style.background]="colour"
                [attr.aria-label]="reward.title"
                [attr.aria-pressed]="reward.id === jar.goal?.id"
                (click)="pick(reward)"
              >
                <app-picture [look]="reward" />
                @if (colour) {
                  <bdi>{{ reward.title }}</bdi>
                }
              </button>
            }
            @if (pages().length > 1) {
              <button type="button" class="more" [attr.aria-label]="t('More rewards')" (click)="showMore()">
                <app-icon name="next" />
              </button>
            }
          </div>
        }
        <button type="button" class="big" (click)="goHome()">
          <app-icon name="home" />{{ t('Back home') }}
        </button>
      </div>
    </div>
  </main>
}
