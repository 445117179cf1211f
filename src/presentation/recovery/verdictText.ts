import {isOverTarget} from '../../domain/recovery/drainFormula';
import {hasUnconfirmedRate} from '../../domain/recovery/verdict';
import type {StalledPartition, Verdict} from '../../domain/recovery/verdict';
import {formatScoredFields} from '../findings/findingLabels';
import {formatCount, formatDuration, formatNumber} from '../formatting';
import type {Tone} from '../palette';
import {PLATE_IDS} from '../plateIds';
import type {PlateId} from '../plateIds';
import {
  describeConstantDrain,
  describeLagTrend,
  describePartialLagTrend,
  isChangedByCurve,
  isDecidedByCurve,
} from './drainText';
import {
  appendNextSnapshot,
  describePossibleStall,
  getObservedStallSeconds,
  TOO_EARLY_MESSAGES,
} from './nextSnapshotText';
import {describePartitions, formatTopicNames, lowerFirstLetter} from './partitionText';
import {formatFigure, getFigureSeconds} from './verdictFigure';

export type VerdictText = {
  /** The drain time or the state: "4 h 9 min", "20 min to 35 min", "Never", "Stalled". */
  figure: string;
  /** The conclusion, without a final period. */
  title: string;
  /** Sentences that explain `title`. */
  message: string | undefined;
  tone: Tone;
  plateId: PlateId;
};

type StateText = Omit<VerdictText, 'figure' | 'message'> & {message?: string};

function describeStalls(stalls: readonly StalledPartition[], {topicCount}: Verdict): string {
  return describePartitions(stalls, topicCount);
}

function describeOtherPartitions(keepingUpCount: number | null): string {
  if (!keepingUpCount) {
    return '';
  }
  return keepingUpCount === 1
    ? ' The other one keeps up.'
    : ` The other ${formatNumber(keepingUpCount)} keep up.`;
}

function describeLateDrain({
  state,
  drain,
  lag,
  isPlan,
  isLowerBound,
  minDrainSeconds,
  targetSeconds,
}: Verdict): string {
  const mayBeOnTime = minDrainSeconds !== null && minDrainSeconds <= targetSeconds;
  if (drain?.kind !== 'drains') {
    const lagGrowthRate = drain?.lagGrowthRate ?? null;
    const trend =
      state.kind === 'neverDrains' && state.isPartial
        ? describePartialLagTrend(lagGrowthRate)
        : describeLagTrend(lagGrowthRate, lag);
    if (minDrainSeconds !== null) {
      return `At worst, ${lowerFirstLetter(trend)}`;
    }
    return isPlan ? `With this plan, ${lowerFirstLetter(trend)}` : trend;
  }
  const subject = isPlan
    ? `This plan ${mayBeOnTime ? 'could' : 'would'} miss`
    : mayBeOnTime
      ? 'May miss'
      : 'Misses';
  const bound = minDrainSeconds === null ? '' : 'up to ';
  const excess = formatDuration(drain.drainSeconds - targetSeconds);
  return `${subject} the target by ${isLowerBound ? 'at least ' : bound}${excess}`;
}

function getPossibleStallTone({drain, expiry, targetSeconds}: Verdict): Tone {
  if (drain?.kind === 'neverDrains' || expiry !== null) {
    return 'critical';
  }
  return isOverTarget(drain, targetSeconds) ? 'high' : 'medium';
}

function describeKeepingUp(commitLagSeconds: number | null): Pick<StateText, 'title' | 'message'> {
  return commitLagSeconds === null
    ? {title: 'No backlog to drain'}
    : {
        title: `At most ${formatDuration(commitLagSeconds)} behind`,
        message: 'Commit timing can explain that.',
      };
}

