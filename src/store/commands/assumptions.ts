import type {AssumptionValues} from '../../domain/schemas';
import type {WorkspaceStore} from '../types';

export function saveAssumptions(store: WorkspaceStore, values: AssumptionValues): Promise<void> {
  return store.runCommand(({queries}) => ({assumptions: {...queries.getAssumptions(), ...values}}));
}
