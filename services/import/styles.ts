import { strFromU8, strToU8, type Unzipped } from 'fflate';

const STYLES = 'xl/styles.xml';
const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const FILL = /<fill>.*?<\/fill>/gs;
const BLANK = /patternType="none"|<patternFill ?\/>|<fgColor (rgb="..FFFFFF"|theme="0"|indexed="(1|9|65)") ?\/>/i;
const EMPTY_CELL = /<c r="\w+" s="(\d+)" ?(?:\/>|><\/c>)/g;
/** A smaller sheet has too few empty cells to matter. */
const LARGE_SHEET = 2 ** 23;

/** SheetJS counts a gradient as three fills, which shifts all later ones, and drops a colour of the old palette. */
function plainFill(fill: string, index: number): string {
  const pattern = (inside: string): string => `<fill><patternFill patternType=${inside}</patternFill></fill>`;
  if (BLANK.test(fill)) return pattern('"none">');
  if (!/<gradientFill|<fgColor indexed/.test(fill)) return fill;
  return pattern(`"solid"><fgColor rgb="${`x${index}`.padStart(6, '0')}"/>`);
}

/**
 * An .xlsx's parts that SheetJS needs otherwise for fills to come right. It makes an object of every empty cell that
 * has a format, so a large sheet keeps only those with a colour.
 */
export function partsForFills(parts: Unzipped): Unzipped {
  if (!parts[STYLES]) return {};
  const styles = strFromU8(parts[STYLES]);
  const blanks = (styles.match(FILL) ?? []).map((fill) => BLANK.test(fill));
  const formats = /<cellXfs.*?<\/cellXfs>/s.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  const isBlank = formats.map((format) => blanks[Number(/fillId="(\d+)"/.exec(format)?.[1] ?? 0)]);

  const changed: Unzipped = {};
  let index = 0;
  if (/<gradientFill|<fgColor indexed/.test(styles))
    changed[STYLES] = strToU8(styles.replace(FILL, (fill) => plainFill(fill, index++)));
  for (const [name, part] of Object.entries(parts)) {
    if (!SHEET.test(name) || part.length < LARGE_SHEET) continue;
    const rows = strFromU8(part).split('</row>');
    const kept = rows.map((row) => row.replace(EMPTY_CELL, (cell, format) => (isBlank[format] ? '' : cell)));
    changed[name] = strToU8(kept.join('</row>'));
  }
  return changed;
}
