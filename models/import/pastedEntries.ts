import { live } from '../plan/setup';
import type { ListKind } from '../plan/setupLists';
import { foldText } from '../text';
import type { Setup } from '../types';
import { comingColours } from './sheet/colours';
import { cellsOfLines, headedColumn, pastedLines } from './lines';

export interface PastedEntry {
  /** Its place among the lines that have text, from 1. */
  line: number;
  set: object;
}

/** `03 30 00 Concrete`, `05-120 2nd floor steel`, `MEP - Services`: a code is one word, or groups of digits. */
const CODE_THEN_TITLE = /^(\d+(?: \d{2,}(?:\.\d+)?){1,2}:?(?= |$)|\S*\d\S*|\S+(?= [-–·:] ))(?: [-–·:])?(?: (.+))?$/;

function codeAndTitle(cells: string[]): { code: string; title: string } {
  const [first, second] = cells.filter(Boolean);
  const [, code = first, title = second ?? ''] = (!second && CODE_THEN_TITLE.exec(first)) || [];
  return { code: code.replace(/[:,]$/, ''), title };
}

function codesIn(text: string): { code: string; title: string }[] {
  const rows = cellsOfLines(text);
  const [code, title] = [headedColumn(rows, 'code'), headedColumn(rows, 'title')];
  if (code < 0) return rows.map(codeAndTitle);
  const pairs = rows.slice(1).map((cells) => [cells[code], cells[title < 0 || title === code ? code + 1 : title]]);
  return pairs.filter(([each]) => each).map(codeAndTitle);
}

/** A row for each line that is not in the list yet. `shared` is what they all have, such as a location's parent. */
export function pastedEntries(
  text: string,
  kind: ListKind,
  setup: Setup,
  shared: { parentId?: string } = {},
): PastedEntry[] {
  const listed = {
    company: live(setup.companies).map(({ name }) => name),
    location: live(setup.locations).flatMap(({ name, parentId }) =>
      parentId === (shared.parentId ?? null) ? name : [],
    ),
    workBreakdown: live(setup.workBreakdowns).map(({ code }) => code),
  };
  const taken = new Set(listed[kind].map(foldText));
  const colourAt = comingColours(setup);
  const entries: PastedEntry[] = [];
  const pasted = kind === 'workBreakdown' ? codesIn(text) : pastedLines(text, kind).lines.map((name) => ({ name }));
  pasted.forEach((values, index) => {
    const key = foldText('code' in values ? values.code : values.name);
    if (taken.has(key)) return;
    taken.add(key);
    const colour = kind === 'company' && { colour: colourAt(entries.length) };
    entries.push({ line: index + 1, set: { ...shared, ...values, ...colour } });
  });
  return entries;
}
