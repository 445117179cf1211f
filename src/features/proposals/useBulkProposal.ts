import {useMemo, useState} from 'react';
import {useAppNavigation} from '../../app/routes';
import {formatCount} from '../../presentation/formatting';
import {showUndoToast} from '../../records/undoToast';
import {saveBulkProposal, saveProposalRevisions} from '../../store/commands/bulkProposal';
import {useWorkspaceStore} from '../../store/hooks';
import type {WorkspaceQueries} from '../../store/types';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';
import {waitForPaint} from '../../ui/hooks/waitForPaint';
import {planBulkActions} from './bulkItems';
import type {BulkAction, BulkItem, BulkPlan} from './bulkItems';
import {BULK_ACTION_TEXTS} from './proposalText';

export type BulkProposalForm = BulkPlan & {
  action: BulkAction;
  setAction: (action: BulkAction) => void;
  /** The topics that `action` can change. */
  items: readonly BulkItem[];
  selectedItems: readonly BulkItem[];
  isSelected: (item: BulkItem) => boolean;
  setSelected: (items: readonly BulkItem[], isSelected: boolean) => void;
  logsDecisions: boolean;
  setLogsDecisions: (logsDecisions: boolean) => void;
  saveProposals: () => void;
  isSaving: boolean;
};

export function useBulkProposal(queries: WorkspaceQueries): BulkProposalForm {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const [chosenAction, setChosenAction] = useState<BulkAction | null>(null);
  // Holds only the user's choices, so that a topic that an edited assumption adds has its default.
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [logsDecisions, setLogsDecisions] = useState(false);

  const plan = useMemo(() => planBulkActions(queries), [queries]);
  const {propose, resize} = plan.itemsByAction;
  const action = chosenAction ?? (propose.length === 0 && resize.length > 0 ? 'resize' : 'propose');
  const items = plan.itemsByAction[action];

  function isSelected({topic, isPreselected}: BulkItem): boolean {
    return choices.get(`${action} ${topic.id}`) ?? isPreselected;
  }

  function setSelected(changedItems: readonly BulkItem[], isChecked: boolean): void {
    const newChoices = new Map(choices);
    changedItems.forEach(({topic}) => newChoices.set(`${action} ${topic.id}`, isChecked));
    setChoices(newChoices);
  }

  const selectedItems = items.filter(isSelected);
  const leaveScreen = useDiscardConfirmation(
    choices.size > 0 && selectedItems.length > 0 && selectedItems.length < items.length,
    'Nothing has been saved for the topics that you selected.',
  );

  const {runAction, isPending} = useAsyncAction('Could not save the proposals', async () => {
    await waitForPaint();
    const topicIds = selectedItems.map(({topic}) => topic.id);
    const commit = await (action === 'propose'
      ? saveBulkProposal(store, {topicIds, logsDecisions})
      : saveProposalRevisions(store, topicIds, action));
    showUndoToast(
      commit,
      `${BULK_ACTION_TEXTS[action].pastTense} changes for ${formatCount(topicIds.length, 'topic')}`,
    );
    // Without Compare in the stack, `popTo` replaces this screen with it.
    leaveScreen(() => navigation.popTo('Compare'));
  });

  return {
    ...plan,
    action,
    setAction: setChosenAction,
    items,
    selectedItems,
    isSelected,
    setSelected,
    logsDecisions,
    setLogsDecisions,
    saveProposals: runAction,
    isSaving: isPending,
  };
}
