import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  inject,
  signal,
  viewChild,
} from '@angular/core';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { Gate } from '../../../helpers/gate/gate';
import { GrownUpAccess } from '../../../helpers/gate/grown-up-access';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { pinProblem, repeatedPinProblem } from '../../../models/gate/gate';
import { t } from '../../../models/words';
import { obeys, problemOf } from '../editing/form-rules';
import { injectGoBack } from '../go-back';
import { injectGrownUpCheck } from '../grown-up-check';
import { SETTINGS_URL } from '../links';
import { PageHeader } from '../page-header';

/** Not an `Edit`, because a PIN must not be kept in a draft. */
@Component({
  selector: 'app-pin-page',
  imports: [ReactiveFormsModule, IonButton, IonContent, IonInput, IonItem, IonList, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page-header
      [heading]="hadPin() ? t('Change PIN') : t('Set a PIN')"
      [backTo]="settingsUrl"
      [problem]="saving.problem()"
    >
      @if (allowed()) {
        <ion-button color="primary" (click)="save()">{{ t('Save') }}</ion-button>
      }
    </app-page-header>
    <ion-content>
      @if (allowed()) {
        <ion-list inset lines="full" class="apart">
          @for (field of fields; track field.label) {
            <ion-item>
              <ion-input
                type="password"
                labelPlacement="stacked"
                inputmode="numeric"
                autocomplete="one-time-code"
                [label]="field.label"
                [formControl]="field.control"
                [errorText]="problemOf(field.control)"
                (keydown.enter)="save()"
              />
            </ion-item>
          }
        </ion-list>
        <p class="note">
          {{
            t(
              "Four digits, asked in place of the sum. If you forget them, the gate lets you in with a harder sum after an hour's wait."
            )
          }}
        </p>
        @if (hadPin()) {
          <ion-button expand="block" fill="clear" color="danger" (click)="finish(gate.removePin())">{{
            t('Remove PIN')
          }}</ion-button>
        }
      }
    </ion-content>
  `,
})
export class PinPage {
  private readonly goBack = injectGoBack();
  private readonly firstField = viewChild(IonInput);
  private readonly access = inject(GrownUpAccess);
  private readonly lifetime = inject(DestroyRef);
  private readonly check = injectGrownUpCheck();
  private readonly pin = new FormControl('', { nonNullable: true, validators: obeys(pinProblem) });
  private readonly again = new FormControl(
    '',
    obeys((typed: string) => repeatedPinProblem(this.pin.value, typed)),
  );

  protected readonly t = t;
  protected readonly gate = inject(Gate);
  protected readonly hadPin = signal(this.gate.hasPin());
  protected readonly allowed = signal(false);
  protected readonly saving = new TapGuardedSave();
  protected readonly fields = [
    { label: t('PIN'), control: this.pin },
    { label: t('PIN again'), control: this.again },
  ];
  protected readonly settingsUrl = SETTINGS_URL;
  protected readonly problemOf = problemOf;
  private hasFinished = false;

  constructor() {
    afterRenderEffect(() => void this.focus(this.firstField()));
  }

  /** The page asks, not the buttons that lead here, since a URL or the gate can lead here too. */
  async ionViewWillEnter(): Promise<void> {
    if (await this.check()) {
      // The check may have ended a forgotten PIN.
      this.hadPin.set(this.gate.hasPin());
      this.allowed.set(true);
    } else if (!this.lifetime.destroyed && this.access.state() === 'open') await this.goBack(SETTINGS_URL);
  }

  protected save(): void {
    for (const { control } of this.fields) {
      control.updateValueAndValidity();
      control.markAsTouched();
    }
    if (this.pin.valid && this.again.valid) void this.finish(this.gate.setPin(this.pin.value));
  }

  protected async finish(saving: Promise<void>): Promise<void> {
    if (!(await this.saving.run(saving)) || this.hasFinished) return;
    this.hasFinished = true;
    await this.goBack(SETTINGS_URL);
  }

  private async focus(field: IonInput | undefined): Promise<void> {
    // An Ionic input has no field to focus until it has drawn itself.
    (await field?.getInputElement())?.focus();
  }
}
