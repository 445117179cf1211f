import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {createSqlJsDatabaseService} from '../../dev/sqlJsDatabase';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {runTask} from '../../src/tasks/runTask';
import {createFakeServices} from './fakeServices';

// A `fixtureName` is a directory in test/fixtures/version-1, or '.' for the files in its root.

function readFixtureFile(fixtureName, fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/version-1', fixtureName, fileName));
}

/** Returns the records as version 1 exported them. */
export function readVersion1Records(fixtureName) {
  return JSON.parse(readFixtureFile(fixtureName, 'workspace.json').toString());
}

/** Returns services whose database is still in version 1. */
export async function createVersion1Services(fixtureName) {
  const {Database} = await initSqlJs();
  const database = new Database(readFixtureFile(fixtureName, 'database.sqlite'));
  return createFakeServices({databaseService: createSqlJsDatabaseService(database)});
}

export async function openOnlyWorkspace(services) {
  const catalog = await openCatalog(services);
  return catalog.openWorkspace(catalog.listWorkspaces()[0].id);
}

export async function openVersion1Database(fixtureName) {
  return openOnlyWorkspace(await createVersion1Services(fixtureName));
}

/** `editRecords` changes the version 1 records before they are restored. */
export async function restoreVersion1Json(fixtureName, editRecords = () => {}) {
  const records = readVersion1Records(fixtureName);
  editRecords(records);
  const json = JSON.stringify(records);
  const catalog = await openCatalog(await createFakeServices());
  return catalog.openWorkspace(await catalog.restoreWorkspace(runTask(parseWorkspaceJson(json))));
}
