import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {Text} from '../../ui/controls/Text';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {CardList} from '../../ui/layout/Card';
import {ListRow} from '../../ui/layout/ListRow';
import {Section} from '../../ui/layout/Section';
import {DetailRow} from './DetailRow';
import {describeEstimateBasis, listEstimateDetails} from './estimateDetails';

type EstimateDetailListProps = {estimate: RecoveryEstimate; group: ConsumerGroup; topic: Topic};

export function EstimateDetailList({estimate, group, topic}: EstimateDetailListProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const recordId = group.id;
  return (
    <>
      <Section
        title="Details"
        action={{
          label: 'Edit group',
          onPress: () => navigation.navigate('GroupEditor', {recordId}),
        }}
      >
        <CardList>
          {listEstimateDetails(estimate, group, now).map(detail => (
            <DetailRow key={detail.label} {...detail} />
          ))}
          {estimate.plan.consumerCount > 0 && (
            <ListRow
              title="Per-consumer view"
              description="Who gets which partitions"
              onPress={() =>
                navigation.navigate('ConsumerAssignments', {recordId, plan: estimate.plan})
              }
            />
          )}
          {topic.retentionHours === null && (
            <ListRow
              title="Add the topic’s retention"
              description="See whether unread data expires"
              onPress={() => navigation.navigate('TopicEditor', {recordId: topic.id})}
            />
          )}
          <ListRow
            title="Paste a new snapshot"
            description="Update the lag and the rates"
            onPress={() => navigation.navigate('Import', {isIncident: true})}
          />
        </CardList>
      </Section>
      <Text variant="caption" color="muted" align="center">
        {describeEstimateBasis(estimate)} {SHORT_DISCLAIMER}
      </Text>
    </>
  );
}
