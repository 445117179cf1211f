import {visitItems} from '../../tasks/passes';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import type {Broker} from '../schemas';
import type {BrokerLoad, ClusterAnalysis} from './analysisTypes';
import {getDiskBytes, getNetworkBytesPerSecond} from './brokers';
import {ClusterAccumulator} from './ClusterAccumulator';
import {listModelBrokers} from './clusterModel';
import type {ClusterModel} from './clusterModel';
import {findSecondsUntilFull} from './diskForecast';
import {calculateEvenRates} from './evenTraffic';
import {listHealthProblems} from './health';

function findLatestMeasurement({topics, placements}: ClusterModel): number | null {
  const timestamps = new Set(topics.map(topic => placements.get(topic.id)?.sizes?.measuredAt));
  const times = Array.from(timestamps)
    .filter(timestamp => timestamp !== undefined)
    .map(Date.parse);
  return times.length === 0 ? null : times.reduce((latest, time) => Math.max(latest, time));
}

/** Visits every partition once, and sums what the views of the cluster need. */
export function* analyzeCluster(model: ClusterModel): IncrementalTask<ClusterAnalysis> {
  const measuredAtMs = findLatestMeasurement(model);
  const totals = new ClusterAccumulator(model, measuredAtMs ?? 0);
  yield* scaleProgress(
    visitItems(model.topics, topic => totals.addTopic(topic)),
    0,
    0.9,
  );

  const modelBrokers = listModelBrokers(model.cluster);
  const {unplacedLoad, unplacedTraffic, demand} = totals;
  const share = 1 / modelBrokers.length;
  const sharedRates = calculateEvenRates(unplacedTraffic, modelBrokers.length, 0);

  function createBrokerLoad(broker: Broker): BrokerLoad {
    const load = totals.getBrokerLoad(broker.id);
    const diskBytes = getDiskBytes(broker, model.cluster);
    const otherBytes = Math.max(0, (broker.measuredBytes ?? 0) - load.measuredBytes);
    // A replica without a broker has no measured size, so it is at its steady size already.
    const constantBytes = otherBytes + unplacedLoad.usedBytes * share;
    const secondsUntilFull =
      diskBytes === null
        ? null
        : findSecondsUntilFull(
            diskBytes - otherBytes - load.forecastStartBytes,
            load.growthPeriods,
          );
    return {
      broker,
      diskBytes,
      networkBytesPerSecond: getNetworkBytesPerSecond(broker, model.cluster),
      usedBytes: load.usedBytes + constantBytes,
      steadyBytes: load.steadyBytes + constantBytes,
      otherBytes,
      replicaCount: load.replicaCount + unplacedLoad.replicaCount * share,
      leaderCount: load.leaderCount + unplacedLoad.leaderCount * share,
      inRate: load.inRate + sharedRates.inRate,
      outRate: load.outRate + sharedRates.outRate,
      fullAtMs:
        measuredAtMs === null || secondsUntilFull === null
          ? null
          : measuredAtMs + secondsUntilFull * 1_000,
      topics: load.topics,
    };
  }

  const brokers: BrokerLoad[] = [];
  yield* scaleProgress(
    visitItems(modelBrokers, broker => brokers.push(createBrokerLoad(broker))),
    0.9,
    1,
  );
  const otherBytes = brokers.reduce((sum, load) => sum + load.otherBytes, 0);
  demand.sizeCurve.addTerm({byteCount: otherBytes, maxBytes: Infinity}, 1);
  return {
    model,
    brokers,
    topics: totals.topics.sort((left, right) => right.usedBytes - left.usedBytes),
    usedBytes: totals.topics.reduce((sum, usage) => sum + usage.usedBytes, otherBytes),
    measuredAtMs,
    unplacedTraffic,
    demand,
    coverage: totals.coverage,
    unlistedBrokerCount:
      Array.from(totals.loadsByBrokerId.values()).filter(load => load.replicaCount > 0).length -
      brokers.filter(load => load.topics.length > 0).length,
    healthProblems: listHealthProblems(model.topics),
  };
}
