import { expect, onTestFinished, test } from 'vitest';
import { callOver, ok, signUp } from './client';
import { serverForTest } from './fixtures';
import { startStandIn } from './stand-in';

async function standIn(fault: string) {
  const server = await startStandIn();
  onTestFinished(server.close);
  const call = callOver(server.origin);
  const user = await signUp(call, 'Before');
  await ok(call('POST', `/stand-in/${fault}`));
  async function nameAfterwards() {
    server.setFault('none');
    return (await ok(user.call('GET', '/account'))).user.displayName;
  }
  return { rename: user.call('PATCH', '/account', { displayName: 'After' }), nameAfterwards };
}

test('refuse answers 503 and does nothing', async () => {
  const { rename, nameAfterwards } = await standIn('refuse');
  expect((await rename).status).toBe(503);
  expect(await nameAfterwards()).toBe('Before');
});

test('drop-reply does the work and cuts the line', async () => {
  const { rename, nameAfterwards } = await standIn('drop-reply');
  await expect(rename).rejects.toThrow('fetch failed');
  expect(await nameAfterwards()).toBe('After');
});

test('time-out never answers', async () => {
  const { rename } = await standIn('time-out');
  const silence = new Promise((resolve) => setTimeout(resolve, 300, 'silence'));
  expect(await Promise.race([rename, silence])).toBe('silence');
});

test('a normal server has no switch', async () => {
  expect((await (await serverForTest()).call('POST', '/stand-in/refuse')).status).toBe(404);
});
