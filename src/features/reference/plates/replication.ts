import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const REPLICATION_PLATES: PlateSource[] = [
  {
    key: 'leadersAndFollowers',
    title: 'Leaders and followers',
    keywords: [
      'balance leaders',
      'rebalance leadership',
      'leader imbalance',
      'leader skew',
      'preferred leader election',
      'NotLeaderOrFollowerException',
      'NotLeaderForPartitionException',
      'leader.imbalance.check.interval.seconds',
    ],
    takeaway:
      'One replica takes the writes, and the slowest in-sync copy decides what is readable.',
    diagramSummary:
      'A leader holds 8 records and its followers hold 7 and 5. The high watermark is at 5, so only offsets 0 to 4 are readable.',
    body: `
      Each partition has one leader. Producers write to it, and by default consumers read from it.
      Followers fetch from the leader much as a consumer does, and each fetch tells the leader how
      far that follower has come.

      In the diagram the leader's log ends at 8, and its followers are at 7 and 5. All three are in
      sync, so the high watermark is the lowest of them, 5. Offsets 5 to 7 exist but no consumer can
      read them yet. One slow follower therefore delays every reader of the partition.

      The first broker in a partition's replica list is its preferred leader. A restarted broker
      comes back as a follower for everything, which leaves the others with its share of the
      clients. With \`auto.leader.rebalance.enable\`, on by default, the controller checks every 5
      minutes and hands leadership back once the broker is in sync. The command below does it at
      once. If one broker is first in too many lists, reorder the replicas before the election,
      which copies no data.`,
    codeLines: [
      'kafka-leader-election.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --election-type preferred \\',
      '  --all-topic-partitions',
    ],
    ruleOfThumb: 'More replicas add durability, not write throughput.',
    relatedIds: [PLATE_IDS.inSyncReplicas, PLATE_IDS.acksAndMinIsr, PLATE_IDS.brokerLoss],
  },
  {
    key: 'inSyncReplicas',
    title: 'In-sync replicas',
    keywords: [
      'ISR shrink',
      'ISR flapping',
      'URP',
      'replica lag',
      'out of sync',
      'rolling restart of brokers',
    ],
    takeaway: 'A follower is in sync if it has caught up with the leader in the last 30 seconds.',
    diagramSummary:
      'A follower stops fetching. Writes wait for 30 to 45 seconds, until the in-sync set shrinks from 3 to 2. It returns to 3 when the follower catches up.',
    body: `
      The in-sync replica set (ISR) is the leader plus every follower that keeps up. The test is
      time, not a number of records: a follower that has not reached the leader's log end for
      \`replica.lag.time.max.ms\` (30 s) is removed. It rejoins when it has caught up.

      Until it is removed, writes with \`acks=all\` wait for it. A follower with a stuck disk shows
      up as 30 to 45 s of stalled writes, followed by a sudden recovery when the ISR shrinks from 3
      to 2.

      Read the output of the command below by broker. \`Replicas: 1,2,3\` with \`Isr: 1,2\` says
      that broker 3 is behind. If the same id is missing everywhere, look at that broker. If
      different ids come and go, look for a saturated network or an overloaded leader.

      An under-replicated partition can survive fewer failures. One that is below
      \`min.insync.replicas\` already refuses \`acks=all\` writes: list those with
      \`--under-min-isr-partitions\`.`,
    codeLines: [
      'kafka-topics.sh --describe \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --under-replicated-partitions',
    ],
    ruleOfThumb: 'Restart a healthy broker only when no partition is under-replicated.',
    relatedIds: [PLATE_IDS.acksAndMinIsr, PLATE_IDS.leadersAndFollowers, PLATE_IDS.brokerLoss],
  },
  {
    key: 'acksAndMinIsr',
    title: 'acks and min.insync.replicas',
    keywords: [
      'data loss',
      'lost records',
      'durability',
      'min ISR',
      'not enough replicas',
      'NotEnoughReplicasException',
      'NotEnoughReplicasAfterAppendException',
    ],
    takeaway: 'Three replicas, a minimum of two and acks=all survive one failure without loss.',
    diagramSummary:
      'A sequence of one write. With acks=1 the leader answers right after its own append. With acks=all it answers after both followers have the record.',
    body: `
      \`acks\` says when the producer gets its answer. With 0 it does not wait. With 1 the leader
      answers alone, and the record is lost if that broker fails before a follower copies it. With
      \`all\`, the default since Kafka 3.0, the leader waits for every replica that is in sync now.
      By default none of these waits for a flush to disk.

      "Every replica in sync" can be the leader alone. \`min.insync.replicas\` sets the floor, and
      its default is only 1. Below the floor, \`acks=all\` writes fail with \`NotEnoughReplicas\`,
      and records written with other settings stay invisible to consumers.

      With 3 replicas and a minimum of 2, one broker can fail and writes continue. With 2 and 2,
      every restart stops writes. With 2 and 1, a restart leaves new records on a single disk.

      The minimum is capped at the replica count, so a topic with 1 replica accepts writes even
      with a minimum of 2. Redpanda ignores the setting: a partition there needs a majority of its
      replicas.`,
    codeLines: ['failures that writes survive =', '  replicas - min.insync.replicas'],
    ruleOfThumb: 'Set min.insync.replicas to 2, but only once the topic has 3 replicas.',
    relatedIds: [PLATE_IDS.inSyncReplicas, PLATE_IDS.brokerLoss, PLATE_IDS.changingReplication],
  },
  {
    key: 'rackAwareness',
    title: 'Rack awareness',
    keywords: ['availability zone', 'zone failure', 'cross-zone traffic cost', 'follower fetching'],
    takeaway: 'Three replicas survive a zone outage only if they sit in different zones.',
    diagramSummary:
      'Three racks, of which rack C is down. A partition with one replica per rack keeps 2 and stays writable. One with two replicas in rack C keeps only 1.',
    body: `
      Set \`broker.rack\` on every broker, usually to its availability zone. Kafka then spreads each
      new partition over as many racks as it can. With 3 racks and 3 replicas, losing a rack leaves
      2 copies, and writes continue at \`min.insync.replicas=2\`.

      Two racks are not enough. One of them must hold 2 of the 3 replicas, and when it fails those
      partitions refuse \`acks=all\` writes. Unequal racks hurt too: with 3, 3 and 1 brokers, the
      lone broker gets a replica of every partition, three times as many as each of the others.

      The setting moves nothing that already exists. Older topics need a reassignment, and a
      reassignment file that you write yourself is not checked against racks. Move partitions,
      under Cluster, repairs the spread.

      Consumers can read from a replica in their own zone, which cuts traffic between zones. Set
      \`client.rack\` on them, and set the brokers' \`replica.selector.class\` to the full name of
      \`RackAwareReplicaSelector\`, including its package \`org.apache.kafka.common.replica\`.`,
    codeLines: ['racks per partition =', '  min(racks, replicas)'],
    ruleOfThumb: 'Use three racks with the same number of brokers in each.',
    relatedIds: [PLATE_IDS.acksAndMinIsr, PLATE_IDS.brokerLoss, PLATE_IDS.networkFanOut],
  },
  {
    key: 'brokerLoss',
    title: 'Losing a broker',
    keywords: [
      'data loss',
      'broker down',
      'replace a dead broker',
      'drain a broker',
      'broker failure',
      'broker outage',
      'remove a broker',
      'decommission',
      'leader not available',
      'unclean leader election',
      'offline partitions',
      'unclean.leader.election.enable',
      'controlled.shutdown.enable',
    ],
    takeaway: 'Leadership moves in seconds, but Kafka never rebuilds the lost replicas elsewhere.',
    diagramSummary:
      'Three brokers each carry 60% client load. When one fails, its leaders move to the other two, which rise to 90%.',
    body: `
      A broker that shuts down cleanly hands over its leaders first. After a crash, the controller
      waits out \`broker.session.timeout.ms\` (9 s) and then elects new leaders from the in-sync
      replicas. Producers retry for up to 2 minutes by default, so most see only a delay.

      The survivors inherit its clients. If its leaders spread evenly, three brokers at 60% client
      load become two at 90%. Failures, under Cluster, tries every broker and rack.

      With 3 replicas, two copies remain. With 2, one remains, and \`acks=all\` writes stop if the
      minimum ISR is 2. With 1, or whenever no in-sync replica survives, the partition is offline.
      Bring its last leader back: if that disk is lost, so is data. Unclean leader election, off
      by default, can use a stale replica instead, but discards every record that the replica
      lacks.

      Partitions stay under-replicated until that broker id comes back or you reassign them.

      To decommission a broker, reassign its replicas, stop it, then unregister it. Unregistering
      does not check that it is empty. Move partitions, under Cluster, plans the reassignment.`,
    codeLines: ['load after = load before *', '  brokers / (brokers - 1)'],
    ruleOfThumb: 'Size the cluster to carry its peak with one whole rack down.',
    relatedIds: [PLATE_IDS.acksAndMinIsr, PLATE_IDS.changingReplication, PLATE_IDS.rackAwareness],
  },
  {
    key: 'changingReplication',
    title: 'Moving and adding replicas',
    keywords: [
      'move partitions',
      'slow or stuck reassignment',
      'reassignment throttle',
      'change or increase the replication factor',
      'add a broker',
      'expand the cluster',
      'balance disks',
      'Cruise Control',
      'Strimzi',
      'Redpanda',
      'new broker is empty or idle',
      'new broker gets no traffic',
      'kafka-reassign-partitions',
      'leader.replication.throttled.rate',
      'follower.replication.throttled.rate',
      'ReassignmentInProgressException',
      'InvalidReplicationFactorException',
    ],
    takeaway: 'A new replica is a full copy over the network, so throttle it and plan for hours.',
    diagramSummary:
      "A new replica copies 40 megabytes per second while the leader's 360 gigabytes grow by 10 per second. It catches up after 3 hours 20 minutes.",
    body: `
      Kafka moves no replica by itself, not even to a new broker. That, like changing the
      replication factor, takes a reassignment: a JSON file with each partition's brokers, one per
      replica. Turning \`[1,2]\` into \`[1,2,3]\` adds a copy. Move partitions, under Cluster,
      plans such files in batches, each with its rollback. They hold only for the placement that
      they were planned from.

      The throttle is in bytes per second per broker, and replicating new writes counts against
      it. Say that a leader holds 360 GB and takes 10 MB/s. Of a 50 MB/s throttle, its old
      follower uses 10 and the new one gets 40. The copy gains 30 MB/s and takes 3 h 20 min. At a
      throttle of 20 it may never finish. To raise it, repeat the command with \`--additional\`.

      An old replica is deleted only after its copy finishes, so check free disk first. Save the
      assignment that \`--execute\` prints. Finish with \`--verify\`, which removes the throttle:
      it never expires.

      Strimzi removes the throttle unless you pause reconciliation or use a \`KafkaRebalance\`.
      Amazon MSK advises at most 10 partitions at a time. Redpanda ignores this throttle, so use
      \`rpk\` there. Confluent Cloud places replicas itself, always 3.`,
    codeLines: [
      'kafka-reassign-partitions.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --reassignment-json-file rf.json \\',
      '  --execute --throttle 50000000',
    ],
    ruleOfThumb: 'Throttle at twice what new writes take, or more, and always verify at the end.',
    relatedIds: [PLATE_IDS.sizingDisk, PLATE_IDS.rackAwareness, PLATE_IDS.inSyncReplicas],
  },
];
