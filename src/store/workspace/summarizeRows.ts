import type {Workspace} from '../../domain/schemas';
import type {IncrementalTask} from '../../tasks/runTask';
import {parseResidentRows} from '../database/recordRows';
import type {RecordRow} from '../database/recordsTable';
import type {WorkspaceSummary} from '../types';
import {summarizeWorkspace} from './createQueries';
import {createView} from './workspaceView';

/** Returns the counts of a workspace that is not open, from its resident `rows`. */
export function* summarizeRows(
  workspace: Workspace,
  rows: readonly RecordRow[],
): IncrementalTask<WorkspaceSummary> {
  const {data} = yield* parseResidentRows(workspace, rows);
  return summarizeWorkspace(yield* createView(data));
}
