import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {findIncidentEnd, INCIDENT_TIMEOUT_HOURS} from '../../domain/incidents/incident';
import {listSnapshotEvents} from '../../domain/incidents/timeline';
import type {TimelineEvent} from '../../domain/incidents/timeline';
import type {Incident, IncidentEnd, SnapshotTotals} from '../../domain/schemas';
import {isUsableInterval, MAX_INTERVAL_SECONDS} from '../../domain/snapshots/thresholds';
import {describeChangeInContext} from '../decisions/changeText';
import {
  formatCompactNumber,
  formatCount,
  formatDuration,
  formatMessageRate,
  formatNumber,
} from '../formatting';
import type {Tone} from '../palette';
import {lowerFirstLetter} from '../recovery/partitionText';

/** `detail` may be empty, and may contain the user's text. */
export type EventText = {title: string; detail: string; tone: Tone};

type FormatTime = (timestamp: string) => string;

export const END_TITLES: Record<IncidentEnd['reason'], string> = {
  recovered: 'Recovered',
  endedByUser: 'Incident ended',
  timeout: 'Incident closed',
};

export const END_DETAILS: Record<IncidentEnd['reason'], string> = {
  recovered: 'The group keeps up',
  endedByUser: 'Ended before a snapshot showed the group keeping up',
  timeout: `No snapshot for ${INCIDENT_TIMEOUT_HOURS} h`,
};

export const OTHER_EVENTS_TITLE = 'Outside this incident';

function describeTrend(totals: SnapshotTotals, previous: SnapshotTotals | undefined): string {
  if (totals.isPartial) {
    return 'Some partitions are missing';
  }
  if (previous === undefined) {
    return totals.index === 0 ? 'First snapshot' : 'Oldest kept snapshot';
  }
  if (previous.isPartial) {
    return 'All partitions are listed';
  }
  const growth = totals.lag - previous.lag;
  if (growth === 0) {
    return 'Unchanged';
  }
  const seconds = differenceInSeconds(totals.capturedAt, previous.capturedAt);
  if (!isUsableInterval(seconds) || seconds > MAX_INTERVAL_SECONDS) {
    return `${growth > 0 ? 'Up' : 'Down'} by ${formatCompactNumber(Math.abs(growth))}`;
  }
  const rate = Math.abs(growth) / seconds;
  return `${growth > 0 ? 'Growing' : 'Falling'} by ${formatMessageRate(rate < 10 ? rate : Math.round(rate))}`;
}

function describeStallChange(previousCount: number, count: number): EventText {
  return count === 0
    ? {
        title: 'No longer stalled',
        detail: `${formatCount(previousCount, 'partition')} moved again`,
        tone: 'low',
      }
    : {
        title: `${formatCount(count, 'partition')} stalled`,
        detail:
          previousCount === 0 ? 'No commit despite lag' : `Was ${formatNumber(previousCount)}`,
        tone: 'critical',
      };
}

export function describeEvent(event: TimelineEvent, formatTime: FormatTime): EventText {
  switch (event.kind) {
    case 'snapshot':
      return {
        title: `Lag ${event.totals.isPartial ? 'at least ' : ''}${formatCompactNumber(event.totals.lag)}`,
        detail: describeTrend(event.totals, event.previous),
        tone: 'accent',
      };
    case 'consumers':
      return {
        title: `${formatNumber(event.previousCount)} → ${formatCount(event.count, 'consumer')}`,
        detail: event.decision
          ? `Applies “${event.decision.title}”`
          : 'Since the previous snapshot',
        tone: event.count > event.previousCount ? 'low' : 'medium',
      };
    case 'restart':
      return {
        title: `${formatCount(event.count, 'consumer')} restarted`,
        detail: 'New member ids since the previous snapshot',
        tone: 'medium',
      };
    case 'stalls':
      return describeStallChange(event.previousCount, event.count);
    case 'decision':
      return {
        title: `Decision ${event.decision.disposition}`,
        detail: [event.decision.title, event.decision.owner].filter(Boolean).join(' · '),
        tone: 'neutral',
      };
    case 'applied':
      return {
        title:
          event.decision.disposition === 'accepted' ? 'Change applied' : 'Reached without approval',
        detail: describeChangeInContext(
          event.change,
          event.change.entityType === 'group' ? event.change.entityId : null,
        ),
        tone: event.decision.disposition === 'accepted' ? 'low' : 'medium',
      };
    case 'plan':
      return {
        title: event.text === '' ? 'Plan withdrawn' : 'Plan saved',
        detail: event.catchUpAt
          ? `${event.text} · caught up at ${formatTime(event.catchUpAt)}`
          : event.text,
        tone: 'neutral',
      };
    case 'target':
      return {
        title: `Target moved to ${formatTime(event.targetAt)}`,
        detail: `From ${formatTime(event.previousTargetAt)}`,
        tone: 'neutral',
      };
    case 'note':
      return {title: 'Note', detail: event.text, tone: 'neutral'};
    case 'end':
      return {
        title: END_TITLES[event.reason],
        detail: END_DETAILS[event.reason],
        tone: event.reason === 'recovered' ? 'low' : 'neutral',
      };
  }
}

/** Returns the incident's start, target and end as sentences. */
export function describeIncident(
  incident: Incident,
  now: Date | string,
  formatTime: FormatTime,
): string {
  const end = findIncidentEnd(incident, now);
  const endText = end
    ? `${END_TITLES[end.reason]} ${formatTime(end.endedAt)}, after ${formatDuration(differenceInSeconds(end.endedAt, incident.startedAt))}`
    : 'Still open';
  return `First snapshot ${formatTime(incident.startedAt)}. Target ${formatTime(incident.targetAt)}. ${endText}.`;
}

/** Says what the last of `history` changed. Returns null without a snapshot before it. */
export function describeLatestChange(
  history: readonly SnapshotTotals[],
  formatTime: FormatTime,
): string | null {
  const [previous, latest] = history.slice(-2);
  if (previous === undefined || latest === undefined) {
    return null;
  }
  const earlierEventCount = listSnapshotEvents([previous]).length;
  const changes = listSnapshotEvents([previous, latest])
    .slice(earlierEventCount)
    .map(event => {
      const {title, detail} = describeEvent(event, formatTime);
      return event.kind === 'snapshot'
        ? `lag ${formatCompactNumber(previous.lag)} → ${formatCompactNumber(latest.lag)} (${lowerFirstLetter(detail)})`
        : lowerFirstLetter(title);
    });
  return `Since ${formatTime(previous.capturedAt)}: ${changes.join(', ')}`;
}
