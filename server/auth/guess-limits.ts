import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE } from '../clock';
import { HttpError } from '../http/errors';
import { addressOf } from './known-devices';
import { digest } from './secrets';

const WINDOW = 15 * MINUTE;
/** The tight limit is per account and source, so one person's typing locks out neither their crew nor their account. */
export const WRONG_GUESSES = { accountAtSource: 10, account: 100, address: 500 } as const;
type Limit = keyof typeof WRONG_GUESSES;

export interface Guesser {
  account: string;
  /** A browser or a session that has been this account's. Only its own wrong guesses count against it. */
  device?: string;
  /** The account has signed in from this address, so guesses from other addresses do not count against it. */
  atKnownAddress?: boolean;
}

/** Runs `guess`, and counts an undefined result against the guesser. */
export type GuessLimit = <Found>(
  request: FastifyRequest,
  guesser: Guesser,
  guess: () => Promise<Found | undefined>,
) => Promise<Found | undefined>;

export interface GuessLimits {
  password: GuessLimit;
  invite: GuessLimit;
}

export function createGuessLimits(app: FastifyInstance): GuessLimits {
  return { password: createGuessLimit(app), invite: createGuessLimit(app) };
}

/** Narrowest first: a guess that one limit refuses does not count against the wider ones. */
function limitsOn({ device, atKnownAddress }: Guesser): Limit[] {
  if (device) return ['accountAtSource'];
  return atKnownAddress ? ['accountAtSource', 'address'] : ['accountAtSource', 'account', 'address'];
}

function createGuessLimit(app: FastifyInstance): GuessLimit {
  const keys = new WeakMap<FastifyRequest, Record<Limit, string>>();
  const counter = (limit: Limit): ReturnType<FastifyInstance['createRateLimit']> =>
    app.createRateLimit({
      timeWindow: WINDOW,
      max: WRONG_GUESSES[limit],
      keyGenerator: (request) => `${keys.get(request)?.[limit]}`,
      ...{ cache: 50_000 },
    });
  const counters = {
    accountAtSource: counter('accountAtSource'),
    account: counter('account'),
    address: counter('address'),
  };

  async function refuseIfSpent(request: FastifyRequest, guesser: Guesser, increment: boolean): Promise<void> {
    for (const limit of limitsOn(guesser)) {
      const state = await counters[limit](request, { increment });
      if (state.isAllowed || !state.isExceeded) continue;
      const advice = `Too many wrong attempts. Try again in ${Math.ceil(state.ttl / MINUTE)} min.`;
      throw new HttpError('rate_limited', advice, { 'retry-after': String(state.ttlInSeconds) });
    }
  }

  return async (request, guesser, guess) => {
    const [account, address] = [digest(guesser.account), addressOf(request)];
    keys.set(request, { accountAtSource: `${account} ${guesser.device ?? address}`, account, address });
    await refuseIfSpent(request, guesser, false);
    const found = await guess();
    // A burst passes the first check all at once. This one keeps its results from the guesser, right or wrong,
    // where reserving a slot beforehand would also refuse a burst of honest sign-ins.
    await refuseIfSpent(request, guesser, found === undefined);
    return found;
  };
}
