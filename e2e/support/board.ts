import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const startingWith = (title: string) => new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')},`);
const titled = (page: Page, testId: string, title: string) =>
  page.getByTestId(testId).and(page.getByLabel(startingWith(title)));

export const card = (page: Page, title: string) => titled(page, 'card', title);
export const outline = (page: Page, title: string) => titled(page, 'outline', title);
export const backlogCard = (page: Page, title: string) => titled(page, 'backlog-card', title);
export const lane = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const tray = (page: Page) => page.getByRole('region', { name: 'Backlog' });
export const scroller = (page: Page) => page.getByTestId('board-scroller');
export const ppc = (page: Page) => page.getByTestId('ppc');

export const isPhone = (page: Page) => page.viewportSize().width < 768;

export const showSpan = (page: Page, name: 'Week' | '3 weeks' | '6 weeks') =>
  page.getByRole('radio', { name, exact: true }).click();

/** On a phone the tray starts as a bar. */
export async function openTray(page: Page): Promise<void> {
  if (isPhone(page)) await tray(page).getByRole('button', { expanded: false }).click();
}

export async function middleOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A point on a card's first day. */
export async function gripOf(locator: Locator): Promise<Point> {
  const { x, y, height } = await locator.boundingBox();
  return { x: x + 60, y: y + height / 2 };
}

/** A point in a lane, on a day from 0 to 6. A phone opens with days 1, 2 and a part of 3 in view. */
export async function pointIn(page: Page, laneName: string, column: number): Promise<Point> {
  const day = await page.getByTestId(`day-${column}`).boundingBox();
  const { y } = await lane(page, laneName).boundingBox();
  return { x: day.x + (column === 1 ? 80 : 30), y: y + 50 };
}

/** A finger on a phone, through the browser's own input pipeline, and the mouse elsewhere. */
export async function handOn(page: Page, session?: CDPSession) {
  const cdp = isPhone(page) && (session ?? (await page.context().newCDPSession(page)));
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  let at: Point;
  const hand = {
    async down(point: Point) {
      at = point;
      if (cdp) await touch('touchStart', point);
      else await page.mouse.move(point.x, point.y).then(() => page.mouse.down());
    },
    async moveTo(to: Point, steps = 8) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        at = { x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps };
        await (cdp ? touch('touchMove', at) : page.mouse.move(at.x, at.y));
      }
    },
    up: () => (cdp ? touch('touchEnd') : page.mouse.up()),
    /** The first move does not wait for the page, so that a busy machine cannot turn the swipe into a long press. */
    async swipe(from: Point, by: Point) {
      const along = (share: number) => ({ x: from.x + by.x * share, y: from.y + by.y * share });
      await Promise.all([hand.down(from), hand.moveTo(along(0.2), 1)]);
      await hand.moveTo(along(1));
      // A finger that rests before it lifts does not fling.
      await page.waitForTimeout(150);
      await hand.up();
    },
    /** A long press, until the card is in the hand. */
    async lift(locator: Locator) {
      await hand.down(await gripOf(locator));
      await expect(page.getByTestId('card-in-hand')).toBeVisible();
    },
    async drag(locator: Locator, to: Point) {
      await hand.lift(locator);
      await hand.moveTo(to);
      await hand.up();
    },
  };
  return hand;
}
