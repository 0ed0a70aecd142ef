import type { Delivery } from '../../models/backup/delivery';
import type { OutgoingFile } from '../device/share-sheet';
import type { GrownUpAccess } from './grown-up-access';

/** Null if the gate has closed, since a child may have the device by then. */
export async function sendWhileOpen(access: GrownUpAccess, file: OutgoingFile): Promise<Delivery | null> {
  return access.state() === 'open' ? access.during(() => file.send()) : null;
}
