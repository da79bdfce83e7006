import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../server/testing/ports';

export const ENTER = '\uE007';

const PATIENCE_MS = 30_000;

export async function eventually<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (const end = Date.now() + PATIENCE_MS; ; await sleep(100)) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}

/** WebKitGTK, driven by the W3C WebDriver protocol: Playwright can drive only a WebKit of its own making. */
export async function startWebKit() {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  process.once('exit', () => driver.kill());

  async function command(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path} ${JSON.stringify(body)}: ${value.error} ${value.message}`);
    return value;
  }
  await eventually(() => command('GET', '/status'));
  const session = `/session/${(await command('POST', '/session', { capabilities: {} })).sessionId}`;
  const post = (path: string, body: object = {}) => command('POST', session + path, body);

  /** The last match, which is the one in the topmost sheet. */
  async function find(xpath: string): Promise<Record<string, string>> {
    const found = await post('/elements', { using: 'xpath', value: xpath });
    if (found.length === 0) throw new Error(`Nothing matches ${xpath}`);
    return found.at(-1);
  }
  const pathOf = async (xpath: string) => `/element/${Object.values(await find(xpath))[0]}`;

  return {
    open: (url: string) => post('/url', { url }),
    resize: (width: number, height: number) => post('/window/rect', { width, height }),
    run: (script: string) => post('/execute/sync', { script, args: [] }),
    waitFor: (xpath: string) => eventually(() => find(xpath)),
    async click(xpath: string) {
      await eventually(async () => post(`${await pathOf(xpath)}/click`));
      // The app takes a quicker tap on the same spot for a slip of the finger.
      await sleep(500);
    },
    type: (xpath: string, text: string) => eventually(async () => post(`${await pathOf(xpath)}/value`, { text })),
    async drag(xpath: string, x: number, y: number) {
      const step = { type: 'pointerMove', origin: 'pointer', x: Math.round(x / 8), y: Math.round(y / 8), duration: 50 };
      const actions = [
        { type: 'pointerMove', origin: await eventually(() => find(xpath)), x: 0, y: 0 },
        { type: 'pointerDown', button: 0 },
        ...Array(8).fill(step),
        { type: 'pointerUp', button: 0 },
      ];
      await post('/actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] });
    },
    screenshot: async () => Buffer.from(await command('GET', `${session}/screenshot`), 'base64'),
    async close() {
      await command('DELETE', session).finally(() => driver.kill());
    },
  };
}
