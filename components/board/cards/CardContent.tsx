import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui';
import { Text, View } from '@/components/ui/base/plain';
import { colors, radius } from '@/constants/theme';

import { type CardFace } from './cardFace';
import { joinParts } from '@/models/text';
import type { CardFit } from './cardFit';
import { MEASURES_EXACTLY } from '@/components/ui/base/measureText';
import { CARD, DETAIL, PILL, TITLE } from '../metrics';

interface Props {
  face: CardFace;
  /** Null for a one-line card. */
  fit: CardFit | null;
  pending?: boolean;
  selected?: boolean;
}

/** Counted lines need no cutting off, and a browser works through every clipped element in each frame of a drag. */
export const limit = (lines: number): number | undefined => (MEASURES_EXACTLY ? undefined : lines);

export function CardContent({ face, fit, pending, selected }: Props): ReactElement {
  const icon = (
    <Icon name={selected ? 'checkbox' : face.icon} color={selected ? colors.primary : face.mark} {...ICON} />
  );
  const title = (
    <Text numberOfLines={fit ? limit(fit.titleLines) : 1} style={face.faded ? styles.fadedTitle : styles.title}>
      {face.title}
      {!fit && <Text style={styles.aside}>{`  ${joinParts([face.context, face.note?.text])}`}</Text>}
    </Text>
  );
  const unsent = pending && <Icon name="cloud-upload-outline" {...SMALL_ICON} />;
  const owner = face.initials ? <Text style={styles.pill}>{face.initials}</Text> : null;
  if (!fit) {
    return (
      <View style={styles.oneLine}>
        {icon}
        {title}
        {unsent}
        {owner}
      </View>
    );
  }
  const ownerBelow = !fit.ownerOnTop && owner;
  return (
    <>
      <View style={styles.head}>
        {icon}
        {title}
        {fit.ownerOnTop && owner}
      </View>
      <View style={fit.oneRow ? styles.row : styles.rows}>
        {fit.details.map((text, index) => (
          <Text key={index} numberOfLines={fit.oneRow ? 1 : undefined} style={styles.detail}>
            {text}
          </Text>
        ))}
        {face.note && <Text style={face.note.alarming ? styles.alarm : styles.pill}>{face.note.text}</Text>}
        {(unsent || face.crew !== null || ownerBelow) && (
          <View style={styles.end}>
            {unsent}
            {face.crew !== null && (
              <Text style={styles.crew}>
                <Icon name="people-outline" {...SMALL_ICON} />
                {` ${face.crew}`}
              </Text>
            )}
            {ownerBelow}
          </View>
        )}
      </View>
    </>
  );
}

const title = { ...TITLE, flex: 1, minWidth: 0, fontWeight: '700', color: colors.text } as const;
const detail = { ...DETAIL, color: colors.textSecondary } as const;
const row = { flexDirection: 'row', columnGap: CARD.gap } as const;
const pill = {
  ...PILL,
  maxWidth: '100%',
  flexShrink: 0,
  paddingHorizontal: CARD.pillPad,
  ...Platform.select({ native: { overflow: 'hidden' as const } }),
  borderRadius: radius.sm,
  fontWeight: '700',
  color: colors.text,
  backgroundColor: colors.surface,
} as const;

const styles = StyleSheet.create({
  icon: { lineHeight: TITLE.lineHeight },
  smallIcon: { lineHeight: CARD.smallIcon, verticalAlign: 'middle' },
  oneLine: { ...row, flex: 1, alignItems: 'center' },
  head: { ...row, alignItems: 'flex-start' },
  title,
  fadedTitle: { ...title, fontWeight: '400', color: colors.textSecondary },
  aside: { ...detail, fontWeight: '400' },
  row,
  rows: { ...row, flexWrap: 'wrap', rowGap: CARD.rowGap },
  detail: { ...detail, flexGrow: 1, flexShrink: 1, minWidth: 0 },
  pill,
  alarm: { ...pill, color: colors.danger },
  end: { ...row, alignItems: 'center', marginLeft: 'auto' },
  crew: detail,
});

const ICON = { size: CARD.icon, scales: true, style: styles.icon };
const SMALL_ICON = { size: CARD.smallIcon, scales: true, color: colors.textSecondary, style: styles.smallIcon };
