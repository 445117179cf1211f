import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const CONSUMER_GROUP_PLATES: PlateSource[] = [
  {
    key: 'unevenAssignment',
    title: 'Uneven assignment',
    keywords: ['skew', 'added consumers, same lag', 'consumer imbalance', 'unbalanced consumers'],
    takeaway: 'A group is only as fast as its busiest consumer.',
    diagramSummary:
      'Eight partitions with equal lag go to five consumers. Three hold two partitions and catch up after 60 minutes. Two hold one and catch up after 20.',
    body: `
      A partition goes to one consumer in the group. With 8 partitions and 5 consumers, three of
      them hold two partitions, exactly as they would in a group of 4. A consumer that finishes
      early does not help the others.

      Take a lag of 3,600,000, producers at 1,000 msgs/s and consumers that read 500 each. A
      consumer with two partitions starts 900,000 behind and receives 250 msgs/s, so it needs 60
      min. One with a single partition needs 20 min. The even-load formula promises 40 min, but the
      group takes 60 with 4, 5, 6 or 7 consumers. Only the eighth brings it down to 20.

      An uneven assignment can even stop a group from draining. At 3,000 msgs/s, 7 consumers have
      500 msgs/s to spare in total. Yet the one with two partitions receives 750, reads 500 and
      never catches up. Recovery therefore judges a group by its slowest consumer.`,
    codeLines: ['busiest =', '  ceil(partitions / consumers)'],
    ruleOfThumb: 'Pick a consumer count that divides the partition count.',
    relatedIds: [PLATE_IDS.idleConsumers, PLATE_IDS.rebalanceCost, PLATE_IDS.drainEquation],
  },
  {
    key: 'idleConsumers',
    title: 'Idle consumers',
    keywords: [
      'scale consumers',
      'autoscaling',
      'KEDA',
      'HPA',
      'more consumers than partitions',
      'concurrency',
    ],
    takeaway: 'Consumers beyond the partition count get nothing to read.',
    diagramSummary:
      'Eight partitions go to eight of twelve consumers. The other four have no partition and read nothing.',
    body: `
      With 8 partitions, 12 consumers at 500 msgs/s read 4,000 msgs/s, not 6,000. Four of them join
      the group, send heartbeats and hold no partition. A lag of 3,600,000 with producers at 1,000
      msgs/s takes 20 min to drain with either 8 or 12.

      Idle members are not free. Under the classic protocol each one that joins or leaves starts a
      rebalance, so an autoscaler that reacts to lag can slow the recovery. As standbys they save
      only the start-up time: the group still has to notice a failure and rebalance.

      Count consumers, not instances. Three pods with 4 listener threads each are 12 consumers.
      The command below lists them, and the idle ones show 0 partitions. On several topics, the
      default range assignor keeps only as many busy as the largest topic has partitions. Round
      robin and sticky can use more.

      Once every partition has its own consumer, two things still help much: make each consumer
      faster, or slow the producers. New partitions take only new records.`,
    codeLines: [
      'kafka-consumer-groups.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --describe --group billing \\',
      '  --members',
    ],
    ruleOfThumb: 'Cap the autoscaler at one consumer per partition.',
    relatedIds: [
      PLATE_IDS.unevenAssignment,
      PLATE_IDS.backlogInOldPartitions,
      PLATE_IDS.shareGroups,
    ],
  },
  {
    key: 'assignors',
    title: 'Assignors compared',
    keywords: [
      'assignment strategy',
      'range',
      'round robin',
      'sticky',
      'several or multiple topics',
      'InconsistentGroupProtocolException',
    ],
    takeaway:
      'The default assignor balances each topic alone, so the first consumers get every remainder.',
    diagramSummary:
      'Two topics of four partitions on three consumers. Range gives them 4, 2 and 2. Round robin gives 3, 3 and 2. When the third leaves, a sticky assignor moves only its 2.',
    body: `
      Give 3 consumers two topics of 4 partitions each. Range, the classic default, splits each
      topic separately and hands the extra partition to the first consumer both times: 4, 2 and 2.
      In return, equal partition numbers stay together, which joins need.

      Round robin deals all 8 in turn: 3, 3 and 2. It starts over at every rebalance, so when the
      third consumer leaves, 4 partitions change owner. The sticky assignors are just as even and
      move only the 2 that must move. \`CooperativeStickyAssignor\` also lets the rest keep running.
      Choose with \`partition.assignment.strategy\`. In a rolling change, old and new members must
      list one assignor in common, or the new ones cannot join. Under KIP-848 the broker assigns,
      and its default, \`uniform\`, is sticky too.

      All of them count partitions. None looks at traffic or lag.

      A consumer on several topics divides its time among them. Recovery therefore estimates the
      whole group, and gives a range where a sticky assignment is not determined.`,
    ruleOfThumb: 'Use a sticky assignor unless you join topics by partition number.',
    relatedIds: [
      PLATE_IDS.unevenAssignment,
      PLATE_IDS.eagerAndCooperative,
      PLATE_IDS.kip848Protocol,
    ],
  },
  {
    key: 'pollLoop',
    title: 'The poll loop',
    keywords: [
      'slow consumer',
      'slow processing',
      'consumer throughput',
      'consumer tuning',
      'max.poll.records',
      'fetch size',
      'fetch.max.bytes',
      'max.partition.fetch.bytes',
    ],
    takeaway: 'The time spent on each record sets both throughput and the risk of eviction.',
    diagramSummary:
      'A consumer cycles through poll, process and commit. A batch of 500 takes 1 second at 2 milliseconds a record, and 350 seconds at 700, past the limit of 300.',
    body: `
      A consumer calls \`poll()\`, gets up to \`max.poll.records\` (500), processes them and calls
      it again. At 2 ms per record a full batch takes 1 s, and the consumer reads 500 msgs/s. That
      work, not fetching, is usually the limit. One database write per batch instead of one per
      record often gains more than any Kafka setting.

      The next call must come within \`max.poll.interval.ms\` (5 min), or the consumer leaves the
      group. With full batches that allows 600 ms per record. If a slow dependency takes it to 700
      ms, the batch needs 350 s and the partitions go to another member.

      This hides until there is a backlog. A consumer that is caught up gets a few records per poll,
      and one that is behind gets all 500.

      Lowering \`max.poll.records\` is cheap. It does not change how much is fetched from the
      broker, only how much each call hands over.

      One consumer that is much slower than its peers holds up the whole group. Suspect its host,
      and replace it before you add more.`,
    codeLines: ['time allowed per record =', '  max.poll.interval.ms', '  / max.poll.records'],
    ruleOfThumb: 'Your slowest batch should fit in half of max.poll.interval.ms.',
    relatedIds: [
      PLATE_IDS.sessionAndPollTimeouts,
      PLATE_IDS.rebalanceStorms,
      PLATE_IDS.committingOffsets,
    ],
  },
  {
    key: 'committingOffsets',
    title: 'Committing offsets',
    keywords: [
      'duplicate records',
      'records processed twice',
      'processed multiple times',
      'at least once',
      'auto-commit',
      'expired offsets',
      'data loss',
      'auto.commit.interval.ms',
      'commitSync',
      'commitAsync',
    ],
    takeaway: 'After a crash, everything since the last commit is processed again.',
    diagramSummary:
      'A consumer commits offset 3, processes up to offset 7 and crashes. Its successor starts at 3 and processes offsets 3 to 7 a second time.',
    body: `
      A committed offset tells the partition's next owner which record to read first. By default the
      Java consumer commits by itself every 5 s, so at 500 msgs/s a crash repeats up to about 2,500
      records.

      Its auto-commit is safe only if you finish each batch before the next \`poll()\`. Hand
      records to another thread and their offsets can be committed before the work is done. A
      crash then skips them, and lag shows nothing. In that design set
      \`enable.auto.commit=false\` and never commit past a partition's oldest unfinished record.
      librdkafka can auto-commit a record as soon as it hands it over. There, set
      \`enable.auto.offset.store=false\` and store each offset after processing.

      Commits expire. Once a group has been empty for \`offsets.retention.minutes\` (7 days), its
      offsets are deleted, however long the topic keeps its data. The group then starts from
      \`auto.offset.reset\`, which defaults to \`latest\` and skips the whole backlog. Before you
      stop a group for days, save its offsets.`,
    codeLines: ['repeated records, at most about =', '  consume rate * commit interval'],
    ruleOfThumb: 'Commit after processing, and make processing safe to repeat.',
    relatedIds: [PLATE_IDS.pollLoop, PLATE_IDS.resettingOffsets, PLATE_IDS.transactions],
  },
  {
    key: 'shareGroups',
    title: 'Share groups',
    keywords: ['queues', 'KIP-932'],
    takeaway:
      'A share group lets many consumers work on one partition, and gives up order to do it.',
    diagramSummary:
      'Three consumers each lock two records of the same partition. Earlier records are acknowledged, and later ones are still available.',
    body: `
      Share groups are production-ready since Kafka 4.2. Run at least 4.2.1, which fixes a deadlock.
      The broker hands out records instead of whole partitions, so 24 consumers can all work on 8
      partitions. At 50 msgs/s each they read 1,200 msgs/s, where a consumer group would stop at
      400.

      A delivered record is locked to its consumer for 30 s. The consumer accepts it, releases it
      for another try or rejects it. If the lock expires, the record is delivered again, and after 5
      deliveries the group gives up on it. By default a partition allows 2,000 locked records and a
      group 200 members. A new group starts at the latest offset.

      Records with the same key can be processed at the same time or out of order. The application
      also needs another client class, \`KafkaShareConsumer\`.

      This app's estimates assume one consumer per partition, so they do not apply to share
      groups.`,
    codeLines: [
      'kafka-share-groups.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --describe --group thumbnails',
    ],
    ruleOfThumb: 'Use share groups for independent jobs, and consumer groups for ordered events.',
    relatedIds: [PLATE_IDS.idleConsumers, PLATE_IDS.retryTopics, PLATE_IDS.hotKeys],
  },
];
