import { detect } from 'chardet';
import { decode } from 'iconv-lite';

import { IMPORT_LIMITS, isBlank, type Table, UnreadableFile } from '@/models/import/table';

import { unpacked } from './archive';
import { tableOfText } from './text';
import { tablesOfWorkbook } from './workbook';

/** A file's bytes, or pasted text. */
export type Source = Uint8Array | string;

/** Awaited between the steps of reading, with about the share of the work that is done. */
type Pause = (share: number) => Promise<void>;

const ZIP = 'PK\x03\x04';
const OLD_EXCEL = '\xd0\xcf\x11\xe0';
/** Many systems save a web page or XML under the name .xls. */
const MARKUP = /^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table|head|meta)/i;
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1a]/g;

async function tablesOfFile(bytes: Uint8Array, pause: Pause): Promise<Table[]> {
  if (bytes.length === 0) return [];
  const beginning = String.fromCharCode(...bytes.subarray(0, 64));
  if (beginning.startsWith('%PDF')) throw new UnreadableFile('pdf');
  await pause(0.1);
  if (beginning.startsWith(OLD_EXCEL) || MARKUP.test(beginning)) return tablesOfWorkbook(bytes);
  if (beginning.startsWith(ZIP)) {
    const workbook = unpacked(bytes);
    await pause(0.3);
    return tablesOfWorkbook(workbook);
  }
  const text = decode(bytes, detect(bytes) as string);
  const sample = text.slice(0, 2_000);
  if ((sample.match(CONTROL_CHARACTERS)?.length ?? 0) > 2 + sample.length / 50) throw new UnreadableFile('notASheet');
  await pause(0.6);
  return [tableOfText(text)];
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

/** The sheets that have anything in them. Rejects with `UnreadableFile`. */
export async function readTables(source: Source, pause: Pause = async () => {}): Promise<Table[]> {
  if (source.length > IMPORT_LIMITS.megabytes * 2 ** 20) throw new UnreadableFile('tooLarge');
  const read = async (): Promise<Table[]> =>
    typeof source === 'string' ? [tableOfText(source)] : tablesOfFile(source, pause);
  const all = await read().catch((error) => Promise.reject(causeOf(error)));
  await pause(0.9);
  const tables = all.flatMap((table) => {
    let length = table.rows.length;
    while (length > 0 && table.rows[length - 1].every(isBlank)) length--;
    return length === 0
      ? []
      : [{ ...table, rows: table.rows.slice(0, length), overflows: length > IMPORT_LIMITS.rows }];
  });
  if (tables.length === 0) throw new UnreadableFile('empty');
  return tables;
}
