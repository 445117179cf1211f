import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Terminal from 'lucide-react-native/icons/terminal';
import {isRuledOut, isRunnable} from '../../domain/decisions/changeStatus';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import type {ArtifactKind} from '../../exporters/artifacts';
import {formatCount, formatNumber} from '../../presentation/formatting';
import type {IconComponent} from '../../ui/controls/Icon';

export const ARTIFACT_OPTIONS: Record<ArtifactKind, {title: string; icon: IconComponent}> = {
  report: {title: 'PDF report', icon: FileText},
  workspaceJson: {title: 'Workspace JSON', icon: FileBraces},
  topicChangeCsv: {title: 'Topic change CSV', icon: FileSpreadsheet},
  partitionPlanJson: {title: 'Partition-change plan JSON', icon: ListOrdered},
  runbook: {title: 'Runbook', icon: Terminal},
};

function describePartitionPlan(changes: readonly ChangeState[]): string {
  const partitionChanges = changes.filter(({change}) => change.field === 'partitions');
  if (partitionChanges.length === 0) {
    return 'No partition changes';
  }
  const excludedCount = partitionChanges.filter(isRuledOut).length;
  const increases = formatCount(partitionChanges.length - excludedCount, 'increase');
  return excludedCount === 0 ? increases : `${increases} · ${formatNumber(excludedCount)} excluded`;
}

/** Returns the line below each file's title, which says what the file will contain. */
export function describeArtifacts(changes: readonly ChangeState[]): Record<ArtifactKind, string> {
  const topicChanges = changes.filter(({change}) => change.entityType === 'topic');
  const topicCount = new Set(topicChanges.map(({change}) => change.entityId)).size;
  const acceptedCount = changes.filter(isRunnable).length;
  return {
    report: 'Review, comparison and decision log',
    workspaceJson: 'A full copy that you can import again',
    topicChangeCsv:
      topicCount === 0 ? 'No changed topics' : formatCount(topicCount, 'changed topic'),
    partitionPlanJson: describePartitionPlan(changes),
    runbook:
      acceptedCount === 0
        ? 'No steps until a change is accepted'
        : `Steps for ${formatCount(acceptedCount, 'accepted change')}`,
  };
}
