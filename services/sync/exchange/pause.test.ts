import { expect, test } from 'vitest';
import { send } from '../../api/transport';
import { pauseFor } from './pause';

test.each([
  ['removed', 404, '{"error":"not_found","message":"No","cause":"removed"}'],
  ['removed', 404, '{"error":"not_found","message":"No","cause":"deleted"}'],
  ['forgotten', 404, '{"error":"not_found","message":"No"}'],
  ['offline', 404, '<h1>Not found</h1>'],
  ['offline', 511, '<h1>Sign in to the Wi-Fi</h1>'],
  ['serverFault', 500, 'Internal Server Error'],
  ['rejected', 400, 'Bad Request'],
  ['rejected', 413, '<h1>Too large</h1>'],
])('%s: status %i with %s', async (pause, status, text) => {
  const answer = send(async () => ({ status, text }), { method: 'GET', path: '/projects/p/snapshot' });
  expect(await answer.catch(pauseFor)).toBe(pause);
});
