import { expect, it } from 'vitest';
import { ownerTags } from './ownerTags';

it.each([
  [
    ['Juan Ortiz', 'Ana Kim'],
    ['JO', 'AK'],
  ],
  [
    ['Juan Ortiz', 'Joe Oakes', 'Ana Kim'],
    ['JuO', 'JoO', 'AK'],
  ],
  [
    ['Juan Ortiz', 'Juan Olmos'],
    ['JOr', 'JOl'],
  ],
  [
    ['Tom', 'Tim'],
    ['To', 'Ti'],
  ],
  [
    ['Juan Ortiz', 'Juan  Ortiz '],
    ['JO1', 'JO2'],
  ],
  [
    ['Émile Ávila', 'Éva Álvarez'],
    ['ÉmÁ', 'ÉvÁ'],
  ],
])('tells %j apart as %j', (names, expected) => {
  const tags = ownerTags(names.map((name, index) => ({ id: String(index), name })));
  expect(names.map((_, index) => tags.get(String(index)))).toEqual(expected);
});
