import {MAX_WORKSPACE_NAME_LENGTH} from '../../domain/limits';
import {truncateText} from '../../domain/text';
import type {WorkspaceSummary} from '../types';

/** Returns the first of "name copy", "name copy 2", ... that no workspace has. */
export function createCopyName(name: string, workspaces: readonly WorkspaceSummary[]): string {
  const usedNames = new Set(workspaces.map(workspace => workspace.name));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateText(name, MAX_WORKSPACE_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(copyName)) {
      return copyName;
    }
  }
}

export function getRestoredName(name: string, workspaces: readonly WorkspaceSummary[]): string {
  return workspaces.some(workspace => workspace.name === name)
    ? createCopyName(name, workspaces)
    : name;
}
