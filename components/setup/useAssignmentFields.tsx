import { type ReactElement, useState } from 'react';

import { CheckRow, Field, Select, View } from '@/components/ui';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { live } from '@/models/plan/setup';
import { ROLES } from '@/models/types';
import type { Assignment } from '@/services/api/calls';

interface AssignmentFields {
  fields: ReactElement;
  choice: Assignment;
  /** The choice, or null after saying what it lacks. */
  take(): Assignment | null;
}

/** A role and a company, as an invite offers them and a member holds them. */
export function useAssignmentFields(initial: Assignment, { fixedRole = false } = {}): AssignmentFields {
  const { t } = useTranslation();
  const companies = live(useSetup().companies).map(({ id, name }) => ({ value: id, label: name }));
  const [role, setRole] = useState(initial.role);
  const [chosenId, setChosenId] = useState(initial.companyId);
  const [tried, setTried] = useState(false);

  const companyId = companies.some(({ value }) => value === chosenId) ? chosenId : null;
  const choice = { role, companyId };
  const needsCompany = role === 'lastPlanner';
  const lacksCompany = needsCompany && companyId === null;

  const fields = (
    <>
      {!fixedRole && (
        <Field label={t('setup.team.role')}>
          {(control) => (
            <View role="radiogroup" {...control}>
              {ROLES.map((each) => (
                <CheckRow
                  key={each}
                  role="radio"
                  label={t(`common.role.${each}`)}
                  detail={t(`setup.team.can.${each}`)}
                  checked={each === role}
                  onChange={() => setRole(each)}
                />
              ))}
            </View>
          )}
        </Field>
      )}
      <Select<string | null>
        label={t('activity.field.companyId')}
        value={companyId}
        options={needsCompany ? companies : [{ value: null, label: t('common.none') }, ...companies]}
        onChange={setChosenId}
        error={
          tried && lacksCompany
            ? t(companies.length > 0 ? 'setup.team.companyRequired' : 'setup.team.addCompanyFirst')
            : undefined
        }
      />
    </>
  );

  return {
    fields,
    choice,
    take() {
      setTried(true);
      return lacksCompany ? null : choice;
    },
  };
}
