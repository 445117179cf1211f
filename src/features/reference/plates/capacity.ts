import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const CAPACITY_PLATES: PlateSource[] = [
  {
    key: 'sizingPartitions',
    title: 'Sizing a partition count',
    keywords: ['how many partitions', 'number of partitions', 'throughput per partition'],
    takeaway: 'Size for peak writes and for the slowest group, then take the larger count.',
    diagramSummary:
      '50 megabytes per second fill 6 partitions to 8.3 each, above the target of 7. On 8 partitions each carries 6.25.',
    body: `
      Start with writes. At 10 MB/s per partition and 70% target utilization, each partition may
      carry 7 MB/s. A peak of 50 MB/s needs 7.14 of them, so 8. On 6 partitions each would carry 8.3
      MB/s. With 50% growth the peak is 75 MB/s, which needs 11.

      Then check the readers. If the peak is 3,000 msgs/s and one consumer handles 500, six only
      just keep up. At 70% utilization it takes 9, each with a partition of its own. Propose
      capacity uses the larger of the two counts. Clearing a one-hour outage within another hour
      takes 12.

      Here 12 covers all of these, and it divides evenly among 2, 3, 4, 6 or 12 consumers. A count
      of 11 is even only with 1 or 11.

      The 10 MB/s is this app's default assumption, not a Kafka limit. The real figure depends on
      disks, record size, batching and replication. Measure it on your cluster and enter it under
      Assumptions.`,
    codeLines: [
      'for writes = ceil(peak MB/s /',
      '  (per partition * utilization))',
      'for readers = ceil(peak msgs/s /',
      '  (per consumer * utilization))',
    ],
    ruleOfThumb: 'Round up to a count with many divisors: 6, 12, 24 or 48.',
    relatedIds: [PLATE_IDS.headroom, PLATE_IDS.unevenAssignment, PLATE_IDS.partitionCost],
  },
  {
    key: 'headroom',
    title: 'Headroom and utilization',
    keywords: ['capacity planning', 'growth forecast', 'peak traffic'],
    takeaway: 'Headroom says how far the peak can grow on the partitions that you have.',
    diagramSummary:
      'A peak of 50 megabytes per second grows 4% a month. It passes the target of 56 after 3 months and the limit of 80 after 12.',
    body: `
      Eight partitions at 10 MB/s each have a limit of 80 MB/s. A target utilization of 70% makes 56
      MB/s of that usable. With a peak of 50 MB/s the topic runs at 62.5% utilization and has 12%
      headroom.

      The two figures answer different questions. Headroom is for growth that you expect. The 30%
      above the target is for what you do not: an uneven key, a retry burst, a producer that flushes
      its own backlog after an outage. Negative headroom means that ordinary peaks already use that
      reserve.

      Turn headroom into a date. At 4% growth a month, 12% lasts about 3 months, and the limit
      itself is 12 months away. With 12 partitions, headroom is 68% and lasts about 13 months.

      Use the busiest few minutes as the peak, never a daily average. A topic that averages 20 MB/s
      can still reach 50 every evening.`,
    codeLines: [
      'usable = per partition * utilization',
      'headroom =',
      '  partitions * usable / peak - 1',
    ],
    ruleOfThumb: 'Keep enough headroom to last until two capacity reviews from now.',
    relatedIds: [PLATE_IDS.sizingPartitions, PLATE_IDS.brokerLoss, PLATE_IDS.hotKeys],
  },
  {
    key: 'networkFanOut',
    title: 'Network fan-out and broker count',
    keywords: [
      'broker sizing',
      'cluster size',
      'how many brokers',
      'bandwidth',
      'egress',
      'Confluent Cloud',
    ],
    takeaway: 'Every byte written leaves the brokers once per follower and once per group.',
    diagramSummary:
      '50 megabytes per second enter the leaders and 300 leave: 50 to each of two followers and 50 to each of four consumer groups.',
    body: `
      Producers write 50 MB/s to a topic with 3 replicas and 4 consumer groups. The leaders send
      100 MB/s to followers and 200 MB/s to consumers, so 300 MB/s goes out. Counting what the
      followers receive, 150 MB/s comes in. More partitions or more consumers within a group
      change neither. A group that is catching up reads more than its share.

      The broker metric \`BytesOutPerSec\` counts only clients, so add
      \`ReplicationBytesOutPerSec\`. On cloud machines, compare with the sustained bandwidth, not
      the burst figure.

      To size a cluster, count the brokers that disk, replicas and network each need, and take the
      largest. Suppose that each has 4 TB and 100 MB/s, in 3 racks. With one rack down, 250 MB/s
      still goes out. At 70% utilization that takes 4 survivors, so 6 brokers. A week at a mean of
      20 MB/s stores 36.3 TB. At 85% full that takes 11, or 12 in equal racks, so disk decides.

      Growth, under Cluster, does this for your topics, but leaves out CPU and disk throughput.
      Confluent Cloud has no brokers to size: compare the traffic with your cluster type's limits.`,
    codeLines: ['in  = writes * replicas', 'out = writes *', '  (replicas - 1 + groups)'],
    ruleOfThumb: 'Count every new consumer group as one more full copy of the traffic.',
    relatedIds: [PLATE_IDS.sizingDisk, PLATE_IDS.partitionCost, PLATE_IDS.changingReplication],
  },
  {
    key: 'batching',
    title: 'Batching and linger',
    keywords: [
      'producer throughput',
      'producer latency',
      'slow producer',
      'producer tuning',
      'message too large',
      'RecordTooLargeException',
      'RecordBatchTooLargeException',
      'large or big records',
      'message size limit',
      'message.max.bytes',
    ],
    takeaway: 'A few milliseconds of waiting turn many small batches into a few large ones.',
    diagramSummary:
      'The same 22 records form 11 batches of 2 with a linger of 5 milliseconds, and 2 batches of 11 with a linger of 50.',
    body: `
      A producer fills one batch per partition. The batch is ready to send when it reaches
      \`batch.size\` (16,384 bytes) or has waited \`linger.ms\`. That default is 5 ms since Kafka
      4.0, and was 0 before. Batches also grow by themselves while the broker is slow to answer.

      Take one producer that sends 2,000 keyed records a second, 500 bytes each, to 10 partitions.
      Each partition gets a record every 5 ms, so a batch holds about 2 and the brokers append 1,000
      batches a second. With \`linger.ms=50\` a batch holds about 11, and they append about 180. The
      price is up to 45 ms more latency. At about 32 records the batch is full, and a longer wait
      gains nothing. A thread that waits for each send pays the linger on every record: 50 ms limits
      it to 20 msgs/s.

      More partitions or more producer instances make every batch smaller, so scaling out can raise
      broker load at the same traffic. Check the producer metric \`batch-size-avg\` before and
      after.

      A record is too large if it exceeds the producer's \`max.request.size\` before compression, or
      its batch exceeds the topic's \`max.message.bytes\` after it. Both default to about 1 MiB.`,
    codeLines: ['records per batch, until full =', '  1 + partition rate * linger'],
    ruleOfThumb: 'If batches are small and sends are asynchronous, raise linger.ms first.',
    relatedIds: [PLATE_IDS.compression, PLATE_IDS.keyPartitioning, PLATE_IDS.partitionCost],
  },
  {
    key: 'compression',
    title: 'Compression',
    takeaway: 'Compress once in the producer, and save on every link and every replica.',
    diagramSummary:
      'A producer compresses a batch to a quarter of its size. It stays that small on all three replicas, and the consumer expands it again.',
    body: `
      Producers do not compress by default. Set \`compression.type\` to \`lz4\`, \`zstd\`,
      \`snappy\` or \`gzip\`, and each batch is compressed as a whole. It stays compressed on the
      leader, on the followers and on the way to every consumer.

      Suppose that 50 MB/s of JSON shrinks 4 to 1. Brokers then receive 12.5 MB/s, and 7 days on 3
      replicas take 22.68 TB instead of 90.72. Your ratio will differ. Small batches compress
      poorly, and encrypted or already compressed payloads hardly at all. The producer metric
      \`compression-rate-avg\` gives compressed size over raw size, so 4 to 1 reads as 0.25.

      Leave the topic's own \`compression.type\` at its default, \`producer\`. Naming another codec
      there makes the broker recompress every batch.

      Compression does not reduce the number of records. A consumer that is limited by its work per
      record drains no faster, and lag in messages stays the same.`,
    codeLines: ['stored rate = raw rate / ratio'],
    ruleOfThumb: 'Compress in the producer, and plan with the bytes that brokers receive.',
    relatedIds: [PLATE_IDS.batching, PLATE_IDS.sizingDisk, PLATE_IDS.networkFanOut],
  },
  {
    key: 'partitionCost',
    title: 'What too many partitions cost',
    keywords: [
      'partition limit',
      'too many open files',
      'Amazon MSK',
      'file descriptors',
      'ulimit',
      'slow broker startup',
    ],
    takeaway: 'Each partition costs files, memory and recovery time, even with no traffic.',
    diagramSummary:
      'Memory map areas per broker rise from 20,000 at 25 partitions per topic to 80,000 at 100, past a common limit of about 65,000.',
    body: `
      Give 200 topics 100 partitions and 3 replicas each, and 6 brokers hold 10,000 replicas apiece.
      Every log segment takes 2 memory map areas for its indexes. At 4 segments per replica that is
      up to 80,000, and Linux commonly limits a process to about 65,000 (\`vm.max_map_count\`). A
      broker that reaches the limit is likely to crash with "Map failed". With 25 partitions per
      topic and the same segment count it needs 20,000.

      Open files grow the same way. After an unclean shutdown the broker must check every log before
      it serves again, and each failure has more leaders to move.

      Clients pay too. A producer allocates a 16 KiB batch for each partition that it is writing to,
      so 2,048 open batches take all of its default 32 MiB \`buffer.memory\`. Thinner batches also
      compress worse.

      These costs fall on brokers and clients, so the move from ZooKeeper to KRaft did not remove
      them. Managed platforms set limits of their own: Amazon MSK recommends 1,000 replicas on a
      large or xlarge Standard broker, and 4,000 from 4xlarge up. Enter yours under Assumptions.`,
    codeLines: ['map areas per broker =', '  replicas * segments each * 2'],
    ruleOfThumb: 'Budget replicas per broker, not partitions per topic.',
    relatedIds: [PLATE_IDS.sizingPartitions, PLATE_IDS.batching, PLATE_IDS.partitionsCannotShrink],
  },
];
