import type {Finding, FindingCounts, GroupFinding, TopicFinding} from '../domain/findings/findings';
import type {BandCounts} from '../domain/findings/risk';
import type {
  Assumptions,
  ConsumerGroup,
  Decision,
  Evidence,
  ImportRecord,
  Topic,
  Workspace,
} from '../domain/schemas';
import type {
  CreationContext,
  EntityLookup,
  RecordChanges,
  WorkspaceData,
} from '../domain/workspace/workspaceData';
import type {Services} from '../services/types';

export type StoreServices = Pick<Services, 'databaseService' | 'clock' | 'idGenerator'>;

/** An immutable view of the open workspace at one commit. Every `id` is a record id. */
export interface WorkspaceQueries extends EntityLookup {
  getWorkspace(): Workspace;
  getAssumptions(): Assumptions;
  getDecision(id: string): Decision | undefined;
  getFinding(id: string): Finding | undefined;
  getFindingCounts(): FindingCounts;
  getWorkspaceData(): WorkspaceData;
  findTopicByName(name: string): Topic | undefined;
  findGroupByGroupId(groupId: string): ConsumerGroup | undefined;
  /** Sorted by name. */
  listTopicFindings(): readonly TopicFinding[];
  /** Sorted by name. */
  listGroupFindings(): readonly GroupFinding[];
  /** Sorted by score descending, then by name, then topics before groups. */
  listReviewFindings(): readonly Finding[];
  /** Sorted by group id. */
  listTopicGroups(topicId: string): readonly ConsumerGroup[];
  /** Newest first. */
  listEntityEvidence(entityId: string): readonly Evidence[];
  /** Newest first. */
  listEntityDecisions(entityId: string): readonly Decision[];
  /** Newest first. */
  listDecisions(): readonly Decision[];
  /** Newest first. */
  listImports(): readonly ImportRecord[];
}

export type CommandContext = CreationContext & {queries: WorkspaceQueries};

export interface WorkspaceStore {
  /** Stored records that failed to load. Above 0, the store is read-only. */
  readonly unreadableRecordCount: number;
  /** Returns the same object until a command commits, so it is a valid memoization key. */
  getQueries(): WorkspaceQueries;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /**
   * Calls `buildChanges` after all earlier commands have finished, and resolves when its changes
   * are committed to the database. On failure it rejects, and the store keeps its previous state.
   */
  runCommand(buildChanges: (context: CommandContext) => RecordChanges): Promise<void>;
}

/** The contents of one card on the Workspaces screen. */
export type WorkspaceSummary = Workspace & {
  topicCount: number;
  groupCount: number;
  openDecisionCount: number;
  bandCounts: BandCounts;
};

export interface WorkspaceCatalog {
  /** Most recently updated first. Returns the same array until a change commits. */
  listWorkspaces(): readonly WorkspaceSummary[];
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Stores a new, sample or restored workspace, with new ids on collision. Resolves to its id. */
  addWorkspace(buildData: (context: CreationContext) => WorkspaceData): Promise<string>;
  renameWorkspace(workspaceId: string, name: string): Promise<void>;
  /** Copies the readable records. Resolves to the id of the copy. */
  duplicateWorkspace(workspaceId: string): Promise<string>;
  deleteWorkspace(workspaceId: string): Promise<void>;
  /** Loads the workspace after all pending writes have finished. */
  openWorkspace(workspaceId: string): Promise<WorkspaceStore>;
}
