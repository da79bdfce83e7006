import { groupBy } from '../../lists';
import { remembered } from '../../remembered';
import { foldText } from '../../text';
import { type Cell, type ImportField, textOf } from '../table';

/** Beside those that the user can choose. */
export type Role =
  | ImportField
  // Summary rows, and what predecessors are named by.
  | ('outline' | 'level' | 'summary' | 'rowId')
  // Whether the work is still to do.
  | ('done' | 'percent' | 'actualFinish' | 'active')
  // Of a constraint.
  | ('raisedOn' | 'clearedOn' | 'note')
  // A sheet with these measures its work, and counts no people.
  | ('unit' | 'quantity')
  // Our own export.
  | ('activityId' | 'week');

interface Vocabulary {
  /** Whole headings, the likeliest first. */
  names: string[];
  /** A heading that only contains one of these is a weaker match. */
  words?: RegExp;
}

const vocabulary = (names: string, words?: RegExp): Vocabulary => ({
  names: names.split(/,\s+/).filter(Boolean),
  words,
});

const VOCABULARY: Record<Role, Vocabulary> = {
  title: vocabulary(
    `activity name, task name, nombre tarea, nombre actividad, activity description, task description, work description,
    descripcion actividad, descripcion tarea, activity, task, actividad, tarea, activities, tasks, actividades, tareas,
    title, titulo, description, descripcion, partida, name, nombre, work, scope, trabajo, concepto, assignment,
    commitment, compromiso, faena, subject, what, item`,
    /\b(activity|activities|tasks?|actividad(es)?|tareas?|description|descripcion|scope|partidas?|trabajos?)\b/,
  ),
  company: vocabulary(
    `company, empresa, subcontractor, subcontrato, subcontratista, contractor, contratista, sub, subs, trade partner,
    compania, firm, trade, responsible party, responsibility, responsible, responsable, resp, especialidad, gremio,
    oficio, resource names, nombres recursos, resources, resource, recursos, recurso, vendor, proveedor, discipline,
    disciplina, who, by, assigned to, cuadrilla, crew`,
    /\b(company|empresa|(sub ?)?contractors?|subcontratos?|(sub)?contratistas?|trade|especialidad|responsible)\b/,
  ),
  location: vocabulary(
    `location, ubicacion, area, work area, zone, zona, sector, localizacion, lugar, frente, floor, piso, planta, level,
    nivel, storey, building, edificio, tower, torre, block, bloque, room, recinto, where, loc`,
    /\b(location|ubicacion|area|zone|zona|sector|frente|floor|piso)\b/,
  ),
  start: vocabulary(
    `start, inicio, comienzo, planned start, start planned, inicio programado, inicio planificado, inicio previsto,
    comienzo programado, scheduled start, forecast start, target start, early start, begin, from, desde, date, fecha,
    day, dia, dates, fechas`,
    /\b(starts?|starting|begins?|inicio|inicial|comienzo|ini)\b/,
  ),
  finish: vocabulary(
    `finish, end, fin, termino, final, planned finish, planned end, finish planned, fin programado, fin planificado,
    fin previsto, termino programado, scheduled finish, forecast finish, target finish, target end, early finish,
    early end, finalizacion, completion, due, deadline, to, hasta, until, vencimiento, entrega`,
    /\b(finish|ends?|ending|fin|final|termino|finalizacion|terminacion|completion|due)\b/,
  ),
  duration: vocabulary(
    'duration, duracion, original duration, planned duration, dur, orig dur, od, days, dias, work days, plazo',
    /\b(duration|duracion|dur|drtn)\b/,
  ),
  crew: vocabulary(
    `crew size, crew, dotacion, cuadrilla, headcount, head count, manpower, workers, men, people, personas, personal,
    trabajadores, obreros, operarios, labour, labor, mano obra, staff`,
    /\b(crew|dotacion|headcount|manpower|workers|men|people|personas|trabajadores)\b/,
  ),
  code: vocabulary(
    `code, codigo, wbs code, cost code, wbs, edt, codigo edt, work breakdown, work breakdown code, phase code, csi,
    csi code, cod, partida`,
  ),
  reference: vocabulary(
    `reference, referencia, unique id, id exclusivo, uid, activity id, id actividad, task code, activity code,
    codigo actividad, task id, id tarea, act id, id, ref, identificador, activity no, task no, activity number, activity,
    task, item, no, n, num, number, numero, nro`,
  ),
  owner: vocabulary(
    `owner, foreman, capataz, last planner, encargado, responsable, responsible, assigned to, assignee, asignado a,
    supervisor, lead, superintendent`,
  ),
  sublocation: vocabulary(''),
  room: vocabulary(''),
  status: vocabulary(
    `activity status, task status, status, estado, estado actividad, estado tarea, status code, estatus, state,
    situacion, progress`,
  ),
  done: vocabulary('done, complete, completed, finished, hecho, terminado, completado, cumplido, se cumplio'),
  percent: vocabulary(
    `percent complete, activity percent complete, physical percent complete, percent completado, porcentaje completado,
    percent completado real, phys complete pct, pct complete, percent done, percent comp, complete percent,
    percent progress, progress percent, progress, percent avance, avance percent, percent avance real, avance, percent`,
    /^percent (complete|completado|avance) (actual|real|to date)\b/,
  ),
  actualFinish: vocabulary('actual finish, actual end, act end, act finish, fin real, termino real, real fin'),
  active: vocabulary('active, activo, activa'),
  follows: vocabulary(
    `predecessors, predecessor, predecesoras, predecesora, predecesores, pred, preds, predecessor id, predecessor ids,
    predecessor details, unique id predecessors, depends on, dependencies, dependency, follows, after, preceded by,
    depende, dependencias, precedentes, precedencia, actividad previa, actividad predecesora`,
  ),
  constraint: vocabulary(
    `constraint description, description constraint, descripcion restriccion, detalle restriccion, constraints,
    constraint, restricciones, restriccion, roadblocks, roadblock, blockers, blocker, blocked by, waiting for,
    waiting on, make ready needs, make ready, impedimentos, impedimento`,
    /^(?!.*\b(date|fecha|primary|secondary|owner|responsa?i?ble)\b).*\b(constraints?|restriccion(es)?|roadblocks?)\b/,
  ),
  neededBy: vocabulary(
    `need by, needed by, date needed, date needed by, need, needed, required by, date required, required, requerida,
    liberacion requerida, requerida liberacion, requerida levantamiento, necesaria, constraint need by, constraint due,
    resolve by, clear by, limite`,
    /\b(need(ed)? by|requerida)\b/,
  ),
  kind: vocabulary(
    'constraint type, type constraint, constraint category, constraint kind, tipo restriccion, categoria restriccion',
  ),
  clearedBy: vocabulary(
    `constraint owner, constraint responsible, responsable restriccion, area responsable, area responsable liberacion,
    responsable liberacion, responsable levantamiento, action by`,
  ),
  constraintStatus: vocabulary(
    'constraint status, estado restriccion, constraint cleared, cleared, resolved, liberada, levantada',
  ),
  raisedOn: vocabulary(
    `date identified, identified, identified on, date raised, raised, raised on, date logged, date opened,
    identificacion, deteccion`,
  ),
  clearedOn: vocabulary(
    `date cleared, cleared, date resolved, resolved, date closed, closed, date removed, liberacion real,
    real liberacion, real levantamiento, levantamiento real, cierre`,
  ),
  note: vocabulary(
    `action required, required action, action, accion necesaria, accion, comments, comment, notes, note, remarks,
    comentarios, comentario, observaciones, notas`,
  ),
  unit: vocabulary('unit, units, uom, unit measure, und, unid, unidad, unidades, ud, um, u m, unidad medida'),
  quantity: vocabulary('quantity, qty, total qty, total quantity, metrado, metrado total, cantidad, cant, medicion'),
  rowId: vocabulary('id, no, n, item, num, nro, number, numero, row, line, task no'),
  outline: vocabulary('outline number, numero esquema, wbs, edt, item, id, no, n, code, codigo'),
  level: vocabulary('outline level, nivel esquema, task nesting, wbs level, indent'),
  summary: vocabulary('summary, resumen'),
  activityId: vocabulary('weekboard id'),
  week: vocabulary('week, semana'),
};

