import {calculateGroupRisk} from '../src/domain/findings/risk';
import {estimateRecovery} from '../src/domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../src/domain/recovery/estimateRecovery';
import {summarizeEstimate} from '../src/domain/recovery/summarizeRecovery';
import {isGreenVerdict} from '../src/domain/recovery/verdict';
import type {VerdictState} from '../src/domain/recovery/verdict';
import {createWorkload} from '../src/domain/recovery/workload';
import type {Assignor} from '../src/domain/schemas';
import {createEntityLookup} from '../src/domain/workspace/workspaceData';
import {parseImport} from '../src/importers/parseImport';
import {findGroupWithMostLag, planWorkspace} from '../src/importers/plan/planWorkspace';
import {runTask} from '../src/tasks/runTask';

export type EstimateOptions = {
  /** The count that the group runs with, where its output does not show it. */
  currentConsumers?: number;
  /** The planned count. It is also the current one when that is unknown. */
  consumers?: number;
  assignor?: Assignor;
  retentionHours?: number;
};

export type EstimateOutput = {
  groupId: string;
  riskScore: number;
  verdict: VerdictState['kind'];
  meetsTarget: boolean;
  drainSeconds: number | null;
  minDrainSeconds: number | null;
  expirySeconds: number | null;
};

/** Imports `input` into a new workspace, and estimates the group that Recovery would open. */
export function estimateGroup(
  input: string | Uint8Array,
  options: EstimateOptions = {},
): RecoveryEstimate {
  let idCount = 0;
  const data = runTask(
    planWorkspace(
      'Estimate',
      runTask(parseImport(input)),
      {
        fileName: 'input',
        mode: 'merge',
        createsMissingTopics: true,
        groupId: 'unnamed',
        intervalSeconds: null,
      },
      {timestamp: new Date().toISOString(), createId: () => `id-${++idCount}`},
    ),
  );
  const group = findGroupWithMostLag(data.groups);
  if (group === undefined) {
    throw new Error(`No group has a known topic: groupCount=${data.groups.length}`);
  }
  const topics = data.topics.map(topic => ({
    ...topic,
    retentionHours: options.retentionHours ?? topic.retentionHours,
  }));
  const consumers = options.currentConsumers ?? group.consumers ?? options.consumers ?? null;
  const workload = createWorkload(
    {...group, consumers},
    createEntityLookup({...data, topics}),
    data.assumptions,
  );
  const {currentPlan} = workload;
  return estimateRecovery(workload, {
    ...currentPlan,
    consumerCount: options.consumers ?? currentPlan.consumerCount,
    assignor: options.assignor ?? currentPlan.assignor,
  });
}

/** Durations count from the latest snapshot. */
export function createEstimateOutput(estimate: RecoveryEstimate): EstimateOutput {
  const {
    verdict,
    workload: {group},
  } = estimate;
  const {state, drain, isLowerBound} = verdict;
  const isKnown = !isLowerBound && state.kind !== 'smallLag';
  const drainSeconds = drain?.kind === 'drains' && isKnown ? drain.drainSeconds : null;
  return {
    groupId: group.groupId,
    riskScore: calculateGroupRisk(summarizeEstimate(estimate), group.owner).score,
    verdict: state.kind,
    meetsTarget: isGreenVerdict(verdict),
    drainSeconds,
    minDrainSeconds: verdict.minDrainSeconds ?? drainSeconds,
    expirySeconds: verdict.expiry?.deadlineSeconds ?? null,
  };
}
