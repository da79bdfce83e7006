import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Icon, IconButton, Text, Touchable, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';

import { useBoardTools } from '../BoardContext';
import { TRAY } from '../metrics';

interface Props {
  /** Null until the whole plan has been read. */
  count: number | null;
  open: boolean;
  beside: boolean;
  /** A card from the board is held over the tray. */
  aimedAt: boolean;
  onToggle(): void;
}

/** Folded, this is all there is of the tray: a bar below the board, or a rail beside it. */
export function TrayHead({ count, open, beside, aimedAt, onToggle }: Props): ReactElement {
  const { t } = useBoardTools();
  const badge = count !== null && !aimedAt && <Badge label={String(count)} style={styles.badge} />;
  const title = (
    <Text variant={beside && !aimedAt ? 'body' : 'small'} bold style={styles.shrink}>
      {t(aimedAt ? 'moves.backlog.dropHere' : 'moves.backlog.title')}
    </Text>
  );

  if (!beside) {
    return (
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.bar}>
        <Icon name="file-tray-outline" />
        {title}
        {badge}
        <Icon name={open ? 'chevron-down' : 'chevron-up'} color={colors.text} />
      </Touchable>
    );
  }
  if (!open) {
    return (
      <Touchable aria-label={t('moves.backlog.unfold')} aria-expanded={false} onPress={onToggle} style={styles.rail}>
        <Icon name="chevron-back" size={24} />
        <Icon name="file-tray-outline" size={24} />
        {badge}
      </Touchable>
    );
  }
  return (
    <View style={styles.head}>
      <View style={styles.name}>
        {title}
        {badge}
      </View>
      <IconButton icon="chevron-forward" label={t('moves.backlog.fold')} aria-expanded onPress={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TRAY.bar, paddingHorizontal: space.lg },
  rail: { flex: 1, alignItems: 'center', gap: space.md, paddingTop: space.md },
  head: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingLeft: TRAY.pad },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badge: { paddingHorizontal: 6 },
  shrink: { flexShrink: 1 },
});
