import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ImportButton } from '@/components/import/ImportButton';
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
  /** The board's own tools, for the room that the folded tray has to spare. */
  tools?: ReactNode;
}

/** Below this width the bar has room for its name and the tools only. */
const CROWDED_BAR = 360;

/** Folded, this is all there is of the tray: a bar below the board, or a rail beside it. */
export function TrayHead({ count, open, beside, aimedAt, onToggle, tools }: Props): ReactElement {
  const { t } = useBoardTools();
  const { width, fontScale } = useWindowDimensions();
  const isCrowded = !open && Boolean(tools) && width < CROWDED_BAR * fontScale;
  const badge = count !== null && !aimedAt && <Badge label={String(count)} style={styles.badge} />;
  const title = (
    <Text
      variant={beside && !aimedAt ? 'body' : 'small'}
      bold
      numberOfLines={aimedAt ? undefined : 1}
      style={styles.shrink}
    >
      {t(aimedAt ? 'moves.backlog.dropHere' : 'moves.backlog.title')}
    </Text>
  );

  const isRail = beside && !open;

  return (
    <View style={isRail ? styles.fill : [styles.head, beside && styles.headBeside]}>
      {isRail ? (
        <Touchable aria-label={t('moves.backlog.unfold')} aria-expanded={false} onPress={onToggle} style={styles.rail}>
          <Icon name="chevron-back" size={24} />
          <Icon name="file-tray-outline" size={24} />
          {badge}
        </Touchable>
      ) : beside ? (
        <View style={styles.name}>
          {title}
          {badge}
        </View>
      ) : (
        <Touchable aria-expanded={open} onPress={onToggle} style={[styles.name, styles.bar]}>
          {(open || !tools) && <Icon name="file-tray-outline" />}
          {title}
          {!isCrowded && badge}
          {!isCrowded && <Icon name={open ? 'chevron-down' : 'chevron-up'} color={colors.text} />}
        </Touchable>
      )}
      {!open && !aimedAt && tools}
      {/* Mounted while hidden, since it also takes a file that is dropped on the board. */}
      <ImportButton
        variant="secondary"
        style={[styles.import, !beside && styles.last, (!open || aimedAt) && styles.hidden]}
      />
      {beside && open && (
        <IconButton icon="chevron-forward" label={t('moves.backlog.fold')} aria-expanded onPress={onToggle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center' },
  headBeside: { minHeight: 56, paddingLeft: TRAY.pad },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { minHeight: TRAY.bar, paddingLeft: space.md, paddingRight: space.xs },
  rail: { flex: 1, alignItems: 'center', overflow: 'hidden', gap: space.md, paddingTop: space.md },
  import: { gap: space.xs, paddingHorizontal: space.sm },
  last: { marginVertical: space.xs, marginRight: TRAY.pad },
  hidden: { display: 'none' },
  badge: { paddingHorizontal: 6 },
  shrink: { flexShrink: 1 },
});
