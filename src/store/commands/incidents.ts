import {max} from 'date-fns/max';
import {
  createForecast,
  findIncidentEnd,
  findOpenIncident,
  getCatchUpAt,
} from '../../domain/incidents/incident';
import {estimateRecovery} from '../../domain/recovery/estimateRecovery';
import type {RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import type {Workload} from '../../domain/recovery/workload';
import type {ConsumerGroup, Incident, IncidentEnd, IncidentEntry} from '../../domain/schemas';
import type {CreationContext} from '../../domain/workspace/workspaceData';
import {listPlanChanges} from '../../presentation/recovery/planText';
import type {Commit, WorkspaceStore} from '../types';
import {requireGroup} from './groups';

function requireIncident({id, incident}: ConsumerGroup): Incident {
  if (incident?.end !== null) {
    throw new Error(`Group has no incident, or it has ended: recordId=${id}`);
  }
  return incident;
}

export function changeIncidentTarget(
  store: WorkspaceStore,
  recordId: string,
  targetAt: string,
): Promise<Commit | null> {
  return store.runCommand(context => {
    const group = requireGroup(context, recordId);
    const incident = requireIncident(group);
    const entry: IncidentEntry = {
      id: context.createId(),
      entityId: recordId,
      occurredAt: context.timestamp,
      kind: 'target',
      previousTargetAt: incident.targetAt,
      targetAt,
    };
    return {
      groups: {upserts: [{...group, incident: {...incident, targetAt}}]},
      incidentEntries: {upserts: [entry]},
    };
  });
}

/** An incident that has timed out keeps that as its end. */
export function endIncident(store: WorkspaceStore, recordId: string): Promise<Commit | null> {
  return store.runCommand(context => {
    const group = requireGroup(context, recordId);
    const incident = requireIncident(group);
    // The clock that dated the snapshot can be ahead of the phone's.
    const endedAt = max([context.timestamp, incident.lastSnapshotAt]).toISOString();
    const end: IncidentEnd = findIncidentEnd(incident, context.timestamp) ?? {
      endedAt,
      reason: 'endedByUser',
    };
    return {groups: {upserts: [{...group, incident: {...incident, end}}]}};
  });
}

/** An edit of `storedNote` keeps its time. */
export function saveIncidentNote(
  store: WorkspaceStore,
  recordId: string,
  text: string,
  storedNote?: Pick<IncidentEntry, 'id' | 'occurredAt'>,
): Promise<Commit | null> {
  return store.runCommand(({createId, timestamp}) => {
    const {id, occurredAt} = storedNote ?? {id: createId(), occurredAt: timestamp};
    return {incidentEntries: {upserts: [{id, entityId: recordId, occurredAt, kind: 'note', text}]}};
  });
}

export function deleteIncidentNote(store: WorkspaceStore, noteId: string): Promise<Commit | null> {
  return store.runCommand(() => ({incidentEntries: {deletedIds: [noteId]}}));
}

/** Returns the group's incident with the forecast of `plan`, and the timeline entry of that plan. */
export function recordPlan(
  workload: Workload,
  plan: RecoveryPlan,
  {timestamp, createId}: CreationContext,
): {incident: Incident | null; entries: IncidentEntry[]} {
  const {group} = workload;
  const incident = findOpenIncident(group, timestamp);
  if (incident === null) {
    return {incident: group.incident, entries: []};
  }
  const text = listPlanChanges(workload, plan).join(', ');
  const forecast = text === '' ? null : createForecast(estimateRecovery(workload, plan));
  const catchUpAt = forecast && getCatchUpAt(forecast);
  return {
    incident: {...incident, forecast},
    entries: [
      {id: createId(), entityId: group.id, occurredAt: timestamp, kind: 'plan', text, catchUpAt},
    ],
  };
}
