import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui';
import { Text, View } from '@/components/ui/base/plain';
import { colors } from '@/constants/theme';

import { type BarFit, hasIcon, noteOf } from './barFit';
import { limit } from './CardContent';
import type { CardFace } from './cardFace';
import { BAR } from '../metrics';

/** The words of a bar in the lookahead: its title, its place and its mark. */
export function BarContent({ face, fit }: { face: CardFace; fit: BarFit }): ReactElement {
  const { note, context } = face;
  const isOneLine = fit.detailLines === 0;
  const markStyle = note?.alarming ? styles.alarm : styles.note;
  const detail = (
    <Text numberOfLines={isOneLine ? undefined : limit(fit.detailLines)} style={[styles.detail, fit.type.detail]}>
      {isOneLine ? `  ${context}` : context}
      {note && !fit.markBelow && <Text style={markStyle}>{` ${noteOf(face)}`}</Text>}
    </Text>
  );
  const title = (
    <Text
      numberOfLines={isOneLine ? 1 : limit(fit.titleLines)}
      style={[face.faded ? styles.fadedTitle : styles.title, fit.type.title]}
    >
      {face.title}
      {isOneLine && detail}
    </Text>
  );
  return (
    <>
      {hasIcon(face) ? (
        <View style={styles.head}>
          <Icon
            name={face.icon}
            color={face.mark}
            size={BAR.icon}
            scales
            style={{ lineHeight: fit.type.title.lineHeight }}
          />
          {title}
        </View>
      ) : (
        title
      )}
      {!isOneLine && detail}
      {fit.markBelow && (
        <Text numberOfLines={1} style={[markStyle, fit.type.detail]}>
          {noteOf(face)}
        </Text>
      )}
    </>
  );
}

const title = { flexShrink: 1, minWidth: 0, fontWeight: '700', color: colors.text } as const;

const styles = StyleSheet.create({
  head: { flexDirection: 'row', columnGap: BAR.gap },
  title,
  fadedTitle: { ...title, fontWeight: '400', color: colors.textSecondary },
  detail: { fontWeight: '400', color: colors.textSecondary },
  note: { fontWeight: '700', color: colors.text },
  alarm: { fontWeight: '700', color: colors.danger },
});
