import { type ReactElement, useState } from 'react';

import { CheckRow, Field, Select, View } from '@/components/ui';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { live } from '@/models/plan/setup';
import { ROLES } from '@/models/types';
import type { Assignment, MemberEdit } from '@/services/api/calls';

const UNTOUCHED: MemberEdit = { was: {} };

interface AssignmentFields {
  fields: ReactElement;
  choice: Assignment;
  /** What differs from `current`, with what the user saw there when they changed it. Null when nothing does. */
  edit: MemberEdit | null;
  /** False after saying what the choice lacks. */
  check(): boolean;
  reset(): void;
}

/** A role and a company, as an invite offers them and a member holds them. A field follows `current` until touched. */
export function useAssignmentFields(current: Assignment, { fixedRole = false } = {}): AssignmentFields {
  const { t } = useTranslation();
  const companies = live(useSetup().companies).map(({ id, name }) => ({ value: id, label: name }));
  const [touched, setTouched] = useState<MemberEdit>(UNTOUCHED);
  const [tried, setTried] = useState(false);

  function choose<Field extends keyof Assignment>(field: Field, value: Assignment[Field]): void {
    const { [field]: seen = current[field], ...othersSeen } = touched.was;
    const isUndone = value === current[field];
    setTouched({
      ...touched,
      [field]: isUndone ? undefined : value,
      was: isUndone ? othersSeen : { ...othersSeen, [field]: seen },
    });
  }

  const { role = current.role, companyId: chosenId = current.companyId } = touched;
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
                  onChange={() => choose('role', each)}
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
        onChange={(id) => choose('companyId', id)}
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
    edit: Object.keys(touched.was).length > 0 ? touched : null,
    reset: () => setTouched(UNTOUCHED),
    check() {
      setTried(true);
      return !lacksCompany;
    },
  };
}
