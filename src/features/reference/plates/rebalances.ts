import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const REBALANCE_PLATES: PlateSource[] = [
  {
    key: 'rebalanceCost',
    title: 'What a rebalance costs',
    keywords: ['stop the world', 'slow rebalance'],
    takeaway: 'The pause is short, but the lag that it leaves can last many times longer.',
    diagramSummary:
      'Lag climbs to 90,000 during a 30 second pause. It drains in 90 seconds with 1,000 messages per second to spare, and in 450 seconds with 200.',
    body: `
      A group rebalances when a member joins, leaves or times out, and when its topics gain
      partitions. With the default classic settings every member stops reading until the new
      assignment is out. Producers do not stop.

      A 30 s pause at 3,000 msgs/s leaves a lag of 90,000. A group that can read 4,000 msgs/s clears
      it in another 90 s. One that can read 3,200 needs 7.5 min.

      The slowest member sets the length of the pause. Each must finish its batch and call
      \`poll()\` to rejoin, and the coordinator waits up to \`max.poll.interval.ms\` (5 min) for
      that. Consumers that rebuild caches or local state add their warm-up time, and uncommitted
      work is done twice. The consumer metric \`rebalance-latency-avg\` shows what yours take.

      This app's drain times leave rebalances out. Adding 4 consumers one by one can cost 4 pauses,
      so start them together.`,
    codeLines: ['catch-up = pause * produce /', '  (consume - produce)'],
    ruleOfThumb: 'Scale once, straight to the final count.',
    relatedIds: [
      PLATE_IDS.eagerAndCooperative,
      PLATE_IDS.staticMembership,
      PLATE_IDS.drainEquation,
    ],
  },
  {
    key: 'eagerAndCooperative',
    title: 'Eager and cooperative rebalances',
    keywords: ['incremental rebalance', 'cooperative sticky'],
    takeaway:
      'An eager rebalance stops every partition, and a cooperative one only those that move.',
    diagramSummary:
      'A third consumer joins a group on six partitions. In an eager rebalance all six pause. In a cooperative one only the two that move pause.',
    body: `
      Two consumers hold 3 partitions each, and a third joins. In an eager rebalance both give up
      everything and wait for the new assignment. If that takes 10 s and each partition receives 500
      msgs/s, lag rises by 30,000.

      A cooperative rebalance takes two rounds. The first revokes only the 2 partitions that will
      move, and the second gives them to the new member. The other 4 keep flowing, so the same pause
      costs 10,000.

      The Java consumer is eager by default. Its \`partition.assignment.strategy\` lists
      \`RangeAssignor\` first and \`CooperativeStickyAssignor\` second, and the first wins. From
      that default, one rolling restart that removes Range makes the group cooperative. From any
      other eager setting it takes two: add the cooperative assignor, then remove the old one.
      librdkafka cannot list both kinds, so stop all of its consumers to switch.

      Check your rebalance listener first. After the switch, \`onPartitionsAssigned\` receives only
      the partitions that were added, not the whole assignment.`,
    ruleOfThumb: 'Switch to cooperative on a quiet day, not during an incident.',
    relatedIds: [PLATE_IDS.rebalanceCost, PLATE_IDS.kip848Protocol, PLATE_IDS.assignors],
  },
  {
    key: 'kip848Protocol',
    title: 'The KIP-848 protocol',
    takeaway:
      'The broker moves partitions through heartbeats, and the group never stops as a whole.',
    diagramSummary:
      'Consumer 3 joins. The coordinator asks consumer 2 to revoke one partition, then assigns it to consumer 3. Consumer 1 keeps reading throughout.',
    body: `
      The new rebalance protocol has been generally available since Kafka 4.0. Brokers have it
      enabled, but the Java consumer still defaults to \`group.protocol=classic\`, so each
      application has to opt in.

      The coordinator computes a target assignment and steers each member toward it in heartbeat
      responses. It tells the old owner to release a partition, waits for the confirmation, and
      gives it to the new owner. Each of the two hears at its next heartbeat, so a move takes up to
      two heartbeat intervals, about 10 s, plus the time that the old owner needs to finish its
      batch. Other partitions keep flowing, and a slow member delays only its own.

      Three client settings become configuration errors: \`session.timeout.ms\`,
      \`heartbeat.interval.ms\` and \`partition.assignment.strategy\`. The broker decides instead,
      with a 45 s session, a 5 s heartbeat and the \`uniform\` assignor by default.
      \`max.poll.interval.ms\` stays with the client.

      A rolling restart converts a live group that uses a built-in assignor. A group that needs its
      own assignor in the client must stay classic. One that relies on Range for joins needs
      \`group.remote.assignor=range\`.`,
    codeLines: ['group.protocol=consumer'],
    ruleOfThumb: 'Remove the three classic settings in the same change that sets group.protocol.',
    relatedIds: [
      PLATE_IDS.eagerAndCooperative,
      PLATE_IDS.sessionAndPollTimeouts,
      PLATE_IDS.assignors,
    ],
  },
  {
    key: 'staticMembership',
    title: 'Static membership',
    keywords: ['rolling restart of consumers', 'rebalance on deploy', 'FencedInstanceIdException'],
    takeaway: 'A member with a fixed id can restart without a rebalance.',
    diagramSummary:
      "A dynamic member's restart pauses the other consumers twice. A static member returns within the session timeout, and the others never pause.",
    body: `
      An ordinary consumer causes two rebalances when it restarts: one as it leaves and one as it
      returns. A rolling deploy of 8 consumers can cause 16.

      Give each a \`group.instance.id\` and the coordinator holds its partitions while it is away.
      If it returns within the session timeout (45 s), it gets them back and nobody else pauses. A
      20 s restart on a partition that receives 125 msgs/s leaves a lag of only 2,500.

      The price is slower failover. Nobody reads those partitions until the member returns or its
      session expires, and that includes scaling down. Classic consumers can raise
      \`session.timeout.ms\` as far as the broker allows, 30 min by default.

      The id must be unique in the group and survive restarts. A StatefulSet's pod name works, and a
      Deployment's random one does not. When two live consumers share an id, one of them stops with
      a fatal error.`,
    codeLines: ['group.instance.id=billing-3'],
    ruleOfThumb: 'Keep the session timeout at least twice your usual restart time.',
    relatedIds: [
      PLATE_IDS.sessionAndPollTimeouts,
      PLATE_IDS.rebalanceCost,
      PLATE_IDS.rebalanceStorms,
    ],
  },
  {
    key: 'sessionAndPollTimeouts',
    title: 'Session and poll timeouts',
    keywords: [
      'heartbeat expired',
      'heartbeat.interval.ms',
      'consumer kicked out of the group',
      'max.poll.interval.ms',
      'session.timeout.ms',
      'UnknownMemberIdException',
      'IllegalGenerationException',
      'InvalidSessionTimeoutException',
      'group.max.session.timeout.ms',
    ],
    takeaway: 'A dead consumer is noticed in 45 seconds, and a stuck one only after 5 minutes.',
    diagramSummary:
      'After a crash, heartbeats stop and partitions move at 45 seconds. When processing hangs, heartbeats continue and partitions move at 300 seconds.',
    body: `
      Two separate timers can remove a consumer and start a rebalance. A background thread sends a
      heartbeat every 3 s. If none arrives for \`session.timeout.ms\` (45 s, or 10 s before Kafka
      3.0), the coordinator drops the member. That catches crashes, network loss and very long
      garbage collection pauses.

      A handler that hangs keeps sending heartbeats. It is caught by \`max.poll.interval.ms\` (5
      min), and the consumer logs "consumer poll timeout has expired". Raising the session timeout
      does nothing for this case. Lower \`max.poll.records\`, or put a timeout on the slow call.

      Until a timer fires, the member's partitions go unread. At 125 msgs/s a partition gains 5,625
      of lag after a crash, and 37,500 after a hang. A static member that hangs keeps its partitions
      until its session has expired as well.

      The defaults below are for the classic protocol. Under KIP-848 the broker sets the first two.`,
    codeLines: [
      'heartbeat.interval.ms=3000',
      'session.timeout.ms=45000',
      'max.poll.interval.ms=300000',
    ],
    ruleOfThumb: 'Find out which timeout fired before you raise either.',
    relatedIds: [PLATE_IDS.pollLoop, PLATE_IDS.rebalanceStorms, PLATE_IDS.staticMembership],
  },
  {
    key: 'rebalanceStorms',
    title: 'Rebalance storms',
    keywords: [
      'keeps rebalancing',
      'group is rebalancing',
      'rebalance loop',
      'PreparingRebalance',
      'CommitFailedException',
      'not part of an active group',
      'RebalanceInProgressException',
      'crash loop',
      'OOM',
    ],
    takeaway: 'When a batch outlasts the poll timeout, the group repeats the same work forever.',
    diagramSummary:
      'Three consumers take the same batch in turn. Each is evicted after 300 seconds, before it can commit, so lag keeps rising.',
    body: `
      A database slows down and each record takes 700 ms. A batch of 500 now needs 350 s, but the
      consumer is evicted at 300 s and its commit fails. The next owner starts from the old offset,
      takes the same records and is evicted too. Everyone is busy, and nothing is committed.

      The signs are a group that keeps rebalancing, consumer ids that change between snapshots,
      "consumer poll timeout has expired" and failed commits in the logs, and duplicates downstream.

      Break the loop in this order. Freeze deploys and the autoscaler, because every new member
      starts another rebalance. Lower \`max.poll.records\` to 100, which makes that batch 70 s.
      Restart the consumers together, and wait for the state \`Stable\` and for committed offsets
      that move. Only then add capacity.

      If batches are fast, look for one member that keeps restarting. A single pod that runs out of
      memory or fails its liveness probe can keep the whole group rebalancing.`,
    codeLines: [
      'kafka-consumer-groups.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --describe --group billing --state',
    ],
    ruleOfThumb: 'In a storm, shrink the batch before you add consumers.',
    relatedIds: [PLATE_IDS.pollLoop, PLATE_IDS.sessionAndPollTimeouts, PLATE_IDS.staticMembership],
  },
];
