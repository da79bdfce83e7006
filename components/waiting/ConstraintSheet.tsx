import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { HistoryEvents } from '@/components/activity/HistoryLog';
import { EditSheet } from '@/components/setup/EditSheet';
import { FormText } from '@/components/setup/FormText';
import { useSetupForm } from '@/components/setup/useSetupForm';
import { DateField, Select, Sheet, Text } from '@/components/ui';
import { usePlan, useProjectState } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { heirOf } from '@/models/plan/rights';
import { constraintOf, live } from '@/models/plan/setup';
import { type Constraint, REASON_CATEGORIES } from '@/models/types';
import { constraintRowOf } from '@/models/waiting/constraints';

import { useCanEditConstraint } from './useCanEditConstraint';
import { useWaitingActions } from './useWaitingActions';
import { dueText, kindAndClearer } from './wording';

interface Props {
  constraint: Constraint;
  onClose(): void;
}

/** A constraint's fields and history. Closed while `id` is null. */
export function ConstraintSheet({ id, onClose }: { id: string | null; onClose(): void }): ReactElement | null {
  const constraint = usePlan(({ setup }) => constraintOf(setup, id));
  return constraint ? <OpenSheet key={id} {...{ constraint, onClose }} /> : null;
}

function OpenSheet(props: Props): ReactElement {
  return useCanEditConstraint(props.constraint) ? <ConstraintForm {...props} /> : <ConstraintFacts {...props} />;
}

function ConstraintFacts({ constraint, onClose }: Props): ReactElement {
  const wording = useWording();
  const plan = usePlan((latest) => latest);
  const today = useProjectState((state) => state.today);
  return (
    <Sheet title={constraint.name} onClose={onClose}>
      <Text>{kindAndClearer(wording, constraint)}</Text>
      <Text>{dueText(wording, constraintRowOf(constraint, plan, wording.thisWeek), today)}</Text>
      {constraint.note ? <Text selectable>{constraint.note}</Text> : null}
      <Text variant="small" secondary>
        {wording.t('waiting.notYours')}
      </Text>
      <HistoryEvents history={{ events: constraint.history, whole: true }} />
    </Sheet>
  );
}

function ConstraintForm({ constraint, onClose }: Props): ReactElement {
  const { t, setup } = useWording();
  const actions = useWaitingActions();
  const { id, name, category, neededBy } = constraint;
  const { control, formState, submit } = useSetupForm(
    { kind: 'constraint', targetId: id, message: t('waiting.done.saved', { name }) },
    {
      ...{ name, category, neededBy },
      companyId: constraint.companyId && heirOf(setup, constraint.companyId),
      responsible: constraint.responsible ?? '',
      note: constraint.note ?? '',
    },
    onClose,
  );
  const companyId = useWatch({ control, name: 'companyId' });
  const companies = live(setup.companies).map((company) => ({ value: company.id, label: company.name }));

  return (
    <EditSheet
      title={t('waiting.constraint')}
      dirty={formState.isDirty}
      gone={constraint.deleted}
      onSave={submit}
      onDelete={() => actions.remove(constraint)}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('waiting.field.name')} onSubmitEditing={submit} />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <Select
            {...{ value, onChange }}
            label={t('activity.field.category')}
            options={REASON_CATEGORIES.map((each) => ({ value: each, label: t(`common.reason.${each}`) }))}
          />
        )}
      />
      <Controller
        control={control}
        name="companyId"
        render={({ field: { value, onChange } }) => (
          <Select
            {...{ value, onChange }}
            label={t('activity.field.responsible')}
            options={[{ value: null, label: t('waiting.field.somebodyElse') }, ...companies]}
          />
        )}
      />
      {!companyId && (
        <FormText
          control={control}
          name="responsible"
          label={t('waiting.field.theirName')}
          placeholder={t('waiting.field.nameExample')}
          onSubmitEditing={submit}
        />
      )}
      <Controller
        control={control}
        name="neededBy"
        render={({ field: { value, onChange, ref }, fieldState: { error } }) => (
          <DateField
            {...{ value, onChange, ref }}
            label={t('activity.field.neededBy')}
            hint={t('waiting.field.neededByHint')}
            error={error?.message}
          />
        )}
      />
      <FormText multiline control={control} name="note" label={t('activity.field.note')} />
      <HistoryEvents history={{ events: constraint.history, whole: true }} />
    </EditSheet>
  );
}
