import { blankActivity } from '@/models/changes/applyChange';
import * as draftTo from '@/models/changes/drafts';
import { runFrom } from '@/models/moves/layDays';
import { daysOfSpan } from '@/models/plan/days';
import { addDays, addWeeks, firstDayOf, weekOf } from '@/models/plan/weeks';
import { addWorkingDays, workingDaysIn } from '@/models/plan/workingDays';
import type { Activity, Day, Reason, Span, Week } from '@/models/types';
import { attach } from '@/models/changes/drafts';
import { addLookahead } from './lookahead';
import type { Crew, Stage } from './stage';

const FOREMEN = ['Oscar Hale', 'Rosa Blanco'];
const RAIN: Reason = { category: 'weather' };
const CLEARED_TOO_LATE = [
  { name: ['Hanger delivery', 'Entrega de soportes'], category: 'materials' },
  { name: ['In-wall inspection', 'Inspección de tabiques'], category: 'inspection' },
] as const;

const between = (plannedStart: Day, plannedFinish = plannedStart): Span => ({ plannedStart, plannedFinish });

/** Adds to a made-up plan one of each thing that a board can show, and the weeks ahead. */
export function addShowcase(stage: Stage): void {
  const { project, today, weeks, random, say, newWork, make } = stage;
  const thisWeek = weekOf(today, project);
  const lastWeek = addWeeks(thisWeek, -1);
  const daysIn = (week: Week): Day[] => workingDaysIn(week, project);
  const meetingFor = (week: Week): Day => addDays(firstDayOf(week, project), -2);

  const crews = stage.crews.map((crew, index) => {
    const name = FOREMEN[stage.crews.length - 1 - index];
    if (!name) return crew;
    const ownerId = random.id();
    make(meetingFor(addWeeks(thisWeek, -weeks)), {
      kind: 'foreman',
      targetId: ownerId,
      set: { name, companyId: crew.companyId },
    });
    return { ...crew, ownerId };
  });
  let turn = 0;
  const nextCrew = (): Crew => crews[turn++ % crews.length];

  function promise(span: Span, on?: Day): Activity & { committedWeek: Week } {
    const crew = nextCrew();
    const week = weekOf(span.plannedStart, project);
    const draft = draftTo.create(random.id(), newWork(crew), {
      week,
      days: daysOfSpan(span, project),
      ownerId: crew.ownerId,
    });
    make(on ?? meetingFor(week), draft);
    return { ...blankActivity(draft.targetId), ...draft.set, committedWeek: week };
  }

  function slip(from: Span, to: Span, on: Day, reason: Reason): Activity {
    const activity = promise(from);
    make(on, draftTo.draft(activity.id, activity.committedWeek, { days: daysOfSpan(to, project) }, reason));
    return activity;
  }

  const [, , wednesday, thursday, friday] = daysIn(thisWeek);
  const longJob = nextCrew();
  const longPromise = { week: thisWeek, days: runFrom(thursday, 5, project), ownerId: longJob.ownerId };
  make(meetingFor(thisWeek), draftTo.create(random.id(), newWork(longJob), longPromise));
  const yesterday = addWorkingDays(today, -1, project);
  // Left open, so that it is overdue.
  promise(between(yesterday));
  const added = promise(between(yesterday), today);
  make(today, draftTo.complete(added, added.committedWeek));
  slip(between(wednesday, thursday), between(thursday, friday), today, { category: 'materials' });
  slip(between(thursday, friday), between(friday, addWorkingDays(friday, 1, project)), today, RAIN);

  for (const [index, { name, category }] of CLEARED_TOO_LATE.entries()) {
    const day = daysIn(lastWeek)[3 + index];
    const constraintId = random.id();
    make(meetingFor(lastWeek), { kind: 'constraint', targetId: constraintId, set: { name: say(name), category } });
    const held = promise(between(day));
    make(addDays(day, -1), attach(held, constraintId));
    make(day, draftTo.incomplete(held, lastWeek, { category, constraintId }));
    make(today, { kind: 'constraint', targetId: constraintId, set: { cleared: true } });
  }

  // Work that was done, though not as promised: the gap between the two lines of Insights.
  for (let back = weeks - 1; back > 0; back--) {
    const week = addWeeks(thisWeek, -back);
    const [, due, late, afterwards] = daysIn(week);
    if (back % 3 > 0) {
      const slipped = slip(between(due), between(late), due, { category: 'prerequisiteWork' });
      make(late, draftTo.complete(slipped, week));
    }
    if (back % 2 > 0) make(afterwards, draftTo.complete(promise(between(due), afterwards), week));
  }

  addLookahead({ ...stage, crews });
}
