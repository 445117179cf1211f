import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const OPERATIONS_PLATES: PlateSource[] = [
  {
    key: 'lagIncident',
    title: 'The first ten minutes of a lag incident',
    keywords: ['triage', 'on call', 'high lag', 'empty group', 'no active members'],
    takeaway: 'Find out whether the group is absent, stuck or slow before you change anything.',
    diagramSummary:
      'A decision tree. With no members, start the consumers. If offsets do not move, look for a stall or a storm. If lag is uneven, look for a hot key or host. Otherwise add capacity.',
    body: `
      Minutes 0 to 2: run the command below twice, 60 s apart, and paste both outputs into this app.
      Pause deploys and autoscaling. Ask what changed.

      Minutes 2 to 5: classify. "Has no active members" means that nothing is reading, unless
      offsets still move: consumers that use \`assign()\` are not members. Find out why the
      consumers exited, and start them. After a long outage, check \`auto.offset.reset\` first: if
      their offsets or records have expired, the default skips the whole backlog.

      Members with offsets that stand still mean a stall or a rebalance storm, and scaling fixes
      neither. Lag on a few partitions means a hot key, a bad host or an uneven assignment. Lag that
      grows everywhere calls for capacity, unless a shared dependency is slow.

      Minutes 5 to 7: check the deadline. A lag of 3,600,000 at 1,000 msgs/s is 1 h old. If that is
      past half of the topic's retention, check free disk and raise retention now.

      Minutes 7 to 10: make one change that you can undo, and tell people the expected drain time.
      Adding partitions cannot be undone, and skipping records needs their owner's agreement.
      Neither belongs in these ten minutes.`,
    codeLines: [
      'date -u; kafka-consumer-groups.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --describe --group billing',
    ],
    ruleOfThumb: 'Two snapshots, one diagnosis, one change.',
    relatedIds: [
      PLATE_IDS.ratesFromSnapshots,
      PLATE_IDS.stalledPartitions,
      PLATE_IDS.rebalanceStorms,
      PLATE_IDS.lagOutlivesRetention,
    ],
  },
  {
    key: 'ratesFromSnapshots',
    title: 'Rates from two snapshots',
    keywords: ['measure throughput', 'too early to tell'],
    takeaway:
      'Two readings of the same offsets give the produce rate, the consume rate and the trend.',
    diagramSummary:
      'In 60 seconds the log end offset rises by 60,000 and the committed offset by 120,000, so lag falls from 3,600,000 to 3,540,000.',
    body: `
      One snapshot has lag but no rates. Take a second one 60 s later and subtract. If the log end
      offsets rose by 60,000 in total, producers write 1,000 msgs/s. If the committed offsets rose
      by 120,000, the group reads 2,000 msgs/s, or 500 for each of 4 busy consumers. Lag fell from
      3,600,000 to 3,540,000, and 59 min remain.

      The tool prints no time, so run \`date\` before it. Commits come about every 5 s, which can
      put a 60 s reading off by 8%. A client that commits once a minute, as Connect does, can seem
      twice as fast as it is. Until the target holds at the lowest possible rate, this app says
      "Too early to tell". It needs at least 30 s, and past 60 min takes only the produce rates.

      A consumer that is caught up reads only what arrives, so its rate says nothing about its
      capacity. A rebalance, an offset reset or a dip in traffic between the snapshots spoils the
      rates, so take a third.

      Offsets do not give bytes or peaks. Take a topic's peak MB/s from the broker metric
      \`BytesInPerSec\`, summed over brokers, or import a week of it.`,
    codeLines: [
      '(for delay in 60 0; do',
      '  sleep "$delay" & date -u',
      '  kafka-consumer-groups.sh \\',
      '   --bootstrap-server "$BOOTSTRAP" \\',
      '   --describe --group billing',
      '  wait',
      'done)',
    ],
    ruleOfThumb: "Measure a consumer's capacity only while it has a backlog.",
    relatedIds: [PLATE_IDS.readingLag, PLATE_IDS.drainEquation, PLATE_IDS.validatingPlan],
  },
  {
    key: 'quotas',
    title: 'Quotas and throttling',
    keywords: [
      'rate limit',
      'backpressure',
      'slow down producers',
      'producer timeout',
      'buffer full',
      'BufferExhaustedException',
      'TimeoutException: Expiring records',
      'delivery.timeout.ms',
      'max.block.ms',
    ],
    takeaway: 'A quota slows a client by delaying it, and applies on each broker separately.',
    diagramSummary:
      'Producers write 3,000 messages per second, above the 2,000 that the group reads. A quota cuts them to 1,000, and the backlog starts to drain.',
    body: `
      A group that reads 2,000 msgs/s never catches up with producers at 3,000. Slow them to 1,000
      and a lag of 3,600,000 drains in 60 min.

      Quotas are set for a user or client id, not for a topic, in bytes per second per broker. At
      1 kB per record, 1,000 msgs/s is 1 MB/s. With leaders spread evenly over 4 brokers, set
      250,000. It takes effect without a restart. Clients with the same id share it, and a quota
      on their user overrides it.

      The broker returns no error, so the excess piles up in the producer. An excess of 2 MB/s fills
      one producer's 32 MiB buffer in 17 s. Then \`send()\` blocks. A record fails if it waits 60 s
      for space, or 2 min for delivery. A backfill can slow down safely. A checkout service may
      fail. To remove the quota, pass its name to \`--delete-config\`.

      A forgotten \`consumer_byte_rate\` also caps a recovery, however many consumers share that
      user or client id. Look for a \`fetch-throttle-time-avg\` above zero.`,
    codeLines: [
      'kafka-configs.sh --alter \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --entity-type clients \\',
      '  --entity-name backfill \\',
      '  --add-config \\',
      '  producer_byte_rate=250000',
    ],
    ruleOfThumb: 'Throttle only producers that can wait, and remove the quota afterward.',
    relatedIds: [PLATE_IDS.drainEquation, PLATE_IDS.networkFanOut, PLATE_IDS.lagOutlivesRetention],
  },
  {
    key: 'retryTopics',
    title: 'Retry and dead-letter topics',
    keywords: ['DLQ', 'DLT', 'dead letter queue', 'poison pill', 'error handling', 'backoff'],
    takeaway: 'Move a failing record aside, so that the records behind it can go on.',
    diagramSummary:
      'A failed record leaves the main topic for a retry topic with a 1 minute delay, then one with 10 minutes, then a dead-letter topic. The main topic keeps moving.',
    body: `
      Retrying in place blocks the partition. A consumer that takes 2 ms per record reads 500
      msgs/s. If 1% of records each spend 1 s on retries, the average is 12 ms and it reads 83.

      Instead, write the failed record to a retry topic, wait for the acknowledgment, and then
      commit past it. Use one topic per delay, such as 1 min and 10 min, and a dead-letter topic
      after the last. Records that can never succeed, such as those that fail to parse, go straight
      there. Keep the source partition, offset and error in headers. A plain consumer does none of
      this: your code or framework must.

      Retry consumers should wait with \`pause()\` and keep polling. Sleeping for 10 min exceeds the
      poll timeout.

      A retried record loses its place in its key's order. And when a dependency is down, every
      record fails, so pause the main consumer instead of moving the whole topic.`,
    codeLines: ['time per record = normal time +', '  failure share * retry time'],
    ruleOfThumb: 'Retry a few times, then park the record and alert its owner.',
    relatedIds: [PLATE_IDS.stalledPartitions, PLATE_IDS.pollLoop, PLATE_IDS.shareGroups],
  },
  {
    key: 'topicMigration',
    title: 'Migrating to a new topic',
    keywords: ['rename a topic', 'change the key', 'repartition'],
    takeaway: 'Switch the producers, drain the old topic, and only then read the new one.',
    diagramSummary:
      'Producers switch from the old topic to the new one. Consumers drain the old topic for 60 seconds before they follow, and the old topic is kept for rollback.',
    body: `
      A new topic is the way to get fewer partitions or a different key. It inherits nothing, so
      pass each of the old topic's settings with \`--config\`, copy the access rules, and list every
      group that reads the old one.

      To keep each key in order, stop all producers before any of them starts on the new topic. Let
      each group reach zero lag on the old topic, then move it over with
      \`auto.offset.reset=earliest\`. Offsets do not carry over, and the default would skip
      everything written since the switch.

      With a lag of 120,000 and a group that reads 2,000 msgs/s, the old topic drains in 60 s. At
      1,000 msgs/s the new one has collected 60,000 by then, which takes another 60 s.

      History stays behind. If consumers rebuild state from a compacted topic, copy it by key, and
      finish the copy while the producers are stopped. Avoid writing to both topics, since one of
      the two writes can fail alone.`,
    codeLines: [
      'kafka-topics.sh --create \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --topic orders-v2 --partitions 8 \\',
      '  --replication-factor 3',
    ],
    ruleOfThumb: 'Cut over when lag is lowest, and keep the old topic for one retention period.',
    relatedIds: [
      PLATE_IDS.partitionsCannotShrink,
      PLATE_IDS.addingPartitions,
      PLATE_IDS.validatingPlan,
    ],
  },
  {
    key: 'validatingPlan',
    title: 'Validating a plan on the cluster',
    keywords: ['load test', 'benchmark'],
    takeaway: 'Turn the estimate into a checkpoint, and measure against it after five minutes.',
    diagramSummary:
      'The plan drains 3,600,000 in 20 minutes. After 5 minutes the measured lag is 3,000,000 instead of 2,700,000, which points to 30 minutes.',
    body: `
      The plan says that 8 consumers at 500 msgs/s clear a lag of 3,600,000 in 20 min, against
      1,000 msgs/s of new traffic. So 5 min after the group is stable, lag should be down by
      900,000. Progress, in Recovery, draws each new snapshot against the saved plan.

      Suppose that it is down by 600,000. The net rate is 2,000 msgs/s, each consumer reads 375, and
      the drain will take 30 min in all. When the rate per consumer falls as you add consumers, they
      probably share a limit: a database, a quota or a broker's disk. Find it before you add more.

      Test capacity assumptions before you need them. The command below writes 3 GB as fast as it
      can, so use a scratch topic with one partition, production's replication and a quiet hour.
      Before Kafka 4.2, pass \`bootstrap.servers\` in \`--producer-props\` instead. One partition on
      an idle broker is a best case.

      Drain times leave out rebalances, retries, cold reads and broker limits. Only the cluster
      shows those.`,
    codeLines: [
      'kafka-producer-perf-test.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --topic scratch --throughput -1 \\',
      '  --num-records 3000000 \\',
      '  --record-size 1000',
    ],
    ruleOfThumb: 'Change one thing, measure, and put the measured rate back into the plan.',
    relatedIds: [PLATE_IDS.ratesFromSnapshots, PLATE_IDS.drainEquation, PLATE_IDS.sizingPartitions],
  },
];
