import type { Instant } from '../day';
import { CLEAN_RECORD, type GateRecord } from '../gate/gate-record';
import { STARTER_TIMES, type TimesByRoutine } from '../routines/standard-routines';

/** Small values that belong to no child, by their stored names. */
export interface SettingValues {
  readonly soundOn: boolean;
  readonly defaultTimes: TimesByRoutine;
  readonly tipsMade: number;
  /** By task id: "Knows this" is suggested only on what was done after this instant. */
  readonly knowsCountedFrom: Readonly<Record<string, Instant>>;
  readonly gate: GateRecord;
  readonly pin: string | null;
  readonly pinOffered: boolean;
  readonly crashReports: boolean;
  readonly tipPendingSince: Instant | null;
  readonly installAdviceSeen: boolean;
  /** The family used a release that had only English, and has not yet said whether to keep that. */
  readonly hadOnlyEnglish: boolean;
  readonly lastBackup: Instant | null;
  /** How many photos and recordings a grown-up has been told are missing. */
  readonly missingMediaSeen: number;
  readonly draft: StoredDraft | null;
}

export type SettingName = keyof SettingValues;

/** The one unsaved edit. */
export interface StoredDraft {
  /** The editor that it was typed in. */
  readonly url: string;
  readonly edit: unknown;
  /** The field that waits for a photo while the camera is open, as a path such as `steps.2.photo`. */
  readonly photoField?: string;
}

/**
 * Only the `family`'s settings go into a backup. A restore leaves the `device`'s as they are, and drops
 * those that speak of the `data` that it replaces.
 */
type Owner = 'family' | 'device' | 'data';

export const SETTINGS = {
  soundOn: { owner: 'family', initial: true },
  defaultTimes: { owner: 'family', initial: STARTER_TIMES },
  tipsMade: { owner: 'family', initial: 0 },
  knowsCountedFrom: { owner: 'family', initial: {} },
  gate: { owner: 'device', initial: CLEAN_RECORD },
  pin: { owner: 'device', initial: null },
  pinOffered: { owner: 'device', initial: false },
  // Consent is not given by a file.
  crashReports: { owner: 'device', initial: false },
  tipPendingSince: { owner: 'device', initial: null },
  installAdviceSeen: { owner: 'device', initial: false },
  hadOnlyEnglish: { owner: 'device', initial: false },
  lastBackup: { owner: 'data', initial: null },
  missingMediaSeen: { owner: 'data', initial: 0 },
  draft: { owner: 'data', initial: null },
} as const satisfies { [Name in SettingName]: { owner: Owner; initial: SettingValues[Name] } };

export type FamilySetting = {
  [Name in SettingName]: (typeof SETTINGS)[Name]['owner'] extends 'family' ? Name : never;
}[SettingName];

/** Undefined for a name that is no setting's. */
export function ownerOf(name: unknown): Owner | undefined {
  return Object.entries(SETTINGS).find(([known]) => known === name)?.[1].owner;
}
