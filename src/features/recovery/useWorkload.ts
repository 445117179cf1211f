import {useMemo, useState} from 'react';
import {createDailyCurve} from '../../domain/recovery/dailyCurve';
import {createWorkload} from '../../domain/recovery/workload';
import type {ConsumerGroup} from '../../domain/schemas';
import {useServices} from '../../services/ServicesContext';
import {saveGroup} from '../../store/commands/groups';
import {useWorkspaceStore} from '../../store/hooks';
import type {WorkspaceQueries} from '../../store/types';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import type {RecoverySession} from './useRecoverySession';

type WorkloadState = Pick<RecoverySession, 'workload' | 'setFollowsCurve'>;

/**
 * A measured group stores whether it follows the daily curve, so that every screen agrees. Typed
 * values have no time of day, so they follow it only on request, from the time of that request.
 */
export function useWorkload(group: ConsumerGroup, queries: WorkspaceQueries): WorkloadState {
  const store = useWorkspaceStore();
  const {clock} = useServices();
  const [isCurveRequested, setIsCurveRequested] = useState(false);
  const {workload, hasCurve} = useMemo(() => {
    const stored = createWorkload(group, queries, queries.getAssumptions());
    const dailyCurve =
      stored.dailyCurve ??
      createDailyCurve(
        stored.topics,
        new Date(stored.startedAt ?? clock.getCurrentTime()).getTime(),
      );
    return {
      workload: stored.startedAt === null && isCurveRequested ? {...stored, dailyCurve} : stored,
      hasCurve: dailyCurve !== null,
    };
  }, [group, queries, clock, isCurveRequested]);

  const {runAction: saveChoice} = useAsyncAction('Could not save', (followsCurve: boolean) =>
    saveGroup(store, {recordId: group.id, fields: {followsDailyCurve: followsCurve}}),
  );
  const setFollowsCurve = workload.startedAt === null ? setIsCurveRequested : saveChoice;
  return {workload, setFollowsCurve: hasCurve ? setFollowsCurve : null};
}
