import type {AssumptionValues} from '../../domain/schemas';
import type {Commit, WorkspaceStore} from '../types';

export function saveAssumptions(
  store: WorkspaceStore,
  values: AssumptionValues,
): Promise<Commit | null> {
  return store.runCommand(({queries}) => ({assumptions: {...queries.getAssumptions(), ...values}}));
}
