import { type ReactElement, useState } from 'react';

import { Banner, Select, TextField } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useMe } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { isPlanner } from '@/models/plan/rights';
import { live, locationPath, locationTree } from '@/models/plan/setup';
import type { Setup } from '@/models/types';

interface Props {
  field: 'company' | 'location';
  count: number;
  setup: Setup;
  value: string | undefined;
  onChange(name: string): void;
}

const NEW = '\n';

/** Asks once for all the rows that name no company, or no location. A planner may answer with a new one. */
export function FallbackQuestion({ field, count, setup, value = '', onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const mayAdd = isPlanner(useMe());
  const listed =
    field === 'company'
      ? live(setup.companies).map(({ name }) => name)
      : locationTree(setup).map(({ id }) => locationPath(setup, id));
  const names = [...new Set(listed)];
  const [isNew, setNew] = useState(value !== '' && !names.includes(value));
  const label = t(mayAdd ? `import.ask.${field}` : 'import.ask.ownLocation', { count });
  const nameField = (title: string): ReactElement => (
    <TextField label={title} maxLength={LIMITS.name} autoCorrect={false} value={value} onChangeText={onChange} />
  );

  if (names.length === 0) return mayAdd ? nameField(label) : <Banner message={t('import.ask.noLocations')} />;
  const options = names.map((name) => ({ value: name, label: name }));
  return (
    <>
      <Select
        label={label}
        value={isNew ? NEW : value}
        options={mayAdd ? [...options, { value: NEW, label: t('import.ask.other') }] : options}
        onChange={(name) => {
          setNew(name === NEW);
          onChange(name === NEW ? '' : name);
        }}
      />
      {isNew && nameField(t(`import.ask.${field}Name`))}
    </>
  );
}