const ROLES = Object.keys(VOCABULARY) as Role[];

/** `Task type` holds no titles, and `Start variance` no dates. */
const ABOUT_SOMETHING_ELSE =
  /\b(id|code|codigo|type|tipo|status|estado|costs?|costo|flag|enabled|variance|dif|float|pct|percent|count|total|notes?|notas|m2)\b/;
/** Dates and durations that are not the plan. They are chosen only where the sheet has no others. */
const NOT_THE_PLAN = /\b(actual|act|real|baseline|bl\d?|base|late|tardio|remaining|rem|restante|external)\b/;
const LONGEST_HEADING = 60;

const wordsOf = (text: string): string =>
  foldText(
    text
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
      .replace(/[°º]/g, '')
      .replace('%', ' percent '),
  )
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\b(of|the|de|del|la|los)\b/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Within two letters dropped, added or mistyped. */
function isMisspelling(typed: string, name: string): boolean {
  const within = (a: string, b: string, slips: number): boolean => {
    if (a === b) return true;
    if (a[0] === b[0]) return within(a.slice(1), b.slice(1), slips);
    const [restOfA, restOfB] = [a.slice(1), b.slice(1)];
    return (
      slips > 0 &&
      [
        [restOfA, b],
        [a, restOfB],
        [restOfA, restOfB],
      ].some(([x, y]) => within(x, y, slips - 1))
    );
  };
  const slips = name.length >= 11 ? 2 : name.length >= 7 ? 1 : 0;
  return slips > 0 && Math.abs(typed.length - name.length) <= slips && !/\d/.test(typed) && within(typed, name, slips);
}

