import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const PARTITION_PLATES: PlateSource[] = [
  {
    key: 'topicAnatomy',
    title: 'Anatomy of a topic',
    keywords: ['basics', 'auto-create topics', 'auto.create.topics.enable'],
    takeaway: 'A topic is a set of separate logs, and order holds only inside each one.',
    diagramSummary:
      'A producer appends to three partitions of different lengths. Each numbers its own records from offset 0.',
    body: `
      A topic with 3 partitions is 3 append-only logs that share a name and settings. Each has its
      own offsets and its own leader. A record goes to exactly one of them, so two records in
      different partitions have no order between them.

      The partition count sets two limits. Writes spread over at most that many leaders, and a
      consumer group can keep at most that many consumers busy. The replication factor multiplies
      the cost: 3 partitions with 3 replicas are 9 logs on disk, and every byte is stored 3 times.

      Reading removes nothing. Each group keeps its own offsets, and records stay until retention or
      compaction deletes them, read or not.

      Check topics that nobody created on purpose. \`num.partitions\` and
      \`default.replication.factor\` both default to 1, so with default settings an auto-created
      topic has one log, one copy and work for one consumer.`,
    codeLines: [
      'kafka-topics.sh --describe \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --topic orders',
    ],
    ruleOfThumb: 'Records that must stay in order need the same key.',
    relatedIds: [PLATE_IDS.offsetsAndLog, PLATE_IDS.keyPartitioning, PLATE_IDS.sizingPartitions],
  },
  {
    key: 'offsetsAndLog',
    title: 'Offsets and the log',
    keywords: ['high watermark', 'LEO', 'HWM'],
    takeaway: 'An offset is a position in one partition, and four of them describe its state.',
    diagramSummary:
      'One partition with its log start at offset 2, the committed offset at 5, the high watermark at 9 and the log end at 11. Offsets 5 to 8 are the lag.',
    body: `
      The leader gives each appended record the next offset, and compaction and retention never
      renumber it. Offset 5 in one partition has nothing to do with offset 5 in another.

      In the diagram the log start offset is 2: retention has deleted 0 and 1. The group's committed
      offset is 5. That is the next record to read, not the last one processed. The high watermark
      is 9: everything below it is on all in-sync replicas, and consumers can read no further. The
      leader's log end offset is 11, where the next record will go.

      The group can still read offsets 5 to 8, so its lag is 4. What the consumer group tool prints
      as \`LOG-END-OFFSET\` is the end that consumers see, the high watermark.

      Offsets can have gaps. Transaction markers take one each and compaction leaves holes, so a
      difference of two offsets is an upper bound on the records between them.`,
    codeLines: [
      'kafka-get-offsets.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --topic orders --time earliest',
    ],
    ruleOfThumb: 'Compare offsets only within one partition.',
    relatedIds: [PLATE_IDS.readingLag, PLATE_IDS.committingOffsets, PLATE_IDS.leadersAndFollowers],
  },
  {
    key: 'keyPartitioning',
    title: 'How keys pick a partition',
    keywords: ['ordering', 'out of order', 'hash', 'partitioner', 'null key', 'partitioner.class'],
    takeaway:
      'The producer hashes the key, so equal keys share a partition while the count stays the same.',
    diagramSummary:
      'Four order keys are hashed onto six partitions. order-42 goes to partition 0, order-17 and order-91 both go to 3, and order-58 goes to 5.',
    body: `
      Brokers have no say in where a record goes. The Java producer hashes the serialized key with
      murmur2 and takes the remainder by the partition count. The string \`order-17\` hashes to
      1,568,318,961, which leaves 3 when divided by 6. Every record for that order goes to partition
      3, in order.

      Records without a key are not sent round robin. The producer stays on one partition for about
      \`batch.size\` bytes (16,384) and then picks another, so a short sample looks uneven.

      Two things split a key across partitions without any error. One is different bytes: the number
      17 and the string "17" hash differently. The other is a different client: librdkafka, which
      many Python, Go and .NET services use, hashes with CRC32 by default. Set
      \`partitioner=murmur2_random\` there to match Java, and do it before the topic holds data,
      because the switch itself moves keys.`,
    codeLines: ['partition =', '  toPositive(murmur2(key))', '  % partitions'],
    ruleOfThumb: 'Use one partitioner and one key serializer for every producer of a topic.',
    relatedIds: [PLATE_IDS.hotKeys, PLATE_IDS.addingPartitions, PLATE_IDS.batching],
  },
  {
    key: 'hotKeys',
    title: 'Hot keys',
    keywords: ['skew', 'hot partition', 'hotspot', 'uneven traffic', 'lag on one partition'],
    takeaway: 'One key lives on one partition, so no amount of scaling splits it.',
    diagramSummary:
      'Eight partitions receive 175 messages per second each. A hot key adds 600 to one of them, which takes it past the 500 that one consumer can read.',
    body: `
      A topic takes 2,000 msgs/s on 8 partitions, and 8 consumers read 500 msgs/s each. That looks
      half idle. But one tenant's key carries 30% of the traffic. Its partition gets those 600
      msgs/s plus an even 175 of the rest, 775 in all. Lag there grows by 275 msgs/s, or 990,000 an
      hour, while the other seven stay at zero.

      Doubling to 16 partitions brings the hot one down only to about 688 msgs/s. It still never
      drains.

      To confirm a hot key, take two snapshots. One partition's log end offset moves much faster
      than the others, and its committed offset moves too. If the committed offset stands still, the
      partition is stalled instead.

      For tonight, throttle that producer or make that consumer faster. The lasting fix is a finer
      key, such as the order instead of the tenant. A random suffix also spreads the load, but gives
      up the key's order.`,
    codeLines: ['hot partition rate =', '  hot key + other keys / partitions'],
    ruleOfThumb: 'No single key should need more than half of one consumer.',
    relatedIds: [
      PLATE_IDS.keyPartitioning,
      PLATE_IDS.unevenAssignment,
      PLATE_IDS.stalledPartitions,
    ],
  },
  {
    key: 'addingPartitions',
    title: 'Adding partitions moves keys',
    keywords: [
      'ordering',
      'out of order',
      'increase partitions',
      'more partitions',
      'repartition',
      'Kafka Streams',
    ],
    takeaway: 'A new partition count sends at least half of the keys somewhere else.',
    diagramSummary:
      'Lines show where keys go when 6 partitions become 8. A quarter keep their partition number and three quarters move.',
    body: `
      Going from 6 to 8 partitions moves 75% of the keys. Going to 7 moves 86%. Doubling to 12 moves
      50%, the least that any increase can.

      Existing records stay where they are. The key \`order-17\` has its history in partition 3 of
      6, and its next record lands in partition 1 of 8. If partition 3 has a backlog, another
      consumer can process the new record before the old ones. Where order matters, pause the
      producers, let lag reach zero, and then add partitions. Topics that are joined by key need
      equal counts. On a compacted topic, the old value of a moved key stays behind, so migrate to
      a new topic instead.

      Clients can take \`metadata.max.age.ms\` (5 min) to notice new partitions. A consumer with
      \`auto.offset.reset=latest\`, the default, skips whatever was written there before it noticed.
      Restart it first with \`earliest\` or, since Kafka 4.0, \`by_duration:PT6M\`.

      The change cannot be undone. A stateful Kafka Streams application stops when its input gains
      partitions. Never add any to internal topics such as \`__consumer_offsets\`. Kafka's script
      takes the new total, but \`rpk topic add-partitions\` takes the number to add.`,
    codeLines: ['keys moved = 1 - gcd(old, new) / new'],
    ruleOfThumb: 'If you must add partitions, double the count while lag is zero.',
    relatedIds: [
      PLATE_IDS.keyPartitioning,
      PLATE_IDS.backlogInOldPartitions,
      PLATE_IDS.partitionsCannotShrink,
    ],
  },
  {
    key: 'partitionsCannotShrink',
    title: 'Why partitions cannot shrink',
    keywords: [
      'reduce partitions',
      'lower the partition count',
      'decrease partitions',
      'remove partitions',
      'delete a partition',
      'InvalidPartitionsException',
    ],
    takeaway: 'Kafka cannot merge two logs, so fewer partitions means a new topic.',
    diagramSummary:
      "Partition 1 cannot be merged into partition 0, because offsets 0 to 4 exist in both and a group's committed offset points into each.",
    body: `
      Ask \`kafka-topics.sh --alter\` to take a topic from 12 partitions to 8 and it fails with "8
      would not be an increase". Asking for the current count is an error too. No flag overrides
      either.

      The records in the last 4 partitions would need somewhere to go. Every partition numbers its
      records from 0, so their offsets are already taken in the other 8. Appending them under new
      offsets would put old records after newer ones and make each group's committed offsets
      meaningless. Dropping them would lose data.

      You have two choices. Keep the count: one consumer can read many partitions, so you can still
      scale the group down, and a few spare partitions cost little. Or create a smaller topic and
      migrate to it.

      Deleting and recreating the topic under the same name destroys its records and committed
      offsets. This app flags a proposed decrease and leaves it out of the runbook.`,
    ruleOfThumb: 'Treat every partition increase as permanent.',
    relatedIds: [PLATE_IDS.topicMigration, PLATE_IDS.addingPartitions, PLATE_IDS.partitionCost],
  },
];
