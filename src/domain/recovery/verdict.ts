import type {GroupMember, Stall} from '../schemas';
import {sumBy} from '../sumBy';
import {isStalledLoad} from './consumerLoad';
import type {CurveOutlook} from './dailyCurve';
import {isOverTarget} from './drainFormula';
import type {Expiry} from './loadExpiry';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad, DrainResult} from './recoveryTypes';
import type {OldPartition, RetentionOutlook} from './retention';
import {findMaxLagSeconds, findUnconfirmedLag, hasSmallLag} from './smallLag';
import type {UnconfirmedLag} from './smallLag';
import {findTooEarlyCause} from './tooEarlyCause';
import type {TooEarlyCause} from './tooEarlyCause';
import type {UnconfirmedRate} from './unconfirmedRate';
import type {Workload} from './workload';

export type EstimateInput = 'consumers' | 'perConsumerRate' | 'produceRate' | 'lag';

export type StalledPartition = Stall & {topicName: string; member: GroupMember | null};

/** On time at the measured rates, which the snapshots do not confirm yet. It keeps its drain. */
type UnconfirmedRateState = {kind: 'tooEarly'} & UnconfirmedRate;

/** The first state that applies wins. Only the last two meet the target. */
export type VerdictState =
  /** `isConfirmed` is false while a job without members may be between two checkpoints. */
  | {kind: 'noConsumers'; isConfirmed: boolean}
  | {kind: 'stalled'; stalls: StalledPartition[]; keepingUpCount: number | null}
  | {kind: 'possiblyStalled'; stalls: StalledPartition[]}
  /** `isPartial`: other consumers are still draining, so the total lag can fall for now. */
  | {kind: 'neverDrains'; isPartial: boolean}
  | {kind: 'missesTarget'}
  | {kind: 'dataExpires'}
  | {kind: 'needsData'; missingInputs: readonly EstimateInput[]}
  | {kind: 'tooEarly'; cause: TooEarlyCause}
  | {kind: 'unknownCapacity'}
  | {kind: 'unknownPartitions'; field: 'lag' | 'produceRate'; partitionCount: number}
  | {kind: 'nearRetention'; oldPartition: OldPartition}
  | {kind: 'unknownDeadline'; topicName: string}
  | {kind: 'unreadTopics'; topicNames: string[]}
  | {kind: 'unlinkedTopics'; topicNames: string[]}
  | {kind: 'compactedBacklog'}
  | {kind: 'dependsOnCurve'}
  | {kind: 'fallsBehindAgain'; overloadSeconds: number}
  | UnconfirmedRateState
  | ({kind: 'smallLag'} & UnconfirmedLag)
  /** `commitLagSeconds` is the most traffic that a member has as lag, or null if that is small. */
  | {kind: 'keepingUp'; commitLagSeconds: number | null}
  | {kind: 'meetsTarget'};

/** The figures that every state has. Durations start at `startedAt`. */
export type VerdictFigures = {
  /** False for the group as it runs now. */
  isPlan: boolean;
  /** The upper end of a range. Null when it is unknown, or when nothing needs to be read. */
  drain: DrainResult | null;
  /** Null unless `drain` follows a daily curve. */
  curve: CurveOutlook | null;
  /** The lower end of a range, or all that is known while `drain` is null. Otherwise null. */
  minDrainSeconds: number | null;
  /** True when `drain` is a minimum: with unknown partitions, or at a compacted backlog's rate. */
  isLowerBound: boolean;
  /** True when the lag or produce rate of a partition is unknown. */
  hasUnknownPartitions: boolean;
  expiry: Expiry | null;
  lag: number | null;
  topicCount: number;
  startedAt: string | null;
  targetSeconds: number;
  /** Set when the target is an incident's fixed time. */
  targetAt?: string;
};

export type Verdict = VerdictFigures & {state: VerdictState};

export type VerdictInput = {
  workload: Workload;
  plan: RecoveryPlan;
  loads: readonly ConsumerLoad[];
  drain: DrainResult | null;
  curve: CurveOutlook | null;
  retention: RetentionOutlook;
  missingInputs: readonly EstimateInput[];
  usesObservedAssignment: boolean;
  /** The snapshots allow a drain within the target, and one that is late. */
  isUndecided: boolean;
  unconfirmedRate: UnconfirmedRate | null;
  compactedTopicName: string | null;
};

export function isGreenVerdict({state}: Verdict): boolean {
  return state.kind === 'meetsTarget' || state.kind === 'keepingUp';
}

export function hasUnconfirmedRate(state: VerdictState): state is UnconfirmedRateState {
  return state.kind === 'tooEarly' && 'waitSeconds' in state;
}

