import { t } from '../words';
import type { ChildSummary } from './backup-audit';

/** One child's stars on each side. Null where that side does not have the child. */
export interface ChildComparison {
  readonly name: string;
  readonly onDevice: number | null;
  readonly inBackup: number | null;
}

const idOf = ({ id }: ChildSummary): string => id;
const nameOf = ({ name }: ChildSummary): string => name.normalize('NFKC').toLowerCase();

/** The backup's children, then those whom only the device has. */
export function compareChildren(
  backup: readonly ChildSummary[],
  device: readonly ChildSummary[],
): ChildComparison[] {
  const twins = new Map<ChildSummary, ChildSummary>();
  const unpaired = new Set(device);
  // A child who was set up again on a new device has the same name and another id.
  for (const keyOf of [idOf, nameOf])
    for (const child of backup.filter((each) => !twins.has(each))) {
      const twin = [...unpaired].find((each) => keyOf(each) === keyOf(child));
      if (!twin) continue;
      twins.set(child, twin);
      unpaired.delete(twin);
    }
  return [
    ...backup.map((child) => ({
      name: child.name,
      onDevice: twins.get(child)?.stars ?? null,
      inBackup: child.stars,
    })),
    ...[...unpaired].map(({ name, stars }) => ({ name, onDevice: stars, inBackup: null })),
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
