/**
 * Leaves a run of over 30 accents as it is. No language has one, and ordering it takes quadratic time: a megabyte of
 * them would stall the server for minutes.
 */
export const composeAccents = (text: string): string => (/\p{M}{31}/u.test(text) ? text : text.normalize('NFC'));

/** Pasted text brings these along. Joiners and variation selectors stay, since emoji and some scripts need them. */
const ZERO_WIDTH = /[\u00ad\u200b\u2060-\u2064\ufeff]/g;
/** With the braille blank and the control codes, but not NUL, which has a refusal of its own. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]|(?![\s\0])\p{Cc}/gu;

/**
 * The same words give the same text, however the keyboard composed their accents or padded them. Text of which
 * nothing can be seen is empty.
 */
export function cleanText(text: string): string {
  const clean = composeAccents(text.replace(ZERO_WIDTH, '')).trim();
  return clean.replace(INVISIBLE, '').trim() && clean;
}

/** False for a NUL or half an emoji, which PostgreSQL cannot store. */
export const isStorableText = (text: string): boolean =>
  !text.includes('\0') && !/[\uD800-\uDFFF]/.test(text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ''));

/** For searching and comparing names: ignores letter case, accents, stray spaces and what cannot be seen. */
export const foldText = (text: string): string =>
  text
    .replace(INVISIBLE, '')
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

export const joinParts = (parts: readonly (string | false | null | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);
