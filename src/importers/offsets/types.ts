import type {Assignor, GroupState, SnapshotPartition} from '../../domain/schemas';
import type {Line} from '../text/scanLines';

/** What one run of a tool says about one group as a whole. */
export type Capture = {
  groupId: string | null;
  /** The table's header, for evidence. */
  headerText: string;
  /** The cluster that the command or a label names. */
  clusterName: string | null;
  /** The number of timestamps that precede the capture in the input. */
  timestampCount: number;
  reportedState: GroupState;
  reportedMemberCount: number | null;
  reportedLag: number | null;
  /** The members in the table, on any topic. CLI versions before 1.1 also list idle ones. */
  memberIds: Set<string>;
  assignor: Assignor | null;
  /** True when a row was too damaged to read, so a member can be missing. */
  hasUnreadRow: boolean;
};

export type PartitionRow = {
  capture: Capture;
  line: Line;
  values: SnapshotPartition;
  /** How much of the row was readable. */
  completeness: 'complete' | 'withoutMember' | 'partitionOnly';
};

/** The rows of one group on one topic at one time, by partition number. */
export type RowSnapshot = {capture: Capture; rows: Map<number, PartitionRow>};

/** All snapshots of one group on one topic, in input order. */
export type SnapshotSeries = {topicName: string; snapshots: RowSnapshot[]};
