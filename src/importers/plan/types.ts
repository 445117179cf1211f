import type {CapturedTotals} from '../../domain/incidents/capturedTotals';
import type {AssumptionValues, ConsumerGroup, EntityType, Topic} from '../../domain/schemas';
import type {
  ChangesByTable,
  CreationContext,
  RecordChanges,
  ResidentData,
  WorkspaceData,
} from '../../domain/workspace/workspaceData';
import type {ParsedGroup, ParsedRecords, ParsedTopic, RowError} from '../types';
import type {ClusterPlan} from './cluster/planCluster';
import type {ClearedValue} from './listClearedValues';
import type {StoredConflict} from './resolveConflicts';
import type {TrafficOptions, TrafficPlan} from './traffic/types';

export type ImportMode = 'merge' | 'replace';

export type ImportOptions = {
  fileName: string;
  traffic?: TrafficOptions;
  mode: ImportMode;
  /** Creates the topics that groups report partitions of, when the workspace lacks them. */
  createsMissingTopics: boolean;
  /** Kafka's id of the groups that the input does not name. */
  groupId: string | null;
  /** Time between snapshots that have no timestamps. */
  intervalSeconds: number | null;
  /** The chosen option of each of the input's `topicConflicts`, by the conflict's index. */
  conflictOptionIndexes?: Readonly<Record<number, number>>;
  /** The answer to `storedConflicts`. True leaves their rows out. */
  keepsStoredTopics?: boolean;
  /** The answer to the cluster plan's `unlistedTopicNames`. True removes their placement and sizes. */
  areUnlistedTopicsDeleted?: boolean;
};

export type ChangeSummary = {
  addedCount: number;
  updatedCount: number;
  deletedNames: string[];
  /** Records in the workspace after the import. */
  resultingCount: number;
};

/** The plan of what an input holds besides topic and group rows. */
export type PartPlan = {
  /** Writes to any table but `topics` and `groups`, which change through their drafts. */
  changes: ChangesByTable;
  /** Accepted rows or entries. They count as ready, and allow the import to be saved. */
  acceptedCount: number;
  /** Names them on the Import button and in the toast, as in "3 brokers". May be empty. */
  acceptedLabels: string[];
  warnings: string[];
  /** Disables the Import button and replaces its label, as in "Choose the unit". */
  openQuestion?: string;
};

/** A part's type extends `PartPlan` with what its preview section shows. */
export type PartPlans = {
  cluster?: ClusterPlan;

  traffic?: TrafficPlan;
};

/** Besides the input and the options, these decide a plan. Only its new ids can then differ. */
export type PlanBasis = {data: ResidentData; timestamp: string};

export type ImportPlan = {
  /** Empty when `acceptedCount` is 0. */
  changes: RecordChanges;
  summaries: Record<EntityType, ChangeSummary>;
  clearedValues: ClearedValue[];
  /** Accepted topic rows, group rows and entries of parts. */
  acceptedCount: number;
  acceptedTopics: ParsedTopic[];
  acceptedGroups: ParsedGroup[];
  storedConflicts: StoredConflict[];
  parts: PartPlans;
  /** User-visible requests for the answers without which the import cannot be saved. */
  openQuestions: string[];
  rowErrors: RowError[];
  /** User-visible notes that do not prevent the import. */
  warnings: string[];
  /** The topics that `createsMissingTopics` applies to. */
  missingTopicNames: string[];
  /** True when `intervalSeconds` would give rates. */
  needsInterval: boolean;
};

/** The state of one record while an import is planned. */
export type Draft<Row> = {
  /** Undefined for a new record. */
  stored: Row | undefined;
  /** Identical to `stored` until a field changes. */
  record: Row;
  /** The input text that added or changed the record. */
  sourceText: string | null;
  /** True once the input refers to the record, so that Replace keeps it. */
  isListed: boolean;
};

/** Only an input with cluster parts needs `placements`. */
export type StoredData = ResidentData & Partial<Pick<WorkspaceData, 'placements'>>;

export type PlanContext = CreationContext & {
  parsed: ParsedRecords;
  options: ImportOptions;
  /** The workspace before the import. */
  data: StoredData;
  workspaceId: string;
  assumptions: AssumptionValues;
};

export type PartContext = PlanContext & {
  /** Every topic, with the input's rows applied. A part can update these drafts and add others. */
  topicDraftsByName: Map<string, Draft<Topic>>;
  groupDrafts: readonly Draft<ConsumerGroup>[];
};

/** The result of applying an input's rows about one group. */
export type GroupMerge = {
  group: ConsumerGroup;
  /** The rows as the preview shows them. */
  rows: readonly ParsedGroup[];
  /** User-visible explanations. They do not name the group. */
  notes: string[];
  /** The snapshots that the rows add, oldest first. */
  captures?: CapturedTotals[];
  /** True when two snapshots would give rates if the options had `intervalSeconds`. */
  needsInterval: boolean;
};
