import type { Encoding } from '@/models/import/encodings';
import { IMPORT_LIMITS, isBlank, type Table, UnreadableFile } from '@/models/import/table';

import { unpacked } from './archive';
import { decoded } from './decode';
import { isSchedule, kindOfText, refuseOtherPrograms } from './kinds';
import { tableOfProjectXml } from './projectXml';
import { tableOfText } from './text';
import { tablesOfMarkup, tablesOfWorkbook } from './workbook';
import { tablesOfXer } from './xer';

/** A file's bytes, the same with the encoding that the user chose, or pasted text. */
export type Source = Uint8Array | { bytes: Uint8Array; encoding?: Encoding } | string;

/** Awaited between the steps of reading, with about the share of the work that is done. */
type Pause = (share: number) => Promise<void>;

const ZIP = 'PK\x03\x04';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';

const READERS: Record<ReturnType<typeof kindOfText>, (text: string) => Table[]> = {
  xer: tablesOfXer,
  projectXml: (text) => [tableOfProjectXml(text)],
  markup: tablesOfMarkup,
  cells: (text) => [tableOfText(text)],
};

function checkSize({ length }: Uint8Array | string, megabytes: number, fault: 'tooLarge' | 'scheduleTooLarge'): void {
  if (length > megabytes * 2 ** 20) throw new UnreadableFile(fault);
}

const hasAccents = ({ rows }: Table): boolean =>
  rows.some((cells) => cells.some((cell) => typeof cell === 'string' && /[^\0-\x7f]/.test(cell)));

async function tablesOfFile(bytes: Uint8Array, encoding: Encoding | undefined, pause: Pause): Promise<Table[]> {
  if (bytes.length === 0) return [];
  const beginning = String.fromCharCode(...bytes.subarray(0, 512));
  if (beginning.startsWith('%PDF')) throw new UnreadableFile('pdf');
  if (beginning.startsWith(OLD_OFFICE)) refuseOtherPrograms(bytes);
  if (isSchedule(beginning)) checkSize(bytes, IMPORT_LIMITS.scheduleMegabytes, 'scheduleTooLarge');
  else checkSize(bytes, IMPORT_LIMITS.megabytes, 'tooLarge');
  await pause(0.1);
  if (beginning.startsWith(OLD_OFFICE)) return tablesOfWorkbook(bytes);
  if (beginning.startsWith(ZIP)) {
    const workbook = unpacked(bytes);
    await pause(0.3);
    return tablesOfWorkbook(workbook);
  }
  const { text, spelling } = decoded(bytes, encoding) ?? {};
  if (text === undefined) throw new UnreadableFile('notASheet');
  await pause(0.4);
  return READERS[kindOfText(text)](text).map((table) =>
    spelling && (encoding || hasAccents(table)) ? { ...table, spelling } : table,
  );
}

async function tablesOf(source: Source, pause: Pause): Promise<Table[]> {
  if (typeof source !== 'string') {
    return 'bytes' in source
      ? tablesOfFile(source.bytes, source.encoding, pause)
      : tablesOfFile(source, undefined, pause);
  }
  checkSize(source, IMPORT_LIMITS.megabytes, 'tooLarge');
  return [tableOfText(source)];
}

function causeOf(error: unknown): UnreadableFile {
  if (error instanceof UnreadableFile) return error;
  const { message } = error as Error;
  if (/password|encrypt/i.test(message)) return new UnreadableFile('password');
  const isOtherKind = /unsupported|unrecognized|not recognized|could not find|cannot find workbook|invalid html/i.test(
    message,
  );
  return new UnreadableFile(isOtherKind ? 'notASheet' : 'damaged');
}

/** The sheets, or a schedule's projects, that have anything in them. Rejects with `UnreadableFile`. */
export async function readTables(source: Source, pause: Pause = async () => {}): Promise<Table[]> {
  const all = await tablesOf(source, pause).catch((error) => Promise.reject(causeOf(error)));
  await pause(0.9);
  const tables = all.flatMap((table) => {
    let length = table.rows.length;
    while (length > 0 && table.rows[length - 1].every(isBlank)) length--;
    const overflows = table.overflows ?? length > IMPORT_LIMITS.rows;
    return length === 0 ? [] : [{ ...table, rows: table.rows.slice(0, length), overflows }];
  });
  if (tables.length === 0) throw new UnreadableFile('empty');
  return tables;
}
