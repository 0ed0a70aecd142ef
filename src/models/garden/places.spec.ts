import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Choices, NO_CHOICES } from './choices';
import { describeGrowth } from './news';
import { PARCELS_PER_PLACE } from './parcel';
import { PLACES, SPOTS } from './place-list';
import { canChoosePlace, canChooseThing, type Journey, journeyAfter } from './places';

const ROUND = 6 * 72;
const chose = (places = {}, things = {}): Choices => ({ places, things });
const visitsOf = ({ album, current }: Journey) => (current ? [...album, current] : album);
/** One line for each place and each thing that is on show. */
const shownIn = (journey: Journey) =>
  visitsOf(journey).flatMap(({ number, place, things }) => [
    `${number} ${place}`,
    ...things.map((thing, spot) => `${number} ${spot} ${thing}`),
  ]);

it('has a parcel for each spot', () => expect(PARCELS_PER_PLACE).toBe(SPOTS.seaside.length));

describe('a place', () => {
  it('can be chosen from all six until its first thing comes, and is not shown meanwhile', () => {
    for (const runs of [30, 35]) {
      const journey = journeyAfter(runs, NO_CHOICES);
      expect(journey).toMatchObject({ album: [], current: null, onOffer: PLACES });
      expect(canChoosePlace(journey, 0, 'space')).toBe(true);
    }
  });

  it('is then taken for the child, and a late choice is refused', () => {
    const journey = journeyAfter(36, NO_CHOICES);
    expect(journey.current).toMatchObject({ place: 'seaside', things: ['sailing-boat'] });
    expect(canChoosePlace(journey, 0, 'space')).toBe(false);
  });

  it('is chosen only once, and not in the name of another', () => {
    expect(canChoosePlace(journeyAfter(31, chose({ 0: 'farm' })), 0, 'space')).toBe(false);
    expect(canChoosePlace(journeyAfter(102, NO_CHOICES), 0, 'space')).toBe(false);
  });

  it('comes once in a round, whose last needs no choosing', () => {
    expect(journeyAfter(102, chose({ 0: 'farm' })).onOffer).toEqual(PLACES.filter((each) => each !== 'farm'));
    expect(journeyAfter(30 + 5 * 72, chose({ 0: 'savannah' })).current?.place).toBe('space');
    expect(journeyAfter(30 + ROUND, NO_CHOICES).onOffer).toEqual(PLACES);
  });

  it('is not taken twice running where two rounds meet', () => {
    const choices = chose(['forest', 'farm', 'reef', 'space', 'savannah']);
    const { album, current } = journeyAfter(36 + ROUND, choices);
    expect([album.at(-1)?.place, current?.place]).toEqual(['seaside', 'forest']);
  });

  it('comes round again with the things not yet seen first', () => {
    const choices = chose({}, { 0: 'motor-boat', 3: 'bucket-and-spade' });
    expect(journeyAfter(48 + ROUND, choices).current?.onOffer).toEqual(['crab', 'bucket-and-spade']);
    const things = journeyAfter(30 + 2 * ROUND, choices).album.flatMap((visit) => visit.things);
    expect(things.toSorted()).toEqual(Object.values(SPOTS).flat(2).toSorted());
  });
});

it('invites a choice of place for as long as there is one', () => {
  const invites = (runs, choices = NO_CHOICES) =>
    describeGrowth(runs, runs, choices, false).includes('choose a new place');
  const invited = range(1000).filter((runs) => invites(runs));
  expect(invited).toEqual(
    range(30, 1000).filter((runs) => journeyAfter(runs, NO_CHOICES).onOffer.length > 1),
  );
  expect([invited.slice(0, 7), invites(30, { places: { 0: 'farm' }, things: {} })]).toEqual([
    [30, 31, 32, 33, 34, 35, 102],
    false,
  ]);
});

it('lets a thing be chosen until its parcel opens', () => {
  const choices = chose({ 0: 'farm' }, { 0: 'horse' });
  expect(journeyAfter(35, choices).current).toMatchObject({ things: [], chosen: 'horse' });
  expect(canChooseThing(journeyAfter(35, choices), 0, 'cow')).toBe(true);
  expect(canChooseThing(journeyAfter(35, choices), 0, 'rocket')).toBe(false);
  expect(journeyAfter(36, choices).current).toMatchObject({ things: ['horse'], chosen: null });
  expect(canChooseThing(journeyAfter(36, choices), 0, 'barn')).toBe(false);
});

it('counts every run past the thirtieth of a family that arrives with 400', () => {
  const { album, current, parcel } = journeyAfter(400, NO_CHOICES);
  expect(album.map(({ place, things }) => [place, things.length])).toEqual(
    PLACES.slice(0, 5).map((place) => [place, 12]),
  );
  expect([current?.place, current?.things, parcel.opened]).toEqual(['savannah', ['giraffe'], 4]);
});

it('passes over stored choices that do not fit', () => {
  const choices = chose({ 0: 'moon', 1: 'seaside', 2: 'constructor' }, { 0: 'rocket', 1: 'crab', 2: '' });
  for (const runs of [30, 102, 174, 400])
    expect(journeyAfter(runs, choices)).toEqual(journeyAfter(runs, NO_CHOICES));
});

it('changes with each of 1,000 runs, and takes nothing away, whatever is chosen and when', () => {
  const tap = fc.record({ late: fc.nat(1), pick: fc.nat(5), wanted: fc.nat(5) });
  const counts = { places: 0, things: 0, refused: 0 };
  fc.assert(
    fc.property(fc.array(tap, { minLength: 970, maxLength: 970 }), (taps) => {
      let choices = NO_CHOICES;
      let last = journeyAfter(30, choices);
      const moveOn = (journey: Journey) => {
        const shown = shownIn(last).join();
        expect(shownIn(journey).join().slice(0, shown.length)).toBe(shown);
        last = journey;
      };
      for (const [index, { late, pick, wanted }] of taps.entries()) {
        const [runs, { parcel }] = [31 + index, last];
        moveOn(journeyAfter(runs, choices));
        expect(last.parcel.opened).toBe((parcel.opened + 1) % 6);
        expect(visitsOf(last).flatMap(({ things }) => things).length).toBe(Math.floor((runs - 30) / 6));
        if (wanted > 1) continue;

        // The tap can be on a screen from before this run.
        const seen = late ? journeyAfter(runs - 1, choices) : last;
        const [place, thing] = [PLACES[pick], seen.current?.onOffer[pick % 2]];
        if (canChoosePlace(last, seen.album.length, place)) {
          choices = chose({ ...choices.places, [seen.album.length]: place }, choices.things);
          counts.places++;
          expect(journeyAfter(runs, choices).current?.place).toBe(place);
        } else if (thing && canChooseThing(last, seen.parcel.number, thing)) {
          choices = chose(choices.places, { ...choices.things, [seen.parcel.number]: thing });
          counts.things++;
          expect(journeyAfter(runs + 6, choices)).toSatisfy(
            (later) =>
              visitsOf(later)
                .flatMap(({ things }) => things)
                .at(-1) === thing,
          );
        } else counts.refused++;
        moveOn(journeyAfter(runs, choices));
      }
      expect(new Set(last.album.slice(6, 12).map(({ place }) => place)).size).toBe(6);
    }),
    { seed: 54, numRuns: 3, endOnFailure: true },
  );
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(10);
});
