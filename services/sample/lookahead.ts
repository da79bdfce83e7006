import { create } from '@/models/changes/drafts';
import { closeDay } from '@/models/moves/daysOff';
import { runFrom } from '@/models/moves/layDays';
import { addWeeks, weekOf } from '@/models/plan/weeks';
import { addWorkingDays, workingDaysIn } from '@/models/plan/workingDays';
import type { Day, ReasonCategory } from '@/models/types';
import type { Stage } from './stage';
import type { Words } from './trades';

interface MadeUpConstraint {
  name: Words;
  category: ReasonCategory;
  responsible?: Words;
  /** Working days from today. */
  neededIn?: number;
  /** The tasks behind it, as a trade's and a zone's place in their lists. */
  holds: [trade: number, zone: number][];
}

const CONSTRAINTS: readonly MadeUpConstraint[] = [
  {
    name: ['RFI 042: sleeve at grid C4', 'RFI 042: pasamuros en eje C4'],
    category: 'informationDesign',
    responsible: ['Architect', 'Arquitecta'],
    holds: [
      [2, 2],
      [3, 2],
    ],
  },
  { name: ['Switchgear delivery', 'Entrega de cuadros'], category: 'materials', holds: [[1, 3]] },
  {
    name: ['Crane permit', 'Permiso de grúa'],
    category: 'inspection',
    responsible: ['City', 'Ayuntamiento'],
    holds: [[3, 4]],
  },
  { name: ['Paint submittal', 'Muestra de pintura'], category: 'materials', neededIn: -2, holds: [[5, 0]] },
];

const ZONES_AHEAD = 5;
const DAYS_IN_A_ZONE = 3;

/** The trades follow each other through the zones for six weeks, past a day off, with some of their work held up. */
export function addLookahead({ project, today, random, crews, locationIds, say, newWork, make }: Stage): void {
  const thisWeek = weekOf(today, project);
  const [dayOff] = workingDaysIn(addWeeks(thisWeek, 3), project);
  if (project.id) make(today, closeDay({ id: project.id }, dayOff));
  const calendar = { ...project, daysOff: [dayOff] };

  const constraints = CONSTRAINTS.map(({ name, category, responsible, neededIn, holds }) => {
    const id = random.id();
    const who = responsible
      ? { responsible: say(responsible) }
      : { companyId: crews[holds[0][0] % crews.length].companyId };
    const neededBy = neededIn === undefined ? null : addWorkingDays(today, neededIn, calendar);
    make(today, { kind: 'constraint', targetId: id, set: { name: say(name), category, neededBy, ...who } });
    return { id, holds };
  });

  const [first] = workingDaysIn(addWeeks(thisWeek, 1), project);
  locationIds.slice(-ZONES_AHEAD).forEach((locationId, zone) => {
    let before: string | undefined;
    crews.forEach((crew, trade) => {
      // One crew is planned to start before the one ahead of it has finished.
      const early = trade === 4 && zone === 0 ? 2 : 0;
      const start: Day = addWorkingDays(first, (trade + zone) * DAYS_IN_A_ZONE - early, calendar);
      const held = constraints.filter(({ holds }) => holds.some((each) => each[0] === trade && each[1] === zone));
      const attach = [...held.map(({ id }) => id), ...(before ? [before] : [])];
      const draft = create(random.id(), {
        ...newWork(crew),
        locationId,
        days: runFrom(start, DAYS_IN_A_ZONE, calendar),
      });
      make(today, attach.length > 0 ? { ...draft, set: { ...draft.set, attach } } : draft);
      before = draft.targetId;
    });
  });
}
