import { useDeferredValue, useMemo, useState } from 'react';

import { useMe, useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { Fallbacks } from '@/models/import/plan/entries';
import type { ImportPlan } from '@/models/import/plan/outcome';
import type { Layout, Reading, SheetChoices } from '@/models/import/sheet/readSheet';
import { nameKey } from '@/models/import/table';
import { isPlanner } from '@/models/plan/rights';
import { live, locationPath } from '@/models/plan/setup';
import type { Setup } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { type Chooser, useChoices } from './useChoices';
import type { Opened } from './useSource';

interface Answers extends SheetChoices {
  sheet: number;
  fallbacks: Fallbacks;
  whole: boolean;
}

export interface PreviewState {
  answers: Answers;
  answer(values: Partial<Answers>): void;
  chooseSheet(sheet: number): void;
  chooser: Chooser;
  reading: Reading;
  /** Null while the sheet has no rows to give, or the project is still being read from storage. */
  outcome: ImportPlan | null;
  /** The outcome has yet to follow the last answer. */
  isStale: boolean;
  /** Keeps the answers for next week's file. */
  remember(): void;
}

const PREFERENCE = 'importChoices';

/** The last answer while the project still has it, or else the only one possible. */
function firstFallbacks(last: Fallbacks, setup: Setup, newLocation: string | undefined): Fallbacks {
  const among = (names: string[], name = ''): string | undefined =>
    names.length === 1 ? names[0] : names.find((each) => nameKey(each) === nameKey(name));
  const companies = live(setup.companies).map(({ name }) => name);
  const locations = live(setup.locations).map(({ id }) => locationPath(setup, id));
  return {
    company: among(companies, last.company),
    location: locations.length === 0 ? newLocation : among(locations, last.location),
  };
}

export function usePreview({ tables, library }: Opened, plan: Plan): PreviewState {
  const { t } = useTranslation();
  const sync = useProjectSync();
  const me = useMe();
  const today = useProjectState((state) => state.today);
  // What others do meanwhile changes the outcome, but must not change the columns under the user's hands.
  const [{ context, remembered }] = useState(() => ({
    context: { today, calendar: plan.setup.project, known: library.knownNames(plan.setup) },
    remembered: library.readRemembered(sync.state.getState().preferences[PREFERENCE]),
  }));
  const layoutOf = (sheet: number): Layout => library.layoutOf(tables[sheet], {}, context);
  const forSheet = (sheet: number): SheetChoices & { sheet: number } => ({
    sheet,
    columns: library.recall(remembered, layoutOf(sheet)),
    dateOrder: undefined,
    fillDown: undefined,
    isLog: undefined,
  });

  const [likeliest] = useState(() => library.likeliestSheet(tables, context));
  const [answers, setAnswers] = useState((): Answers => {
    const first = remembered.sheet ? library.likeliestSheet(tables, context, remembered.sheet) : likeliest;
    const newLocation = isPlanner(me) ? t('import.ask.wholeSite') : undefined;
    const fallbacks = firstFallbacks(remembered.fallbacks, plan.setup, newLocation);
    return { ...forSheet(first), fallbacks, whole: false };
  });
  const answer = (values: Partial<Answers>): void => setAnswers((now) => ({ ...now, ...values }));

  const { sheet, columns, dateOrder, fillDown, isLog, whole } = answers;
  const reading = useMemo(
    () => library.readSheet(tables[sheet], { columns, dateOrder, fillDown, isLog }, context),
    [library, tables, sheet, columns, dateOrder, fillDown, isLog, context],
  );
  const fallbacks = useDeferredValue(answers.fallbacks);
  const chooser = useChoices();
  const choices = useDeferredValue(chooser.choices);
  const isSchedule = tables[sheet].isProject;
  const usualSource = t(isSchedule ? 'import.source.schedule' : 'import.source.lookahead');
  const outcome = useMemo(
    () =>
      plan.isWhole && reading.rows.length + reading.constraints.length > 0
        ? library.planImport(reading, plan, { ...choices, me, today, fallbacks, whole, usualSource, isSchedule })
        : null,
    [library, reading, plan, choices, me, today, fallbacks, whole, usualSource, isSchedule],
  );

  return {
    answers,
    answer,
    chooseSheet(chosen) {
      answer(forSheet(chosen));
      chooser.reset();
    },
    chooser,
    reading,
    outcome,
    isStale: fallbacks !== answers.fallbacks || choices !== chooser.choices,
    remember() {
      sync.setPreference(PREFERENCE, {
        corrections: library.withCorrections(
          remembered,
          library.layoutOf(tables[sheet], { isLog }, context),
          reading.columns,
        ),
        fallbacks,
        sheet: sheet === likeliest ? undefined : tables[sheet].name,
      });
    },
  };
}
