import type { RoutineKey } from '../../models/routines/routine';

export const GROWN_UP_HOME = '/grown-up';
export const ROUTINES_URL = `${GROWN_UP_HOME}/routines`;
export const SETTINGS_URL = `${GROWN_UP_HOME}/settings`;
export const DEFAULT_TIMES_URL = `${SETTINGS_URL}/times`;
export const REWARDS_URL = `${GROWN_UP_HOME}/rewards`;
export const INSIGHTS_URL = `${GROWN_UP_HOME}/insights`;
export const DAYS_OFF_URL = `${GROWN_UP_HOME}/days-off`;
export const PIN_URL = `${GROWN_UP_HOME}/pin`;

/** Without an id, the editor for a new child. */
export function childEditorUrl(childId?: string): string {
  return childId ? `${GROWN_UP_HOME}/child/${childId}` : `${GROWN_UP_HOME}/child`;
}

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

/** Without an id, the editor for a new task. */
export function taskUrl(routineKey: RoutineKey, taskId?: string): string {
  return taskId ? `${routineUrl(routineKey)}/task/${taskId}` : `${routineUrl(routineKey)}/task`;
}
