import { type ReactElement, useState } from 'react';

import { Select, TextField } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  /** The one that the preview goes by. */
  source: string;
  known: readonly string[];
  onChange(name: string): void;
}

const NEW = '\n';

/** Whose plan this is. Each task remembers what that source last said, whatever its files are called. */
export function SourceChoice({ source, known, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const [isOther, setOther] = useState(false);
  const [label, hint] = [t('import.source.label'), t('import.source.hint')];
  const isNew = isOther || !known.includes(source);
  const type = (name: string): void => {
    setOther(true);
    setTyped(name);
    onChange(name);
  };
  const nameField = (title: string): ReactElement => (
    <TextField
      label={title}
      hint={hint}
      maxLength={LIMITS.name}
      autoCorrect={false}
      value={typed ?? source}
      placeholder={source}
      onChangeText={type}
    />
  );

  if (known.length === 0) return nameField(label);
  return (
    <>
      <Select
        label={label}
        value={isNew ? NEW : source}
        options={[
          ...known.map((name) => ({ value: name, label: name })),
          { value: NEW, label: t('import.source.other') },
        ]}
        onChange={(name) => {
          if (name === NEW) return type('');
          setOther(false);
          onChange(name);
        }}
      />
      {isNew && nameField(t('import.source.name'))}
    </>
  );
}
