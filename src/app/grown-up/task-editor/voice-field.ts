import { ChangeDetectionStrategy, Component, computed, DestroyRef, inject, signal } from '@angular/core';
import { keepUnsavedFiles } from '../../../helpers/media/sweeps';
import { type Take, VoiceOvers } from '../../../helpers/media/voice-overs';
import type { Recording } from '../../../models/media/media';
import { MAX_RECORDING_SECONDS } from '../../../models/media/voice-over';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { MediaField } from '../editing/media-field';

/** The form control for a voice-over: it records, replays and deletes one. */
@Component({
  selector: 'app-voice-field',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './voice-field.html',
  styleUrls: ['../look/media-buttons.css', './voice-field.css'],
})
export class VoiceField extends MediaField<Recording> {
  protected readonly voiceOvers = inject(VoiceOvers);

  protected readonly t = t;
  protected readonly take = signal<Take | null>(null);
  protected readonly secondsLeft = computed(() => this.take()?.secondsLeft() ?? null);
  protected readonly limit = MAX_RECORDING_SECONDS;

  constructor() {
    super();
    keepUnsavedFiles();
    inject(DestroyRef).onDestroy(() => {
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
    this.control.setValue(null);
  }

  private async record(): Promise<void> {
    const take = this.voiceOvers.record();
    this.take.set(take);
    const { control } = this;
    const recording = take.stored.then((stored) => stored ?? (control.value as Recording | null));
    await this.arriving.fill(control, recording, take.stop).finally(() => this.take.set(null));
  }
}
