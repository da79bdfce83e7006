import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { askDiscard } from '@/components/activity/questions';
import { Button, Sheet, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  title: string;
  dirty: boolean;
  onSave: () => void;
  /** Resolves to true once the row is gone. */
  onDelete: () => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

export function EditSheet({ title, dirty, onSave, onDelete, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={async () => (!dirty || (await askDiscard(t))) && onClose()}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={async () => (await onDelete()) && onClose()}
          />
          <Button label={t('common.save')} onPress={onSave} style={styles.save} />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
