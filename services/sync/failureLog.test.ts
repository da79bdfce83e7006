import { expect, test } from 'vitest';
import { unreachable } from '../api/transport';
import { ApiError } from '../api/types';
import { memoryStorage } from '../storage/testing/memory';
import { FailureLog } from './failureLog';

const clock = { now: () => 0, after: () => () => {} };

test('counts repeats, leaves out a lack of signal, and outlasts a restart', async () => {
  const { store } = memoryStorage();
  const log = new FailureLog(store, clock);
  log.note('drawing', new TypeError('x is undefined'));
  for (let count = 0; count < 100; count++) log.note('syncing', new ApiError('server_error', 500, 'Oh'));
  log.note('syncing', unreachable());
  await log.read();
  expect(await new FailureLog(store, clock).read()).toMatchObject([
    { kind: 'appFault', message: 'TypeError: x is undefined', stack: expect.stringContaining('failureLog.test') },
    { kind: 'serverFault', message: '500 server_error: Oh', times: 100 },
  ]);
});

test('stays small, and works when storage does not', async () => {
  const { store, disk } = memoryStorage();
  disk.values.set('device/failures', '{"cut');
  disk.stepsLeft = 0;
  const log = new FailureLog(store, clock);
  for (let count = 1; count <= 60; count++) log.note('syncing', new Error(`Fault ${count}`));
  const failures = await log.read();
  expect([failures.length, failures.at(-1)?.message]).toEqual([50, 'Error: Fault 60']);
});
