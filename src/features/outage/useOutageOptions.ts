import {useEffect, useState} from 'react';
import type {OutageEstimate} from '../../domain/outage/estimateOutage';
import {findOutageOptions} from '../../domain/outage/outageOptions';
import type {OutageOptions} from '../../domain/outage/outageOptions';
import {runTaskInSlices} from '../../tasks/runTask';

/** Searches in slices, so that a step never waits. Returns null until `estimate` has its options. */
export function useOutageOptions(estimate: OutageEstimate | null): OutageOptions | null {
  const [search, setSearch] = useState<{estimate: OutageEstimate; options: OutageOptions}>();
  useEffect(() => {
    let isCancelled = false;
    if (estimate !== null) {
      runTaskInSlices(findOutageOptions(estimate), {isCancelled: () => isCancelled}).then(
        options => options && setSearch({estimate, options}),
      );
    }
    return () => {
      isCancelled = true;
    };
  }, [estimate]);
  return search?.estimate === estimate ? search.options : null;
}
