import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {isOverTarget} from '../../../domain/recovery/drainFormula';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {listBlockedReadings, listSkippableReadings} from '../../../domain/skip/planSkip';
import {findSkipState} from '../../../domain/skip/skipState';
import {getStatusText} from '../../../presentation/decisions/decisionText';
import {formatCount} from '../../../presentation/formatting';
import {ListRow} from '../../../ui/layout/ListRow';
import type {RecoverySession} from '../useRecoverySession';

/** Skipping loses messages, so it is offered only to a group that is stalled or late. */
export function offersSkip({workload, verdict}: RecoveryEstimate): boolean {
  const needsSkip =
    verdict.state.kind === 'stalled' || isOverTarget(verdict.drain, verdict.targetSeconds);
  return (
    workload.group.proposedSkip !== null ||
    (needsSkip && listSkippableReadings(workload).length > 0)
  );
}

function describeRow({workload, queries}: RecoverySession): {title: string; description: string} {
  const state = findSkipState(workload.group, queries);
  if (state !== undefined) {
    return {
      title: `Skip ${formatCount(state.change.proposedValue.messageCount, 'message')}`,
      description: `${getStatusText(state).label} · not in the estimate above`,
    };
  }
  return listBlockedReadings(workload).length > 0
    ? {title: 'Skip the blocking message', description: 'Loses at least 1 message'}
    : {title: 'Skip part of the backlog', description: 'Loses messages'};
}

export function SkipRow({session}: {session: RecoverySession}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={SkipForward}
      {...describeRow(session)}
      onPress={() => navigation.navigate('SkipBacklog', {recordId: session.workload.group.id})}
    />
  );
}
