import { choose, confirm, showToast } from '@/components/ui';
import { fieldProblems } from '@/models/changes/checkFields';
import { peopleOf } from '@/models/plan/owners';
import { live } from '@/models/plan/setup';
import { Usage } from '@/models/plan/usage';
import { repeatsEntry } from '@/models/plan/setupLists';
import type { Activity, Company, Draft, Location, SetupKind, WorkBreakdown } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { useActivityActions } from '../activity/useActivityActions';
import { useProblemText } from '@/hooks/useProblemText';
import { useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

export type SetupDraft = Draft<SetupKind>;
export type FieldErrors = Record<string, string | undefined>;

export interface SetupEdits {
  /** What is wrong with the draft, by field. Empty when it can be saved. */
  check(draft: SetupDraft): FieldErrors;
  /** These resolve to true once the change is stored. A refusal shows as a toast. */
  save(draft: SetupDraft, message?: string): Promise<boolean>;
  deleteCompany(company: Company): Promise<boolean>;
  deleteLocation(location: Location): Promise<boolean>;
  deleteCode(code: WorkBreakdown): Promise<boolean>;
}

export function useSetupEdits(): SetupEdits {
  const { t } = useTranslation();
  const sync = useProjectSync();
  const actions = useActivityActions();
  const problemText = useProblemText();

  const plan = (): Plan => sync.state.getState().plan as Plan;
  const countWhere = (matches: (activity: Activity) => boolean): number => [...plan().all()].filter(matches).length;
  const save = (draft: SetupDraft, message?: string): Promise<boolean> => actions.save([draft], { message });
  const deleteTitle = (name: string): string => t('setup.deleteTitle', { name });
  const confirmDelete = (name: string, message?: string): Promise<boolean> =>
    confirm({ title: deleteTitle(name), message, confirmLabel: t('common.delete'), destructive: true });
  const refuse = (message: string): false => {
    showToast({ message });
    return false;
  };

  return {
    save,

    check(draft) {
      const errors: FieldErrors = {};
      if (draft.kind !== 'project' && repeatsEntry(plan().setup, draft)) {
        errors[draft.kind === 'workBreakdown' ? 'code' : 'name'] = t('setup.repeated');
      }
      for (const problem of fieldProblems(draft.kind, draft.set)) errors[problem.field ?? ''] = problemText(problem);
      return errors;
    },

    async deleteCompany({ id, name }) {
      const count = countWhere((activity) => activity.companyId === id);
      const others = live(plan().setup.companies).filter((company) => company.id !== id);
      const hasForemen = peopleOf(plan().setup).some(
        (member) => member.role === 'lastPlanner' && member.companyId === id,
      );
      const people =
        `${hasForemen ? t('setup.companies.foremenLoseIt') : ''} ${t('setup.companies.invitesEnd')}`.trim();
      if (count === 0) {
        // Work that another device has yet to send still needs somewhere to go.
        const heir = others.at(0);
        const message = [heir && t('setup.companies.unsentMoves', { heir: heir.name }), people]
          .filter(Boolean)
          .join(' ');
        return (
          (await confirmDelete(name, message)) &&
          save({ kind: 'company', targetId: id, set: { deleted: true, reassignTo: heir?.id } })
        );
      }
      if (others.length === 0) return refuse(t('setup.companies.needsAnother', { count }));

      const heir = await choose({
        title: t('setup.companies.whoTakes', { count, name }),
        options: others.map((company) => ({ value: company, label: company.name, icon: 'business-outline' })),
      });
      if (!heir) return false;
      const message = `${t('setup.companies.activitiesMove', { count, heir: heir.name })} ${people}`;
      return (
        (await confirmDelete(name, message)) &&
        save({ kind: 'company', targetId: id, set: { deleted: true, reassignTo: heir.id } })
      );
    },

    async deleteLocation({ id, name }) {
      if (Usage.of(plan().all()).isUsed(id, plan().setup)) return refuse(problemText({ code: 'location_in_use' }));
      return (await confirmDelete(name)) && save({ kind: 'location', targetId: id, set: { deleted: true } });
    },

    async deleteCode({ id, code }) {
      const count = countWhere((activity) => activity.wbsId === id);
      const message = count > 0 ? t('setup.codes.activitiesLoseIt', { count }) : undefined;
      return (
        (await confirmDelete(code, message)) && save({ kind: 'workBreakdown', targetId: id, set: { deleted: true } })
      );
    },
  };
}
