import { distinctShare, fitsFor, isWording, shareOf } from './columnValues';
import type { DateReader } from './dates';
import type { Header } from './header';
import { NAMED, type Role } from './headings';
import { depthOfPlace, PLACE_FIELDS } from './places';
import { type Cell, type ImportField, isBlank, nameKey, type Table, textOf, valueOf } from '../table';

/** Which column holds what. */
export type Columns = Partial<Record<Role, number>>;

/** The project's own names, as `nameKey` gives them. They tell columns that have no heading. */
export type KnownNames = Record<'company' | 'location', ReadonlySet<string>>;

const SAMPLE_SIZE = 200;

/** A column's first values. */
export function sampleOf({ rows }: Table, { blocks }: Header, column: number, size = SAMPLE_SIZE): Cell[] {
  const sample: Cell[] = [];
  for (const { from, to } of blocks) {
    for (let row = from; row < to && sample.length < size; row++) {
      const cell = rows[row][column];
      if (!isBlank(cell) && valueOf(cell) !== '') sample.push(cell);
    }
  }
  return sample;
}

const EXPORTED: readonly Role[] = [
  'title',
  'company',
  'location',
  'start',
  'finish',
  'duration',
  'crew',
  'code',
  'reference',
  'owner',
  'week',
];
const OF_A_CONSTRAINT: readonly Role[] = ['neededBy', 'clearedOn', 'kind', 'clearedBy', 'constraintStatus'];
/** What may stand for a status, so that the user sees it as that and can take it away. */
const PROGRESS: readonly Role[] = ['done', 'percent', 'actualFinish', 'active'];
const OF_A_TASK = /activi|task|tarea|partida/i;
/** A log needs no word of constraints in its headings. These stand for what no heading names more exactly. */
const IN_A_LOG: [Role, RegExp][] = [
  ['constraint', /^(?!.*(activi|task|tarea)).*(descrip|issue|detail|detalle|subject|asunto|problem)/i],
  ['reference', /^(?=.*(activi|task|tarea)).*\b(id|code|c[oó]digo|no)\b/i],
  ['title', OF_A_TASK],
  ['constraint', /^(item|title|t[ií]tulo|name|nombre|what)$/i],
  ['clearedOn', /complet|actual|\breal\b/i],
  ['neededBy', /\bdue\b|deadline|vencimiento/i],
  ['neededBy', /target|promised|commit|compromiso|prevista/i],
  ['clearedBy', /\bresp/i],
  ['clearedBy', /owner|assigned|\bwho\b|company|empresa|encargado|ball in court|^b\.?i\.?c/i],
  ['constraintStatus', /status|estado|estatus|done|complete/i],
  ['kind', /type|tipo|categor|kind|reason|causa/i],
];
const REMARKS = /note|nota|comment|coment|remark|observ|status|estado/i;

/**
 * Each role takes the likeliest free column whose values fit it. `chosen` are the user's own choices, where null is
 * "none". What no heading names is then looked for by its values.
 */
