@if (shown(); as shown) {
  @let firstDone = shown.firstDoneAt !== null;
  @let now = firstDone ? shown.second : shown.first;
  <main class="screen" [attr.data-tint]="tint()">
    <div class="bar">
      <app-turn-avatar [child]="child()" />
      @if (canRead()) {
        <button type="button" class="round raised" [attr.aria-label]="t('Read aloud')" (click)="readAloud()">
          <app-icon name="speaker" />
        </button>
      }
      <button type="button" class="round raised" [attr.aria-label]="t('Calm Corner')" appLeadsTo="../calm">
        <app-calm-icon />
      </button>
      <app-grown-up-lock [marked]="glance().waitsForGrownUp" />
    </div>
    <div class="spread">
      <div class="stage">
        <div class="pair" [class.later]="firstDone">
          <div class="first plate" role="img" [attr.aria-label]="firstDone ? t('Done') : t('First')">
            <app-picture [look]="shown.first" />
            @if (firstDone) {
              <app-icon name="done" />
            }
          </div>
          <app-icon class="arrow" name="next" />
          <div class="second plate" role="img" [attr.aria-label]="t('Then')">
            <app-picture [look]="shown.second" />
          </div>
        </div>
      </div>
      <div class="panel">
        <div>
          @let title = captionOf(now);
          @let when = firstDone ? t('Now') : t('First');
          <h1>
            <span [class.when]="title">{{ when }}</span>&ngsp;<span dir="auto">{{ title }}</span>
          </h1>
          @if (!firstDone && captionOf(shown.second); as title) {
            <p>{{ t('Then: {title}', { title }) }}</p>
          }
        </div>
        <button
          type="button"
          class="big"
          [class.onward]="firstDone"
          (click)="firstDone ? end() : finishFirst()"
        >
          @if (!firstDone) {
            <app-icon name="done" />{{ t('Done') }}
          } @else if (returnsToRun()) {
            <app-icon name="next" />{{ t('Carry on') }}
          } @else {
            <app-icon name="home" />{{ t('Back home') }}
          }
        </button>
      </div>
    </div>
  </main>
}
