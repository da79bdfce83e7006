import { Random } from '@/services/sample/random';

let random = new Random(0);

/** Two runs must not share a number: the server would take the second's project and cursors for the first's. */
export const seedCrypto = (run: number) => void (random = new Random(-run));

/** What the server draws from `node:crypto`. Its ids decide ties and the order of lists, so a seed must fix them too. */
export const seededCrypto = {
  randomUUID: () => random.id(),
  randomInt: (limit: number) => random.between(0, limit - 1),
  randomBytes: (count: number) => Buffer.from(Array.from({ length: count }, () => random.between(0, 255))),
};
