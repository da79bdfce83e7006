import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Icon, Text, Touchable, View } from '@/components/ui';
import { colors, radius, size, space } from '@/constants/theme';
import type { BacklogGroup } from '@/models/board/backlogGroups';

import { useBoardTools } from '../BoardContext';
import { TRAY } from '../metrics';

export type GroupAction = 'carryAll' | 'commitAll' | 'selectAll';

interface Props {
  group: BacklogGroup;
  count: number;
  open: boolean;
  height: number;
  onToggle(group: BacklogGroup): void;
  /** Its button, where the group has something that the user can promise or select. */
  action?: GroupAction;
  onAction(group: BacklogGroup): unknown;
}

/** Room for a name of two lines beside its button. */
export const headingHeight = (fontScale: number): number => Math.ceil(size.target * fontScale) + space.xs;

export const GroupHeading = memo(function GroupHeading(props: Props): ReactElement {
  const { group, count, open, height, onToggle, action, onAction } = props;
  const { t } = useBoardTools();
  return (
    <View style={[styles.heading, { height }]}>
      <Touchable aria-expanded={open} onPress={() => onToggle(group)} style={styles.name}>
        <Text variant="small" bold numberOfLines={2} style={styles.shrink}>
          {t(`moves.backlog.group.${group}`)}
        </Text>
        <Badge label={String(count)} />
        {!(open && action) && (
          <View style={styles.chevron}>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colors.text} />
          </View>
        )}
      </Touchable>
      {open && action && (
        <Touchable onPress={() => onAction(group)} style={styles.button}>
          <Text variant="small" bold color={colors.primaryText} numberOfLines={2} style={styles.label}>
            {t(`moves.backlog.${action}`)}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.xs, paddingHorizontal: TRAY.pad, paddingBottom: space.xs },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  chevron: { marginLeft: 'auto' },
  button: {
    maxWidth: '42%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.roundButton,
  },
  label: { textAlign: 'center' },
});
