import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable, View } from '@/components/ui';
import type { TabParams } from '@/config/routes';
import { colors, radius, size, space } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';
import { useTranslation } from '@/hooks/useTranslation';

const ICONS: Record<keyof TabParams, IconName> = {
  Board: 'grid-outline',
  Commitments: 'checkbox-outline',
  Insights: 'stats-chart-outline',
  Offline: 'cloud-download-outline',
  Setup: 'construct-outline',
};

interface Props extends BottomTabBarProps {
  /** How much is waiting for the user on each tab. */
  counts?: Partial<Record<keyof TabParams, number>>;
}

export function TabBar({ state, navigation, insets, counts }: Props): ReactElement {
  const { t } = useTranslation();
  const short = useIsShort();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = selected ? colors.tabActive : colors.tabInactive;
        const count = counts?.[name] ?? 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name, route.params)}
            style={[styles.tab, short && styles.lowTab]}
          >
            <Icon name={ICONS[name]} size={short ? 20 : 24} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
            {count > 0 && (
              <View style={styles.count}>
                <Text variant="caption" bold color={colors.onPrimary} maxFontSizeMultiplier={1.2}>
                  {count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.tabBar },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 150,
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  lowTab: { height: size.target, gap: 0 },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.xs,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
