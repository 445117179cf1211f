import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateSource} from './types';

export const REPLICATION_PLATES: PlateSource[] = [
  {
    key: 'leadersAndFollowers',
    title: 'Leaders and followers',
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
      once.`,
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
    keywords: ['data loss', 'durability', 'NotEnoughReplicasException'],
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

      The minimum is capped at the replica count, so a topic with 1 replica accepts writes even with
      a minimum of 2.`,
    codeLines: ['failures that writes survive =', '  replicas - min.insync.replicas'],
    ruleOfThumb: 'Set min.insync.replicas to 2, but only once the topic has 3 replicas.',
    relatedIds: [PLATE_IDS.inSyncReplicas, PLATE_IDS.brokerLoss, PLATE_IDS.changingReplication],
  },
  {
    key: 'rackAwareness',
    title: 'Rack awareness',
    keywords: ['availability zone'],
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
      reassignment file that you write yourself is not checked against racks.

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
    keywords: ['data loss', 'broker down', 'outage', 'remove a broker'],
    takeaway: 'Leadership moves in seconds, but Kafka never rebuilds the lost replicas elsewhere.',
    diagramSummary:
      'Three brokers each carry 60% client load. When one fails, its leaders move to the other two, which rise to 90%.',
    body: `
      A broker that shuts down cleanly hands over its leaders first. After a crash, the controller
      waits out \`broker.session.timeout.ms\` (9 s) and then elects new leaders from the in-sync
      replicas. Producers retry for up to 2 minutes by default, so most see only a delay.

      The survivors inherit its clients. If its leaders spread evenly, three brokers at 60% client
      load become two at 90%, and six become five at 72%. If they do not, one survivor takes more.

      What happens to the data depends on the replication factor. With 3, two copies remain. With 2,
      one remains, and \`acks=all\` writes stop if the minimum ISR is 2. With 1, the partition is
      offline until the broker returns, and gone for good if its disk is lost.

      Partitions stay under-replicated until that broker id comes back or you reassign them.
      Unclean leader election, off by default, can bring an offline partition back from a stale
      replica, but it discards every record that the replica lacks.

      To decommission a broker, reassign its replicas, stop it, then unregister it. Unregistering
      does not check that it is empty. Move partitions, under Cluster, plans the reassignment.`,
    codeLines: ['load after = load before *', '  brokers / (brokers - 1)'],
    ruleOfThumb: 'Size the cluster to carry its peak with one broker down.',
    relatedIds: [PLATE_IDS.acksAndMinIsr, PLATE_IDS.changingReplication, PLATE_IDS.rackAwareness],
  },
  {
    key: 'changingReplication',
    title: 'Changing the replication factor',
    keywords: ['move partitions', 'reassignment'],
    takeaway: 'A new replica is a full copy over the network, so throttle it and plan for hours.',
    diagramSummary:
      "A new replica copies 50 megabytes per second while the leader's 360 gigabytes grow by 10 per second. It catches up after 2 hours 30 minutes.",
    body: `
      \`kafka-topics.sh --alter\` cannot change the replication factor. It takes a reassignment: a
      JSON file that lists every partition with its full set of broker ids. To go from 2 replicas to
      3, turn \`[1,2]\` into \`[1,2,3]\`. Keep the first id, which is the preferred leader, and add
      a broker in another rack.

      Say that broker 3 must copy 360 GB while producers add 10 MB/s. The throttle is in bytes per
      second per broker. At 50 MB/s the copy gains 40 MB/s and takes 2 h 30 min at best. With a
      throttle below any broker's write rate it may never finish. To raise the throttle, repeat the
      command with \`--additional\`. The topic will need 50% more disk, so check the free space
      before you start.

      Save the current assignment that \`--execute\` prints, because it is your rollback. When the
      copy is done, run the tool with \`--verify\` and the same file. That step removes the
      throttle, which otherwise stays and slows the next recovery. Raise \`min.insync.replicas\`
      last.

      Strimzi reverts the throttle of a managed topic unless you pause its reconciliation.
      Redpanda changes the factor with \`rpk topic alter-config\` instead.`,
    codeLines: [
      'kafka-reassign-partitions.sh \\',
      '  --bootstrap-server "$BOOTSTRAP" \\',
      '  --reassignment-json-file rf.json \\',
      '  --execute --throttle 50000000',
    ],
    ruleOfThumb: 'Throttle well above the write rate, and always finish with --verify.',
    relatedIds: [PLATE_IDS.sizingDisk, PLATE_IDS.rackAwareness, PLATE_IDS.inSyncReplicas],
  },
];
