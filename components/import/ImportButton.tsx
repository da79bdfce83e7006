import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, type ButtonVariant, IconButton } from '@/components/ui';
import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { editableCompanies, isPlanner } from '@/models/plan/rights';

import { Preview } from './Preview';
import { SourceSheet } from './SourceSheet';
import { useFileDrop } from './useFileDrop';
import { useSource } from './useSource';

interface Props {
  /** As the main action of an empty screen it says in full what it does. */
  variant?: ButtonVariant;
  iconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON = 'document-attach-outline';

/** Opens Import, as does a file dropped on its screen. Draws nothing for someone who may add no work. */
export function ImportButton({ variant = 'primary', iconOnly, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [setup, me, readOnly] = [useSetup(), useMe(), useReadOnly()];
  const mayImport = !readOnly && (isPlanner(me) || editableCompanies(setup, me).length > 0);
  const source = useSource();
  const { step, start, close, read } = source;
  useFileDrop(useIsFocused() && mayImport ? read : null);
  if (!mayImport) return null;

  const label = t(variant === 'primary' && !iconOnly ? 'import.openLong' : 'import.open');
  return (
    <>
      {iconOnly ? (
        <IconButton icon={ICON} label={label} onPress={start} style={style} />
      ) : (
        <Button icon={ICON} label={label} variant={variant} onPress={start} style={style} />
      )}
      {step.at === 'preview' && <Preview opened={step} onBack={start} onClose={close} onDrop={read} />}
      {(step.at === 'choosing' || step.at === 'reading') && <SourceSheet {...source} step={step} />}
    </>
  );
}
