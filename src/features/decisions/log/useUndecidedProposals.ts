import {useMemo} from 'react';
import {buildChangePlan} from '../../../domain/decisions/changePlan';
import {listUndecidedEntities} from '../../../domain/decisions/decisionScope';
import {formatCount} from '../../../presentation/formatting';
import {createMissingDecisions} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import type {WorkspaceQueries} from '../../../store/types';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {waitForPaint} from '../../../ui/hooks/waitForPaint';
import {showSuccessToast} from '../../../ui/overlays/toast';

export type UndecidedProposals = {
  /** The number of topics and groups whose proposal has no decision. */
  proposalCount: number;
  logDecisions: () => void;
  isSaving: boolean;
};

export function useUndecidedProposals(queries: WorkspaceQueries): UndecidedProposals {
  const store = useWorkspaceStore();
  const proposalCount = useMemo(
    () =>
      listUndecidedEntities(buildChangePlan(queries.getResidentData(), queries), queries).length,
    [queries],
  );
  const {runAction, isPending} = useAsyncAction('Could not log the decisions', async () => {
    await waitForPaint();
    await createMissingDecisions(store);
    showSuccessToast(`${formatCount(proposalCount, 'decision')} logged`);
  });
  return {proposalCount, logDecisions: runAction, isSaving: isPending};
}
