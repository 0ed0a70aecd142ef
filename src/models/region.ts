import { memoize } from 'es-toolkit/function';
import { baseOf, type Speaking } from './languages';
import { keptInOrder, numberingSystem, speaking } from './words';

/** Months are named in the app's language, unless that only stands in for the device's. The rest is the region's. */
export function dateLocaleOf({ tag, isStandIn }: Speaking, deviceLocale: string): string {
  if (isStandIn || baseOf(deviceLocale) === baseOf(tag)) return deviceLocale;
  const locale = new Intl.Locale(tag, { region: new Intl.Locale(deviceLocale).maximize().region }).toString();
  // English that `Intl` does not know for a region would be America's, with the month first.
  return new Intl.DateTimeFormat(locale).resolvedOptions().locale === 'en' ? 'en-001' : locale;
}

/** Formats are slow to make. */
const formatsOf = memoize((language: Speaking) => {
  const device = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' }).resolvedOptions();
  const locale = dateLocaleOf(language, device.locale);
  return memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, {
        ...options,
        // The date pickers know no other calendar.
        calendar: 'gregory',
        numberingSystem: numberingSystem(),
        hourCycle: device.hourCycle,
        // A format keeps the time zone that it was made in, and the device's can change.
        timeZone: 'UTC',
      }),
    { getCacheKey: JSON.stringify },
  );
});

/** A time, a date or a range of them. It takes the wall clock as if it were UTC, which is how a bare date parses. */
export function describeWallClock(options: Intl.DateTimeFormatOptions, from: number, to?: number): string {
  const format = formatsOf(speaking())(options);
  const text = to === undefined ? format.format(from) : format.formatRange(from, to);
  return speaking().isStandIn ? text : keptInOrder(text);
}
