import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSignOut } from '@/components/account/useSignOut';
import { LeaveProject } from '@/components/setup/LeaveProject';
import { RecentChanges } from '@/components/sync/RecentChanges';
import { IconButton, Row, Sheet, Text, ToastPlace, View } from '@/components/ui';
import { colors, size, space } from '@/constants/theme';
import { useUser } from '@/hooks/useAccount';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  title: string;
  /** A back button in place of the menu. */
  back?: boolean;
  /** Adds "Recent changes" and "Leave project" to the menu. Only where a project's plan is open. */
  inProject?: boolean;
  /** The right-hand side, for the state of the connection. */
  children?: ReactNode;
}

export function TopBar({ title, back, inProject, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useIsWide();
  const sideWidth = !children ? size.target : wide ? 280 : 104;
  const [sheet, setSheet] = useState<'menu' | 'recent' | null>(null);
  const [endWidth, setEndWidth] = useState(sideWidth);

  return (
    <View role="banner" style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        <View style={[styles.side, styles.start, { flexBasis: sideWidth }]}>
          {back ? (
            <IconButton icon="arrow-back-outline" label={t('common.back')} onPress={navigation.goBack} />
          ) : (
            <IconButton icon="menu-outline" label={t('account.menu')} onPress={() => setSheet('menu')} />
          )}
        </View>
        <Text role="heading" aria-level={1} bold numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.side}>
          <View style={[styles.side, styles.end, { minWidth: sideWidth }]}>
            <NativeView style={styles.status} onLayout={({ nativeEvent }) => setEndWidth(nativeEvent.layout.width)}>
              {children}
            </NativeView>
          </View>
        </View>
      </View>
      {inProject && (
        <>
          <ToastPlace
            at="title"
            style={{ top: top + 2, left: left + size.header, right: right + endWidth + space.sm }}
          />
          <ToastPlace at="belowHeader" style={{ top: top + size.header + 2 }} />
        </>
      )}
      {sheet === 'menu' && (
        <Menu inProject={inProject} onRecent={() => setSheet('recent')} onClose={() => setSheet(null)} />
      )}
      {sheet === 'recent' && <RecentChanges onClose={() => setSheet(null)} />}
    </View>
  );
}

interface MenuProps {
  inProject?: boolean;
  onRecent: () => void;
  onClose: () => void;
}

function Menu({ inProject, onRecent, onClose }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const signOut = useSignOut();
  const closeAnd = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet title={user.displayName} onClose={onClose}>
      <View>
        {inProject && <Row icon="arrow-undo-outline" label={t('sync.recent.title')} onPress={onRecent} />}
        <Row
          icon="albums-outline"
          label={t('account.projects.title')}
          onPress={closeAnd(() => navigation.dispatch(StackActions.popTo('Projects')))}
        />
        <Row
          icon="settings-outline"
          label={t('account.settings.title')}
          onPress={closeAnd(() => navigation.navigate('Settings'))}
        />
        {inProject && <LeaveProject onStart={onClose} />}
        <Row icon="log-out-outline" label={t('account.signOut.action')} onPress={closeAnd(signOut)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Above the screen, which a toast may overhang.
  header: {
    position: 'relative',
    zIndex: 1,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.header - 1, paddingHorizontal: space.xs },
  // Both sides start equally wide, which centres the title; a long title then pushes into the emptier one.
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  start: { flexShrink: 1000, minWidth: size.target },
  end: { justifyContent: 'flex-end' },
  status: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, textAlign: 'center', paddingHorizontal: space.xs },
});
