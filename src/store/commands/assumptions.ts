import type {AssumptionValues, ClusterAssumptions} from '../../domain/schemas';
import type {Commit, WorkspaceStore} from '../types';

export function saveAssumptions(
  store: WorkspaceStore,
  values: Partial<AssumptionValues & ClusterAssumptions>,
): Promise<Commit | null> {
  return store.runCommand(({queries}) => ({assumptions: {...queries.getAssumptions(), ...values}}));
}
