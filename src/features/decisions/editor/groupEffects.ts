import {getChangeKind} from '../../../domain/decisions/changeKinds';
import {summarizeRecovery} from '../../../domain/recovery/summarizeRecovery';
import {isGreenVerdict} from '../../../domain/recovery/verdict';
import type {Change} from '../../../domain/schemas';
import {revealBidiControls, truncateText} from '../../../domain/text';
import type {EntityLookup} from '../../../domain/workspace/workspaceData';
import {createDrainRow} from '../../../presentation/comparison/comparisonRows';
import type {ComparisonRow} from '../../../presentation/comparison/comparisonRows';
import type {WorkspaceQueries} from '../../../store/types';

const MAX_GROUP_ID_LENGTH = 60;

export type GroupEffect = {
  recordId: string;
  row: ComparisonRow;
  note: string;
  /** True if the group meets its target now, but not in the scenario. */
  isRegression: boolean;
};

/** Returns the drain times that `changes` to a topic alter in `scenario`, regressions first. */
export function listGroupEffects(
  topicId: string,
  changes: readonly Change[],
  scenario: EntityLookup,
  queries: WorkspaceQueries,
): GroupEffect[] {
  if (!changes.some(change => getChangeKind(change.field).affectsGroups?.(change))) {
    return [];
  }
  const assumptions = queries.getAssumptions();
  return queries
    .listTopicGroups(topicId)
    .flatMap(({id}) => scenario.getGroup(id) ?? [])
    .map(group => {
      const current = summarizeRecovery(group, scenario, assumptions, 'current').verdict;
      const proposed = summarizeRecovery(group, scenario, assumptions, 'proposed').verdict;
      const isRegression = isGreenVerdict(current) && !isGreenVerdict(proposed);
      const groupId = truncateText(revealBidiControls(group.groupId), MAX_GROUP_ID_LENGTH);
      return {
        recordId: group.id,
        row: createDrainRow(current, proposed),
        note: isRegression ? `${groupId} would no longer meet its target` : groupId,
        isRegression,
      };
    })
    .filter(({row}) => row.isChanged)
    .sort((left, right) => Number(right.isRegression) - Number(left.isRegression));
}
