import {hasUnnamedGroup, planImport} from '../../importers/plan/planImport';
import type {ImportOptions} from '../../importers/plan/types';
import type {ParsedRecords} from '../../importers/types';
import type {WorkspaceStore} from '../types';

/** Plans inside the command queue, so that the import sees every earlier command's changes. */
export async function applyImport(
  store: WorkspaceStore,
  parsed: ParsedRecords,
  options: ImportOptions,
): Promise<void> {
  if (options.groupId === null && hasUnnamedGroup(parsed)) {
    throw new Error(`options.groupId is null, but the input names no group: kind=${parsed.kind}`);
  }
  await store.runCommand(
    context => planImport(parsed, context.queries.getWorkspaceData(), options, context).changes,
  );
}
