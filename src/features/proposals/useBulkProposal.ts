import {useMemo, useState} from 'react';
import {useAppNavigation} from '../../app/routes';
import {planBulkProposal} from '../../domain/capacity/bulkProposal';
import type {BulkProposal} from '../../domain/capacity/bulkProposal';
import {compareByName} from '../../domain/findings/reviewOrder';
import {formatCount} from '../../presentation/formatting';
import {showUndoToast} from '../../records/undoToast';
import {saveBulkProposal} from '../../store/commands/bulkProposal';
import {useWorkspaceStore} from '../../store/hooks';
import type {WorkspaceQueries} from '../../store/types';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';
import {waitForPaint} from '../../ui/hooks/waitForPaint';

type BulkProposalForm = BulkProposal & {
  deselectedIds: ReadonlySet<string>;
  selectedCount: number;
  toggleTopic: (topicId: string) => void;
  selectAll: () => void;
  deselectAll: () => void;
  logsDecisions: boolean;
  setLogsDecisions: (logsDecisions: boolean) => void;
  saveProposals: () => void;
  isSaving: boolean;
};

export function useBulkProposal(queries: WorkspaceQueries): BulkProposalForm {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  // Holds the deselected ids, so that a topic that an edited assumption adds starts selected.
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const [logsDecisions, setLogsDecisions] = useState(false);

  const {proposals, skippedCounts} = useMemo(() => {
    const topics = queries
      .listTopicFindings()
      .slice()
      .sort(compareByName)
      .map(finding => finding.topic);
    return planBulkProposal(topics, queries.getAssumptions());
  }, [queries]);
  const topicIds = useMemo(() => proposals.map(({topic}) => topic.id), [proposals]);
  const selectedIds = useMemo(
    () => topicIds.filter(id => !deselectedIds.has(id)),
    [topicIds, deselectedIds],
  );

  const leaveScreen = useDiscardConfirmation(
    selectedIds.length > 0 && selectedIds.length < topicIds.length,
    'Nothing has been proposed for the topics that you selected.',
  );

  const {runAction, isPending} = useAsyncAction('Could not save the proposals', async () => {
    await waitForPaint();
    const commit = await saveBulkProposal(store, {topicIds: selectedIds, logsDecisions});
    showUndoToast(commit, `Proposed changes for ${formatCount(selectedIds.length, 'topic')}`);
    // Without Compare in the stack, `popTo` replaces this screen with it.
    leaveScreen(() => navigation.popTo('Compare'));
  });

  function toggleTopic(topicId: string): void {
    setDeselectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(topicId)) {
        ids.add(topicId);
      }
      return ids;
    });
  }

  return {
    proposals,
    skippedCounts,
    deselectedIds,
    selectedCount: selectedIds.length,
    toggleTopic,
    selectAll: () => setDeselectedIds(new Set()),
    deselectAll: () => setDeselectedIds(new Set(topicIds)),
    logsDecisions,
    setLogsDecisions,
    saveProposals: runAction,
    isSaving: isPending,
  };
}
