/** File systems allow 255 bytes, and a character can take four. */
const LONGEST_PART = 40;

/** `Riverside Clinic - Plan - 2027-01-04`, less whatever a file system or an address would take for its own. */
export const fileName = (...parts: string[]): string =>
  parts
    .map((part) => part.replace(/\ufe0f|[^\p{L}\p{M}\p{N}()&+,_-]+/gu, ' ').trim())
    .map((part) => Array.from(part).slice(0, LONGEST_PART).join('').trim())
    .filter(Boolean)
    .join(' - ');
