import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, choose, Row, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { usePlan, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { live } from '@/models/plan/setup';
import type { Activity } from '@/models/types';
import { type NamedCause, namedCausesOf } from '@/models/waiting/choices';

import { reasonText } from './wording';

interface Props {
  onPick(reason: NamedCause['reason']): unknown;
}

/** For the reason picker: what the work was waiting for. Nothing when it waited for nothing. */
export function NamedCauses({ about, onPick }: Props & { about: readonly Activity[] }): ReactElement | null {
  const { t } = useTranslation();
  const plan = usePlan((latest) => latest);
  const causes = namedCausesOf(about, plan.setup, plan.activity);
  if (causes.length === 0) return null;
  return (
    <View role="group" aria-label={t('waiting.cause.heading')} style={styles.list}>
      <Text variant="small" bold secondary>
        {t('waiting.cause.heading')}
      </Text>
      {causes.map(({ id, name, reason }) => (
        <Row
          key={id}
          icon={reason.constraintId ? 'flag' : 'git-branch-outline'}
          color={colors.danger}
          label={name}
          detail={reasonText(t, plan.setup, { ...reason, constraintId: undefined })}
          onPress={() => onPick(reason)}
          style={styles.cause}
        />
      ))}
    </View>
  );
}

/** "Prerequisite work", with the company that was late. */
export function LateCompanyButton({ onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { companies } = useSetup();

  async function ask(): Promise<void> {
    const companyId = await choose({
      title: t('waiting.cause.whoWasLate'),
      message: t('waiting.cause.asPrerequisite'),
      options: live(companies).map(({ id, name }) => ({ value: id, label: name, icon: 'business-outline' })),
    });
    if (companyId) await onPick({ category: 'prerequisiteWork', companyId });
  }

  return <Button variant="plain" icon="business-outline" label={t('waiting.cause.nameCompany')} onPress={ask} />;
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  cause: {
    minHeight: 56,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.danger,
  },
});
