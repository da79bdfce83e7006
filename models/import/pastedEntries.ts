import { live } from '../plan/setup';
import type { ListKind } from '../plan/setupLists';
import { foldText } from '../text';
import type { Setup } from '../types';
import { comingColours } from './colours';
import { cellsOfLines } from './lines';

export interface PastedEntry {
  /** Its place among the lines that have text, from 1. */
  line: number;
  set: object;
}

/** `03 30 00 Concrete`, `03-100 · Formwork`: the title begins at the first word without a digit. */
const CODE_THEN_TITLE = /^((?:\S*\d\S* )+|\S+ (?=[-–·:] ))(?:[-–·:] )?(\D.*)$/;

function codeAndTitle([first, ...rest]: string[]): { code: string; title: string } {
  const [, code = first, title = rest.join(' ')] = (rest.length === 0 && CODE_THEN_TITLE.exec(first)) || [];
  return { code: code.replace(/[:,]? ?$/, ''), title };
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
  cellsOfLines(text).forEach((cells, index) => {
    const values = kind === 'workBreakdown' ? codeAndTitle(cells) : { name: cells.join(' ') };
    const key = foldText('code' in values ? values.code : values.name);
    if (taken.has(key)) return;
    taken.add(key);
    const colour = kind === 'company' && { colour: colourAt(entries.length) };
    entries.push({ line: index + 1, set: { ...shared, ...values, ...colour } });
  });
  return entries;
}
