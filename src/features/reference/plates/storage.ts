import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const STORAGE_PLATES: PlateSource[] = [
  {
    key: 'segmentsAndRetention',
    title: 'Segments and retention',
    keywords: [
      'TTL',
      'old records not deleted',
      'purge',
      'log.retention.hours',
      'log.retention.ms',
      'log.retention.bytes',
      'log.segment.bytes',
      'log.roll.ms',
      'log.retention.check.interval.ms',
      'old data not deleted',
    ],
    takeaway: 'Kafka deletes whole segments, so a record can outlive its retention.',
    diagramSummary:
      'Four segments on a time axis. The one wholly older than 7 days is deleted. The next straddles the limit and is kept, with its expired records.',
    body: `
      A partition is a row of segment files, and only the newest takes writes. It is closed at
      \`segment.bytes\` (1 GiB) or after \`segment.ms\` (7 days). Every 5 minutes the broker deletes
      segments whose newest record is older than \`retention.ms\` (7 days). It never checks whether
      anyone has read them.

      At 6.25 MB/s a partition fills a segment in under 3 min, so retention is close to exact. A
      quiet partition can take 7 days to close one, and its first record then lives about 14 days.
      If even the active segment has expired, the broker starts a new segment and deletes the
      expired one.

      Age comes from record timestamps, which producers set by default. A backfill that carries last
      month's timestamps can be deleted within minutes.

      \`retention.bytes\` is off by default. It applies to each partition, not to the topic, and
      when both limits are set, the first one reached deletes the segment.`,
    codeLines: ['oldest record, at most about =', '  retention.ms + segment.ms'],
    ruleOfThumb: 'Keep segment.ms well below retention.ms where deletion must be on time.',
    relatedIds: [PLATE_IDS.lagOutlivesRetention, PLATE_IDS.sizingDisk, PLATE_IDS.logCompaction],
  },
  {
    key: 'lagOutlivesRetention',
    title: 'When lag outlives retention',
    keywords: [
      'data loss',
      'lost or missing records',
      'records deleted before they are consumed',
      'offset out of range',
      'OffsetOutOfRangeException',
      'NoOffsetForPartitionException',
      'increase or extend retention',
      'auto.offset.reset',
    ],
    takeaway: 'Once retention passes a consumer, the default reset skips its whole backlog.',
    diagramSummary:
      'The age of the oldest unread record rises from 20 minutes and reaches the 6 hour retention after 17 hours. From then on, unread data is deleted.',
    body: `
      Producers write 3,000 msgs/s, the group reads 2,000, and retention is 6 h. A lag of
      3,600,000 is 20 min old, and it ages by another 20 min every hour. In 17 h the broker starts
      deleting unread records. With uneven lag, the first partition to reach retention sets the
      deadline. \`retention.bytes\` can come sooner: 10 GB at 1 MB/s lasts under 3 h.

      The consumer's offset is then out of range, and \`auto.offset.reset\` decides what follows.
      The default, \`latest\`, jumps to the end of that partition and skips all 6 h that were still
      there. Lag drops to zero and looks like a recovery. \`earliest\` loses only what was deleted,
      and \`none\` raises an error.

      Throttling producers may come too late. A lag of 57,600,000 reaches the limit in 2 h, even
      if they slow to 1,000 msgs/s.

      Raising retention needs no restart. The command below goes from 6 h to 24 h, which takes up
      to 4 times the disk. Check the free space and the current value first: on a topic that keeps
      more than 24 h, it deletes data for good, read or not.

      Strimzi reverts the command within two minutes: set \`spec.config\` on the KafkaTopic instead.`,
    codeLines: [
      'kafka-configs.sh --alter \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --entity-type topics \\',
      '  --entity-name orders \\',
      '  --add-config retention.ms=86400000',
    ],
    ruleOfThumb: 'When lag in time passes half of retention, check free disk and raise retention.',
    relatedIds: [PLATE_IDS.lagInTime, PLATE_IDS.segmentsAndRetention, PLATE_IDS.sizingDisk],
  },
  {
    key: 'sizingDisk',
    title: 'Sizing disk',
    keywords: [
      'disk full',
      'broker out of disk',
      'no space left on device',
      'free disk space',
      'reduce retention',
      'storage',
      'broker sizing',
      'KafkaStorageException',
      'log dir offline',
    ],
    takeaway: 'Disk is write rate times retention times replicas, plus room for a failure.',
    diagramSummary:
      'Disk use grows for 7 days and then levels off. Each of three replicas adds 30.24 terabytes, for a total of 90.72.',
    body: `
      At 50 MB/s, 168 h of retention is 30.24 TB, and 3 replicas make it 90.72 TB. That assumes
      the peak all week, so it is an upper bound. Cluster uses mean rates and measured sizes once
      you import them. If the average is 20 MB/s, the topic really holds about 36.3 TB. Use rates
      after compression.

      On 6 brokers that average is about 6 TB each. At this app's default limit of 85% full, each
      needs 7.1 TB, or 8.5 TB if the other 5 must be able to take over one broker's replicas. A
      full disk takes its log directory offline, and a broker with no directory left shuts down.

      A new topic keeps growing for one whole retention period, so its first days prove little. To
      free space now, lower retention or move partitions. Cutting 7 days to 3 on a steady 7 TB
      frees 4 TB, but deletes unread records too.

      \`retention.bytes\` is a backstop, not a hard limit. Allow one extra segment per replica: 100
      GiB on 8 partitions with 3 replicas can reach 2,424 GiB, plus 5 minutes of writes.
      Compact-only topics grow with their keys instead.`,
    codeLines: ['disk = rate * retention * replicas'],
    ruleOfThumb: "Stay under 85% full with one broker's data spread over the rest.",
    relatedIds: [PLATE_IDS.segmentsAndRetention, PLATE_IDS.compression, PLATE_IDS.tieredStorage],
  },
  {
    key: 'logCompaction',
    title: 'Log compaction',
    keywords: ['log cleaner', 'log.cleanup.policy', 'compacted topic keeps growing'],
    takeaway: 'Compaction keeps the latest record of each key, at its original offset.',
    diagramSummary:
      'A log of nine records with keys A, B and C is compacted. Only the last record of each key in the closed segments remains, and the active segment is untouched.',
    body: `
      With \`cleanup.policy=compact\`, a background cleaner removes records that have a newer one
      with the same key. Ten million keys at 1 kB settle at 10 GB per replica, however often they
      change. Allow about twice that, because cleaning starts only when half of the log is new
      (\`min.cleanable.dirty.ratio\` is 0.5). The active segment is never cleaned, so readers still
      see repeated keys.

      Offsets are not renumbered. In the diagram a consumer at offset 0 has a lag of 9, but only 5
      records to read.

      A record with a null value, a tombstone, deletes its key. The tombstone itself is removed
      after \`delete.retention.ms\` (24 h). A consumer that takes longer to read the topic can miss
      the delete and keep the key forever.

      Compaction alone ignores \`retention.ms\` and \`retention.bytes\`, so a topic whose keys never
      repeat grows without limit. \`delete,compact\` applies both policies, and so also deletes a
      key's latest record once it is older than retention.`,
    codeLines: ['compacted size = keys * record size'],
    ruleOfThumb: 'Compact topics that hold state, never topics where every event counts.',
    relatedIds: [PLATE_IDS.segmentsAndRetention, PLATE_IDS.offsetsAndLog, PLATE_IDS.sizingDisk],
  },
  {
    key: 'tieredStorage',
    title: 'Tiered storage and cold reads',
    keywords: ['S3', 'remote storage', 'KIP-405'],
    takeaway: 'Old segments move to object storage, which saves disk and can slow a deep catch-up.',
    diagramSummary:
      'Brokers keep three copies of the last 12 hours, and remote storage keeps one copy of 7 days. A consumer that is 4 days behind reads from remote storage.',
    body: `
      At 50 MB/s, 7 days on 3 replicas take 90.72 TB of broker disk. Keep only 12 h local and that
      falls to 6.48 TB, plus one copy of about 30 TB in remote storage. Cluster sizes a tiered
      topic by its local retention, once you import its configs.

      Tiered storage is production-ready since Kafka 3.9 and off by default. Brokers need a storage
      plugin, which Kafka does not ship, and each topic must opt in. Compacted topics cannot.
      \`local.retention.ms\` defaults to the topic's total retention, so enabling the feature frees
      no disk until you lower it.

      Consumers need no change, but their speed can. Recent records come from the page cache, older
      ones from disk, and anything past local retention through the broker's remote reader threads,
      10 by default. A group that is 4 days behind may not reach the rate that you measured near the
      end of the log. Time a cold read before you promise a drain time.`,
    codeLines: ['remote.storage.enable=true', 'local.retention.ms=43200000'],
    ruleOfThumb: 'Keep enough data local to cover your longest likely outage.',
    relatedIds: [PLATE_IDS.sizingDisk, PLATE_IDS.segmentsAndRetention, PLATE_IDS.validatingPlan],
  },
  {
    key: 'transactions',
    title: 'Transactions and read_committed',
    keywords: [
      'exactly once',
      'lag stuck at 1',
      'EOS',
      'LSO',
      'hanging transaction',
      'ProducerFencedException',
      'InvalidProducerEpochException',
      'InvalidTxnStateException',
      'transactional.id',
    ],
    takeaway: 'One open transaction holds back every read_committed consumer of its partition.',
    diagramSummary:
      'An open transaction starts at offset 4. A read_committed consumer stops there, although later records are committed. A read_uncommitted consumer reads to the end.',
    body: `
      A transactional producer writes its records to the log at once, and a commit or abort marker
      follows later. Consumers default to \`read_uncommitted\` and see everything, aborted records
      included. With \`isolation.level\` set to \`read_committed\`, they stop at the last stable
      offset: the start of the oldest open transaction. Records from other producers wait behind it
      too.

      If a producer dies in a transaction, the coordinator aborts it after
      \`transaction.timeout.ms\` (60 s). A partition that takes 1,000 msgs/s gains about 60,000 of
      lag meanwhile, with its consumer idle. More consumers cannot help. A much longer stall may be
      a hanging transaction. The command below lists one only after 15 min without a write from its
      producer, so an empty result before then proves nothing.

      Each marker takes an offset in every partition that the transaction wrote to. With one record
      per transaction, half of the lag is markers. A group that has read everything can also show a
      lag of 1 per partition indefinitely.`,
    codeLines: [
      'kafka-transactions.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  find-hanging --topic orders',
    ],
    ruleOfThumb: 'Keep transactions short, and their timeout close to the default.',
    relatedIds: [PLATE_IDS.stalledPartitions, PLATE_IDS.readingLag, PLATE_IDS.committingOffsets],
  },
];
