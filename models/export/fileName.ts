/** File systems allow 255 bytes. Two of a name's parts are people's own words, and the others are short. */
const MOST_BYTES_IN_A_PART = 90;

function cut(part: string): string {
  const characters = Array.from(part).slice(0, MOST_BYTES_IN_A_PART);
  while (new TextEncoder().encode(characters.join('')).length > MOST_BYTES_IN_A_PART) characters.pop();
  return characters.join('').trim();
}

/** `Riverside Clinic - Plan - 2027-01-04`, less whatever a file system or an address would take for its own. */
export const fileName = (...parts: string[]): string =>
  parts
    .map((part) => cut(part.replace(/\ufe0f|[^\p{L}\p{M}\p{N}()&+,_-]+/gu, ' ').trim()))
    .filter(Boolean)
    .join(' - ');
