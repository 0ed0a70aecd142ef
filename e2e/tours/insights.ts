import { type App, expect } from '../support/app';
import { growingFamily } from '../support/growing-family';
import type { Look } from '../support/tours';

export const grownUpTours = {
  async 'growing independent'(app: App, look: Look) {
    const show = (name) =>
      app.page.getByRole('region', { name, exact: true }).evaluate((card) => card.scrollIntoView());
    await app.open(growingFamily({ ownRoutines: true }));
    await app.enterGrownUpMode();
    await app.tap('Insights');
    await show('Routines');
    await look('insights-own-routines');
    await show('Tasks finished by week');
    await look('insights-weeks');
    await show('Ready to do without the steps?');
    await look('insights-suggestion');
    await app.tap('Knows this');
    await app.keepToast();
    await look('insights-accepted');
    await app.dismissToast();
    await app.backToGrownUpHome();
    await app.openRoutine('Morning', 'Kit');
    await app.tap(/^Get dressed/);
    const known = app.page.getByRole('switch', { name: 'Knows this' });
    await expect(known).toBeChecked();
    await known.evaluate((toggle) => toggle.scrollIntoView({ block: 'center' }));
    await look('task-editor-known');
  },
};
