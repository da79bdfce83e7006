import { weekOf } from '../../plan/weeks';
import type { Day, Member } from '../../types';
import type { Reading } from '../sheet/readSheet';
import { textOf } from '../table';
import { planLog } from './constraints';
import { entriesOf, type Fallbacks } from './entries';
import { linksOf } from './links';
import { type Choices, emptyPlan, type ImportPlan } from './outcome';
import { sourceNamed, sourcesIn, suggestSource } from './sources';
import { type ImportContext, targetsOf } from './targets';
import type { WholePlan } from './tasks';
import { Writer } from './writing';

export interface ImportOptions extends Choices {
  me: Member;
  today: Day;
  fallbacks: Fallbacks;
  /** Whether a long schedule comes in whole. */
  whole: boolean;
  /** The source's name where nothing suggests another. */
  usualSource: string;
  /** It is a P6 or MS Project file. */
  isSchedule?: boolean;
}

type Sheet = Pick<Reading, 'rows' | 'constraints' | 'skipped' | 'columns' | 'isLog'>;

/** What importing this sheet would do, and the drafts that do it. */
export function planImport(sheet: Sheet, plan: WholePlan, options: ImportOptions): ImportPlan {
  const { setup } = plan;
  const { me, today, fallbacks, whole, usualSource, isSchedule = false, ...choices } = options;
  const thisWeek = weekOf(today, setup.project);
  if (sheet.isLog) return planLog(sheet.constraints, plan, me, thisWeek, choices);

  const entries = entriesOf(sheet.rows, setup, me, fallbacks);
  const known = sourcesIn(plan);
  const isOurs = sheet.columns.activityId !== undefined;
  const source = isOurs
    ? null
    : sourceNamed(textOf(choices.source) || suggestSource(entries, known, usualSource), known.keys());
  const context: ImportContext = {
    ...{ plan, setup, me, today, whole, choices, source },
    thisWeek,
    hasLastingIds: isSchedule,
    hasWeeks: sheet.columns.week !== undefined,
    unread: sheet.skipped.filter(({ value, why }) => value ?? why === 'cutOff').map(({ title }) => title),
  };
  const { targets, gone, ...found } = targetsOf(entries, context);
  const links = linksOf(targets, sheet.columns.follows !== undefined, context);

  const writer = new Writer(targets, links, context, { ...emptyPlan(), ...found, source, sources: [...known.keys()] });
  for (const target of targets) {
    if (target.task) writer.merge(target, target.task);
    else writer.add(target);
  }
  for (const task of gone) writer.lose(task);
  for (const { activity, mayRemove } of found.missing) {
    if (mayRemove && choices.removals?.has(activity.id)) writer.remove(activity.id);
  }
  return writer.finish();
}
