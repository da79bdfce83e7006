import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePlan, useProjectSync, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { weekOf } from '@/models/plan/weeks';

import { useImport } from './useImport';

/** A new project opens in Setup, whose lists a spreadsheet fills by itself. Gone once there is any work. */
export function ImportOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useProjectSync();
  const { project } = useSetup();
  const isEmpty = usePlan((plan) => plan.isWhole && plan.weeks().length === 0 && plan.backlog().length === 0);
  // What comes next is to commit the first week that has work.
  const importing = useImport(({ added }) => {
    const { today } = sync.state.getState();
    const [first] = added
      .flatMap(({ entry, isTicked }) => (entry && isTicked && entry.signs.finish >= today ? entry.signs.start : []))
      .sort();
    navigation.navigate('Board', { week: weekOf(first > today ? first : today, project) });
  });
  if (!importing) return null;
  return (
    <>
      {isEmpty && (
        <Card title={t('import.openLong')}>
          <Text secondary>{t('import.offer')}</Text>
          <View style={styles.buttons}>
            <Button icon="document-attach-outline" label={t('import.choose.file')} onPress={importing.pick} />
            <Button variant="secondary" label={t('import.pasteCells')} onPress={importing.start} />
          </View>
        </Card>
      )}
      {importing.sheet}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
