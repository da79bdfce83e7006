import { useActivityActions } from '@/components/activity/useActivityActions';
import { useProblemText } from '@/hooks/useProblemText';
import { useProjectSync, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { fieldProblems } from '@/models/changes/checkFields';
import { pastedEntries } from '@/models/import/pastedEntries';
import type { ListKind } from '@/models/plan/setupLists';
import type { Draft } from '@/models/types';

interface PastedEntries {
  /** Why they cannot be added. */
  error?: string;
  /** Adds them all, with one Undo. */
  save(): Promise<boolean>;
}

/** For lines pasted into one of Setup's lists. */
export function usePastedEntries(kind: ListKind): (text: string, shared?: () => object) => PastedEntries {
  const { t } = useTranslation();
  const sync = useProjectSync();
  const setup = useSetup();
  const { save } = useActivityActions();
  const problemText = useProblemText();

  return (text, shared) => {
    const entries = pastedEntries(text, kind, setup, shared?.());
    const [error] = entries.flatMap(({ line, set }) =>
      fieldProblems(kind, set).map((problem) => t('import.line', { line, problem: problemText(problem) })),
    );
    const drafts = entries.map(({ set }) => ({ kind, targetId: sync.newId(), set }) as Draft);
    return {
      error: entries.length === 0 ? t('import.alreadyListed') : error,
      save: () => save(drafts, { message: t('import.added', { count: drafts.length }) }),
    };
  };
}
