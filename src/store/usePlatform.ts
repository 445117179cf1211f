import {useMemo} from 'react';
import type {KafkaPlatform} from '../domain/schemas';
import {resolvePlatform} from '../domain/workspace/platform';
import {useOnDemandRecords, useWorkspaceQueries} from './hooks';

/** Returns the platform that commands are written for, or null until the imports are read. */
export function usePlatform(): KafkaPlatform | null {
  const {clusters, topics} = useWorkspaceQueries().getResidentData();
  const {status, data: imports} = useOnDemandRecords('imports');
  return useMemo(
    () => (status === 'loading' ? null : resolvePlatform({clusters, topics, imports})),
    [status, clusters, topics, imports],
  );
}