function findStallState({workload, loads}: VerdictInput): VerdictState | null {
  // Without consumers nothing moves, and a plan that starts some ends that.
  if (workload.observation === null || workload.currentPlan.consumerCount === 0) {
    return null;
  }
  const {readings} = workload.observation;
  const stalls = readings.flatMap(({stall, topicName, row}) =>
    stall === null ? [] : {...stall, topicName, member: row.member},
  );
  const confirmedStalls = stalls.filter(stall => stall.isConfirmed);
  if (confirmedStalls.length === 0) {
    return stalls.length === 0 ? null : {kind: 'possiblyStalled', stalls};
  }
  const othersKeepUp = loads.every(load => load.keepsUp || isStalledLoad(load));
  const keepingUpCount = othersKeepUp ? readings.length - confirmedStalls.length : null;
  return {kind: 'stalled', stalls: confirmedStalls, keepingUpCount};
}

function findDrainState(input: VerdictInput): VerdictState | null {
  const {workload, loads, drain, retention} = input;
  if (drain?.kind === 'neverDrains') {
    const isPartial = loads.some(
      load => load.drain?.kind === 'drains' && load.drain.drainSeconds > 0,
    );
    return {kind: 'neverDrains', isPartial};
  }
  if (isOverTarget(drain, workload.targetSeconds)) {
    return {kind: 'missesTarget'};
  }
  return retention.expiry === null ? null : {kind: 'dataExpires'};
}

/** Returns the first reason why a drain time is unknown or cannot be trusted yet. */
function findUnknownState(input: VerdictInput): VerdictState | null {
  const {workload, drain, missingInputs} = input;
  if (missingInputs.length > 0) {
    return {kind: 'needsData', missingInputs};
  }
  const cause = findTooEarlyCause(input, input.isUndecided);
  if (cause !== null) {
    return {kind: 'tooEarly', cause};
  }
  if (drain === null) {
    return {kind: 'unknownCapacity'};
  }
  const unknownLagCount = sumBy(workload.topics, topic => topic.unknownLagCount);
  const partitionCount = unknownLagCount || sumBy(workload.topics, topic => topic.unknownRateCount);
  return partitionCount === 0
    ? null
    : {
        kind: 'unknownPartitions',
        field: unknownLagCount > 0 ? 'lag' : 'produceRate',
        partitionCount,
      };
}

/** Returns the first reason why a drain within the target is still not safe. */
function findCautionState(input: VerdictInput): VerdictState | null {
  const {workload, retention, compactedTopicName} = input;
  if (retention.oldPartition !== null) {
    return {kind: 'nearRetention', oldPartition: retention.oldPartition};
  }
  if (retention.unsizedTopicName !== null) {
    return {kind: 'unknownDeadline', topicName: retention.unsizedTopicName};
  }
  const unreadTopics = workload.unreadTopics.filter(topic => topic.needsConfirmation);
  if (unreadTopics.length > 0) {
    return {kind: 'unreadTopics', topicNames: unreadTopics.map(topic => topic.topicName)};
  }
  const unlinkedTopics = workload.topics.filter(topic => topic.partitionCount === null);
  if (unlinkedTopics.length > 0) {
    return {kind: 'unlinkedTopics', topicNames: unlinkedTopics.map(topic => topic.topicName)};
  }
  return compactedTopicName === null ? null : {kind: 'compactedBacklog'};
}

/** A daily curve is a forecast. It can rule out green, but never earns it. */
function findCurveState({workload, curve}: VerdictInput): VerdictState | null {
  if (curve === null) {
    return null;
  }
  if (isOverTarget(curve.constantDrain, workload.targetSeconds)) {
    return {kind: 'dependsOnCurve'};
  }
  const {overloadSeconds} = curve;
  return overloadSeconds === null ? null : {kind: 'fallsBehindAgain', overloadSeconds};
}

function getFinalState(input: VerdictInput): VerdictState {
  const {drain, loads, unconfirmedRate} = input;
  if (unconfirmedRate !== null) {
    return {kind: 'tooEarly', ...unconfirmedRate};
  }
  const unconfirmedLag = findUnconfirmedLag(input);
  if (unconfirmedLag !== null && loads.every(hasSmallLag)) {
    return {kind: 'smallLag', ...unconfirmedLag};
  }
  return drain?.kind === 'drains' && drain.drainSeconds > 0
    ? {kind: 'meetsTarget'}
    : {kind: 'keepingUp', commitLagSeconds: findMaxLagSeconds(loads)};
}

export function selectVerdictState(input: VerdictInput): VerdictState {
  if (input.plan.consumerCount === 0) {
    return {kind: 'noConsumers', isConfirmed: !input.isUndecided};
  }
  return (
    findStallState(input) ??
    findDrainState(input) ??
    findUnknownState(input) ??
    findCautionState(input) ??
    findCurveState(input) ??
    getFinalState(input)
  );
}
