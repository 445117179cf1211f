import type {Placement} from '../../domain/schemas';
import type {ResidentData} from '../../domain/workspace/workspaceData';
import type {ImportNeed} from '../../importers/formats/types';
import type {ImportOptions, PlanBasis} from '../../importers/plan/types';
import type {ParsedRecords} from '../../importers/types';
import type {Commit} from '../../store/types';

/** The workspace that receives an import. */
export type ImportTarget = {
  isNewWorkspace: boolean;
  /** Leads with pasted consumer group output instead of files. */
  isIncident: boolean;
  /** The group whose new snapshot the user expects to paste. */
  expectedGroupId?: string;
  /** The data that the guide opens on. The default is the first that the workspace lacks. */
  need?: ImportNeed;
  /** Called once `parsed` is read. Unless it calls `onConfirmed`, nothing is saved without a preview. */
  confirmDestination?: (parsed: ParsedRecords, onConfirmed: () => void) => void;
  /** Returns the records that the preview plans against. */
  getResidentData: (parsed: ParsedRecords) => ResidentData;
  /** Absent for a new workspace, which has none. */
  loadPlacements?: () => Promise<readonly Placement[]>;
  /** Resolves after the commit. Rejects with `OutdatedPreviewError` if `basis` no longer holds. */
  saveImport: (
    parsed: ParsedRecords,
    options: ImportOptions,
    basis: PlanBasis,
  ) => Promise<SavedImport>;
};

/** `commit` is null for a new workspace, which replaced nothing. */
type SavedImport = {commit: Commit | null; openRecords: () => void};
