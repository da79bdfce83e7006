import { expect, signIn, test } from './support';
import { button, card, expectIndicator, openSynced, rename, WORK } from './support/account';

test("the sample project's long queue goes as gzip, and is accepted @phone", async ({ page, planner }) => {
  await signIn(page, planner);
  const sent = page.waitForResponse((response) => response.request().headers()['content-encoding'] === 'gzip');
  await button(page, 'Open a sample project').click();
  const { results } = await (await sent).json();
  expect(new Set(results.map(({ outcome }) => outcome))).toEqual(new Set(['applied']));
  await expectIndicator(page, 'Synced');
});

test("another device's edit comes over the socket @desktop", async ({ page, planner, project, newDevice }) => {
  await project.addActivities(WORK);
  const other = await newDevice();
  const frames: string[] = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(String(payload))));
  await openSynced(page, planner, project);
  await openSynced(other, planner, project);
  await expect.poll(() => frames.some((frame) => frame.endsWith('[true]'))).toBe(true);

  await rename(other, 'Pour deck', 'Pour east deck');
  await expect(card(page, 'Pour east deck')).toBeVisible();
  expect(frames.filter((frame) => frame.includes('Pour east deck'))).toHaveLength(1);
});
