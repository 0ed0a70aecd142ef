import { inject } from '@angular/core';
import { BackingUp } from '../../../helpers/backup/backing-up';
import { Backups } from '../../../helpers/backup/backups';
import { injectGrownUpCheck } from '../grown-up-check';

/** Returns what "Back up" does, wherever it is tapped. `again` sends the file that has been made already. */
export function injectBackUp(): (again?: boolean) => Promise<void> {
  const backups = inject(Backups);
  const job = inject(BackingUp);
  const check = injectGrownUpCheck();
  return async (again = false) => {
    if (job.busy() || !(await check())) return;
    await job.start((onProgress) => (again ? backups.sendAgain(onProgress) : backups.make(onProgress)));
  };
}
