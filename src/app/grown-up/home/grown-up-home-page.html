<app-page-header heading="Grown-ups" [problem]="saving.problem()">
  <ion-button color="primary" (click)="open(view.home + '/settings')">Settings</ion-button>
</app-page-header>

<ion-content>
  @for (child of children(); track child.id) {
    @let slots = routines.of(child.id);
    <section [attr.aria-label]="child.name">
      <ion-list inset>
        <ion-item button detail lines="full" (click)="open(view.home + '/child/' + child.id)">
          <img class="thumb avatar" [src]="view.art.avatar(child.avatar)" alt="" />
          <ion-label>
            <h2>
              <bdi>{{ child.name }}</bdi>
            </h2>
            <p>Edit name, avatar and buddy</p>
          </ion-label>
        </ion-item>
        @for (routine of slots; track routine.kind) {
          <ion-item button detail lines="full" (click)="open(view.routineUrl(routine))">
            <img class="thumb" [src]="view.art.routine(routine.kind)" alt="" />
            <ion-label>
              {{ view.names[routine.kind] }}
              <p class="facts">
                @for (fact of view.describeRoutine(routine); track fact) {
                  <span>{{ $last ? fact : fact + ' ·' }}</span>
                }
              </p>
            </ion-label>
          </ion-item>
        }
      </ion-list>
      @if (slots.some(view.isEmpty)) {
        <ion-button expand="block" fill="outline" (click)="addStarters(child.id)"
          >Add starter routines</ion-button
        >
        <p class="note">Fills the empty routines with everyday tasks, which you can change.</p>
      }
    </section>
  }

  <p class="problem" role="alert">{{ limitProblem() }}</p>
  <ion-button expand="block" fill="clear" (click)="addChild()"><app-icon name="plus" />Add child</ion-button>
</ion-content>

<ion-footer class="ion-no-border">
  <ion-button expand="block" (click)="backToChildMode()">Back to child mode</ion-button>
</ion-footer>
