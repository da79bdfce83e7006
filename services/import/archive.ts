import { type UnzipFileInfo, unzipSync, zipSync } from 'fflate';

import { IMPORT_LIMITS, UnreadableFile } from '@/models/import/table';

import { partsForFills } from './styles';

const NOT_CELLS = /\/$|(^|\/)(media|embeddings|printerSettings|pivotCache|Thumbnails)\/|calcChain\.xml$/;
const DIRECTORY_ENTRY = 0x02014b50;
const CHECKSUM_AT = 16;

/** Of the parts that the directory at the archive's end lists. */
function checksumsOf(archive: Uint8Array, parts: number): number[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const checksums: number[] = [];
  for (let at = archive.length - CHECKSUM_AT - 4; at >= 0 && checksums.length < parts; at--) {
    if (view.getUint32(at, true) === DIRECTORY_ENTRY) checksums.push(view.getUint32(at + CHECKSUM_AT, true));
  }
  return checksums;
}

/**
 * The same workbook without compression or pictures. SheetJS would unpack whatever comes out, never returns from some
 * damaged streams, and reads others as a shorter sheet, since it checks no checksum.
 */
export function unpacked(archive: Uint8Array): Uint8Array {
  const listed: UnzipFileInfo[] = [];
  unzipSync(archive, { filter: (part) => listed.push(part) < 0 });
  const isWanted = ({ name }: UnzipFileInfo): boolean => !NOT_CELLS.test(name);
  const wanted = listed.filter(isWanted);
  const bytes = wanted.reduce((sum, { originalSize }) => sum + originalSize, 0);
  if (bytes > IMPORT_LIMITS.unpackedMegabytes * 2 ** 20) throw new UnreadableFile('unpacksTooLarge');

  const parts = unzipSync(archive, { filter: isWanted });
  const stored = zipSync(parts, { level: 0 });
  const promised = new Set(checksumsOf(archive, listed.length));
  if (!checksumsOf(stored, wanted.length).every((checksum) => promised.has(checksum)))
    throw new UnreadableFile('damaged');
  const changed = partsForFills(parts);
  return Object.keys(changed).length === 0 ? stored : zipSync({ ...parts, ...changed }, { level: 0 });
}
