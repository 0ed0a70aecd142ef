import { ChangeDetectionStrategy, Component, input, output, signal } from '@angular/core';
import { nameInHistory } from '../../../models/insights/insight-words';
import type { RoutineEntry, TaskRow } from '../../../models/today/task-rows';
import type { RoutineAction } from '../../../models/today/today';
import { msg, t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';

const LABELS = {
  startNow: msg('Start now'),
  another: msg('Start now'),
  startAgain: msg('Start again|a routine'),
  carryOn: msg('Carry on'),
  doAgain: msg('Do again'),
  letGo: msg('Not today'),
  putBack: msg('Put back'),
  weDidThis: msg('We did this'),
  tasks: msg('Tasks'),
};

/** One routine's day, with its tasks and what a grown-up can do about them. */
@Component({
  selector: 'app-routine-card',
  imports: [Icon, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './routine-card.html',
  styleUrl: './routine-card.css',
})
export class RoutineCard {
  readonly entry = input.required<RoutineEntry>();
  /** The main one first. */
  readonly actions = input<readonly RoutineAction[]>([]);
  /** With perhaps no button on its page, the card takes the focus so that a keyboard can scroll. */
  readonly isRecord = input(false);
  /** Its tasks wait to be asked for. */
  readonly folded = input(false);
  /** It is still to come, so "We did this" is folded away with its tasks. */
  readonly isEarly = input(false);
  readonly chosen = output<RoutineAction>();
  readonly taskChosen = output<TaskRow>();
  /** A task's circle, or "We did this" for the whole routine. */
  readonly ticked = output<TaskRow | undefined>();

  protected readonly t = t;
  protected readonly labels = LABELS;
  protected readonly nameInHistory = nameInHistory;
  protected readonly isUnfolded = signal(false);

  protected nameOf(action: keyof typeof LABELS, what: string): string {
    return t('{action}: {what}', { action: t(LABELS[action]), what });
  }
}
