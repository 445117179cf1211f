import {useEffect, useState} from 'react';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {suggestRecoveryPlans} from '../../../domain/recovery/suggestions';
import type {Suggestion} from '../../../domain/recovery/suggestions';
import {runTaskInSlices} from '../../../tasks/runTask';

/** Searches in slices, so that the screen stays responsive. Returns null until that is done. */
export function useSuggestions(
  estimate: RecoveryEstimate,
  maxPartitionsPerTopic: number,
): Suggestion[] | null {
  const [result, setResult] = useState<{estimate: RecoveryEstimate; suggestions: Suggestion[]}>();

  useEffect(() => {
    let isCancelled = false;
    runTaskInSlices(suggestRecoveryPlans(estimate, maxPartitionsPerTopic), {
      isCancelled: () => isCancelled,
    }).then(suggestions => suggestions && !isCancelled && setResult({estimate, suggestions}));
    return () => {
      isCancelled = true;
    };
  }, [estimate, maxPartitionsPerTopic]);

  return result?.estimate === estimate ? result.suggestions : null;
}
