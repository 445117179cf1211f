import {useMemo} from 'react';
import {estimateRecovery} from '../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import type {Workload} from '../../domain/recovery/workload';

/** Returns the same estimate until `workload` or a value of the plan changes. */
export function useEstimate(
  workload: Workload,
  {consumerCount, perConsumerRate, produceRate, partitionCount}: RecoveryPlan,
): RecoveryEstimate {
  return useMemo(
    () => estimateRecovery(workload, {consumerCount, perConsumerRate, produceRate, partitionCount}),
    [workload, consumerCount, perConsumerRate, produceRate, partitionCount],
  );
}
