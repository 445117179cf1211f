import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const LAG_PLATES: PlateSource[] = [
  {
    key: 'readingLag',
    title: 'Reading lag',
    keywords: ['consumer lag', 'lag spike', 'describe a group'],
    takeaway:
      'One lag figure says little: its trend and its spread over partitions say what is wrong.',
    diagramSummary:
      'Lag is the distance from the committed offset to the log end. Over time a sawtooth is healthy, a ramp means too little capacity, and a falling peak is a recovery.',
    body: `
      \`kafka-consumer-groups.sh\` measures lag from the committed offset, and consumers commit
      every 5 s by default. A healthy group at 1,000 msgs/s therefore shows anything up to about
      5,000, in a sawtooth. Kafka Streams commits every 30 s and Connect every 60 s, so theirs is
      taller. The client metric \`records-lag-max\` measures from the consumer's current position
      instead. It reads lower, and it disappears when the consumer dies.

      Look at the rows, not only the sum. Lag that grows on every partition means too little
      capacity or a slow dependency. Growth on one consumer's partitions points to that host or to
      an uneven assignment. Growth on one partition is a hot key or a stall.

      A dash is not zero. Under \`CURRENT-OFFSET\` it means that the group has no commit there, so
      lag is unknown. Under \`CONSUMER-ID\` it means that no member holds the partition. A whole
      topic without members, in an active group, was either dropped on purpose or lost its
      listener. The output cannot tell which.

      Lag counts offsets. On compacted or transactional topics there are fewer records to process
      than it suggests.`,
    codeLines: ['LAG =', '  LOG-END-OFFSET - CURRENT-OFFSET'],
    ruleOfThumb: 'Read lag twice, a minute apart, before you act.',
    relatedIds: [PLATE_IDS.ratesFromSnapshots, PLATE_IDS.lagInTime, PLATE_IDS.stalledPartitions],
  },
  {
    key: 'lagInTime',
    title: 'Lag in time',
    keywords: ['time lag', 'delay', 'latency', 'lag alert threshold'],
    takeaway: 'Divide lag by the produce rate to learn how late the data is.',
    diagramSummary:
      'A lag of 3,600,000 is 3 minutes at 20,000 messages per second and 1 hour at 1,000. A lag of only 36,000 is 5 hours at 2 per second.',
    body: `
      A lag of 3,600,000 is 3 min of traffic at 20,000 msgs/s, and a full hour at 1,000. A lag of
      36,000 on a topic that gets 2 msgs/s is 5 hours. Sorted by messages, the worst of these three
      comes last.

      Lag in time estimates the age of the oldest unread record. That is the delay that users
      feel, and the figure to compare with retention, partition by partition. It is not the time
      to drain. A group that is an hour behind at 1,000 msgs/s catches up in 20 min if it reads
      4,000 msgs/s, and never if it reads 1,000.

      The estimate assumes a steady produce rate. If a batch job wrote the backlog in a burst, the
      records are younger than it says. If traffic has risen since, they are older. With no traffic
      there is no estimate. For the exact age, read the timestamp of the record at the committed
      offset.`,
    codeLines: ['lag in time = lag / produce rate'],
    ruleOfThumb: 'Alert on minutes behind, not on messages behind.',
    relatedIds: [PLATE_IDS.drainEquation, PLATE_IDS.lagOutlivesRetention, PLATE_IDS.readingLag],
  },
  {
    key: 'drainEquation',
    title: 'The drain equation',
    keywords: [
      'lag growing',
      'lag increasing',
      'lag not going down',
      'falling behind',
      'catch up',
      'time to drain',
      'ETA',
      'how many consumers',
      'maintenance window',
      'planned outage',
      'downtime',
    ],
    takeaway: 'Only the capacity left over after new traffic drains a backlog.',
    diagramSummary:
      'A lag of 3,600,000 drains in 20 minutes with 8 consumers and in 60 with 4. With 2 consumers it stays level.',
    body: `
      Four consumers at 500 msgs/s read 2,000 msgs/s. Producers add 1,000, so the backlog shrinks by
      1,000 a second and a lag of 3,600,000 takes 60 min. Eight consumers triple the net rate to
      3,000 and take 20 min. Two only match the producers, and the lag stays forever.

      Work backward from a deadline: the group must read the produce rate plus the lag divided by
      the time allowed. For 30 min that is 3,000 msgs/s. You can add consumers, make each one faster
      or slow the producers.

      That assumes an even load. Really each consumer drains its own partitions, on all of its
      topics, and the group finishes with the last. Six consumers supply 3,000 msgs/s, but on 8
      partitions two of them hold two each and still need 60 min. Meeting the 30 min takes 8.

      Distrust a thin margin. Reading 1,100 msgs/s against 1,000 drains this lag in 10 h, and 10%
      more traffic turns that into never. A group that keeps up at night can fall behind by day.
      With imported traffic, Recovery follows the daily curve, and Plan an outage finds the best
      hour to stop.`,
    codeLines: [
      'for each consumer:',
      '  its lag /',
      '  (its rate - its produce rate)',
      'drain = the longest of these',
    ],
    ruleOfThumb: 'To clear an outage in as long as it lasted, consume at twice the produce rate.',
    relatedIds: [PLATE_IDS.unevenAssignment, PLATE_IDS.backlogInOldPartitions, PLATE_IDS.quotas],
  },
  {
    key: 'backlogInOldPartitions',
    title: 'Backlog stays in old partitions',
    takeaway: 'New partitions start empty, so they do little for the lag that you already have.',
    diagramSummary:
      'After an increase from 8 to 16 partitions, the old eight still hold 450,000 records each. The new eight hold none, so their consumers have no backlog to read.',
    body: `
      Eight partitions hold 450,000 unread records each. With 8 consumers at 500 msgs/s and
      producers at 1,000 msgs/s, they drain in 20 min. Doubling to 16 partitions and 16 consumers
      looks like 8.6 min by the even-load formula.

      It takes 17.1 min. Kafka moves no records, so the same 8 consumers still read the whole
      backlog. Their only gain is that new traffic per partition falls from 125 to 62.5 msgs/s.

      It can also get worse. With 16 partitions and still 8 consumers, the range assignor hands out
      neighbors. Four consumers get two old partitions each, four get only empty ones, and the drain
      takes 40 min. Round robin pairs each old partition with a new one and stays at 20 min.

      More partitions do help when new traffic alone is more than one consumer per partition can
      read. They also move keys, so new records can overtake the backlog.`,
    codeLines: ['drain = partition lag /', '  (consumer rate - partition rate)'],
    ruleOfThumb: 'If the backlog can drain, drain it before you add partitions.',
    relatedIds: [PLATE_IDS.addingPartitions, PLATE_IDS.drainEquation, PLATE_IDS.assignors],
  },
  {
    key: 'stalledPartitions',
    title: 'Stalled partitions',
    keywords: [
      'poison pill',
      'stuck consumer',
      'frozen',
      'hung',
      'offset not moving',
      'not consuming',
      'consumer stopped reading',
      'deserialization error',
      'possibly stalled',
      'RecordDeserializationException',
      'SerializationException',
      'CorruptRecordException',
    ],
    takeaway: 'A committed offset that stands still needs a fix, not more consumers.',
    diagramSummary:
      'The log end offset keeps rising. The committed offset follows it, then stops at one record, and the lag between them widens.',
    body: `
      A stalled partition has a backlog, but its committed offset stands still. At 125 msgs/s its
      lag grows by 450,000 an hour, even while the group's total falls. The group never drains
      until that offset moves.

      Rule out the harmless cases. A lag of 1 is often a transaction marker. Some sinks commit
      only every few minutes, and a busy consumer finishes one partition's fetch before the next,
      so take a later snapshot.

      If no member holds the partition, find out why. Otherwise read its owner's log. The same
      exception again and again suggests a record that it cannot process. That record can lie past
      the committed offset, so take its offset from the log, and print it with the command below.
      Silence suggests a blocked call, so take a thread dump and restart that consumer. If the
      stall follows the partition to its next owner, suspect the data. If every \`read_committed\`
      group stops at the same offset, look for an open transaction.

      Save a bad record before you skip it. Fixes, in Recovery, plans the skip.`,
    codeLines: [
      'kafka-console-consumer.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --topic orders --partition 3 \\',
      '  --offset 41200 --max-messages 1',
    ],
    ruleOfThumb: "Alert on each partition's progress, because the group total hides a stall.",
    relatedIds: [PLATE_IDS.retryTopics, PLATE_IDS.resettingOffsets, PLATE_IDS.transactions],
  },
  {
    key: 'resettingOffsets',
    title: 'Resetting offsets',
    keywords: [
      'skip backlog',
      'skip a record',
      'replay',
      'reprocess',
      'rewind',
      'start from the beginning',
      'seek',
    ],
    takeaway: 'A reset removes lag by skipping records, or creates lag by replaying them.',
    diagramSummary:
      'From the committed offset, a reset can go back to the earliest record or to a time, which replays records, or forward past one record or to the latest, which skips them.',
    body: `
      Stop every consumer first: Kafka resets offsets only for an inactive group. Then save the
      present offsets. A dry run with \`--all-topics --to-current --export\` prints them as CSV,
      and \`--from-file\` restores them. Nothing changes until you replace \`--dry-run\` with
      \`--execute\`. \`rpk group seek\` has no dry run.

      Prefer exact offsets. The command below moves partition 3 past a bad record at 41,200. Take
      that offset from the consumer's error: the committed one can be a batch earlier, and the
      records between are skipped too. \`--to-latest\` also drops whatever arrived since you
      decided. \`--to-datetime\` rewinds partitions that are already past that time, and without a
      zone it means UTC. For a stalled or late group, Recovery counts what a skip loses and gives
      exact offsets.

      A replay is a backlog like any other. Going back 2 h on a topic that takes 1,000 msgs/s adds
      a lag of 7,200,000. A group that reads 2,000 msgs/s needs 2 h to clear it. Every email,
      charge or other side effect happens again unless the handler detects duplicates.

      A reset deletes no records and does not affect other groups. Flink and Spark resume from
      their own checkpoints and ignore it.`,
    codeLines: [
      'kafka-consumer-groups.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --group billing --topic orders:3 \\',
      '  --reset-offsets --dry-run \\',
      '  --to-offset 41201',
    ],
    ruleOfThumb: 'Save the current offsets and read the dry run before you execute.',
    relatedIds: [PLATE_IDS.committingOffsets, PLATE_IDS.stalledPartitions, PLATE_IDS.drainEquation],
  },
];
