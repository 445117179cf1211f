import {SECONDS_PER_HOUR} from '../../domain/cluster/units';
import type {DurationEstimate} from '../../domain/reassignment/duration';
import {hasDiskCheck, isReorderOnly} from '../../domain/reassignment/planFigures';
import type {PlanFigures} from '../../domain/reassignment/planFigures';
import type {BatchStatus, ReassignmentGoal, WorkspacePlan} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {formatSize} from '../cluster/clusterFormatting';
import {
  formatCount,
  formatDuration,
  formatNumber,
  formatPercent,
  UNKNOWN_VALUE_TEXT,
} from '../formatting';
import {splitAmount} from '../headlineFigure';
import type {HeadlineFigure} from '../headlineFigure';
import type {Tone} from '../palette';
import {listPlacementCaveats} from './emptyPlanText';
import {formatBrokerIds} from './failureText';

export type PlanCheck = {tone: Tone; title: string; message: string};

const OFFSETS_TOPIC_NAME = '__consumer_offsets';

function countPartitions(plan: WorkspacePlan): number {
  return sumBy(plan.topics, topic => topic.partitionCount);
}

function describeCopies(
  plan: WorkspacePlan,
  {copiedBytes, copyCount, partitionCount}: PlanFigures,
): HeadlineFigure {
  return {
    label: 'Copies',
    ...splitAmount(
      copiedBytes === null ? formatCount(copyCount, 'replica') : formatSize(copiedBytes),
    ),
    caption: `${formatNumber(partitionCount)} of ${formatCount(countPartitions(plan), 'partition')}`,
  };
}

/** Uses one unit, which is as precise as the estimate is: "5.7 h". */
export function formatMoveDuration(seconds: number): string {
  const hours = seconds / SECONDS_PER_HOUR;
  return hours < 1 ? formatDuration(seconds) : `${formatNumber(hours, hours < 10 ? 1 : 0)} h`;
}

function describeMoveDuration(figures: PlanFigures, duration: DurationEstimate): HeadlineFigure {
  const caption = `In ${formatCount(figures.batchTransfers.length, 'batch', 'batches')}`;
  if (duration.kind === 'mayNeverFinish') {
    return {label: 'Finishes', amount: 'Never', caption: 'At peak traffic', tone: 'critical'};
  }
  if (figures.copiedBytes === null) {
    return {label: 'Takes', amount: UNKNOWN_VALUE_TEXT, caption};
  }
  return {
    label: figures.unratedCount > 0 ? 'Takes at least' : 'Takes about',
    ...splitAmount(formatMoveDuration(duration.totalSeconds)),
    caption,
  };
}

export function listPlanHeadlines(
  plan: WorkspacePlan,
  figures: PlanFigures,
  duration: DurationEstimate,
): [HeadlineFigure, HeadlineFigure] {
  if (!isReorderOnly(plan)) {
    return [describeCopies(plan, figures), describeMoveDuration(figures, duration)];
  }
  return [
    {
      label: 'Reorders',
      amount: formatNumber(figures.partitionCount),
      caption: `Of ${formatCount(countPartitions(plan), 'partition')}`,
    },
    {label: 'Copies', ...splitAmount(formatSize(0)), caption: 'No replica moves'},
  ];
}

/** Says what the planner verified, and what it could not. */
export function describePlanCheck(plan: WorkspacePlan, goal: ReassignmentGoal): PlanCheck {
  if (isReorderOnly(plan)) {
    return {
      tone: 'accent',
      title: 'Needs a preferred leader election',
      message:
        'The plan only reorders replicas, to even out the leaders’ load. The runbook ends with the election that makes them lead.',
    };
  }
  if (plan.brokers.some(({after}) => after.sizeBytes === null)) {
    return {
      tone: 'medium',
      title: 'Planned by replica counts',
      message:
        'Not every partition has a size, so disk space is not checked. Import the log directories to plan by bytes.',
    };
  }
  if (!hasDiskCheck(plan, goal)) {
    return {
      tone: 'medium',
      title: 'Disk space is not checked',
      message: 'The plan assumes equal disks. Enter their size in the cluster settings.',
    };
  }
  const rackText = goal.repairsRackSpread
    ? 'Every moved partition spans as many racks as it can.'
    : 'No move worsens the spread over racks.';
  const diskText = `No copy takes a disk above ${formatPercent(plan.diskLimit)}.`;
  const hasRacks = plan.brokers.some(({rack}) => rack !== null);
  return {
    tone: 'low',
    title: 'Checked for every batch',
    message: hasRacks ? `${rackText} ${diskText}` : `${diskText} No racks are known.`,
  };
}

/** Lists what an approver must know of the state after the plan. */
export function listPlanWarnings(
  plan: WorkspacePlan,
  goal: ReassignmentGoal,
  maxReplicasPerBroker: number,
): PlanCheck[] {
  const warnings: PlanCheck[] = [];
  if (isReorderOnly(plan)) {
    const caveats = listPlacementCaveats(plan, goal);
    return caveats.length > 0
      ? [{tone: 'medium', title: 'Left as it is', message: caveats.join(' ')}]
      : [];
  }
  const crowdedIds = plan.brokers
    .filter(({after}) => after.replicaCount > maxReplicasPerBroker)
    .map(({id}) => id);
  if (crowdedIds.length > 0) {
    warnings.push({
      tone: 'high',
      title: 'Above the replica limit',
      message: `The plan leaves more than ${formatNumber(maxReplicasPerBroker)} replicas on ${formatBrokerIds(crowdedIds)}.`,
    });
  }
  const fencedIds = plan.brokers
    .filter(({id, isFenced}) => isFenced && !goal.removedBrokerIds.includes(id))
    .map(({id}) => id);
  if (fencedIds.length > 0) {
    warnings.push({
      tone: 'medium',
      title: `Planned without ${formatBrokerIds(fencedIds)}`,
      message:
        'A broker that is fenced or out of sync gets no replica, and its partitions stay where they are.',
    });
  }
  if (
    goal.removedBrokerIds.length > 0 &&
    !plan.topics.some(({name}) => name === OFFSETS_TOPIC_NAME)
  ) {
    warnings.push({
      tone: 'high',
      title: 'Internal topics do not move',
      message: `The workspace lacks ${OFFSETS_TOPIC_NAME}. Import the internal topics and plan again before you stop a broker.`,
    });
  }
  return warnings;
}

export function describeLeaderRange({brokers}: WorkspacePlan): string {
  const counts = brokers
    .filter(({after}) => after.replicaCount > 0)
    .map(({after}) => after.leaderCount);
  const [minText, maxText] = [Math.min(...counts), Math.max(...counts)].map(count =>
    formatNumber(count),
  );
  return `${minText === maxText ? minText : `${minText} to ${maxText}`} per broker afterwards`;
}

export function describeBatchProgress(statuses: readonly BatchStatus[]): string {
  const doneCount = statuses.filter(status => status === 'done').length;
  const startedCount = statuses.filter(status => status === 'started').length;
  if (doneCount + startedCount === 0) {
    return 'None has run yet';
  }
  const doneText = `${formatNumber(doneCount)} of ${formatCount(statuses.length, 'batch', 'batches')} done`;
  return startedCount === 0 ? doneText : `${doneText}, ${formatNumber(startedCount)} started`;
}