export function findColumns(
  table: Table,
  header: Header,
  chosen: Partial<Record<ImportField, number | null>>,
  { dates, known, asLog }: { dates: DateReader; known?: KnownNames; asLog: boolean },
): Columns {
  const inGrid = new Set(header.grid?.columns.map(({ column }) => column));
  const all = header.headings.flatMap((heading, column) =>
    inGrid.has(column) ? [] : [{ ...heading, column, sample: sampleOf(table, header, column) }],
  );
  type Candidate = (typeof all)[number];
  const columns: Columns = {};
  for (const [field, column] of Object.entries(chosen)) if (column !== null) columns[field as Role] = column;
  const take = (role: Role, merit: (candidate: Candidate) => number | boolean | undefined): void => {
    if (role in chosen || role in columns) return;
    const taken = Object.values(columns);
    const [best] = all
      .filter(({ column, sample }) => sample.length > 0 && !taken.includes(column))
      .map((candidate) => ({ column: candidate.column, merit: Number(merit(candidate) ?? 0) }))
      .sort((a, b) => b.merit - a.merit);
    if (best?.merit > 0) columns[role] = best.column;
  };

  const fits = fitsFor(dates);
  const takeNamed = (role: Role): void =>
    take(role, ({ likelihoods, sample, label }) => likelihoods[role] && fits[role](sample, label) && likelihoods[role]);

  if (asLog) {
    for (const role of ['constraint', ...OF_A_CONSTRAINT, 'raisedOn'] as const) takeNamed(role);
    for (const [role, words] of IN_A_LOG) {
      const namesTask = role === 'title' || role === 'reference';
      take(
        role,
        ({ label, sample }) => words.test(label) && (namesTask ? !sample.some(dates) : fits[role](sample, label)),
      );
    }
    take('note', ({ likelihoods }) => likelihoods.note);
    return columns;
  }

  takeNamed('activityId');
  // Our own export says what its columns hold, whatever their values look like.
  if (columns.activityId !== undefined) {
    for (const role of EXPORTED) {
      take(role, ({ likelihoods: { [role]: likelihood = 0 } }) => likelihood >= NAMED && likelihood);
    }
    return columns;
  }

  function takePath(): void {
    const taken = Object.values(columns);
    const path = all
      .filter(({ likelihoods: { location = 0 }, column }) => location >= NAMED && !taken.includes(column))
      .filter(({ sample, label }) => sample.length > 0 && fits.location(sample, label))
      .sort((a, b) => depthOfPlace(a.label) - depthOfPlace(b.label));
    if (path.length + Number('sublocation' in chosen) < 2 || 'location' in chosen) return;
    PLACE_FIELDS.forEach((role, depth) => take(role, (each) => each === path[depth]));
  }

  for (const role of Object.keys(fits) as Role[]) {
    if (OF_A_CONSTRAINT.includes(role) && columns.constraint === undefined) continue;
    if (PROGRESS.includes(role) && 'status' in chosen) continue;
    if (role === 'location') takePath();
    takeNamed(role);
    // Titles such as `Pour 1` may all look like ids, where no other column claims to hold them.
    if (role === 'title')
      take(role, ({ likelihoods, sample }) => shareOf(sample, isWording) > 0.2 && likelihoods.title);
  }
  if (columns.constraint !== undefined)
    take('neededBy', ({ label, sample }) => /^due\b/i.test(label) && sample.some(dates));
  const status = columns.status ?? PROGRESS.map((role) => columns[role]).find((column) => column !== undefined);
  if (status !== undefined) columns.status = status;
  const picked = all.find(({ column }) => column === chosen.status);
  const pickedAs = picked && PROGRESS.find((role) => role !== 'active' && fits[role](picked.sample, picked.label));
  if (pickedAs) columns[pickedAs] = status;

  const isUnnamed = ({ likelihoods, label }: Candidate): boolean =>
    Object.keys(likelihoods).length === 0 && !REMARKS.test(label);
  const isBare = Object.keys(columns).every((role) => role in chosen);
  if (isBare) {
    for (const role of ['start', 'finish'] as const) take(role, ({ sample }) => shareOf(sample, dates) > 0.5);
  }
  for (const role of ['company', 'location'] as const) {
    const isKnown = (cell: Cell): boolean | undefined => known?.[role].has(nameKey(textOf(cell)));
    take(role, (each) => all.length > 1 && isUnnamed(each) && shareOf(each.sample, isKnown) >= 0.5);
  }
  const hasEmptyTitles = all.some(
    ({ likelihoods, sample }) => (likelihoods.title ?? 0) >= NAMED && sample.length === 0,
  );
  take('title', (each) => {
    const wordy = each.sample.filter((cell) => isWording(cell) && !dates(cell));
    const isText = wordy.length > each.sample.length / 2 && isUnnamed(each) && !hasEmptyTitles;
    return isText && [...new Set(wordy.map(textOf))].join('').length;
  });
  if (isBare) {
    take(
      'reference',
      ({ sample }) =>
        shareOf(sample, (cell) => /^\p{L}{1,4}[-.]?\d{3,}$/u.test(textOf(cell))) > 0.8 && distinctShare(sample) === 1,
    );
  }
  return columns;
}
