import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE } from '../clock';
import { HttpError } from '../http/errors';
import { digest } from './secrets';

const WINDOW = 15 * MINUTE;
/** The tight limit is per account and address, so one person's typing locks out neither their crew nor their account. */
export const WRONG_GUESSES = { accountAtAddress: 10, account: 100, address: 500 } as const;

/** Runs `guess`, and counts an undefined result against the account and the caller's address. */
export type GuessLimit = <Found>(
  request: FastifyRequest,
  account: string,
  guess: () => Promise<Found | undefined>,
) => Promise<Found | undefined>;

export interface GuessLimits {
  password: GuessLimit;
  invite: GuessLimit;
}

export function createGuessLimits(app: FastifyInstance): GuessLimits {
  return { password: createGuessLimit(app), invite: createGuessLimit(app) };
}

function createGuessLimit(app: FastifyInstance): GuessLimit {
  const accounts = new WeakMap<FastifyRequest, string>();
  const shared = { timeWindow: WINDOW, cache: 50_000 };
  const counters = [
    app.createRateLimit({
      ...shared,
      max: WRONG_GUESSES.accountAtAddress,
      keyGenerator: (request) => `${accounts.get(request)} ${request.ip}`,
    }),
    app.createRateLimit({
      ...shared,
      max: WRONG_GUESSES.account,
      keyGenerator: (request) => `${accounts.get(request)}`,
    }),
    app.createRateLimit({ ...shared, max: WRONG_GUESSES.address }),
  ];

  /** Narrowest first: a guess that one limit refuses does not count against the wider ones. */
  async function refuseIfSpent(request: FastifyRequest, { increment }: { increment: boolean }): Promise<void> {
    for (const counter of counters) {
      const state = await counter(request, { increment });
      if (state.isAllowed || !state.isExceeded) continue;
      const advice = `Too many wrong attempts. Try again in ${Math.ceil(state.ttl / MINUTE)} min.`;
      throw new HttpError('rate_limited', advice, { 'retry-after': String(state.ttlInSeconds) });
    }
  }

  return async (request, account, guess) => {
    accounts.set(request, digest(account));
    await refuseIfSpent(request, { increment: false });
    const found = await guess();
    // A burst passes the first check all at once. This one keeps its results from the guesser, right or wrong,
    // where reserving a slot beforehand would also refuse a burst of honest sign-ins.
    await refuseIfSpent(request, { increment: found === undefined });
    return found;
  };
}
