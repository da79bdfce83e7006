import { blanks } from '../plan/fields';
import { dayAt } from '../plan/weeks';
import type { Calendar, Constraint, FieldEdit, HistoryField, SetByKind } from '../types';
import type { SetupStep } from './applySetupChange';
import { asText, describeUndo, eventOf } from './history';

type WorkedOut = Pick<Constraint, 'raisedBy' | 'clearedOn' | 'history'>;

function editsOf(before: Constraint, set: SetByKind['constraint']): FieldEdit[] {
  if (!before.name) return [{ field: 'created', from: '', to: set.name ?? '', lost: false }];
  return Object.entries(set)
    .map(([field, to]) => ({
      field: field as HistoryField,
      from: asText(before[field as keyof Constraint]),
      to: asText(to),
      lost: false,
    }))
    .filter(({ from, to }) => from !== to);
}

/** A constraint's history, and who raised it and when it was cleared, after these changes. */
export function constraintAfter(
  before: Partial<Constraint>,
  log: readonly SetupStep[],
  standing: readonly SetupStep[],
  { timeZone }: Calendar,
): WorkedOut {
  let constraint: Constraint = { ...blanks.constraint, ...before };
  const history = [...constraint.history];
  for (const step of log) {
    const stamp = { ...step, set: {}, week: null };
    const set = step.set as SetByKind['constraint'];
    const stands = standing.includes(step);
    if (step.undoes) {
      const target = log.find(({ id }) => id === step.undoes);
      if (target) history.push(describeUndo(stamp, target.at, standing.includes(target)));
    } else if (stands || !step.creates) {
      history.push({ ...eventOf(stamp, editsOf(constraint, set)), ...(!stands && { undone: true }) });
    }
    if (!stands) continue;
    const { name, raisedBy, clearedOn } = constraint;
    constraint = { ...constraint, ...set, raisedBy: name ? raisedBy : (step.forCompany ?? null) };
    constraint.clearedOn = constraint.cleared ? (clearedOn ?? step.atDay ?? dayAt(step.at, timeZone)) : null;
  }
  const { raisedBy, clearedOn } = constraint;
  return { raisedBy, clearedOn, history: history.filter(({ edits }) => edits.length > 0) };
}
