import {compareCodeUnits} from '../../src/domain/text';
import {sortEvidenceNewestFirst} from '../../src/domain/workspace/evidenceRetention';
import {mapTables, TABLE_IDS} from '../../src/domain/workspace/tables';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {buildWorkspaceData, WORKSPACE_ID} from './builders';
import {createFakeServices} from './fakeServices';

/** Stores a workspace with the records in `dataOverrides` in a new database, and opens it. */
export async function openTestWorkspace(dataOverrides = {}) {
  const services = await createFakeServices();
  const catalog = await openCatalog(services);
  const workspaceId = await catalog.addWorkspace(() => buildWorkspaceData(dataOverrides));
  return {services, catalog, store: await catalog.openWorkspace(workspaceId)};
}

/** Opens a workspace from the database alone, as after a restart of the app. */
export async function reopenWorkspace(services, workspaceId = WORKSPACE_ID) {
  const catalog = await openCatalog(services);
  return catalog.openWorkspace(workspaceId);
}

/** Resolves to every record of `store`, the on-demand ones included. */
export async function readWorkspaceData(store) {
  return (await store.loadWorkspaceData()).data;
}

export async function readEvidence(store, entityId) {
  return sortEvidenceNewestFirst((await store.loadRecords('evidence', [entityId])).data);
}

/** Returns `data` with each table in one order, for comparison. */
export function sortTablesById(data) {
  const compareIds = (left, right) => compareCodeUnits(left.id, right.id);
  return {...data, ...mapTables(TABLE_IDS, tableId => [...data[tableId]].sort(compareIds))};
}
