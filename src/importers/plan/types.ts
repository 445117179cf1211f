import type {AssumptionValues, EntityType} from '../../domain/schemas';
import type {CreationContext, RecordChanges} from '../../domain/workspace/workspaceData';
import type {ParsedGroup, ParsedRecords, ParsedTopic, RowError} from '../types';

export type ImportMode = 'merge' | 'replace';

export type ImportOptions = {
  fileName: string;
  mode: ImportMode;
  /** Creates the topics that groups report partitions of, when the workspace lacks them. */
  createsMissingTopics: boolean;
  /** Kafka's id of the groups that the input does not name. */
  groupId: string | null;
  /** Time between snapshots that have no timestamps. */
  intervalSeconds: number | null;
};

export type ChangeSummary = {
  addedCount: number;
  updatedCount: number;
  deletedNames: string[];
  /** Records in the workspace after the import. */
  resultingCount: number;
};

export type ImportPlan = {
  /** Empty when no row is accepted. */
  changes: RecordChanges;
  summaries: Record<EntityType, ChangeSummary>;
  acceptedTopics: ParsedTopic[];
  acceptedGroups: ParsedGroup[];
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

export type PlanContext = CreationContext & {
  parsed: ParsedRecords;
  options: ImportOptions;
  workspaceId: string;
  assumptions: AssumptionValues;
};
