<app-page-header [heading]="t('Grown-ups')" [problem]="saving.problem()">
  <ion-button color="primary" [appOpens]="settingsUrl">{{ t('Settings') }}</ion-button>
</app-page-header>

<ion-content>
  <nav [attr.aria-label]="t('Grown-up pages')">
    @for (place of places; track place.name) {
      <button type="button" [appOpens]="place.url">
        <app-icon [name]="place.icon" />{{ t(place.name) }}
      </button>
    }
  </nav>

  <app-home-notice>
    @for (child of children(); track child.id) {
      <section [attr.aria-label]="child.name">
        <app-child-card [brief]="children().length > 2" [child]="child" [today]="today.of(child.id)" />
        @if (routines.of(child.id).some(canTakeStarters)) {
          <ion-button expand="block" fill="outline" (click)="addStarters(child.id)">{{
            t('Add starter routines')
          }}</ion-button>
          <p class="note">{{ t('Fills the empty routines with everyday tasks, which you can change.') }}</p>
        }
      </section>
    }

    <p class="problem" role="alert">{{ limitProblem() }}</p>
    <ion-button expand="block" fill="clear" (click)="addChild()"
      ><app-icon name="plus" />{{ t('Add child') }}</ion-button
    >
  </app-home-notice>
</ion-content>

<ion-footer class="ion-no-border">
  <ion-button expand="block" (click)="backToChildMode()">{{ t('Back to child mode') }}</ion-button>
</ion-footer>
