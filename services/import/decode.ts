import './textDecoder';

import { Buffer } from 'buffer';
import { decode, getDecoder } from 'iconv-lite';
import { chardet } from 'jschardet';

import { type Encoding, ENCODINGS, type Spelling } from '@/models/import/encodings';

/**
 * The rest are left to the user's choice. One "ñ" or "½" is little evidence, so each further encoding that is expected
 * spoils some English and Spanish files.
 */
const EXPECTED = ['utf-8', 'utf-8-sig', 'utf-16', 'windows-1252'];
/** P6 writes only in its computer's code page, and a schedule has enough names to tell these apart. */
const EXPECTED_OF_P6 = [...EXPECTED, 'windows-1251', 'windows-1255', 'windows-1256'];
/** The library judges by this much, and an .xer begins with currencies and calendars. */
const JUDGED_BYTES = 16_384;
const P6_NAMES = '%T\tPROJWBS';
const PIECE = 8_192;
const SAMPLE_REACH = 14;

/** The bytes around the first letter that the encodings disagree on, within its cell. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const at = bytes.findIndex((byte) => byte > 0x7f);
  const isInCell = (place: number): boolean =>
    Math.abs(place - at) <= SAMPLE_REACH &&
    bytes[place] >= 0x20 &&
    !',;"<>'.includes(String.fromCharCode(bytes[place]));
  let [from, to] = [at, at + 1];
  while (isInCell(from - 1)) from--;
  while (isInCell(to)) to++;
  return bytes.subarray(Math.max(from, 0), to);
}

/**
 * Outside Node, iconv-lite adds one letter at a time, which costs 30 bytes each until the string is next read. Reading
 * each piece at once takes an 18 MB file from 760 MB to 200.
 */
function textIn(file: Buffer, encoding: string): string {
  const decoder = getDecoder(encoding);
  const pieces: string[] = [];
  for (let at = 0; at < file.length; at += PIECE) pieces.push(decoder.write(file.subarray(at, at + PIECE)).normalize());
  return pieces.join('') + (decoder.end() ?? '');
}

/** A file's text, or null for one that holds none. It has a `spelling` where its encoding is a guess or a choice. */
export function decoded(bytes: Uint8Array, chosen?: Encoding): { text: string; spelling?: Spelling } | null {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const namesAt = Math.max(file.indexOf(P6_NAMES), 0);
  const names = file.subarray(namesAt);
  const includeEncodings = namesAt > 0 && names.length >= JUDGED_BYTES ? EXPECTED_OF_P6 : EXPECTED;
  const found = chosen ?? chardet.detect(names, { includeEncodings, maxBytes: names.length }).encoding;
  if (!found) return null;
  // iconv-lite has no name of its own for UTF-8 with a byte order mark.
  const name = found.toLowerCase().replace(/-sig$/, '');
  const text = textIn(file, name);
  const encoding = ENCODINGS.find((each) => each === name);
  if (!encoding || (encoding === 'utf-8' && !chosen)) return { text };
  const sample = sampleOf(names);
  const samples = Object.fromEntries(ENCODINGS.map((each) => [each, decode(sample, each)]));
  return { text, spelling: { encoding, isGuess: !chosen, samples: samples as Spelling['samples'] } };
}
