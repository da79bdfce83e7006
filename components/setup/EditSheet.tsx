import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormSheet } from '@/components/FormSheet';
import { Button, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

import { useRemoval } from './useRemoval';

interface Props {
  title: string;
  dirty: boolean;
  /** The row has left its list. */
  gone: boolean;
  onSave: () => void;
  /** Resolves to true once the row is gone. */
  onDelete: () => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

export function EditSheet({ title, dirty, gone, onSave, onDelete, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useRemoval(gone, onClose);
  return (
    <FormSheet
      dirty={dirty}
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button variant="danger" icon="trash-outline" label={t('common.delete')} onPress={() => remove(onDelete)} />
          <Button label={t('common.save')} onPress={onSave} style={styles.save} />
        </View>
      }
    >
      {children}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
