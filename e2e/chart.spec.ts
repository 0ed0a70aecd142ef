import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { familyFile } from '../src/helpers/family/family-file.fixture';
import { MARGIN } from '../src/models/chart/chart-layout';
import { PICTURE_TITLES, PICTURES } from '../src/models/pictures/picture';
import { type App, expect, test, THREE_TASKS } from './support/app';
import { downloadChart, type DrawnPage, openPrint, pageSizes, readPdf } from './support/charts';
import { productIn, setDeviceLanguage, wordsFor } from './support/languages';
import { chooseFile, pictureFile } from './support/media';
import { Phone } from './support/phone';

const A4 = '595×842';
const LETTER = '612×792';

const scriptsWith = (text: string) =>
  readdirSync('www').filter((name) => name.endsWith('.js') && readFileSync(`www/${name}`).includes(text));

const paper = (app: App, name: string) => app.page.getByRole('radio', { name });
const photoBlue = (page: DrawnPage) => page.where((red, green, blue) => red + green < 30 && blue > 230);
const picturesOf = (path: string) => readPdf(path).map((page) => page.where((red) => red < 128));

async function openMorning(app: App, family: Parameters<App['open']>[0] = [{ name: 'Kit' }]) {
  await app.open(family);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
}

test('Print is folded away, loads when asked for, needs the check, and puts five tasks on one page', async ({
  app,
  page,
}) => {
  const [library] = scriptsWith('jsPDF');
  const fetched = [];
  const downloads = [];
  page.on('request', (request) => fetched.push(request.url().split('/').at(-1)));
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await openMorning(app);
  await expect(app.button('Print')).toHaveCount(0);
  await app.tap('More options');
  expect(fetched).not.toContain(library);

  await app.tap('Print', 'Make PDF');
  await expect(app.field('Answer')).toBeFocused();
  await app.wake();
  await page.locator('ion-modal').getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await expect(paper(app, 'A4')).toBeChecked();
  expect(pageSizes((await downloadChart(app)).path)).toEqual([A4]);
  await expect(app.text('Look for chart-morning.pdf in your downloads')).toBeVisible();
  await paper(app, 'US Letter').check();
  expect(pageSizes((await downloadChart(app)).path)).toEqual([LETTER]);
  expect(downloads).toEqual(['chart-morning.pdf', 'chart-morning.pdf']);
  expect(fetched).toContain(library);
});

test('jsPDF’s optional libraries are not in the build', () => {
  const packages = readFileSync('www/3rdpartylicenses.txt', 'utf8').match(/(?<=^Package: ).*/gm);
  expect(packages).toContain('jspdf');
  expect(packages.filter((name) => /html2canvas|dompurify|canvg|core-js/.test(name))).toEqual([]);
});

test.describe('in Mexico', () => {
  test.use({ locale: 'en-MX' });

  test('a phone gets a Letter chart in its share sheet, but not once the gate has closed @slow', async ({
    app,
    page,
  }, info) => {
    const phone = await Phone.around(page, familyFile({ name: 'Kit', tasks: [...THREE_TASKS] }));
    const { sent } = phone.plugins.Share;
    await openMorning(app, []);
    await openPrint(app);
    await app.tap('Make PDF');
    await app.passCheck();
    await expect.poll(() => sent.map(({ name }) => name)).toEqual(['chart-morning.pdf']);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    writeFileSync(info.outputPath('sent.pdf'), sent[0].bytes);
    expect(readPdf(info.outputPath('sent.pdf'))).toMatchObject([{ width: 612, height: 792 }]);
    // The trip to the share sheet did not lock the page.
    await app.expectHeading('Morning');
    await expect(app.text('in your downloads')).toHaveCount(0);

    const { Filesystem } = phone.plugins;
    const append = Filesystem.appendFile.bind(Filesystem);
    Filesystem.appendFile = async (options) => {
      await phone.setActive(false);
      return append(options);
    };
    await app.tap('Make PDF');
    await app.passCheck();
    await expect.poll(() => phone.calls.some(({ method }) => method === 'rmdir')).toBe(true);
    expect(sent).toHaveLength(1);
    expect([...Filesystem.files.keys()].filter((path) => path.endsWith('.pdf'))).toHaveLength(1);
  });
});

test('fifty tasks in any script are read without a warning on both papers, with little ink @slow', async ({
  app,
}) => {
  const titles = [
    'اغسل أسنانك (2 دقيقة)!',
    'अपने दाँत साफ़ करो',
    '把书包准备好。',
    '👨‍👩‍👧🦄🇧🇷',
    'W'.repeat(60),
    ') Tj endstream \\ <b>',
  ];
  const tasks = PICTURES.slice(0, 50).map((picture, at) => ({
    picture,
    title: titles[at] ?? PICTURE_TITLES[picture],
  }));
  await openMorning(app, [{ name: 'Štěpán 🦄', tasks }]);
  await openPrint(app);
  for (const [name, size] of [
    ['A4', A4],
    ['US Letter', LETTER],
  ]) {
    await paper(app, name).check();
    const { path } = await downloadChart(app);
    expect(pageSizes(path)).toEqual(Array(8).fill(size));
    expect(statSync(path).size).toBeLessThan(2_000_000);
    const pages = readPdf(path);
    expect(pages).toHaveLength(8);
    for (const page of pages) {
      const edge = MARGIN - 3;
      const inked = page.where((...colour) => Math.min(...colour) < 250);
      const isOutside = ({ x, y }) => Math.min(x, y, page.width - x, page.height - y) < edge;
      expect(inked.filter(isOutside)).toEqual([]);
      expect(page.ink).toBeGreaterThan(0.03);
      expect(page.ink).toBeLessThan(0.1);
    }
  }
});

