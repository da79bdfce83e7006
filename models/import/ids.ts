const MULTIPLIERS = [0x85ebca6b, 0xc2b2ae35, 0x27d4eb2f, 0x9e3779b1];
const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const hex = (word: number): string =>
  BYTES[word >>> 24] + BYTES[(word >>> 16) & 255] + BYTES[(word >>> 8) & 255] + BYTES[word & 255];

function stir(word: number, input: number, multiplier: number): number {
  const product = Math.imul(word ^ input, multiplier);
  return product ^ (product >>> 15);
}

/**
 * The id of what an import makes for this key, the same on every device. `turn` tells apart rows with equal keys.
 * It has the form of a random UUID, which a snapshot packs tightly. Stored plans depend on it: it must never change.
 */
export function derivedId(projectId: string, key: string, turn: number): string {
  const text = `${projectId}\n${key}\n${turn}`;
  const [first, second, third, fourth] = MULTIPLIERS;
  let [a, b, c, d] = MULTIPLIERS;
  // Four more rounds let the last character reach every word.
  for (let place = 0; place < text.length + 4; place++) {
    a = stir(a + d, text.charCodeAt(place), first);
    b = stir(b, a, second);
    c = stir(c, b, third);
    d = stir(d, c, fourth);
  }
  const [middle, last] = [hex((b & 0xffff0fff) | 0x4000), hex((c & 0x3fffffff) | 0x80000000)];
  return `${hex(a)}-${middle.slice(0, 4)}-${middle.slice(4)}-${last.slice(0, 4)}-${last.slice(4)}${hex(d)}`;
}
