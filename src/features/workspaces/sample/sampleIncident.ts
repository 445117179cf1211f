import {subMinutes} from 'date-fns/subMinutes';
import {listChanges} from '../../../domain/decisions/entityChanges';
import {listCapturedTotals} from '../../../domain/incidents/capturedTotals';
import {recordSnapshots} from '../../../domain/incidents/recordSnapshots';
import {createWorkload} from '../../../domain/recovery/workload';
import type {Decision, IncidentEntry, Snapshot, SnapshotTotals} from '../../../domain/schemas';
import {applySnapshots} from '../../../domain/snapshots/applySnapshots';
import {createSnapshot} from '../../../domain/snapshots/snapshotRows';
import {createEntityLookup} from '../../../domain/workspace/workspaceData';
import type {CreationContext, WorkspaceData} from '../../../domain/workspace/workspaceData';
import {recordPlan} from '../../../store/commands/incidents';

// Half of the consumers were lost, and were restored four minutes after the first estimate. The
// last snapshot has the group's values in `SAMPLE_GROUPS`. Rates are messages per second.
const GROUP_ID = 'clickstream-archiver';
const TOPIC_NAME = 'clickstream.raw';
const PARTITION_COUNT = 12;
const PRODUCE_RATE = 60_000;
const CONSUMER_RATE = 15_000;
const INITIAL_CONSUMER_COUNT = 3;
const SCALED_CONSUMER_COUNT = 6;
const INITIAL_OFFSET = 840_000_000;
const INITIAL_LAG = 62_100_000;

// Minutes since the first snapshot.
const SCALING_MINUTE = 5;
const CURRENT_MINUTE = 32;

function createSampleSnapshot(minute: number, capturedAt: string): Snapshot {
  const consumerCount = minute < SCALING_MINUTE ? INITIAL_CONSUMER_COUNT : SCALED_CONSUMER_COUNT;
  const consumerMinutes =
    INITIAL_CONSUMER_COUNT * Math.min(minute, SCALING_MINUTE) +
    SCALED_CONSUMER_COUNT * Math.max(0, minute - SCALING_MINUTE);
  const currentOffset = INITIAL_OFFSET + (consumerMinutes * 60 * CONSUMER_RATE) / PARTITION_COUNT;
  const logEndOffset =
    INITIAL_OFFSET + (INITIAL_LAG + minute * 60 * PRODUCE_RATE) / PARTITION_COUNT;
  const partitions = Array.from({length: PARTITION_COUNT}, (_, partition) => ({
    partition,
    currentOffset: String(currentOffset),
    logEndOffset: String(logEndOffset),
    lag: logEndOffset - currentOffset,
    memberId: `archiver-${partition % consumerCount}`,
    host: `192.0.2.${21 + (partition % consumerCount)}`,
  }));
  return createSnapshot(partitions, {
    capturedAt,
    hasSourceTimestamp: true,
    groupState: 'stable',
    totalMemberCount: consumerCount,
  });
}

/** Gives one group of the sample an incident in progress, with a plan, a decision and a note. */
export function addSampleIncident(
  data: WorkspaceData,
  {timestamp, createId}: CreationContext,
): WorkspaceData {
  const sampleGroup = data.groups.find(({groupId}) => groupId === GROUP_ID);
  if (sampleGroup === undefined) {
    throw new Error(`Sample group not found: groupId=${GROUP_ID}`);
  }
  const lookup = createEntityLookup(data);
  const snapshotTotals: SnapshotTotals[] = [];
  // A constant rate gives the same incident at any time of day.
  let group = {...sampleGroup, followsDailyCurve: false};

  function getTime(minute: number): string {
    return subMinutes(timestamp, CURRENT_MINUTE - minute).toISOString();
  }

  function addSnapshot(minute: number): void {
    const latest = createSampleSnapshot(minute, getTime(minute));
    const observations = [{topicName: TOPIC_NAME, latest, earlier: null, hasAllMembers: true}];
    const options = {
      intervalSeconds: null,
      assignor: null,
      getPartitionCount: () => PARTITION_COUNT,
    };
    const result = applySnapshots(group, observations, options);
    const captures = listCapturedTotals(group, observations, result, options);
    const history = recordSnapshots(result.group, captures, lookup, data.assumptions);
    group = history.group;
    snapshotTotals.push(...history.rows);
  }

  [0, 1].forEach(addSnapshot);
  const workload = createWorkload(group, lookup, data.assumptions);
  const plan = {...workload.currentPlan, consumerCount: SCALED_CONSUMER_COUNT};
  const {incident, entries} = recordPlan(workload, plan, {timestamp: getTime(2), createId});
  const changes = listChanges('group', {...group, proposedConsumers: SCALED_CONSUMER_COUNT});
  group = {...group, incident};
  [8, 18, 30].forEach(addSnapshot);

  const decision: Decision = {
    id: createId(),
    workspaceId: group.workspaceId,
    title: `Scale ${GROUP_ID} to ${SCALED_CONSUMER_COUNT} consumers`,
    titleBasis: changes,
    rationale: 'Three consumers fall behind by 15,000 msgs/s. Six catch up in 35 minutes.',
    rationaleBasis: changes,
    entityType: 'group',
    entityId: group.id,
    entityName: GROUP_ID,
    disposition: 'accepted',
    owner: group.owner,
    createdAt: getTime(3),
    decidedAt: getTime(3),
    entries: changes.map(change => ({
      change,
      outcome: {kind: 'applied', occurredAt: getTime(8), liftedAt: null},
    })),
  };
  const note: IncidentEntry = {
    id: createId(),
    entityId: group.id,
    occurredAt: getTime(12),
    kind: 'note',
    text: 'A node pool upgrade evicted three archivers.',
  };
  return {
    ...data,
    groups: data.groups.map(stored => (stored === sampleGroup ? group : stored)),
    decisions: [...data.decisions, decision],
    snapshotTotals,
    incidentEntries: [...entries, note],
  };
}