function describeState(verdict: Verdict): StateText {
  const {state, drain, lag, isPlan} = verdict;
  switch (state.kind) {
    case 'noConsumers':
      if (!state.isConfirmed) {
        return {
          title: 'Stopped, or between commits',
          message: 'Flink and Spark commit without members. Take a later snapshot.',
          tone: 'medium',
          plateId: PLATE_IDS.lagIncident,
        };
      }
      return {
        title: 'No active consumers',
        message:
          drain?.kind === 'neverDrains'
            ? `${describeLagTrend(drain.lagGrowthRate, lag)}.`
            : undefined,
        tone: drain === null ? 'medium' : 'critical',
        plateId: PLATE_IDS.lagIncident,
      };
    case 'stalled':
      return {
        title: `${describeStalls(state.stalls, verdict)} ${state.stalls.length === 1 ? 'is' : 'are'} stalled`,
        message: `No commit in ${formatDuration(getObservedStallSeconds(state.stalls))}.${describeOtherPartitions(state.keepingUpCount)} Scaling won’t help.`,
        tone: 'critical',
        plateId: PLATE_IDS.stalledPartitions,
      };
    case 'possiblyStalled':
      return {
        title: `${describeStalls(state.stalls, verdict)} may be stalled`,
        message: appendNextSnapshot(
          describePossibleStall(getObservedStallSeconds(state.stalls)),
          state,
        ),
        tone: getPossibleStallTone(verdict),
        plateId: PLATE_IDS.stalledPartitions,
      };
    case 'neverDrains':
    case 'missesTarget':
      return {
        title: describeLateDrain(verdict),
        tone: state.kind === 'neverDrains' ? 'critical' : 'high',
        plateId: PLATE_IDS.drainEquation,
      };
    case 'dataExpires':
      return {
        title: isPlan ? 'This plan would still lose data' : 'Data expires before it is read',
        tone: 'critical',
        plateId: PLATE_IDS.lagOutlivesRetention,
      };
    case 'needsData':
      return {
        title: `Missing ${formatScoredFields(state.missingInputs)}`,
        message: 'No drain time yet.',
        tone: 'medium',
        plateId: PLATE_IDS.ratesFromSnapshots,
      };
    case 'tooEarly':
      return {
        title: 'Too early to tell',
        message: appendNextSnapshot(TOO_EARLY_MESSAGES[state.cause], state),
        tone: 'medium',
        plateId: PLATE_IDS.ratesFromSnapshots,
      };
    case 'unknownCapacity':
      return {
        title: 'The consumers’ full speed is unknown',
        message: 'None was measured with this much load.',
        tone: 'medium',
        plateId: PLATE_IDS.ratesFromSnapshots,
      };
    case 'unknownPartitions':
      return {
        title: `Unknown ${formatScoredFields([state.field])} on ${formatCount(state.partitionCount, 'partition')}`,
        message: 'It may miss the target.',
        tone: 'medium',
        plateId: PLATE_IDS.readingLag,
      };
    case 'nearRetention':
      return {
        title: 'Unread data is close to expiring',
        message: `${describePartitions([state.oldPartition], verdict.topicCount)} is at ${formatDuration(state.oldPartition.ageSeconds)} of its ${formatDuration(state.oldPartition.retentionSeconds)} retention.`,
        tone: 'high',
        plateId: PLATE_IDS.lagOutlivesRetention,
      };
    case 'unknownDeadline':
      return {
        title: 'Unread data may expire',
        message: `${state.topicName} has a size limit, and its message size is unknown.`,
        tone: 'medium',
        plateId: PLATE_IDS.lagOutlivesRetention,
      };
    case 'unreadTopics':
      return {
        title: `No longer read: ${formatTopicNames(state.topicNames)}`,
        message: 'A crashed listener looks the same. Confirm that this is intended.',
        tone: 'medium',
        plateId: PLATE_IDS.readingLag,
      };
    case 'unlinkedTopics':
      return {
        title: `Unknown partitions: ${formatTopicNames(state.topicNames)}`,
        message: 'The estimate gives every consumer one.',
        tone: 'medium',
        plateId: PLATE_IDS.idleConsumers,
      };
    case 'compactedBacklog':
      return {
        title: isPlan ? 'This plan may miss the target' : 'May miss the target',
        message: 'Compaction leaves gaps in the offsets, which can make the consumers look faster.',
        tone: 'medium',
        plateId: PLATE_IDS.logCompaction,
      };
    case 'dependsOnCurve':
      return {
        title: 'On time only if traffic falls as usual',
        tone: 'medium',
        plateId: PLATE_IDS.drainEquation,
      };
    case 'fallsBehindAgain':
      return {
        title: `On time, but falls behind after ${formatDuration(state.overloadSeconds)}`,
        message: 'By the daily curve, traffic then exceeds what a consumer reads.',
        tone: 'medium',
        plateId: PLATE_IDS.drainEquation,
      };
    case 'smallLag':
      return {
        title: `At most ${formatDuration(state.lagSeconds)} behind`,
        message: appendNextSnapshot('Commit timing or a slight overload.', state),
        tone: 'neutral',
        plateId: PLATE_IDS.readingLag,
      };
    case 'keepingUp':
      return {
        ...(isPlan
          ? {title: 'This plan would keep up'}
          : describeKeepingUp(state.commitLagSeconds)),
        tone: 'low',
        plateId: PLATE_IDS.readingLag,
      };
    case 'meetsTarget':
      return {
        title: isPlan ? 'This plan would meet the target' : 'Meets the target',
        tone: 'low',
        plateId: PLATE_IDS.drainEquation,
      };
  }
}

/** The wording of a verdict for every screen, summary and export. */
export function formatVerdict(verdict: Verdict): VerdictText {
  const message = isDecidedByCurve(verdict) ? describeConstantDrain(verdict) : undefined;
  return {message, ...describeState(verdict), figure: formatFigure(verdict)};
}

function describeDrainCondition({state}: Verdict): string {
  if (hasUnconfirmedRate(state)) {
    return ' at the measured rate';
  }
  return state.kind === 'possiblyStalled' ? ' if nothing is stalled' : '';
}

/** Returns the verdict as sentences: "Drains in 2 h. Misses the target by 60 min." */
export function describeVerdict(verdict: Verdict): string {
  const {figure, title} = formatVerdict(verdict);
  const {state, drain, minDrainSeconds} = verdict;
  if (state.kind === 'smallLag') {
    return `${figure}, trend unknown. ${title}.`;
  }
  if (state.kind === 'keepingUp') {
    return verdict.isPlan || state.commitLagSeconds === null
      ? `${figure}.`
      : `${figure}. ${title}.`;
  }
  const sentences = [`${title}.`];
  if (state.kind === 'stalled' || state.kind === 'noConsumers') {
    return sentences.join(' ');
  }
  if (drain === null && minDrainSeconds !== null) {
    sentences.push(`Needs ${lowerFirstLetter(figure)}.`);
  } else if (getFigureSeconds(verdict) !== null || minDrainSeconds !== null) {
    sentences.unshift(`Drains in ${lowerFirstLetter(figure)}${describeDrainCondition(verdict)}.`);
  } else if (drain?.kind === 'neverDrains') {
    sentences.unshift('Never drains.');
  }
  if (isChangedByCurve(verdict)) {
    sentences.push('Follows the daily curve.', describeConstantDrain(verdict));
  }
  return sentences.join(' ');
}
