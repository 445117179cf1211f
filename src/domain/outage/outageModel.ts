import {SECONDS_PER_HOUR} from '../cluster/units';
import {countPartitions} from '../recovery/assignors';
import {estimateRecovery} from '../recovery/estimateRecovery';
import type {RecoveryEstimate} from '../recovery/estimateRecovery';
import type {TopicWorkload} from '../recovery/recoveryTypes';
import type {Workload} from '../recovery/workload';
import type {TrafficSummary} from '../schemas';
import {sumBy} from '../sumBy';
import {calculateDailyMean, createDailyClock} from '../traffic/dailyClock';
import type {HourlyRates} from '../traffic/dailyClock';
import type {UtcOffsetLookup} from '../traffic/timeZone';
import {alignTopicCurves} from '../traffic/topicCurves';
import type {TopicCurves} from '../traffic/topicCurves';
import {getMessageSizeBytes} from '../traffic/topicRates';
import {splitRuns} from './presentBacklog';

/** A group's usual traffic, and its present state. */
export type OutageModel = {
  /** Its produce rates are the means of a day. */
  workload: Workload;
  factorsByTopicName: ReadonlyMap<string, HourlyRates>;
  getUtcOffsetMs: UtcOffsetLookup;
  /** Null when no topic has a daily curve. */
  curveSource: TrafficSummary | null;
  /** The topics that have neither traffic nor a produce rate. */
  unknownRateTopicNames: string[];
  /** The group as it runs now, from `measuredMs`. */
  currentEstimate: RecoveryEstimate;
  measuredMs: number;
};

/** Without a message size, a curve of bytes only shapes the group's own produce rate. */
function findMessageRates(
  {topic, topicName, produceRate}: TopicWorkload,
  curves: TopicCurves,
  measuredAt: string | null,
): HourlyRates | null {
  const curve = curves.curvesByTopicName.get(topicName);
  if (curve === undefined || curve.measure === 'messagesIn') {
    return curve?.rates ?? null;
  }
  const measuredByteRate =
    measuredAt === null
      ? calculateDailyMean(curve.rates)
      : (curve.rates[createDailyClock(Date.parse(measuredAt), curves.getUtcOffsetMs)(-1).hour] ??
        0);
  const messageSizeBytes =
    (topic && getMessageSizeBytes(topic)) ?? (produceRate ? measuredByteRate / produceRate : 0);
  return messageSizeBytes > 0 ? curve.rates.map(byteRate => byteRate / messageSizeBytes) : null;
}

/** Keeps the skew of the partitions. An hour of lag lets the assignors rank their assignments. */
function scaleTopic(topic: TopicWorkload, meanRate: number): TopicWorkload {
  const presentRate = sumBy(topic.runs, run => run.produceRate * run.partitionCount);
  const evenRate = meanRate / countPartitions(topic.runs);
  const runs = topic.runs.map(run => {
    const produceRate = presentRate > 0 ? (run.produceRate / presentRate) * meanRate : evenRate;
    return {
      ...run,
      produceRate,
      currentProduceRate: produceRate,
      lag: produceRate * SECONDS_PER_HOUR,
      isStalled: false,
    };
  });
  return {...topic, runs};
}

export function createOutageModel(presentWorkload: Workload, nowMs: number): OutageModel {
  const workload = {...presentWorkload, topics: presentWorkload.topics.map(splitRuns)};
  const curves = alignTopicCurves(
    workload.topics.map(({topic}) => topic),
    nowMs,
  );
  const factorsByTopicName = new Map<string, HourlyRates>();
  const unknownRateTopicNames: string[] = [];
  const topics = workload.topics.map(topic => {
    const rates = curves && findMessageRates(topic, curves, workload.startedAt);
    const curveMean = rates === null ? 0 : calculateDailyMean(rates);
    if (rates !== null && curveMean > 0) {
      factorsByTopicName.set(
        topic.topicName,
        rates.map(rate => rate / curveMean),
      );
      return scaleTopic(topic, curveMean);
    }
    const constantRate =
      (topic.unknownRateCount === 0 ? topic.produceRate : null) ??
      topic.topic?.traffic?.messagesIn?.mean;
    if (constantRate === undefined) {
      unknownRateTopicNames.push(topic.topicName);
    }
    return scaleTopic(topic, constantRate ?? 0);
  });
  return {
    workload: {...workload, topics},
    factorsByTopicName,
    getUtcOffsetMs: curves?.getUtcOffsetMs ?? (() => 0),
    curveSource: factorsByTopicName.size > 0 ? (curves?.source ?? null) : null,
    unknownRateTopicNames,
    currentEstimate: estimateRecovery(workload, workload.currentPlan),
    measuredMs: workload.startedAt === null ? nowMs : Date.parse(workload.startedAt),
  };
}
