import {calculateRequiredPartitions} from '../../domain/capacity/capacity';
import {createSlowestGroupFinder, sizePartitions} from '../../domain/capacity/partitionSizing';
import {isDecrease, isNumericChange} from '../../domain/decisions/changeDirection';
import {createAcceptedLookup} from '../../domain/decisions/changeStatus';
import type {DecisionLookup} from '../../domain/decisions/decisionLookup';
import type {DecisionContext, DraftedText} from '../../domain/decisions/decisionRules';
import {findEntityName} from '../../domain/decisions/entities';
import type {EntityLink} from '../../domain/decisions/entities';
import {isThrottle} from '../../domain/decisions/entityChanges';
import {MAX_DECISION_TITLE_LENGTH, MAX_NOTES_LENGTH} from '../../domain/limits';
import {estimateWorkload} from '../../domain/recovery/summarizeRecovery';
import {createWorkload} from '../../domain/recovery/workload';
import type {AssumptionValues, Change, ConsumerGroup, Topic} from '../../domain/schemas';
import {revealBidiControls, truncateText} from '../../domain/text';
import {getPeakMessageRate} from '../../domain/traffic/topicRates';
import type {EntityLookup} from '../../domain/workspace/workspaceData';
import {
  formatCount,
  formatList,
  formatMessageRate,
  formatNumber,
  formatTruncatedList,
} from '../formatting';
import {formatPlanTitle} from '../reassignment/goalText';
import {formatSharedTarget} from '../recovery/timeText';
import {describeVerdict} from '../recovery/verdictText';
import {formatConsumerFormula} from '../traffic/sizingText';
import {describeChangeEffect, describeChangeInContext, getChangeText} from './changeText';

/** Leaves room in a title for the proposed values. */
const MAX_TITLE_NAME_LENGTH = 60;

function formatName(name: string): string {
  return truncateText(revealBidiControls(name), MAX_TITLE_NAME_LENGTH);
}

function selectVerb(entityType: EntityLink['entityType'], changes: readonly Change[]): string {
  if (!changes.every(isNumericChange)) {
    return 'Change';
  }
  if (entityType !== 'topic') {
    return 'Scale';
  }
  if (changes.every(isDecrease)) {
    return 'Shrink';
  }
  return changes.some(change => isDecrease(change) || change.currentValue === null)
    ? 'Change'
    : 'Raise';
}

function formatTitle(link: EntityLink, entityName: string, changes: readonly Change[]): string {
  const [change] = changes;
  if (change === undefined) {
    return `Keep ${formatName(entityName)} unchanged`;
  }
  if (change.field === 'creation') {
    return `Create ${formatName(entityName)} with ${formatCount(change.proposedValue.partitions, 'partition')}`;
  }
  if (changes.length === 1 && change.field === 'reassignment') {
    return formatPlanTitle(change.proposedValue);
  }
  if (changes.length === 1 && isThrottle(change)) {
    const topicNames = formatTruncatedList(
      change.topicValues.map(({topicName}) => topicName),
      2,
    );
    return `Throttle producers of ${formatName(topicNames)} to ${formatMessageRate(change.proposedValue)}`;
  }
  if (changes.length === 1 && change.field === 'skip') {
    return `Skip ${formatCount(change.proposedValue.messageCount, 'message')} of ${formatName(entityName)}`;
  }
  const targets = changes.map(({field, proposedValue}) =>
    getChangeText(field).describeTarget(proposedValue),
  );
  return `${selectVerb(link.entityType, changes)} ${formatName(entityName)} to ${formatList(targets)}`;
}

function listCapacitySentences({peakMBps}: Topic, assumptions: AssumptionValues): string[] {
  const requiredPartitions = calculateRequiredPartitions(peakMBps, assumptions);
  if (peakMBps === null || requiredPartitions === null) {
    return [];
  }
  const {growthPercent} = assumptions;
  const growthText = growthPercent > 0 ? ` with ${formatNumber(growthPercent)}% growth` : '';
  const requiredText = formatCount(requiredPartitions, 'partition');
  return [`A peak of ${formatNumber(peakMBps)} MB/s${growthText} needs ${requiredText}.`];
}

function listConsumerSizingSentences(
  topic: Topic,
  lookup: DecisionLookup,
  assumptions: AssumptionValues,
): string[] {
  const {consumerSizing, isDecidedByConsumers} = sizePartitions(
    topic,
    createSlowestGroupFinder(lookup)(topic.id),
    assumptions,
  );
  return consumerSizing && isDecidedByConsumers
    ? [
        `The consumers of ${formatName(consumerSizing.groupId)} need ${formatCount(consumerSizing.partitionCount, 'partition')}: ${formatConsumerFormula(consumerSizing, assumptions)}.`,
      ]
    : [];
}

function listDrainSentences(
  group: ConsumerGroup,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): string[] {
  const workload = createWorkload(group, lookup, assumptions);
  const current = estimateWorkload(workload, 'current').verdict;
  const proposed = estimateWorkload(workload, 'proposed').verdict;
  if (current.lag === null || proposed.state.kind === 'needsData') {
    return [];
  }
  return [
    `Now, with a lag of ${formatCount(current.lag, 'message')}: ${describeVerdict(current)}`,
    ...(proposed.isPlan ? [`Afterwards: ${describeVerdict(proposed)}`] : []),
    `The target is ${formatSharedTarget(current)}.`,
  ];
}

/** The figures assume `changes` and the accepted changes of other decisions, and no other proposal. */
export function draftDecisionText(
  link: EntityLink,
  changes: readonly Change[],
  lookup: DecisionLookup,
  assumptions: AssumptionValues,
): DraftedText {
  const entityId = link.entityId ?? '';
  const scenario = createAcceptedLookup(lookup, changes);
  const topic = lookup.getTopic(entityId);
  const group = scenario.getGroup(entityId);
  const isAboutPartitions =
    changes.length === 0 ||
    changes.some(({field}) => field === 'partitions' || field === 'creation');
  const sentences = changes
    .flatMap(change => [describeChangeInContext(change, entityId), describeChangeEffect(change)])
    .flatMap(text => (text === null ? [] : `${text}.`))
    .concat(
      topic && isAboutPartitions ? listCapacitySentences(topic, assumptions) : [],
      topic && isAboutPartitions && getPeakMessageRate(topic) !== null
        ? listConsumerSizingSentences(topic, lookup, assumptions)
        : [],
      topic && changes.some(({field}) => field === 'replicationFactor')
        ? [`The minimum is ${formatCount(assumptions.minReplication, 'replica')}.`]
        : [],
      group ? listDrainSentences(group, scenario, assumptions) : [],
    );
  const title = formatTitle(link, findEntityName(link, lookup) ?? '', changes);
  return {
    title: truncateText(title, MAX_DECISION_TITLE_LENGTH),
    rationale: truncateText(sentences.join(' '), MAX_NOTES_LENGTH),
  };
}

export function createTextDrafter(assumptions: AssumptionValues): DecisionContext['draftText'] {
  return (link, changes, lookup) => draftDecisionText(link, changes, lookup, assumptions);
}
