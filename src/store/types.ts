import type {Finding, FindingCounts, GroupFinding, TopicFinding} from '../domain/findings/findings';
import type {BandCounts} from '../domain/findings/risk';
import type {Assumptions, ConsumerGroup, Decision, Topic, Workspace} from '../domain/schemas';
import type {OnDemandTableId, ResidentTableId, TableRecords} from '../domain/workspace/tables';
import type {
  CreationContext,
  EntityLookup,
  RecordChanges,
  ResidentData,
  WorkspaceData,
} from '../domain/workspace/workspaceData';
import type {Services} from '../services/types';
import type {ReadResult} from './database/recordRows';

export type StoreServices = Pick<Services, 'databaseService' | 'clock' | 'idGenerator'>;

/** An immutable view of the open workspace at one commit. Every `id` is a record id. */
export interface WorkspaceQueries extends EntityLookup {
  getWorkspace(): Workspace;
  getAssumptions(): Assumptions;
  getDecision(id: string): Decision | undefined;
  /** Scans the findings, so a loop should use one of the lists. */
  getFinding(id: string): Finding | undefined;
  getFindingCounts(): FindingCounts;
  getResidentData(): ResidentData;
  hasRecord(tableId: ResidentTableId, id: string): boolean;
  findTopicByName(name: string): Topic | undefined;
  findGroupByGroupId(groupId: string): ConsumerGroup | undefined;
  listTopics(): readonly Topic[];
  /** In Review order. */
  listTopicFindings(): readonly TopicFinding[];
  /** In Review order. */
  listGroupFindings(): readonly GroupFinding[];
  /** Sorted by score descending, then by name, then topics before groups. */
  listReviewFindings(): readonly Finding[];
  /** Sorted by group id. */
  listTopicGroups(topicId: string): readonly ConsumerGroup[];
  /** Newest first. */
  listEntityDecisions(entityId: string): readonly Decision[];
  /** Newest first. */
  listDecisions(): readonly Decision[];
}

export type CommandContext = CreationContext & {
  queries: WorkspaceQueries;
  /** Resolves to the readable records of `entityIds`, or of the whole table, in no order. */
  loadRecords<Id extends OnDemandTableId>(
    tableId: Id,
    entityIds?: readonly string[],
  ): Promise<TableRecords[Id][]>;
};

export type BuildChanges = (context: CommandContext) => RecordChanges | Promise<RecordChanges>;

/** The saved changes of one command. */
export interface Commit {
  /** The id of the import record that the command added. */
  readonly importId: string | null;
  /** Restores the state before the command. Resolves to false once another change has followed it. */
  undoChanges(): Promise<boolean>;
}

/** `queries` describe the same commit as `data`. */
export type LoadedWorkspace = ReadResult<WorkspaceData> & {queries: WorkspaceQueries};

export interface WorkspaceStore {
  /** Resident records that failed to load. Above 0, the store is read-only. */
  readonly unreadableRecordCount: number;
  /** Returns the same object until a command commits, so it is a valid memoization key. */
  getQueries(): WorkspaceQueries;
  /** Returns the latest commit, or null when it cannot be undone. */
  getUndoableCommit(): Commit | null;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /**
   * Calls `buildChanges` after all earlier commands have finished, and resolves when its changes
   * are committed to the database. On failure it rejects, and the store keeps its previous state.
   * The result is null when nothing changed, or when Undo would reverse a final decision.
   */
  runCommand(buildChanges: BuildChanges): Promise<Commit | null>;
  /** Reads the records of `entityIds`, or the whole table, after all earlier commands. */
  loadRecords<Id extends OnDemandTableId>(
    tableId: Id,
    entityIds?: readonly string[],
  ): Promise<ReadResult<TableRecords[Id][]>>;
  /** Reads every record, after all earlier commands. */
  loadWorkspaceData(): Promise<LoadedWorkspace>;
}

/** The contents of one card on the Workspaces screen. */
export type WorkspaceSummary = Workspace & {
  topicCount: number;
  groupCount: number;
  openDecisionCount: number;
  /** Until this time, a group has an open incident. */
  incidentTimeoutAt?: string;
  bandCounts: BandCounts;
};

/** `unreadableRecordCount` is the number of records that the copy lacks. */
export type WorkspaceCopy = {workspaceId: string; unreadableRecordCount: number};

export interface WorkspaceCatalog {
  /** Most recently updated first. Returns the same array until a change commits. */
  listWorkspaces(): readonly WorkspaceSummary[];
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Resolves to the workspace's id, which is a new one if its own is in use. */
  addWorkspace(
    buildData: (context: CreationContext) => WorkspaceData | Promise<WorkspaceData>,
  ): Promise<string>;
  /** `addWorkspace`, but a name that is in use becomes that of a copy. */
  restoreWorkspace(data: WorkspaceData): Promise<string>;
  renameWorkspace(workspaceId: string, name: string): Promise<void>;
  /** Copies the readable records. */
  duplicateWorkspace(workspaceId: string): Promise<WorkspaceCopy>;
  deleteWorkspace(workspaceId: string): Promise<void>;
  /** Loads the workspace after all pending writes have finished. */
  openWorkspace(workspaceId: string): Promise<WorkspaceStore>;
}
