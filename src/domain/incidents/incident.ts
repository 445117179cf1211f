import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import {addSeconds} from 'date-fns/addSeconds';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {isAfter} from 'date-fns/isAfter';
import {isBefore} from 'date-fns/isBefore';
import {MAX_FORECAST_SECONDS} from '../limits';
import {getDrainSeconds} from '../recovery/drainFormula';
import {estimateRecovery} from '../recovery/estimateRecovery';
import type {RecoveryEstimate} from '../recovery/estimateRecovery';
import {sampleTotalLag} from '../recovery/lagCurve';
import type {Verdict, VerdictState} from '../recovery/verdict';
import {createWorkload, removeIncidentTarget} from '../recovery/workload';
import type {RecoveryLookup} from '../recovery/workload';
import type {AssumptionValues, ConsumerGroup, Forecast, Incident, IncidentEnd} from '../schemas';
import {MAX_INTERVAL_SECONDS, MIN_SIGNIFICANT_LAG} from '../snapshots/thresholds';
import {findLatestGroupSnapshot} from '../workspace/subscriptions';

export const INCIDENT_TIMEOUT_HOURS = 12;

const FORECAST_STEP_COUNT = 24;

/** With nothing to drain, these states leave no doubt that the backlog is gone. */
const RECOVERED_STATES: readonly VerdictState['kind'][] = [
  'keepingUp',
  'smallLag',
  'unknownDeadline',
  'fallsBehindAgain',
];

export function getTimeoutAt({lastSnapshotAt}: Incident): string {
  return addHours(lastSnapshotAt, INCIDENT_TIMEOUT_HOURS).toISOString();
}

/** Returns null while `incident` is open at `time`. */
export function findIncidentEnd(incident: Incident, time: Date | string): IncidentEnd | null {
  const endedAt = getTimeoutAt(incident);
  return incident.end ?? (isBefore(time, endedAt) ? null : {endedAt, reason: 'timeout'});
}

export function findOpenIncident({incident}: ConsumerGroup, time: Date | string): Incident | null {
  return incident && findIncidentEnd(incident, time) === null ? incident : null;
}

/** Returns the time until which one of `groups` has an open incident. */
export function findLastTimeoutAt(groups: Iterable<ConsumerGroup>): string | undefined {
  let latest: Incident | undefined;
  for (const {incident} of groups) {
    if (incident?.end === null && incident.lastSnapshotAt > (latest?.lastSnapshotAt ?? '')) {
      latest = incident;
    }
  }
  return latest && getTimeoutAt(latest);
}

function hasBacklog({state, drain, minDrainSeconds, lag}: Verdict): boolean {
  const drainSeconds = drain === null ? (minDrainSeconds ?? 0) : getDrainSeconds(drain);
  return state.kind === 'stalled' || (drainSeconds > 0 && (lag ?? 0) >= MIN_SIGNIFICANT_LAG);
}

function hasRecovered({state, drain}: Verdict): boolean {
  return drain !== null && getDrainSeconds(drain) === 0 && RECOVERED_STATES.includes(state.kind);
}

/**
 * Starts, continues or ends the incident of `group` according to its latest snapshot.
 * `captureTimes` are those of the snapshots that the estimate is based on, oldest first.
 */
export function updateIncident(
  group: ConsumerGroup,
  captureTimes: readonly string[],
  lookup: RecoveryLookup,
  assumptions: AssumptionValues,
): ConsumerGroup {
  const lastSnapshotAt = findLatestGroupSnapshot(group)?.capturedAt;
  if (lastSnapshotAt === undefined) {
    return group;
  }
  // Against a target that has passed, even a group that keeps up would be late.
  const workload = removeIncidentTarget(createWorkload(group, lookup, assumptions));
  const {verdict} = estimateRecovery(workload, workload.currentPlan);
  const openIncident = findOpenIncident(group, lastSnapshotAt);
  if (openIncident !== null) {
    const end: IncidentEnd | null = hasRecovered(verdict)
      ? {endedAt: lastSnapshotAt, reason: 'recovered'}
      : null;
    return {...group, incident: {...openIncident, lastSnapshotAt, end}};
  }
  if (!hasBacklog(verdict)) {
    return group;
  }
  const previousEnd = group.incident?.end;
  const startedAt = captureTimes.find(
    time =>
      differenceInSeconds(lastSnapshotAt, time) <= MAX_INTERVAL_SECONDS &&
      (!previousEnd || isAfter(time, previousEnd.endedAt)),
  );
  const incident = {
    startedAt: startedAt ?? lastSnapshotAt,
    lastSnapshotAt,
    targetAt: addMinutes(lastSnapshotAt, assumptions.recoveryTargetMinutes).toISOString(),
    forecast: null,
    end: null,
  };
  return {...group, incident};
}

/** Returns null unless `estimate` has a backlog that ends at a known time. */
export function createForecast({verdict, loads}: RecoveryEstimate): Forecast | null {
  const {drain, startedAt, isLowerBound} = verdict;
  const drainSeconds = drain === null ? Infinity : getDrainSeconds(drain);
  if (
    startedAt === null ||
    isLowerBound ||
    drainSeconds === 0 ||
    drainSeconds > MAX_FORECAST_SECONDS
  ) {
    return null;
  }
  const lags = sampleTotalLag(loads, drainSeconds / FORECAST_STEP_COUNT, FORECAST_STEP_COUNT);
  return {startedAt, drainSeconds, lags: lags.map(Math.round)};
}

export function getCatchUpAt({startedAt, drainSeconds}: Forecast): string {
  return addSeconds(startedAt, drainSeconds).toISOString();
}
