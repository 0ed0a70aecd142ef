import { t } from '../words';
import type { ChildSummary } from './backup-audit';

/** One child's stars on each side. Null where that side does not have the child. */
export interface ChildComparison {
  readonly name: string;
  readonly onDevice: number | null;
  readonly inBackup: number | null;
}

/** The backup's children, then those whom only the device has. */
export function compareChildren(
  backup: readonly ChildSummary[],
  device: readonly ChildSummary[],
): ChildComparison[] {
  return [
    ...backup.map(({ id, name, stars }) => ({
      name,
      onDevice: device.find((child) => child.id === id)?.stars ?? null,
      inBackup: stars,
    })),
    ...device
      .filter(({ id }) => !backup.some((child) => child.id === id))
      .map(({ name, stars }) => ({ name, onDevice: stars, inBackup: null })),
  ];
}

/** A sentence for each child who would lose by the restore. */
export function describeSetbacks(children: readonly ChildComparison[]): string[] {
  return children.flatMap(({ name, onDevice, inBackup }) => {
    if (inBackup === null) return t('{name} is not in the backup, and will be erased.', { name });
    if (onDevice === null || onDevice <= inBackup) return [];
    return t(
      '{name} will go from {onDevice, plural, one {# star} other {# stars}} to {inBackup, plural, one {# star} other {# stars}}.',
      {
        name,
        onDevice,
        inBackup,
      },
    );
  });
}
