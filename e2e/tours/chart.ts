import { type App, expect } from '../support/app';
import { downloadChart, openPrint } from '../support/charts';
import type { Look } from '../support/tours';

export const grownUpTours = {
  async 'printing a chart'(app: App, look: Look) {
    const lookAt = async (name: string, button: string) => {
      await app.button(button).evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await look(name);
    };
    await app.open([{ name: 'Kit' }]);
    await app.enterGrownUpMode();
    await app.openRoutine('After school');
    await openPrint(app);
    await downloadChart(app);
    await expect(app.text('in your downloads')).toBeVisible();
    await lookAt('routine-editor-print', 'Make PDF');
    await app.tap('Add task');
    await app.field('Title').fill('Swimming bag');
    await openPrint(app);
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
      await app.page.getByRole('checkbox', { name: day }).uncheck();
    await app.tap('Make PDF');
    await app.passCheck();
    await expect(app.text('The chart could not be made.')).toBeVisible();
    await lookAt('task-editor-print-refused', 'Make PDF');
  },
};
