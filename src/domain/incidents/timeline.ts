import {isBefore} from 'date-fns/isBefore';
import {isValueReached} from '../decisions/changeDirection';
import type {DecisionLookup} from '../decisions/decisionLookup';
import {groupByKey} from '../groupByKey';
import type {
  Change,
  ConsumerGroup,
  Decision,
  Incident,
  IncidentEnd,
  IncidentEntry,
  SnapshotTotals,
} from '../schemas';
import {compareCodeUnits} from '../text';
import {findIncidentEnd} from './incident';
import {isDuringIncident} from './progress';

type ConsumersEvent = {
  kind: 'consumers';
  previousCount: number;
  count: number;
  /** The accepted decision that this change of the count carries out. */
  decision?: Decision;
};

type EventDetails =
  | {kind: 'snapshot'; totals: SnapshotTotals; previous: SnapshotTotals | undefined}
  | ConsumersEvent
  | {kind: 'restart'; count: number}
  | {kind: 'stalls'; previousCount: number; count: number}
  | {kind: 'decision'; decision: Decision}
  | {kind: 'applied'; decision: Decision; change: Change}
  | {kind: 'end'; reason: IncidentEnd['reason']};

export type TimelineEvent = IncidentEntry | (EventDetails & {id: string; occurredAt: string});

/** Both lists are oldest first. Without an incident, every event is in `events`. */
export type Timeline = {
  events: TimelineEvent[];
  /** The events before and after the group's latest incident. */
  otherEvents: TimelineEvent[];
};

/** The on-demand records of one group. `history` is oldest first. */
export type IncidentRecords = {
  history: readonly SnapshotTotals[];
  entries: readonly IncidentEntry[];
};

/** Returns each snapshot of `history`, followed by the changes that it was the first to show. */
export function listSnapshotEvents(history: readonly SnapshotTotals[]): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  let knownConsumers: number | null = null;
  history.forEach((totals, index) => {
    const previous = history[index - 1];
    const {consumers, replacedCount = 0, stalledCount = 0} = totals;
    const previousStalledCount = previous?.stalledCount ?? 0;

    function addEvent(details: EventDetails): void {
      events.push({...details, id: `${totals.id}:${details.kind}`, occurredAt: totals.capturedAt});
    }

    addEvent({kind: 'snapshot', totals, previous});
    if (consumers !== null && knownConsumers !== null && consumers !== knownConsumers) {
      addEvent({kind: 'consumers', previousCount: knownConsumers, count: consumers});
    }
    if (replacedCount > 0) {
      addEvent({kind: 'restart', count: replacedCount});
    }
    if (stalledCount !== previousStalledCount) {
      addEvent({kind: 'stalls', previousCount: previousStalledCount, count: stalledCount});
    }
    knownConsumers = consumers ?? knownConsumers;
  });
  return events;
}

function findScalingEvent(
  events: readonly TimelineEvent[],
  change: Change<'consumers'>,
  {createdAt}: Decision,
): ConsumersEvent | undefined {
  return events
    .filter(event => event.kind === 'consumers')
    .find(
      ({occurredAt, previousCount, count}) =>
        !isBefore(occurredAt, createdAt) &&
        !isValueReached(change, previousCount) &&
        isValueReached(change, count),
    );
}

/** An applied consumer count joins the event of the snapshot that shows it. */
function addDecisionEvents(events: TimelineEvent[], decision: Decision): void {
  const {id, entries, disposition, decidedAt, createdAt} = decision;
  events.push({kind: 'decision', id, occurredAt: decidedAt ?? createdAt, decision});
  entries.forEach(({change, outcome}, index) => {
    if (outcome?.kind !== 'applied' || outcome.occurredAt === null) {
      return;
    }
    const scalingEvent =
      change.field === 'consumers' && disposition === 'accepted'
        ? findScalingEvent(events, change, decision)
        : undefined;
    if (scalingEvent) {
      scalingEvent.decision = decision;
    } else {
      events.push({
        kind: 'applied',
        id: `${id}:${index}`,
        occurredAt: outcome.occurredAt,
        decision,
        change,
      });
    }
  });
}

/** Returns the decisions on `group` and on its topics. */
function listGroupDecisions(group: ConsumerGroup, lookup: DecisionLookup): Decision[] {
  const entityIds = group.subscriptions.flatMap(({topicId}) => topicId ?? []).concat(group.id);
  const decisions = entityIds.flatMap(id => lookup.listEntityDecisions(id));
  return Array.from(new Map(decisions.map(decision => [decision.id, decision])).values());
}

/** Notes for the postmortem, and the import that shows a change as applied, can follow the end. */
function belongsToIncident(event: TimelineEvent, incident: Incident): boolean {
  return (
    isDuringIncident(event.occurredAt, incident) ||
    (event.kind === 'note' && !isBefore(event.occurredAt, incident.startedAt)) ||
    (event.kind === 'applied' && isDuringIncident(event.decision.createdAt, incident))
  );
}

export function buildTimeline(
  group: ConsumerGroup,
  {history, entries}: IncidentRecords,
  lookup: DecisionLookup,
  now: Date | string,
): Timeline {
  const {incident} = group;
  const events = listSnapshotEvents(history).concat(entries);
  listGroupDecisions(group, lookup).forEach(decision => addDecisionEvents(events, decision));
  const end = incident && findIncidentEnd(incident, now);
  if (end) {
    events.push({kind: 'end', id: 'end', occurredAt: end.endedAt, reason: end.reason});
  }
  events.sort((left, right) => compareCodeUnits(left.occurredAt, right.occurredAt));
  const eventsByMembership = groupByKey(
    events,
    event => !incident || belongsToIncident(event, incident),
  );
  return {
    events: eventsByMembership.get(true) ?? [],
    otherEvents: eventsByMembership.get(false) ?? [],
  };
}
