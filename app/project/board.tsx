import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Board } from '@/components/board/Board';
import { KeyboardAvoidingView } from '@/components/ui/base/plain';
import type { TabParams } from '@/config/routes';
import { size } from '@/constants/theme';
import { useShownWeek } from '@/hooks/board/useShownWeek';
import { useWeekParam } from '@/hooks/board/useWeekParam';

export function BoardScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Board'>): ReactElement {
  const { navigate } = useNavigation();
  const [week, setWeek] = useWeekParam(route.params?.week, (next) => navigation.setParams({ week: next }));
  const shown = useShownWeek(week);
  const aboveBoard = useSafeAreaInsets().top + size.header;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={aboveBoard} style={styles.screen}>
      <Board
        shown={shown}
        onWeek={setWeek}
        onOpen={(activityId, at = shown.week) => navigate('Activity', { activityId, week: at })}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, position: 'relative' } });
