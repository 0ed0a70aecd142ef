import type { RoutineKey } from '../../models/routines/routine';
import { childEditorUrl, GROWN_UP_HOME } from '../links';

export const ROUTINES_URL = `${GROWN_UP_HOME}/routines`;
export const SETTINGS_URL = `${GROWN_UP_HOME}/settings`;
export const DEFAULT_TIMES_URL = `${SETTINGS_URL}/times`;
export const REWARDS_URL = `${GROWN_UP_HOME}/rewards`;
export const INSIGHTS_URL = `${GROWN_UP_HOME}/insights`;
export const DAYS_OFF_URL = `${GROWN_UP_HOME}/days-off`;
export const PIN_URL = `${GROWN_UP_HOME}/pin`;

/** Without an id, the editor for a new reward. */
export function rewardUrl(rewardId?: string): string {
  return rewardId ? `${REWARDS_URL}/reward/${rewardId}` : `${REWARDS_URL}/reward`;
}

export function todayUrl(childId: string): string {
  return `${GROWN_UP_HOME}/today/${childId}`;
}

export function yesterdayUrl(childId: string): string {
  return `${GROWN_UP_HOME}/yesterday/${childId}`;
}

export function routineUrl({ childId, routineId }: RoutineKey): string {
  return `${childEditorUrl(childId)}/${routineId}`;
}

/** With `copyOf`, the new routine starts as a copy of that one. */
export function newRoutineUrl(childId: string, copyOf?: string): string {
  return `${ROUTINES_URL}/${childId}${copyOf ? `/copy/${copyOf}` : ''}`;
}

export function routineNameUrl({ childId, routineId }: RoutineKey): string {
  return `${ROUTINES_URL}/${childId}/name/${routineId}`;
}

export function sendRoutineUrl({ childId, routineId }: RoutineKey): string {
  return `${ROUTINES_URL}/${childId}/send/${routineId}`;
}

export function addFromFileUrl(childId: string): string {
  return `${ROUTINES_URL}/${childId}/file`;
}

export function firstThenUrl(childId: string): string {
  return `${GROWN_UP_HOME}/first-then/${childId}`;
}

/** Without an id, the editor for a new task. */
export function taskUrl(routineKey: RoutineKey, taskId?: string): string {
  return taskId ? `${routineUrl(routineKey)}/task/${taskId}` : `${routineUrl(routineKey)}/task`;
}

/** Marks a Task Editor that leads back to Insights, and not to its routine. */
export const FROM_INSIGHTS = 'insights';

export function taskFromInsightsUrl(routineKey: RoutineKey, taskId: string): string {
  return `${taskUrl(routineKey, taskId)}?${FROM_INSIGHTS}=1`;
}
