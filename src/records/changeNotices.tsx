import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {isStreamsTopic} from '../domain/capacity/bulkProposal';
import {findMovedKeyFraction} from '../domain/decisions/changeDirection';
import type {ChangeState} from '../domain/decisions/changeStatus';
import type {Alert} from '../domain/findings/alerts';
import type {Change} from '../domain/schemas';
import {isKafkaStreamsGroup} from '../domain/workspace/subscriptions';
import {CHANGE_BLOCKER_DETAILS} from '../presentation/decisions/changeText';
import {ALERT_DETAILS} from '../presentation/findings/findingLabels';
import {PLATE_IDS} from '../presentation/plateIds';
import {STREAMS_PARTITION_WARNING} from '../presentation/recovery/planText';
import {ALERT_TONES} from '../presentation/tones';
import type {WorkspaceQueries} from '../store/types';
import {Badge} from '../ui/controls/Badge';
import {MutedText} from '../ui/controls/Text';
import {PlateBanner} from '../ui/layout/Banner';
import {Row} from '../ui/layout/flex';

/** The alerts that a record has once its proposals apply. They add no points, so a score hides them. */
export function ProposedAlerts({
  alerts,
  style,
}: {
  alerts: readonly Alert[];
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const labels = alerts.map(alert => ALERT_DETAILS[alert].label);
  return (
    <Row
      accessible
      role="group"
      aria-label={`Alerts afterwards: ${labels.join(', ')}`}
      gap="sm"
      isWrapping
      style={style}
    >
      <MutedText isCompact>Afterwards</MutedText>
      {alerts.map(alert => (
        <Badge key={alert} label={ALERT_DETAILS[alert].label} tone={ALERT_TONES[alert]} />
      ))}
    </Row>
  );
}

/** One banner for each distinct reason why a change among `states` cannot run. */
export function ExclusionBanners({states}: {states: readonly ChangeState[]}): ReactNode {
  return Array.from(new Set(states.flatMap(({blocker}) => blocker ?? [])), blocker => (
    <PlateBanner
      key={blocker}
      tone="critical"
      title={CHANGE_BLOCKER_DETAILS[blocker].label}
      message="Excluded from the runbook, even if accepted."
      plateId={CHANGE_BLOCKER_DETAILS[blocker].plateId}
    />
  ));
}

const STREAMS_WARNINGS = {
  internal: {
    title: 'Named like a Kafka Streams internal topic',
    message: 'Its application fails when the partition count differs from the one it expects.',
  },
  input: {title: 'Kafka Streams reads this topic', message: STREAMS_PARTITION_WARNING},
};

type StreamsRole = keyof typeof STREAMS_WARNINGS;

/** Returns how Kafka Streams uses a topic that `changes` add partitions to, or null if it does not. */
export function findStreamsRole(
  changes: readonly Change[],
  queries: WorkspaceQueries,
): StreamsRole | null {
  const increases = changes.filter(change => findMovedKeyFraction(change) !== null);
  if (increases.some(({entityName}) => isStreamsTopic(entityName))) {
    return 'internal';
  }
  return increases.some(({entityId}) => queries.listTopicGroups(entityId).some(isKafkaStreamsGroup))
    ? 'input'
    : null;
}

export function StreamsBanner({streamsRole}: {streamsRole: StreamsRole}): ReactNode {
  return (
    <PlateBanner
      tone="critical"
      {...STREAMS_WARNINGS[streamsRole]}
      plateId={PLATE_IDS.addingPartitions}
    />
  );
}
