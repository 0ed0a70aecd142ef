import { computed, inject, Injectable, signal, type Signal } from '@angular/core';
import { firstValueFrom, merge, ReplaySubject, timer } from 'rxjs';
import { type Instant, SECOND } from '../../models/day';
import type { Recording } from '../../models/media/media';
import { MAX_RECORDING_SECONDS, secondsLeftAfter } from '../../models/media/voice-over';
import { Refusal } from '../../models/refusal';
import { t } from '../../models/words';
import { Clock } from '../clock';
import { AppState } from '../device/app-state';
import { Recorder } from '../device/recorder';
import { GrownUpAccess } from '../gate/grown-up-access';
import { Media } from './media';

const DOUBLE_TAP_MS = 300;

/** One go at recording. It ends on `stop`, at the time limit or in the background, and keeps what it has. */
export interface Take {
  /** Null until the microphone is on, and again once it is off. */
  readonly secondsLeft: Signal<number | null>;
  /** Null if it was stopped before it began, as when the system's question goes unanswered. */
  readonly stored: Promise<Recording | null>;
  readonly stop: () => void;
  /** True once the microphone has been on for longer than a double tap takes. */
  readonly isUnderWay: () => boolean;
}

/** Recording voice-overs and hearing them back, one at a time. In child mode, speech plays them. */
@Injectable({ providedIn: 'root' })
export class VoiceOvers {
  private readonly clock = inject(Clock);
  private readonly left = inject(AppState).left;
  private readonly access = inject(GrownUpAccess);
  private readonly recorder = inject(Recorder);
  private readonly media = inject(Media);
  private readonly audio = new Audio();
  private readonly heard = signal<string | null>(null);
  private latest: Take | undefined;
  /** Settles once the latest take has let go of the microphone, which can be long after it has ended. */
  private microphoneFree: Promise<unknown> = Promise.resolve();

  /** The file that is being replayed. */
  readonly playing = this.heard.asReadonly();

  constructor() {
    this.audio.onended = () => this.hush();
    this.left.subscribe(() => this.hush());
  }

  record(): Take {
    this.hush();
    this.latest?.stop();
    const stopped = new ReplaySubject<void>(1);
    const startedAt = signal<Instant | null>(null);
    let isWanted = true;
    const stop = (): void => {
      isWanted = false;
      stopped.next();
    };
    const starting = this.microphoneFree.then(() => isWanted && this.recorder.start(() => isWanted));
    const run = async (): Promise<Recording | null> => {
      const givenUp = firstValueFrom(stopped).then(() => false);
      if (!(await this.access.during(() => Promise.race([starting, givenUp])))) return null;
      startedAt.set(this.clock.now());
      await firstValueFrom(merge(stopped, this.left, timer(MAX_RECORDING_SECONDS * SECOND)));
      startedAt.set(null);
      const sound = await this.recorder.stop();
      return { file: await this.media.add(sound), mimeType: sound.type };
    };
    const secondsLeft = computed(() => {
      const start = startedAt();
      return start === null ? null : secondsLeftAfter(this.clock.now() - start);
    });
    const isUnderWay = (): boolean =>
      Math.abs(this.clock.now() - (startedAt() ?? this.clock.now())) >= DOUBLE_TAP_MS;
    const stored = run();
    this.microphoneFree = Promise.allSettled([starting, stored]);
    return (this.latest = { secondsLeft, isUnderWay, stored, stop });
  }

  async replay({ file }: Recording): Promise<void> {
    this.latest?.stop();
    this.heard.set(file);
    const url = await this.media.urlOf(file);
    if (this.heard() !== file) return;
    this.audio.src = url ?? '';
    await this.audio.play().catch(() => {
      // Hushing it before it starts rejects too.
      if (this.heard() !== file) return;
      this.hush();
      throw new Refusal(t('This recording is missing, or cannot be played on this device. Record it again.'));
    });
  }

  hush(): void {
    this.heard.set(null);
    this.audio.pause();
  }
}
