import type { ReactElement } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { Text, View } from '@/components/ui/plain';
import { colors, radius } from '@/constants/theme';

import { type CardFace, type CardFit, joinParts } from './cardFace';
import { MEASURES_EXACTLY } from './measureText';
import { CARD, DETAIL, TITLE } from './metrics';

interface Props {
  face: CardFace;
  /** Null for a one-line card. */
  fit: CardFit | null;
  pending: boolean;
}

/** Fading the fill alone keeps the text readable. */
export function cardSurface({ fill, mark, stripe, faded, icon }: CardFace): ViewStyle {
  if (faded) return { backgroundColor: `${fill}59`, borderColor: `${mark}80`, borderWidth: 1, borderStyle: 'dashed' };
  return {
    backgroundColor: fill,
    ...(!icon && { borderColor: colors.border, borderWidth: 1 }),
    ...(stripe && { borderLeftColor: stripe, borderLeftWidth: CARD.stripe }),
  };
}

/** Counted lines need no cutting off, and a browser works through every clipped element in each frame of a drag. */
const limit = (lines: number): number | undefined => (MEASURES_EXACTLY ? undefined : lines);

export function CardContent({ face, fit, pending }: Props): ReactElement {
  const icon = face.icon && <Icon name={face.icon} color={face.mark} {...ICON} />;
  const title = (
    <Text numberOfLines={fit ? limit(fit.title) : 1} style={face.faded ? styles.fadedTitle : styles.title}>
      {face.title}
      {!fit && <Text style={styles.aside}>{`  ${joinParts([face.note, face.place])}`}</Text>}
    </Text>
  );
  const mark = pending && <Icon name="cloud-upload-outline" color={colors.textSecondary} {...ICON} />;
  if (!fit) {
    return (
      <View style={styles.oneLine}>
        {icon}
        {title}
        {mark}
      </View>
    );
  }
  const noteStyle = [styles.note, { color: face.mark }];
  return (
    <>
      <View style={styles.head}>
        {icon}
        {title}
      </View>
      <Text numberOfLines={limit(fit.place)} style={styles.detail}>
        {face.place}
      </Text>
      {fit.note > 0 && (
        <Text numberOfLines={limit(fit.note)} style={noteStyle}>
          {face.note}
        </Text>
      )}
      <View style={styles.footer}>
        <Text numberOfLines={limit(fit.code)} style={styles.code}>
          {face.code}
          {fit.note === 0 && face.note ? <Text style={noteStyle}>{(face.code && '  ') + face.note}</Text> : null}
        </Text>
        {mark}
        {face.initials ? (
          <Text style={face.icon ? styles.initials : styles.initialsOnWhite}>{face.initials}</Text>
        ) : null}
      </View>
    </>
  );
}

const title = { ...TITLE, flex: 1, minWidth: 0, fontWeight: '700', color: colors.text } as const;
const detail = { ...DETAIL, color: colors.textSecondary } as const;
const initials = {
  minWidth: CARD.initials - 4,
  paddingHorizontal: 3,
  ...Platform.select({ native: { overflow: 'hidden' as const } }),
  borderRadius: radius.round,
  fontSize: 11,
  lineHeight: CARD.footer,
  fontWeight: '700',
  textAlign: 'center',
  color: colors.text,
} as const;

const styles = StyleSheet.create({
  icon: { lineHeight: TITLE.lineHeight },
  oneLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  head: { flexDirection: 'row', gap: 4 },
  title,
  fadedTitle: { ...title, fontWeight: '400', color: colors.textSecondary },
  detail,
  aside: { ...detail, fontWeight: '400' },
  note: { ...DETAIL, fontWeight: '700' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: CARD.footer, marginTop: 'auto' },
  code: { ...detail, flex: 1, minWidth: 0 },
  initials: { ...initials, backgroundColor: colors.surface },
  initialsOnWhite: { ...initials, backgroundColor: colors.page },
});

const ICON = { size: 16, scales: true, style: styles.icon };