/** From here up, the whole heading is a known name. */
export const NAMED = 100;

/** How likely this heading is to stand over that role's column. Zero: not at all. */
export type Likelihoods = Partial<Record<Role, number>>;

const NAMES = ROLES.flatMap((role) => VOCABULARY[role].names.map((name, place) => ({ role, name, place })));
const BY_INITIAL = groupBy(NAMES, ({ name }) => name[0]);

function likelihoodsOfText(text: string): Likelihoods {
  const words = text === '#' ? 'no' : wordsOf(text);
  const short = (text.includes('(') ? wordsOf(text.replace(/\(.*?\)/g, '')) : words).replace(/^fecha | date$/, '');
  const likelihoods: Likelihoods = {};
  const raise = (role: Role, to: number): void => void (likelihoods[role] = Math.max(likelihoods[role] ?? 0, to));
  for (const typed of new Set([words, short])) {
    for (const { role, name, place } of BY_INITIAL.get(typed[0]) ?? []) {
      if (name === typed) raise(role, 2 * NAMED - place);
      else if (isMisspelling(typed, name)) raise(role, NAMED / 2);
    }
  }
  for (const role of ROLES) {
    const isAboutIt = role === 'percent' || !ABOUT_SOMETHING_ELSE.test(words);
    if (isAboutIt && VOCABULARY[role].words?.test(words)) raise(role, NAMED / 2);
  }
  return likelihoods;
}

const known = remembered<Likelihoods>();

/** `group` is the heading above it, such as `Actual` over `Start` and `Finish`. */
export function likelihoodsOf(cell: Cell, group: Cell = ''): Likelihoods {
  const text = typeof cell === 'string' ? textOf(cell) : '';
  if (text.length > LONGEST_HEADING || !/[a-z#]/i.test(text)) return {};
  return known(`${group}\n${text}`, () => {
    const likelihoods = likelihoodsOfText(text);
    const dated = (['start', 'finish', 'duration'] as const).filter((role) => likelihoods[role]);
    if (dated.length > 0 && NOT_THE_PLAN.test(wordsOf(`${textOf(group)} ${text}`))) {
      for (const role of dated) likelihoods[role] = (likelihoods[role] as number) / 10;
    }
    return likelihoods;
  });
}

/** `Complete`, `Active` or `Closed` is as likely to stand in a task's row. */
const ALSO_VALUES = ['done', 'active', 'constraintStatus', 'clearedOn', 'raisedOn', 'note', 'rowId', 'percent'];

/** How much a row looks like a header: a point for each known name, and half for each that only resembles one. */
export function headerScore(row: readonly Cell[]): number {
  const best = new Map<string, number>();
  for (const cell of row) {
    const [role, likelihood] =
      Object.entries(likelihoodsOf(cell))
        .filter(([each]) => !ALSO_VALUES.includes(each))
        .sort((a, b) => b[1] - a[1])[0] ?? [];
    if (role) best.set(role, Math.max(best.get(role) ?? 0, likelihood >= NAMED ? 1 : 0.5));
  }
  const points = [...best.values()];
  return points.includes(1) || points.length > 2 ? points.reduce((sum, each) => sum + each, 0) : 0;
}
