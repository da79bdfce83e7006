import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../server/testing/ports';

const COMMAND = join(__dirname, '../../dist/server/weekboard.js');

/** The built server as a process of its own, on loopback, with an empty data folder. */
export class Server {
  readonly url: string;
  readonly dataDir = mkdtempSync(join(tmpdir(), 'weekboard-e2e-'));
  private process?: ChildProcess;

  private constructor(
    readonly port: number,
    private readonly settings: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async launch(settings: Record<string, string> = {}): Promise<Server> {
    const server = new Server(await freePort(), settings);
    await server.start();
    return server;
  }

  /** A server whose clock starts at `time`, and runs on from there. */
  static launchAt(time: string): Promise<Server> {
    const NODE_OPTIONS = `--require ${JSON.stringify(join(__dirname, 'setClock.cjs'))}`;
    return Server.launch({ NODE_OPTIONS, CLOCK_STARTS_AT: time });
  }

  get pid(): number {
    return this.process?.pid ?? NaN;
  }

  /** Does nothing while it runs. After `stop`, it comes back on the same port with the same data. */
  async start(): Promise<void> {
    if (this.process) return;
    // Not the caller's environment: a developer's own DATABASE_URL must never receive test data.
    const env = {
      NODE_ENV: 'production' as const,
      HOST: '127.0.0.1',
      PORT: String(this.port),
      DATA_DIR: this.dataDir,
      ...this.settings,
    };
    const child = (this.process = spawn(process.execPath, [COMMAND], { env, stdio: ['ignore', 'ignore', 'inherit'] }));
    const isUp = () =>
      fetch(`${this.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    while (!(await isUp())) {
      if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
      await sleep(50);
    }
  }

  async stop(): Promise<void> {
    const child = this.process;
    this.process = undefined;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  async restartWith(settings: Record<string, string>): Promise<void> {
    await this.stop();
    Object.assign(this.settings, settings);
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
