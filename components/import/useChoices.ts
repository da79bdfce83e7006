import { useMemo, useState } from 'react';

import type { Choices } from '@/models/import/plan/outcome';

type SetName = 'sameTasks' | 'takes' | 'removals';

export interface Chooser {
  choices: Choices;
  choose(values: Choices): void;
  tick(rows: readonly number[], isTicked: boolean): void;
  include(name: SetName, keys: readonly string[], isIncluded: boolean): void;
  reset(): void;
}

/** What the user has said about single rows and tasks of the preview. */
export function useChoices(): Chooser {
  const [choices, setChoices] = useState<Choices>({});
  return useMemo(
    () => ({
      choices,
      choose: (values) => setChoices((now) => ({ ...now, ...values })),
      tick: (rows, isTicked) =>
        setChoices((now) => ({
          ...now,
          ticks: new Map([...(now.ticks ?? []), ...rows.map((row) => [row, isTicked] as const)]),
        })),
      include: (name, keys, isIncluded) =>
        setChoices((now) => {
          const next = new Set(now[name]);
          for (const key of keys) next[isIncluded ? 'add' : 'delete'](key);
          return { ...now, [name]: next };
        }),
      reset: () => setChoices({}),
    }),
    [choices],
  );
}
