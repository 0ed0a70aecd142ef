@let lead = agenda().lead;
<main class="screen" [attr.data-tint]="agenda().tint">
  <div class="bar">
    <app-turn-avatar [child]="child()" />
    <p class="name">
      <bdi>{{ child().name }}</bdi>
    </p>
    <app-star-total [childId]="child().id" />
    <app-grown-up-lock />
  </div>

  <div class="spread">
    @if (lead.state === 'start' && lead.offer.task) {
      <app-cue [picture]="art.picture(lead.offer.task.picture)" [buddy]="child().buddy" pose="wait" />
    } @else {
      <div class="stage">
        <app-buddy
          [buddy]="child().buddy"
          [pose]="lead.state === 'done' ? 'cheer' : lead.state === 'later' ? 'rest' : 'wait'"
        />
        @if (lead.state === 'done') {
          <app-icon class="medal" name="star" />
        }
      </div>
    }

    <div class="panel" [class.starting]="lead.state === 'start'">
      @if (lead.offer; as offer) {
        <div>
          <h1 class="routine">
            <img [src]="art.routine(offer.kind)" alt="" />{{ names[offer.kind] }}
            {{ lead.state === 'later' ? lead.when : '' }}
          </h1>
          @let title = lead.state === 'later' ? 'Later' : (offer.task?.title ?? 'All done');
          <p class="title" [appFittedText]="title">{{ title }}</p>
        </div>
        @if (lead.state === 'start') {
          <button type="button" class="big" (click)="start(offer)"><app-icon name="play" />Start</button>
        }
      } @else {
        <h1 class="bubble raised">No routine yet — ask a grown-up</h1>
      }

      <div class="tiles">
        <div class="places">
          <button type="button" class="tile raised" routerLink="garden">
            <app-garden-thumbnail [garden]="garden()" />Garden
          </button>
          <button type="button" class="tile raised" routerLink="calm"><app-calm-icon />Calm Corner</button>
        </div>
        @if (agenda().others.length > 0) {
          <ul aria-label="Other routines">
            @for (other of agenda().others; track other.kind + other.day) {
              <li>
                @if (other.task) {
                  <button
                    type="button"
                    class="tile other"
                    [attr.aria-label]="'Start ' + names[other.kind]"
                    [attr.aria-disabled]="!settled()"
                    (click)="settled() && start(other)"
                  >
                    <span class="badged"
                      ><img [src]="art.routine(other.kind)" alt="" /><app-icon name="play"
                    /></span>
                    {{ names[other.kind] }}
                  </button>
                } @else {
                  <p class="tile finished">
                    <span class="badged"
                      ><img [src]="art.routine(other.kind)" [alt]="names[other.kind]" /><app-icon name="done"
                    /></span>
                    All done
                  </p>
                }
              </li>
            }
          </ul>
        }
      </div>
    </div>
  </div>

  @if (saving.problem()) {
    <app-save-notice />
  }
</main>
