import type { Static } from '@sinclair/typebox';
import type * as packed from '../schemas/packed';
import { BASE64, ColumnReader, ColumnWriter, SEXTETS } from './columns';
import { MalformedData } from './dictionary';

type PackedIds = Static<typeof packed.PackedIds>;

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
const VARIANTS = '89ab';
const VARIANT_AT = 19;
const OTHER = VARIANTS.length;
const HEX = '0123456789abcdef';

/** Where a UUID's random digits stand. Three of them make two characters of base64. */
const PLACES = [0, 1, 2, 3, 4, 5, 6, 7, 9, 10, 11, 12, 15, 16, 17, 20, 21, 22];
for (let place = 24; place < 36; place++) PLACES.push(place);

/** `0` has the code 48, and `a` 97. */
const valueOfHex = (code: number): number => code - (code < 97 ? 48 : 87);
const digitAt = (id: string, place: number): number => valueOfHex(id.charCodeAt(PLACES[place]));

export function packIds(ids: readonly string[]): PackedIds {
  const kinds = new ColumnWriter();
  const others: string[] = [];
  let random = '';
  for (const id of ids) {
    if (!UUID.test(id)) {
      kinds.add(OTHER);
      others.push(id);
      continue;
    }
    kinds.add(VARIANTS.indexOf(id[VARIANT_AT]));
    for (let place = 0; place < PLACES.length; place += 3) {
      const bits = (digitAt(id, place) << 8) | (digitAt(id, place + 1) << 4) | digitAt(id, place + 2);
      random += BASE64[bits >> 6] + BASE64[bits & 63];
    }
  }
  return { kinds: kinds.text, random, others };
}

const codesOf = (text: string): number[] => Array.from(text, (character) => character.charCodeAt(0));
const HEX_CODES = codesOf(HEX);

export function unpackIds({ kinds, random, others }: PackedIds): string[] {
  const column = new ColumnReader(kinds);
  const codes = codesOf('00000000-0000-4000-8000-000000000000');
  const ids: string[] = [];
  let [read, othersRead] = [0, 0];
  while (!column.isAtEnd) {
    const kind = column.next();
    if (kind >= OTHER) {
      ids.push(others[othersRead++]);
      continue;
    }
    codes[VARIANT_AT] = VARIANTS.charCodeAt(kind);
    for (let place = 0; place < PLACES.length; place += 3) {
      const high = SEXTETS[random.charCodeAt(read++)];
      const low = SEXTETS[random.charCodeAt(read++)];
      if (high === undefined || low === undefined) throw new MalformedData('An id is cut off');
      codes[PLACES[place]] = HEX_CODES[high >> 2];
      codes[PLACES[place + 1]] = HEX_CODES[((high & 3) << 2) | (low >> 4)];
      codes[PLACES[place + 2]] = HEX_CODES[low & 15];
    }
    ids.push(String.fromCharCode(...codes));
  }
  if (read !== random.length || othersRead !== others.length) throw new MalformedData('The ids do not add up');
  return ids;
}
