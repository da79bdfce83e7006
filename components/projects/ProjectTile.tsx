import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';

import { syncLook } from '@/components/sync/syncLook';
import { Badge, Icon, Text, Touchable, View } from '@/components/ui';
import { colors, radius, shadow, space } from '@/constants/theme';
import { useAccount, useWorkspaceState } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { isStale } from '@/models/plan/snapshotAge';
import type { ProjectSummary } from '@/services/sync/types';

interface Props {
  project: ProjectSummary;
  width: DimensionValue;
  onOpen: () => void;
}

export function ProjectTile({ project, width, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(useAccount().workspace.project(project.id));
  const { name, listing, syncedAt } = project;
  // A closed project is not asked again and again, so the latest call of any kind says whether there is signal.
  const offline = useWorkspaceState((state) => state.offline);
  const listFailure = useWorkspaceState((state) => state.listFailure);
  const pause = offline ? 'offline' : ([project.pause, listFailure].find((each) => each && each !== 'offline') ?? null);
  const look = syncLook(t, { ...project, pause }, now);

  return (
    <View style={[styles.cell, { width }]}>
      <Touchable onPress={onOpen} style={styles.tile}>
        <View style={styles.head}>
          <View style={styles.disc}>
            <Icon name="business-outline" size={24} />
          </View>
          <View style={styles.words}>
            <Text bold>{name || t('account.projects.unnamed')}</Text>
            <Text variant="small" color={colors.textMuted}>
              {listing
                ? t(`common.role.${listing.role}`)
                : t(project.absence === 'forgotten' ? 'sync.readOnly' : 'account.projects.formerMember')}
            </Text>
          </View>
          <Icon name="chevron-forward-outline" color={colors.textMuted} />
        </View>
        <View style={styles.badges}>
          {look && (syncedAt !== null || look.tone !== 'success') && (
            <Badge label={look.label} tone={look.tone} icon={look.icon} />
          )}
          <Badge
            icon="time-outline"
            tone={isStale(syncedAt, now) ? 'warning' : 'neutral'}
            label={syncedAt === null ? t('sync.noSnapshot') : t('sync.snapshotAge', { ago: format.ago(syncedAt, now) })}
          />
          {listing?.subscribed === false && (
            <Badge icon="lock-closed-outline" tone="warning" label={t('sync.readOnly')} />
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: space.md / 2 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    ...shadow,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: 10, borderRadius: radius.sm, backgroundColor: colors.badge },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
