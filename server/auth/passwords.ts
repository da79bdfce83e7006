import path from 'node:path';
import { Piscina } from 'piscina';
import { normalisePassword, passwordProblem } from '@/models/account';

const BCRYPT_COST = 10;

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a hash as with one, so that timing does not tell which accounts exist. */
  matches(password: string, hash: string | undefined): Promise<boolean>;
}

// A crew signing in together would otherwise stall everybody's sync. Threads start on demand and end when idle.
const workers = new Piscina({
  filename: path.join(__dirname, 'bcrypt-worker.js'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  execArgv: [],
});

export function createPasswords(cost: number = BCRYPT_COST): Passwords {
  const decoy = `$2b$${String(cost).padStart(2, '0')}$${'.'.repeat(53)}`;
  return {
    hash: (password) => workers.run({ password: normalisePassword(password), cost }),
    matches: async (password, hash = decoy) =>
      passwordProblem(password) !== 'passwordTooLong' && workers.run({ password: normalisePassword(password), hash }),
  };
}
