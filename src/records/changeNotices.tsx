import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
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

/** True when `changes` add partitions to a topic that Kafka Streams reads. */
export function addsStreamsPartitions(
  changes: readonly Change[],
  queries: WorkspaceQueries,
): boolean {
  return changes.some(
    change =>
      findMovedKeyFraction(change) !== null &&
      queries.listTopicGroups(change.entityId).some(isKafkaStreamsGroup),
  );
}

export function StreamsBanner(): ReactNode {
  return (
    <PlateBanner
      tone="critical"
      title="Kafka Streams reads this topic"
      message={STREAMS_PARTITION_WARNING}
      plateId={PLATE_IDS.addingPartitions}
    />
  );
}
