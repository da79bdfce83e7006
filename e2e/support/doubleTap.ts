import type { Locator, Page } from '@playwright/test';
import { isPhone, middleOf } from './board';

/**
 * Taps, waits for `effect`, and taps the same spot again. The second tap is stamped `gapMs` after the first, so that
 * a busy machine cannot make it a deliberate one.
 */
export async function doubleTap(page: Page, target: Locator, gapMs: number, effect?: () => Promise<unknown>) {
  await target.click({ trial: true });
  const { x, y } = await middleOf(target);
  const cdp = await page.context().newCDPSession(page);
  async function tap(timestamp: number) {
    if (isPhone(page)) {
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }], timestamp });
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
      return;
    }
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await cdp.send('Input.dispatchMouseEvent', { type, x, y, button: 'left', clickCount: 1, timestamp });
    }
  }
  const first = Date.now();
  await tap(first / 1000);
  await Promise.all([effect?.(), page.waitForTimeout(gapMs)]);
  await tap((first + gapMs) / 1000);
}
