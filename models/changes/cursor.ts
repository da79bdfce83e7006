/**
 * A cursor or a `rev` is `<number>.<tag>`: a change's number in its project, and a random tag from the process that
 * wrote it. After a restore from a backup the same numbers are given out again, but never with the same tags.
 */
export const cursorOf = (seq: number, tag: string): string => (seq === 0 ? '0' : `${seq}.${tag}`);

/** 0 for text that is no cursor. */
export const seqOf = (cursor: string | null | undefined): number =>
  Number(/^\d{1,9}(?=\.)/.exec(cursor ?? '')?.[0] ?? 0);

export const tagOf = (cursor: string | null): string | null => cursor && cursor.slice(cursor.indexOf('.') + 1);
