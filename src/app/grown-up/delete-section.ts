import {
  afterRenderEffect,
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { componentOnReady } from '@ionic/core/components';
import { deleteWordProblem } from '../../models/text';
import { t } from '../../models/words';
import { Autofocus } from './autofocus';
import { obeys, problemOf } from './editing/form-rules';
import { focusOn } from './focus-mover';

/** Erasing history takes a typed word, which a child who got past the gate cannot stumble on. */
@Component({
  selector: 'app-delete-section',
  imports: [ReactiveFormsModule, Autofocus, IonButton, IonInput, IonItem, IonList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (asking()) {
      <h2 class="section">{{ action() }}</h2>
      <p class="note"><ng-content /> {{ t('This cannot be undone.') }}</p>
      <form (submit)="confirm(); $event.preventDefault()">
        <ion-list inset lines="none">
          <ion-item>
            <ion-input
              appAutofocus
              [label]="t('Type {word}', { word: t('DELETE') })"
              labelPlacement="stacked"
              autocapitalize="characters"
              autocomplete="off"
              enterkeyhint="done"
              [formControl]="word"
              [errorText]="problemOf(word)"
            />
          </ion-item>
        </ion-list>
      </form>
      <div>
        <ion-button fill="clear" (click)="cancel()">{{ t('Cancel') }}</ion-button>
        <ion-button color="danger" (click)="confirm()">{{ action() }}</ion-button>
      </div>
    } @else {
      <div>
        @if (prominent()) {
          <ion-button #opener (click)="asking.set(true)">{{ action() }}</ion-button>
        } @else {
          <ion-button #opener fill="clear" color="danger" (click)="asking.set(true)">{{
            action()
          }}</ion-button>
        }
      </div>
    }
  `,
  styles: `
    div {
      display: flex;
      flex-wrap: wrap;
      margin: 12px 16px;
    }

    ion-button {
      flex: auto;
    }
  `,
})
export class DeleteSection {
  readonly action = input.required<string>();
  /** For when it is the page's main action. */
  readonly prominent = input(false, {
    transform: booleanAttribute,
  });
  readonly confirmed = output();
  protected readonly t = t;
  protected readonly asking = signal(false);
  protected readonly word = new FormControl('', obeys(deleteWordProblem));
  protected readonly problemOf = problemOf;

  private readonly opener = viewChild<unknown, ElementRef<HTMLElement>>('opener', { read: ElementRef });
  private wasCancelled = false;

  constructor() {
    afterRenderEffect(() => {
      const opener = this.opener()?.nativeElement;
      if (opener && this.wasCancelled) componentOnReady(opener, () => focusOn(opener));
    });
  }

  protected cancel(): void {
    this.wasCancelled = true;
    this.asking.set(false);
    this.word.reset('');
  }

  protected confirm(): void {
    this.word.markAsTouched();
    if (this.word.valid) this.confirmed.emit();
  }
}
