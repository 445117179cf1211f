import {buildChangePlan} from '../../src/domain/decisions/changePlan';
import {listDecisionStates} from '../../src/domain/decisions/changeStatus';
import {createProposedFields} from '../../src/domain/decisions/decisionRules';
import {findEntity} from '../../src/domain/decisions/entities';
import {createExportSource} from '../../src/exporters/exportSource';
import {renderArtifactText} from '../../src/exporters/packet';
import {saveDecision} from '../../src/store/commands/decisions';
import {TEST_TIMESTAMP} from './builders';
import {readWorkspaceData} from './testWorkspace';

/** Logs a decision with drafted text on `entityId`, and resolves to its id. */
export async function logDecision(store, entityId, {supersededIds, ...overrides} = {}) {
  const queries = store.getQueries();
  const link = ['topic', 'group', 'cluster']
    .map(entityType => ({entityType, entityId}))
    .find(candidate => findEntity(candidate, queries));
  const fields = {...createProposedFields(link, queries), owner: 'sre-team', ...overrides};
  await saveDecision(store, {fields, supersededIds});
  return store
    .getQueries()
    .listDecisions()
    .find(({id}) => !queries.getDecision(id)).id;
}

export function setDisposition(store, recordId, disposition) {
  return saveDecision(store, {
    recordId,
    fields: {...store.getQueries().getDecision(recordId), disposition, owner: 'sre-team'},
  });
}

/** Returns the status of each change that the decision `recordId` lists. */
export function listLoggedStatuses(store, recordId) {
  const queries = store.getQueries();
  return listDecisionStates(queries.getDecision(recordId), queries).map(({status}) => status);
}

/** Returns the status of each proposal by field. */
export function getProposalStatuses(store) {
  const plan = buildChangePlan(store.getQueries().getResidentData());
  return Object.fromEntries(plan.map(({change, status}) => [change.field, status]));
}

export async function exportText(store, kind) {
  return renderArtifactText(
    kind,
    createExportSource(await readWorkspaceData(store), TEST_TIMESTAMP),
  );
}
