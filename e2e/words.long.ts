import { test } from './support/app';
import { checkChildTourIn, checkGrownUpTourIn } from './support/checks';
import { CHOSEN_LOCALES } from './support/locales';
import { CHILD_TOURS, GROWN_UP_TOURS } from './support/tours';

/** The longest words, and the other direction with its own letters and digits. */
const LOCALES = CHOSEN_LOCALES ?? ['de-DE', 'ar-EG'];

test.use({ reducedMotion: 'reduce' });

for (const [name, tour] of Object.entries(CHILD_TOURS)) checkChildTourIn(LOCALES, name, tour);
for (const [name, tour] of Object.entries(GROWN_UP_TOURS)) checkGrownUpTourIn(LOCALES, name, tour);
