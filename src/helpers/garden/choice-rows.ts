import type { Choices } from '../../models/garden/choices';
import type { Query } from '../database/sql';

interface ChoiceRow {
  readonly childId: string;
  readonly kind: keyof Choices;
  readonly number: number;
  readonly name: string;
}

export async function readChoices(query: Query): Promise<Map<string, Choices>> {
  const rows = await query<ChoiceRow>(
    "SELECT child_id AS childId, 'places' AS kind, number, place AS name FROM chosen_places UNION ALL SELECT child_id, 'things', parcel, thing FROM chosen_things;",
  );
  const all = new Map<string, Record<keyof Choices, Record<number, string>>>();
  for (const { childId, kind, number, name } of rows) {
    const choices = all.get(childId) ?? { places: {}, things: {} };
    choices[kind][number] = name;
    all.set(childId, choices);
  }
  return all;
}
