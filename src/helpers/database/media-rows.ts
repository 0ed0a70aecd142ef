import { uniq } from 'es-toolkit';
import { isMediaName, mediaIn } from '../../models/media/media';
import type { Query } from './sql';

/** Every media file that a child, task, reward or run names, each once. Drafts are not looked at. */
export async function readMediaNames(query: Query): Promise<string[]> {
  const photos = await query<{ photo: string }>(
    'SELECT photo FROM (SELECT photo FROM tasks UNION ALL SELECT photo FROM children UNION ALL SELECT photo FROM rewards UNION ALL SELECT photo FROM redemptions) WHERE photo IS NOT NULL;',
  );
  // Years of unfinished runs keep their place, so only those with media in it are parsed.
  const nested = await query<{ json: string }>(
    'SELECT DISTINCT json FROM (SELECT voice AS json FROM tasks UNION ALL SELECT steps FROM tasks UNION ALL SELECT place FROM runs) WHERE instr(json, ?) OR instr(json, ?);',
    '"photo":"',
    '"file":"',
  );
  return uniq(mediaIn([photos, nested.map(({ json }) => JSON.parse(json) as unknown)])).filter(isMediaName);
}
