import { type ReactElement, useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';

import { IconButton } from '../controls/Button';
import { CheckRow } from '../controls/Row';
import { SearchList } from './SearchList';
import type { Option } from './Select';
import { Sheet } from '../overlays/Sheet';

interface Props<T> {
  label: string;
  value: T;
  options: readonly Option<T>[];
  onChange(value: T): void;
}

/** Beside a long menu: finds one of its options by any of its words. */
export function OptionSearch<T>({ label, value, options, onChange }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function pick(option: Option<T>): void {
    setOpen(false);
    if (option.value !== value) onChange(option.value);
  }
  return (
    <>
      <IconButton
        icon="search-outline"
        label={t('search.choices', { count: options.length })}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} scroll={false} onClose={() => setOpen(false)}>
        <SearchList
          items={options}
          keyOf={(option) => String(option.value)}
          textOf={(option) => option.label}
          onPick={pick}
          renderRow={(option) => (
            <CheckRow
              role="radio"
              label={option.label}
              checked={option.value === value}
              onChange={() => pick(option)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
