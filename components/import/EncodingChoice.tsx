import type { ReactElement } from 'react';

import { Banner, Select } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { type Encoding, ENCODINGS, type Spelling } from '@/models/import/encodings';
import { textOf } from '@/models/import/table';

interface Props {
  spelling: Spelling;
  onChange(encoding: Encoding): void;
}

/** Few people know their file's encoding, so each choice shows the same words as it would read them. */
export function EncodingChoice({ spelling: { encoding, isGuess, samples }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = ENCODINGS.map((value) => ({
    value,
    label: `${textOf(samples[value])} · ${t(`import.encoding.${value}`)}`,
  }));
  return (
    <>
      {isGuess && <Banner message={t('import.encoding.guessed', { sample: textOf(samples[encoding]) })} />}
      <Select label={t('import.encoding.label')} value={encoding} options={options} onChange={onChange} />
    </>
  );
}
