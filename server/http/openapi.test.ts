import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { ok } from '../testing/client';
import { serverForTest } from '../testing/fixtures';

test('docs/openapi.json matches the routes; if not, `npm run openapi` rewrites it', async () => {
  const filepath = `${__dirname}/../../docs/openapi.json`;
  const document = await ok((await serverForTest()).call('GET', '/openapi.json'));
  const text = await format(JSON.stringify(document), { ...(await resolveConfig(filepath)), filepath });
  await expect(text).toMatchFileSnapshot(filepath);
});
