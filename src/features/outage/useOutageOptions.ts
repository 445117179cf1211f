import {useCallback} from 'react';
import type {OutageEstimate} from '../../domain/outage/estimateOutage';
import {findOutageOptions} from '../../domain/outage/outageOptions';
import type {OutageOptions} from '../../domain/outage/outageOptions';
import {useTask} from '../../store/useTask';
import {runTaskInSlices} from '../../tasks/runTask';
import type {SliceOptions} from '../../tasks/runTask';

/** Searches in slices, so that a step never waits. Returns null until `estimate` has its options. */
export function useOutageOptions(estimate: OutageEstimate | null): OutageOptions | null {
  const searchOptions = useCallback(
    async ({isCancelled}: SliceOptions) =>
      estimate && runTaskInSlices(findOutageOptions(estimate), {isCancelled}),
    [estimate],
  );
  return useTask(searchOptions).value;
}
