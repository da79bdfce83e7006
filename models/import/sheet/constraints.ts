import { foldText } from '../../text';
import type { ReasonCategory } from '../../types';
import type { Columns } from './columns';
import type { DateReader } from './dates';
import { withoutBullet } from '../lines';
import { endingIn, isYes } from './progress';
import type { SheetConstraint } from '../rows';
import type { DayReader } from './spans';
import { type Cell, onceEach, textOf, valueOf } from '../table';

const KINDS: [ReasonCategory, RegExp][] = [
  ['inspection', /\b(inspec|permi[ts]|ahj|licen[cs]|calidad|quality)/],
  ['informationDesign', /\b(info|design|rfi|rdi|submittal|drawing|engineering|diseno|plano|ingenieria)/],
  ['materials', /\b(material|procure|deliver|suministro|compra)/],
  ['equipment', /\b(equip|tool|crane|herramienta|maquinaria|grua)/],
  ['labour', /\b(labou?r|manpower|crew|mano de obra|personal|cuadrilla)/],
  ['prerequisiteWork', /\b(pre-?req|pr(ior|evious)|predeces|previ[oa]|precedente)/],
  ['weather', /\b(weather|clima|rain|lluvia)/],
  ['other', /^(other|otr[oa]s?)$/],
];

function kindIn(cell: Cell): ReasonCategory | null {
  const text = foldText(textOf(cell));
  return KINDS.find(([, words]) => words.test(text))?.[0] ?? null;
}

const NONE =
  /^(n|no|nil|na|ok|ready|clear|cleared|0|no constraints?|ningun[oa]|sin restriccion(es)?|libre|liberad[oa]|false|falso)\.?$/;
/** A scheduler's "constraint" pins a date, and is nothing that anybody must clear. */
const DATE_RULE =
  /^(as (soon|late) as possible|(start|finish) (on|no (earlier|later))( or (after|before)| than)?|must (start|finish) on|mandatory (start|finish)|cs_\w+|lo (antes|mas tarde) posible|(no|debe) (comenzar|finalizar) (antes del?|despues del?|el))$/;

export function namesConstraint(cell: Cell): boolean {
  const text = foldText(valueOf(cell));
  return text !== '' && !NONE.test(text) && !DATE_RULE.test(text);
}

export interface ConstraintSources {
  columns: Columns;
  dates: DateReader;
  dayIn: DayReader;
}

/** All that a row says of a constraint but its text. */
export function particularsReader({
  columns,
  dates,
  dayIn,
}: ConstraintSources): (cells: readonly Cell[]) => Omit<SheetConstraint, 'text'> {
  const { kind = -1, clearedBy = -1, neededBy = -1, constraintStatus = -1, clearedOn = -1 } = columns;
  const kinds = onceEach(kindIn);
  return (cells) => ({
    kind: kinds(cells[kind]),
    who: valueOf(cells[clearedBy]) || null,
    neededBy: dayIn(cells[neededBy]) ?? null,
    cleared: valueOf(cells[constraintStatus])
      ? endingIn(cells[constraintStatus]) !== null || isYes(cells[constraintStatus])
      : dates(cells[clearedOn]) !== null,
  });
}

/** A line that begins in lower case goes on from the one before. */
const BETWEEN_CONSTRAINTS = /[\r\n]+(?![\r\n]| ?\p{Ll})|;/u;

/** A task's constraints: one for each line of its cell, or between semicolons. */
export function constraintsReader(sources: ConstraintSources): (cells: readonly Cell[]) => SheetConstraint[] {
  const { constraint = -1 } = sources.columns;
  const particularsOf = particularsReader(sources);
  const textsIn = onceEach((cell: Cell): string[] => {
    const parts = String(cell ?? '').split(BETWEEN_CONSTRAINTS);
    return [...new Set(parts.map((part) => withoutBullet(textOf(part))).filter(namesConstraint))];
  });
  return (cells) => textsIn(cells[constraint]).map((text) => ({ text, ...particularsOf(cells) }));
}
