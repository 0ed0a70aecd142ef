import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
  signal,
} from '@angular/core';
import { type Take, VoiceOvers } from '../../../helpers/media/voice-overs';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import type { Recording } from '../../../models/media/media';
import { MAX_RECORDING_SECONDS } from '../../../models/media/voice-over';
import { Icon } from '../../icon';
import { editAround } from '../editing/edit';
import { nameFor } from '../look/name-for';

/** Records, replays and deletes the voice-over in a field of the editor around it. */
@Component({
  selector: 'app-voice-field',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './voice-field.html',
  styleUrls: ['../look/media-buttons.css', './voice-field.css'],
})
export class VoiceField {
  readonly voice = input.required<Recording | null>();
  /** The path of the form's control. */
  readonly field: InputSignal<string> = input('voice');
  /** Such as "step 2", where a page has several of these. */
  readonly owner = input<string>();
  readonly changed: OutputEmitterRef<Recording | null> = output();
  protected readonly voiceOvers = inject(VoiceOvers);
  protected readonly attempt = new SaveAttempt();
  protected readonly take = signal<Take | null>(null);
  protected readonly secondsLeft = computed(() => this.take()?.secondsLeft() ?? null);
  protected readonly view = { limit: MAX_RECORDING_SECONDS, nameFor };
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly life = inject(DestroyRef);

  constructor() {
    this.life.onDestroy(() => {
      this.take()?.stop();
      this.voiceOvers.hush();
    });
  }

  protected recordOrStop(): void {
    const take = this.take();
    if (!take) void this.attempt.run(this.record());
    // The second half of a double tap on Record would replace a good recording with an empty one.
    else if (take.isUnderWay()) take.stop();
  }

  protected replayOrHush(voice: Recording): void {
    if (this.voiceOvers.playing() === voice.file) this.voiceOvers.hush();
    else void this.attempt.run(this.voiceOvers.replay(voice));
  }

  protected delete(): void {
    this.voiceOvers.hush();
    this.attempt.dismiss();
    this.changed.emit(null);
  }

  private async record(): Promise<void> {
    const take = this.voiceOvers.record();
    this.take.set(take);
    const voice = await editAround(this.host)
      .fill(this.field(), take.stored, take.stop)
      .finally(() => this.take.set(null));
    if (!this.life.destroyed) this.changed.emit(voice);
  }
}
