/**
 * Leaves a run of over 30 accents as it is. No language has one, and ordering it takes quadratic time: a megabyte of
 * them would stall the server for minutes.
 */
export const composeAccents = (text: string): string => (/\p{M}{31}/u.test(text) ? text : text.normalize('NFC'));

/** The same words give the same text, however the keyboard composed their accents or padded them. */
export const cleanText = (text: string): string => composeAccents(text).trim();

/** False for a NUL or half an emoji, which PostgreSQL cannot store. */
export const isStorableText = (text: string): boolean =>
  !text.includes('\0') && !/[\uD800-\uDFFF]/.test(text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ''));

/** For searching and comparing names: ignores letter case, accents and stray spaces. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/);
  const firstAndLast = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return firstAndLast.map((word) => (Array.from(word)[0] ?? '').toUpperCase()).join('');
}
