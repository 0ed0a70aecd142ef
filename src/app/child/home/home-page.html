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
        <app-cue [look]="lookOf(task, task.step)" [buddy]="walking() ? null : child().buddy" pose="wait">
          @let left = glance().timerLeft;
          @if (left !== null) {
            <app-timer-ring
              role="img"
              [attr.aria-label]="left ? t('Timer running') : t('Time’s up')"
              [left]="left"
            />
          }
        </app-cue>
      } @else {
        <div class="stage" [class.waiting]="lead.state === 'later'">
          @if (lead.state === 'later') {
            <app-wait-sky [offer]="lead.offer" />
          }
          <app-buddy
            [buddy]="child().buddy"
            [pose]="lead.state === 'done' ? 'cheer' : lead.state === 'later' ? 'rest' : 'wait'"
          />
          @if (lead.state === 'done') {
            <app-icon class="medal" name="star" />
          }
        </div>
      }
      @if (walking(); as key) {
        <app-time-path [child]="child()" [key]="key" />
      }
      <app-jar-button [child]="child()" />
    </div>

    <div class="panel" [class.starting]="lead.state === 'start'">
      @if (lead.offer; as offer) {
        <div>
          <h1 class="routine">
            <app-picture [look]="offer.routine" />{{
              lead.state === 'later' ? describeStart(offer) : offer.routine.name
            }}
          </h1>
          @let title = lead.state === 'later' ? t('Later') : (task?.title ?? t('All done'));
          <p class="title" [appFittedText]="title">{{ title }}</p>
        </div>
        @if (lead.state === 'start') {
          <button type="button" class="big" (click)="start(offer)">
            <app-icon name="play" />{{ t('Start') }}
          </button>
        }
      } @else {
        <h1 class="bubble raised">{{ t(noRoutine) }}</h1>
      }

      <div class="tiles">
        <div class="places">
          <button type="button" class="tile raised" routerLink="garden">
            <app-garden-thumbnail [childId]="child().id" />{{ t('Garden') }}
          </button>
          <button type="button" class="tile raised" routerLink="calm">
            <app-calm-icon />{{ t('Calm Corner') }}
          </button>
        </div>
        @if (others().length > 0) {
          <ul [attr.aria-label]="t('Other routines')">
            @for (other of others(); track other.routineId + other.day) {
              <li>
                @let name = other.routine.name;
                @if (other.state === 'done') {
                  <p class="tile finished">
                    <span class="badged"
                      ><app-picture role="img" [attr.aria-label]="name" [look]="other.routine" /><app-icon
                        name="done"
                    /></span>
                    {{ t('All done') }}
                  </p>
                } @else {
                  @let open = other.state === 'open';
                  <button
                    type="button"
                    class="tile other"
                    [class.resting]="!open"
                    [attr.aria-label]="open ? t('Start {name}', { name }) : t('{name} is resting', { name })"
                    (click)="open ? start(other) : explain(other)"
                  >
                    <span class="badged"
                      ><app-picture [look]="other.routine" /><app-icon [name]="open ? 'play' : 'sleep'"
                    /></span>
                    {{ name }}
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
