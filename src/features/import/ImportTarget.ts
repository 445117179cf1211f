import type {WorkspaceData} from '../../domain/workspace/workspaceData';
import type {ImportOptions} from '../../importers/plan/types';
import type {ParsedRecords} from '../../importers/types';

/** The workspace that receives an import. */
export type ImportTarget = {
  isNewWorkspace: boolean;
  /** Leads with pasted consumer group output instead of files. */
  isIncident: boolean;
  /** Returns the records that the preview plans against. */
  getWorkspaceData: (parsed: ParsedRecords) => WorkspaceData;
  /** Resolves after the commit, to the function that opens the imported records. */
  saveImport: (parsed: ParsedRecords, options: ImportOptions) => Promise<() => void>;
  /** Like `saveImport`, for a target that accepts an exported workspace. */
  restoreWorkspace?: (data: WorkspaceData) => Promise<() => void>;
};
