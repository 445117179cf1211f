import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {isAfter} from 'date-fns/isAfter';
import {isBefore} from 'date-fns/isBefore';
import type {RecoveryEstimate} from '../recovery/estimateRecovery';
import type {Verdict} from '../recovery/verdict';
import type {Forecast, Incident, IncidentEnd, SnapshotTotals} from '../schemas';
import {
  createForecast,
  findIncidentEnd,
  findOpenIncident,
  getCatchUpAt,
  getTimeoutAt,
} from './incident';

export type IncidentProgress = {
  /** The group's latest incident. */
  incident: Incident | null;
  end: IncidentEnd | null;
  /** Of the group as it runs now. */
  verdict: Verdict;
  /** The incident's snapshots, or all of them without an incident. Oldest first. */
  snapshots: readonly SnapshotTotals[];
  peakLag: number;
  /** The part of `peakLag` that is gone. Null when the latest lag is not fully known. */
  drainedFraction: number | null;
  /** From the latest snapshot of an open incident. */
  forecast: Forecast | null;
  /** How much later `forecast` ends than that of the saved plan. Negative when it is ahead. */
  planDelaySeconds: number | null;
  hasTargetPassed: boolean;
};

export function isDuringIncident(time: string, incident: Incident): boolean {
  return (
    !isBefore(time, incident.startedAt) &&
    !isAfter(time, incident.end?.endedAt ?? getTimeoutAt(incident))
  );
}

/** `history` is oldest first. */
export function measureProgress(
  currentEstimate: RecoveryEstimate,
  history: readonly SnapshotTotals[],
  now: Date,
): IncidentProgress {
  const {verdict, workload} = currentEstimate;
  const {incident} = workload.group;
  const openIncident = findOpenIncident(workload.group, now);
  const snapshots = history.filter(
    ({capturedAt}) => !incident || isDuringIncident(capturedAt, incident),
  );
  const peakLag = Math.max(0, ...snapshots.map(({lag}) => lag));
  const latest = snapshots[snapshots.length - 1];
  const forecast = openIncident && createForecast(currentEstimate);
  const planForecast = incident?.forecast ?? null;
  return {
    incident,
    end: incident && findIncidentEnd(incident, now),
    verdict,
    snapshots,
    peakLag,
    drainedFraction: latest && !latest.isPartial && peakLag > 0 ? 1 - latest.lag / peakLag : null,
    forecast,
    planDelaySeconds:
      forecast &&
      planForecast &&
      differenceInSeconds(getCatchUpAt(forecast), getCatchUpAt(planForecast)),
    hasTargetPassed: openIncident !== null && isAfter(now, openIncident.targetAt),
  };
}
