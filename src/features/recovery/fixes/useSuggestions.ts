import {useCallback} from 'react';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {suggestRecoveryPlans} from '../../../domain/recovery/suggestions';
import type {Suggestion} from '../../../domain/recovery/suggestions';
import {useTask} from '../../../store/useTask';
import {runTaskInSlices} from '../../../tasks/runTask';
import type {SliceOptions} from '../../../tasks/runTask';

/** Searches in slices, so that the screen stays responsive. Returns null until that is done. */
export function useSuggestions(
  estimate: RecoveryEstimate,
  maxPartitionsPerTopic: number,
): Suggestion[] | null {
  const searchPlans = useCallback(
    ({isCancelled}: SliceOptions) =>
      runTaskInSlices(suggestRecoveryPlans(estimate, maxPartitionsPerTopic), {isCancelled}),
    [estimate, maxPartitionsPerTopic],
  );
  return useTask(searchPlans).value;
}
