import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './app';
import { inEachLocale } from './locales';
import { SCREEN_SIZES } from './tours';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const NO_NOTCH = { top: 0, right: 0, bottom: 0, left: 0 };
const NOTCHES = {
  phone: { ...NO_NOTCH, top: 47, bottom: 34 },
  'phone-sideways': { top: 0, right: 47, bottom: 21, left: 47 },
};

const axeOn = (page: Page) => async (screen: string, onlyRule?: string) => {
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map((animation) => animation.finished)),
  );
  // The app has no frames, which is all that the slower mode is for.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe.withTags(WCAG_22_AA)).analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      ),
      screen,
    )
    .toEqual([]);
};

/** Lists what scrolls, leaves the safe area, is too small for a small finger, or lies under something else. */
function layoutFaults({ mayScroll, insets }) {
  const faults = [];
  for (const [side, px] of Object.entries(insets))
    document.querySelector('app-root').style.setProperty(`--safe-${side}`, `${px}px`);
  const screen = document.querySelector('main');
  if (!mayScroll && screen.scrollHeight > screen.clientHeight) faults.push('the screen scrolls');
  screen.scrollTop = 0;
  const big = screen.querySelector('.big:not(.typed *)')?.getBoundingClientRect();
  if (big && big.bottom > innerHeight - insets.bottom + 1) faults.push('the big button is below the fold');
  for (const part of screen.querySelectorAll(
    'button:not([aria-hidden]), h1:not(.unseen), p, app-star-total',
  )) {
    if (mayScroll) part.scrollIntoView({ block: 'center' });
    const { left, top, right, bottom, width, height } = part.getBoundingClientRect();
    const name = part.ariaLabel ?? (part.textContent.trim() || part.querySelector('img')?.alt);
    const outSideways = left < insets.left - 1 || right > innerWidth - insets.right + 1;
    if (outSideways || (!mayScroll && (top < insets.top - 1 || bottom > innerHeight - insets.bottom + 1)))
      faults.push(`${name} is off screen`);
    if (part.matches('app-star-total, .round') && part.scrollWidth > part.clientWidth + 8)
      faults.push(`${name} spills over`);
    if (part.tagName !== 'BUTTON') continue;
    const words = document.createTreeWalker(part, NodeFilter.SHOW_TEXT);
    while (words.nextNode())
      for (const { 0: word, index } of words.currentNode.data.matchAll(/[\p{L}\p{M}\p{N}'’]+/gu)) {
        const range = new Range();
        range.setStart(words.currentNode, index);
        range.setEnd(words.currentNode, index + word.length);
        const tops = new Set([...range.getClientRects()].map((line) => line.top));
        const isCut = part.matches('.big, .skip') && range.getBoundingClientRect().width > width;
        if (tops.size > 1 || isCut) faults.push(`${word} is not whole`);
      }
    if (Math.round(Math.min(width, height)) < 64) faults.push(`${name} is only ${width} by ${height}`);
    if (!part.contains(document.elementFromPoint(left + width / 2, top + height / 2)))
      faults.push(`${name} is covered`);
    if (
      part.matches('.big:not(.typed *)') &&
      innerHeight > innerWidth &&
      !mayScroll &&
      (height < 112 || bottom > innerHeight - 24)
    ) {
      faults.push(`${name} is too short or too low`);
    }
  }
  return faults;
}

/**
 * iOS sets the root font size, 17 px by default. Android's WebView leaves that alone and enlarges
 * every piece of text, whatever unit its size is in.
 */
const TEXT_SIZES = {
  'iOS at 200%': { root: 34, zoom: 1, mayScroll: true },
  'Android at 200%': { root: 16, zoom: 2, mayScroll: true },
  'iOS at its default': { root: 17, zoom: 1, mayScroll: false },
};

function setTextSize({ root, zoom }) {
  document.documentElement.style.fontSize = `${root}px`;
  for (const zoomed of document.querySelectorAll('zoomed-text')) zoomed.replaceWith(...zoomed.childNodes);
  if (zoom === 1) return;
  const [walker, texts] = [
    document.createTreeWalker(document.querySelector('app-root'), NodeFilter.SHOW_TEXT),
    [],
  ];
  while (walker.nextNode()) if (walker.currentNode.data.trim()) texts.push(walker.currentNode);
  for (const text of texts) {
    const zoomed = Object.assign(document.createElement('zoomed-text'), { style: `font-size: ${zoom}em` });
    text.replaceWith(zoomed);
    zoomed.append(text);
  }
}

/** Declares the axe and layout test for a tour of child screens. */
export function checkChildTour(name: string, tour) {
  test(`every screen in ${name} passes axe, fits at every size, and can be used with text at 200%`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const own = page.viewportSize();
    await tour(app, async (screen) => {
      await app.wake();
      await page.evaluate(() => document.fonts.ready);
      // axe cannot judge text on a gradient, so the page is given the sky's top colour, and then the nearer hill's.
      for (const [colour, onlyRule] of [['--sky-top'], ['--hill-near', 'color-contrast']]) {
        await page
          .locator('main')
          .evaluate((main, colour) => (main.style.background = `var(${colour})`), colour);
        await axeOn(page)(screen, onlyRule);
      }
      for (const [size, viewport] of Object.entries(SCREEN_SIZES)) {
        await page.setViewportSize(viewport);
        for (const [textSize, text] of Object.entries(TEXT_SIZES)) {
          await page.evaluate(setTextSize, text);
          const faults = await page.evaluate(layoutFaults, {
            mayScroll: text.mayScroll,
            insets: NOTCHES[size] ?? NO_NOTCH,
          });
          expect.soft(faults, `${screen}, ${size}, ${textSize}`).toEqual([]);
        }
      }
      await page.setViewportSize(own);
    });
  });
}

/** Declares the same for grown-up screens, on a small Android phone and on a dark iPhone. */
export function checkGrownUpTour(name: string, tour) {
  for (const [look, options] of Object.entries({
    'a small Android phone': { viewport: SCREEN_SIZES['small-phone'] },
    'a dark iPhone': { colorScheme: 'dark', userAgent: 'iPhone' },
  })) {
    test.describe(look, () => {
      test.use(options);
      test(`axe finds nothing in ${name}, and nothing overflows at any size`, ({ app, page }) =>
        tour(app, async (screen) => {
          await axeOn(page)(screen);
          const own = page.viewportSize();
          for (const [size, viewport] of Object.entries({ ...SCREEN_SIZES, own })) {
            await page.setViewportSize(viewport);
            expect.soft(await page.evaluate(overflowing), `${screen}, ${size}`).toEqual([]);
          }
        }));
    });
  }
}

/** Where room is shortest. Each other size has more of it for words, both ways. */
const TIGHTEST = [
  ['small-phone', 'iOS at its default'],
  ['small-phone', 'Android at 200%'],
  ['small-phone-sideways', 'Android at 200%'],
  ['small-phone-sideways', 'iOS at its default'],
  ['phone-sideways', 'iOS at its default'],
  ['phone', 'iOS at its default'],
] as const;

/** Lists the words that are split over two lines or cut short, so that translations can be told from typed names. */
function brokenWords() {
  const broken = [];
  const shown = document.querySelector('main, ion-router-outlet > .ion-page:not(.ion-page-hidden)');
  const texts = document.createTreeWalker(shown, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { data, parentElement: parent } = texts.currentNode;
    if (parent.closest('.unseen')) continue;
    let box = parent.closest('ion-toggle')?.shadowRoot.querySelector('[part=label]') ?? parent;
    while (getComputedStyle(box).display === 'inline') box = box.parentElement;
    const isCut =
      getComputedStyle(box).overflowX !== 'visible' &&
      (box.scrollWidth > box.clientWidth + 1 ||
        (box.matches('ion-title bdi') && box.scrollHeight > box.clientHeight * 1.3));
    if (isCut && data.trim()) broken.push(data.trim());
    for (const { 0: word, index } of data.matchAll(/[\p{L}\p{M}]{2,}/gu)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      // Phones have the dictionary to hyphenate it with, and this browser has none.
      if (word.length >= 12 && getComputedStyle(parent).hyphens === 'auto') continue;
      if (new Set([...range.getClientRects()].map((line) => line.top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

/** What the tours type in order to overflow. */
const TOO_LONG = /WWW|Alexandria|Wilhelmina|Wendy|wobbly|Whoosh|windmill/;

const brokenTranslations = async (page: Page) =>
  (await page.evaluate(brokenWords)).filter((words) => !TOO_LONG.test(words));

export function checkChildTourIn(locales: string[], name: string, tour) {
  test(`every screen in ${name} fits in ${locales.join(' and ')}`, async ({ app, page }) => {
    test.slow();
    const own = page.viewportSize();
    await tour(app, async (screen) => {
      await app.wake();
      await inEachLocale(app, locales, async (locale) => {
        await app.wake();
        if (locale === 'ar-EG') {
          // A bubble keeps the words that it opened with, and the tours' many siblings are numbered.
          const words = await page.locator('main > :not([role=status])').allInnerTexts();
          expect.soft(words.join(' ').replace(/Sam \d+/g, ''), `${screen}, digits`).not.toMatch(/\d/);
        }
        for (const [size, textSize] of TIGHTEST) {
          const text = TEXT_SIZES[textSize];
          await page.setViewportSize(SCREEN_SIZES[size]);
          await page.evaluate(setTextSize, text);
          const faults = await page.evaluate(layoutFaults, {
            mayScroll: text.mayScroll,
            insets: NOTCHES[size] ?? NO_NOTCH,
          });
          if (!text.mayScroll) faults.push(...(await brokenTranslations(page)));
          expect.soft(faults, `${screen}, ${locale}, ${size}, ${textSize}`).toEqual([]);
        }
      });
      await page.setViewportSize(own);
    });
  });
}

/** On a small iPhone, whose toolbar leaves a title the least room. */
export function checkGrownUpTourIn(locales: string[], name: string, tour) {
  test.describe('a small iPhone', () => {
    test.use({ viewport: SCREEN_SIZES['small-phone'], userAgent: 'iPhone' });
    test(`nothing in ${name} overflows or is cut short in ${locales.join(' and ')}`, ({ app, page }) =>
      tour(app, (screen) =>
        inEachLocale(app, locales, async (locale) => {
          const faults = [...(await page.evaluate(overflowing)), ...(await brokenTranslations(page))];
          expect.soft(faults, `${screen}, ${locale}`).toEqual([]);
        }),
      ));
  });
}

/** Lists what sticks out of a grown-up page sideways. */
export function overflowing() {
  const parts = [...document.querySelectorAll('.ion-page:not(.ion-page-hidden) > ion-content > *')];
  if (parts.length === 0) return ['no page was found'];
  return parts
    .filter(
      (part) =>
        part.getBoundingClientRect().right > innerWidth + 1 ||
        part.getBoundingClientRect().left < -1 ||
        (part.matches('section, .card') && part.scrollWidth > part.clientWidth + 1),
    )
    .map((part) => part.textContent.trim().slice(0, 40));
}