test('a task is printed as it is on screen, photo included, and mirrored right to left @slow', async ({
  app,
  page,
}) => {
  await openMorning(app, [{ name: 'Kit', tasks: [{ title: 'Socks', steps: Array(7).fill('Pull') }] }]);
  await app.tap(/^Socks/);
  await openPrint(app);
  const saved = await downloadChart(app);
  expect([saved.name, readPdf(saved.path).map(photoBlue)]).toEqual(['chart-socks.pdf', [[]]]);

  await app.field('Title').fill('Boots');
  await chooseFile(app, 'Choose photo', await pictureFile(page, 800, 600));
  await app.tap('Add step', 'Make PDF');
  await expect(app.text('Enter a step.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.field('Step 8').fill('Stamp');
  const typed = await downloadChart(app);
  const sideOfPhotos = (path: string) =>
    readPdf(path).map((page) => {
      const inRows = photoBlue(page).filter(({ y }) => y > 140);
      return [...new Set(inRows.map(({ x }) => (x < page.width / 2 ? 'left' : 'right')))].join();
    });
  expect([typed.name, sideOfPhotos(typed.path)]).toEqual(['chart-boots.pdf', ['left', 'left']]);
  expect(await app.rows('SELECT title FROM tasks;')).toEqual([{ title: 'Socks' }]);

  const ar = wordsFor('ar');
  await setDeviceLanguage(app, 'ar');
  await app.tap(ar('Make PDF'));
  await expect(app.field(ar('Answer'))).toBeFocused();
  await app.field(ar('Answer')).fill(String(await productIn(app, 'ar')));
  const [mirrored] = await Promise.all([page.waitForEvent('download'), app.tap(ar('Enter'))]);
  expect(sideOfPhotos(await mirrored.path())).toEqual(['right', 'right']);
});

test('a routine that shows no days is neither printed nor copied with its stored ones @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }, { name: 'Sam', starters: false }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning', 'Kit');
  await page.getByRole('checkbox', { name: 'Sunday' }).uncheck();
  await app.tap('Untick all');
  await openPrint(app);
  await app.tap('Make PDF');
  await expect(app.text('Choose at least one day.')).toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Copy to another child', /Sam/);
  await app.saved();
  expect(await app.rows("SELECT id FROM tasks WHERE child_id = 'child-01';")).toEqual([]);
  await app.tap('Tick all', /Sam/);
  await expect(app.text('Copied to Sam’s Morning.')).toBeVisible();
});

test('a photo that is missing or damaged is printed as its picture @slow', async ({ app, page }, info) => {
  const family = (photo: string | null) =>
    familyFile({ name: 'Kit', tasks: [{ title: 'Socks', picture: 'socks', photo }] });
  const charts = [];
  for (const photo of [null, 'missing.jpg', 'damaged.jpg']) {
    app.page = await page.context().newPage();
    const phone = await Phone.around(app.page, family(photo));
    phone.plugins.Filesystem.media.set('damaged.jpg', Buffer.from('Milk, eggs'));
    await openMorning(app, []);
    await openPrint(app);
    await app.tap('Make PDF');
    await app.passCheck();
    await expect.poll(() => phone.plugins.Share.sent).toHaveLength(1);
    writeFileSync(info.outputPath('sent.pdf'), phone.plugins.Share.sent[0].bytes);
    charts.push(picturesOf(info.outputPath('sent.pdf')));
    await app.page.close();
  }
  expect(charts[0][0].length).toBeGreaterThan(1000);
  expect(charts).toEqual([charts[0], charts[0], charts[0]]);
});

test('a chart waits for its fonts, and a failure names its cause and can be tried again @slow', async ({
  app,
  page,
}) => {
  // Grown-up mode has the device's font, so nothing else asks for this one.
  await openMorning(app, [{ name: 'Kit', tasks: [{ title: 'Eat' }, { title: 'Почисти зубы' }] }]);
  await openPrint(app);
  const first = picturesOf((await downloadChart(app)).path);
  expect(await page.evaluate(() => document.fonts.check('700 1px Andika', 'зубы'))).toBe(true);

  await page.evaluate(() => {
    const { toDataURL } = HTMLCanvasElement.prototype;
    // What a canvas gives that could not get its memory.
    HTMLCanvasElement.prototype.toDataURL = () => (
      (HTMLCanvasElement.prototype.toDataURL = toDataURL),
      'data:,'
    );
  });
  await app.tap('Make PDF');
  await app.passCheck();
  await expect(app.text('The chart could not be made. This device is short of memory.')).toBeVisible();
  await expect(app.text('in your downloads')).toHaveCount(0);

  await page.route('**/garden/tulips.svg', (route) => route.fulfill({ body: '' }), { times: 1 });
  await app.tap('Make PDF');
  await app.passCheck();
  await expect(app.text('A file of the app is missing')).toBeVisible();

  expect(picturesOf((await downloadChart(app)).path)).toEqual(first);
  await expect(app.text('could not be made')).toHaveCount(0);
});
