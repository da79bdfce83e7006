import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import en from '@/locales/en/activity';
import { companyOf, constraintOf, locationPath, memberOf, rowOf } from '@/models/plan/setup';
import type { ReasonCategory, Setup, Status, Week } from '@/models/types';
import { firstDayOf, isDay, lastDayOf } from '@/models/plan/weeks';
import type { ActivityOf } from '@/models/waiting/links';

import { type Format, useFormat } from './useFormat';
import { useOpenProject, useSetup } from './useProject';
import { useTranslation } from './useTranslation';

type Value = string | number | boolean | readonly (number | string)[] | null | undefined;

export interface FieldText {
  /** The label of a history field, or of any key of a change's `set`. */
  name: (field: string) => string;
  /** Ids as names, and dates, weeks, statuses and reasons in words. Empty text and null are "None". */
  value: (field: string, value: Value) => string;
  /** `4–10 Jan` */
  week: (week: Week) => string;
}

export function fieldName(t: TFunction, field = 'other'): string {
  return t(`activity.field.${Object.keys(en.field).includes(field) ? (field as keyof typeof en.field) : 'other'}`);
}

export function fieldText(t: TFunction, format: Format, setup: Setup, activityOf?: ActivityOf): FieldText {
  const week = (name: Week): string => format.range(firstDayOf(name, setup.project), lastDayOf(name, setup.project));

  function worded(field: string, text: string): string | undefined {
    switch (field) {
      case 'companyId':
      case 'reassignTo':
      case 'reasonCompany':
        return companyOf(setup, text)?.name;
      case 'locationId':
      case 'parentId':
        return locationPath(setup, text);
      case 'wbsId': {
        const row = rowOf(setup.workBreakdowns, text);
        return row && [row.code, row.title].filter(Boolean).join(' · ');
      }
      case 'ownerId':
        return memberOf(setup, text)?.displayName;
      case 'reasonConstraint':
      case 'attach':
      case 'detach':
        return text
          .split(',')
          .map((id) => constraintOf(setup, id)?.name ?? activityOf?.(id)?.title ?? t('activity.unknown'))
          .join(', ');
      case 'neededBy':
      case 'plannedStart':
      case 'plannedFinish':
        return isDay(text) ? format.day(text) : text;
      case 'closeDays':
      case 'openDays':
      case 'days':
        return format.days(text.split(','));
      case 'committedWeek':
      case 'dismissedMiss':
        return week(text);
      case 'status':
        return t(`common.status.${text as Status}`);
      case 'category':
      case 'reason':
      case 'slipReason':
        return t(`common.reason.${text as ReasonCategory}`);
      case 'weekStartDay':
        return format.weekday(Number(text));
      case 'workingDays':
        return text
          .split(',')
          .map((day) => format.weekday(Number(day)))
          .join(', ');
      case 'cutShort':
        return text === 'true' ? t('activity.yes') : t(`common.reason.${text as ReasonCategory}`);
      case 'undone':
        return format.instant(Date.parse(text), setup.project.timeZone);
      case 'continues':
        return t('activity.yes');
      case 'cleared':
      case 'deleted':
        return t(text === 'true' ? 'activity.yes' : 'activity.no');
      default:
        return text;
    }
  }

  return {
    name: (field) => fieldName(t, field),
    value(field, value) {
      const text = String(value ?? '');
      if (text === '') return t(field === 'committedWeek' ? 'common.status.backlog' : 'common.none');
      return worded(field, text) || t('activity.unknown');
    },
    week,
  };
}

/** Words the fields of the open project. */
export function useFieldText(): FieldText {
  const { t } = useTranslation();
  const format = useFormat();
  const setup = useSetup();
  const { sync } = useOpenProject();
  return useMemo(
    () => fieldText(t, format, setup, (id) => sync.state.getState().plan?.activity(id)),
    [t, format, setup, sync],
  );
}
