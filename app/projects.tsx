import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JoinSheet } from '@/components/account/JoinSheet';
import { TopBar } from '@/components/TopBar';
import { NewProjectSheet } from '@/components/projects/NewProjectSheet';
import { NoProjects } from '@/components/projects/NoProjects';
import { ProjectTile } from '@/components/projects/ProjectTile';
import { Button, confirm, Page, RoundButton, View } from '@/components/ui';
import { projectTab, type TabParams } from '@/config/routes';
import { size, space } from '@/constants/theme';
import { useAccount, useEntitlement, useWorkspaceState } from '@/hooks/useAccount';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const { workspace } = useAccount();
  const projects = useWorkspaceState((state) => state.projects);
  const entitlement = useEntitlement();
  const [sheet, setSheet] = useState<'new' | 'join' | null>(null);
  const closeSheet = (): void => setSheet(null);

  useFocusEffect(useCallback(() => void workspace.refreshList(), [workspace]));

  function open(projectId: string, tab?: keyof TabParams): void {
    closeSheet();
    navigation.navigate('Project', projectTab(projectId, tab));
  }

  async function startNew(): Promise<void> {
    if (!entitlement || entitlement.status === 'active') return setSheet('new');
    const wantsPlans = await confirm({
      title: t('account.projects.new'),
      message: t('account.failure.subscription_lapsed'),
      confirmLabel: t('account.subscription.seePlans'),
    });
    if (wantsPlans) navigation.navigate('Gate');
  }

  return (
    <>
      <TopBar title={t('account.projects.title')} />
      {projects.length === 0 ? (
        <NoProjects onNew={startNew} onJoin={() => setSheet('join')} onOpen={open} />
      ) : (
        <>
          <Page maxWidth={900} contentStyle={{ paddingBottom: insets.bottom + size.roundButton + 2 * space.lg }}>
            <View style={styles.grid}>
              {projects.map((project) => (
                <ProjectTile
                  key={project.id}
                  project={project}
                  width={wide ? '50%' : '100%'}
                  onOpen={() => open(project.id)}
                />
              ))}
            </View>
            <Button
              variant="plain"
              icon="key-outline"
              label={t('account.join.enterCode')}
              style={styles.join}
              onPress={() => setSheet('join')}
            />
          </Page>
          <RoundButton
            icon="add"
            label={t('account.projects.new')}
            style={[styles.add, { bottom: insets.bottom + space.lg, right: insets.right + space.lg }]}
            onPress={startNew}
          />
        </>
      )}
      {sheet === 'new' && <NewProjectSheet onClose={closeSheet} onCreated={(id) => open(id, 'Setup')} />}
      {sheet === 'join' && <JoinSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  join: { alignSelf: 'center' },
  add: { position: 'absolute' },
});
