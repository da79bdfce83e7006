import type { Page } from '@playwright/test';

/** Counts in the page itself how often a finger or the mouse goes down during `job`. A drag is one. */
export async function tapsFor(page: Page, job: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    window.addEventListener('pointerdown', () => taps.count++, { capture: true });
    return taps;
  });
  await job();
  return counter.evaluate(({ count }) => count);
}
