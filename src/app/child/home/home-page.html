@let lead = agenda().lead;
@let task = lead.state === 'start' ? lead.offer.run.queue[0] : undefined;
<main class="screen" [attr.data-tint]="agenda().tint">
  <div class="bar">
    <app-turn-avatar [child]="child()" />
    <p class="name">
      <bdi>{{ child().name }}</bdi>
    </p>
    <app-star-total [childId]="child().id" />
    <app-grown-up-lock [marked]="glance().waitsForGrownUp" />
  </div>

  <div class="spread">
    <div class="scene">
      @if (task) {
        <app-cue [look]="lookOf(task, task.step)" [buddy]="walking() ? null : buddy()" pose="wait">
          @let left = glance().timerLeft;
          @if (left !== null) {
            <app-timer-ring
              role="img"
              [attr.aria-label]="left ? t('Timer running') : t('Time’s up')"
              [left]="left"
            />
            @if (isOlder()) {
              <span class="digits" role="timer">{{ digitsOf(task) }}</span>
            }
          }
        </app-cue>
      } @else if (buddy(); as buddy) {
        <div class="stage" [class.waiting]="lead.state === 'later'">
          @if (lead.state === 'later') {
            <app-wait-sky [offer]="lead.offer" />
          }
          <app-buddy
            [buddy]="buddy"
            [pose]="lead.state === 'done' ? 'cheer' : lead.state === 'later' ? 'rest' : 'wait'"
          />
          @if (lead.state === 'done') {
            <app-icon class="medal" name="star" />
          }
        </div>
      } @else if (lead.state === 'later') {
        <app-cue [look]="lead.offer.routine" [buddy]="null" pose="rest">
          <app-timer-ring [left]="1 - waitFor(lead.offer).share" />
        </app-cue>
      } @else {
        <div class="stage"><app-icon class="sign" [name]="lead.offer ? 'done' : 'list'" /></div>
      }
      @if (walking(); as key) {
        <app-time-path [child]="child()" [key]="key" />
      }
      <app-jar-button [child]="child()" />
    </div>

    <div class="panel" [class.starting]="lead.state === 'start'" [class.crowded]="others().length > 2">
      @if (lead.offer; as offer) {
        <div>
          <h1 class="routine">
            <app-picture [look]="offer.routine" /><bdi>{{
              lead.state === 'later' ? describeStart(offer) : offer.routine.name
            }}</bdi>
          </h1>
          <p class="title" [appFittedText]="title()">{{ title() }}</p>
        </div>
        @if (lead.state === 'start') {
          <button type="button" class="big" (click)="start(offer)">
            <app-icon name="play" />{{ t('Start') }}
          </button>
        }
      } @else {
        <h1 class="bubble raised">{{ describeNoRoutine(isOlder()) }}</h1>
      }

      <div class="tiles">
        <div class="places">
          <button type="button" class="tile raised" appLeadsTo="garden">
            <app-garden-thumbnail [childId]="child().id" />{{ t('Garden') }}
          </button>
          <button type="button" class="tile raised" appLeadsTo="calm">
            <app-calm-icon />{{ t('Calm Corner') }}
          </button>
        </div>
        @if (others().length > 0) {
          <ul [attr.aria-label]="t('Other routines')">
            @for (other of others(); track other.routineId + other.day) {
              <li [class.typed-name]="!other.routine.nameKey">
                @let name = other.routine.name;
                @if (other.state === 'done') {
                  <p class="tile finished">
                    <span class="badged" role="img" [attr.aria-label]="isOlder() ? t('Finished') : name"
                      ><app-picture [look]="other.routine" /><app-icon name="done"
                    /></span>
                    <bdi>{{ isOlder() ? name : t('All done') }}</bdi>
                  </p>
                } @else {
                  @let open = other.state === 'open';
                  <button
                    type="button"
                    class="tile other"
                    [class.resting]="!open"
                    [attr.aria-label]="labelOfOther(other, isOlder())"
                    (click)="open ? start(other) : explain(other)"
                  >
                    <span class="badged"
                      ><app-picture [look]="other.routine" /><app-icon
                        [name]="open ? 'play' : isOlder() ? 'clock' : 'sleep'"
                    /></span>
                    <bdi>{{ name }}</bdi>
                  </button>
                }
              </li>
            }
          </ul>
        }
      </div>
    </div>
  </div>
  <div role="status">
    @if (kindWord(); as words) {
      <p class="bubble kind raised">{{ words }}</p>
    }
  </div>
</main>
