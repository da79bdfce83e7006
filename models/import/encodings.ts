/** What the user can read a text file as, by iconv-lite's names. */
export const ENCODINGS = [
  'windows-1252',
  'macintosh',
  'cp850',
  'cp437',
  'utf-8',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-kr',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** How a file was read, and how a few of its words come out in each encoding. */
export interface Spelling {
  encoding: Encoding;
  /** The user has yet to choose. */
  isGuess: boolean;
  samples: Record<Encoding, string>;
}
