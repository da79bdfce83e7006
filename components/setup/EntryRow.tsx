import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useReadOnly } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

interface Props extends Pick<ComponentProps<typeof Row>, 'label' | 'detail' | 'leading' | 'onPress'> {
  /** Its name to a screen reader, where `label` alone would not tell it from another row. */
  name?: string;
  indent?: number;
  /** False for a member, who can be changed or removed also while the plan is read-only. */
  editsPlan?: boolean;
  /** A second control, at the end of the line. */
  children?: ReactNode;
}

/** A line of a setup list. A tap opens it for editing. */
export function EntryRow({ name, indent = 0, editsPlan = true, children, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const readOnly = useReadOnly() && editsPlan;
  return (
    <View style={[styles.line, { marginLeft: indent }]}>
      <Row
        {...row}
        aria-label={t('setup.edit', { name: name ?? row.label })}
        disabled={readOnly}
        keepContrast
        trailing={
          !readOnly && (
            <View style={styles.pencil}>
              <Icon name="create-outline" color={colors.textMuted} />
            </View>
          )
        }
        style={styles.row}
      />
      {!readOnly && children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flex: 1 },
  pencil: { paddingHorizontal: space.md },
});
