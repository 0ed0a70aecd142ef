import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches, which wait for nothing and land on whatever is there. */
export async function fingersOn(page: Page) {
  const input = await page.context().newCDPSession(page);
  const down = new Map<number, Point>();
  const send = (type, points) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([id, point]) => ({ id, ...point })),
    });
  const fingers = {
    land: (point: Point, id = 0) => send('touchStart', [...down.set(id, point)]),
    slide: (point: Point, id = 0) => send('touchMove', [...down.set(id, point)]),
    async lift(id = 0) {
      await send('touchEnd', [[id, down.get(id)]]);
      down.delete(id);
    },
    async tap(point: Point, id = 0) {
      await fingers.land(point, id);
      await fingers.lift(id);
    },
    /** Needs the page's clock to be paused. */
    async drum(point: Point, times: number, msApart: number) {
      for (let tap = 0; tap < times; tap++) {
        await fingers.tap(point);
        await page.clock.runFor(msApart);
      }
    },
  };
  return fingers;
}
