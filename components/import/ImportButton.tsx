import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, type ButtonVariant, IconButton } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

import { useImport } from './useImport';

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
  const importing = useImport();
  if (!importing) return null;

  const label = t(variant === 'primary' && !iconOnly ? 'import.openLong' : 'import.open');
  return (
    <>
      {iconOnly ? (
        <IconButton icon={ICON} label={label} onPress={importing.start} style={style} />
      ) : (
        <Button icon={ICON} label={label} variant={variant} onPress={importing.start} style={style} />
      )}
      {importing.sheet}
    </>
  );
}
