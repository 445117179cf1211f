import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ScreenProps} from '../../../app/routes';
import {listConsumerAssignments} from '../../../domain/recovery/consumerAssignments';
import {estimateRecovery} from '../../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {createWorkload} from '../../../domain/recovery/workload';
import {findLinkedTopic} from '../../../domain/workspace/workspaceData';
import {formatCount, formatDuration} from '../../../presentation/formatting';
import {ENTITY_ICONS} from '../../../records/entityIcons';
import {useWorkspaceQueries} from '../../../store/hooks';
import {Text} from '../../../ui/controls/Text';
import {PlateBanner} from '../../../ui/layout/Banner';
import {Card, CardSegment} from '../../../ui/layout/Card';
import {EmptyState} from '../../../ui/layout/EmptyState';
import {Column} from '../../../ui/layout/flex';
import {Header} from '../../../ui/layout/Header';
import {Screen} from '../../../ui/layout/Screen';
import {Section} from '../../../ui/layout/Section';
import {VirtualList} from '../../../ui/layout/VirtualList';
import {SPACING} from '../../../ui/theme';
import {describeEstimateBasis} from '../estimateDetails';
import {createCauseNotice, createConsumerCountNotice} from '../notices';
import {ConsumerRow} from './ConsumerRow';

/** Leaves the full bar for consumers that never drain. */
const BAR_MARGIN = 1.1;

type ConsumerListProps = {estimate: RecoveryEstimate; recoveryTargetMinutes: number};

function ConsumerList({estimate, recoveryTargetMinutes}: ConsumerListProps): ReactNode {
  const {plan, loads, workload} = estimate;
  const consumers = useMemo(() => listConsumerAssignments(estimate), [estimate]);
  const targetSeconds = recoveryTargetMinutes * 60;
  const maxSeconds = loads.reduce(
    (seconds, {drain}) =>
      drain.kind === 'drains' ? Math.max(seconds, drain.drainSeconds) : seconds,
    targetSeconds,
  );
  const hasUnknownValues =
    workload.unknownLagPartitionCount + workload.unknownRatePartitionCount > 0;
  const notices = [createConsumerCountNotice(estimate), createCauseNotice(estimate)];

  const listHeader = (
    <Column gap="sm">
      <Card isPadded style={styles.summary}>
        <Text variant="heading">
          {formatCount(plan.consumerCount, 'consumer')} on{' '}
          {formatCount(plan.partitionCount, 'partition')}
        </Text>
        <Text variant="secondary" color="muted">
          {describeEstimateBasis(estimate)}
        </Text>
      </Card>
      {notices.map(notice => notice && <PlateBanner key={notice.title} {...notice} />)}
      <Section title={`Slowest first · target ${formatDuration(targetSeconds)} marked`} />
    </Column>
  );

  return (
    <VirtualList
      data={consumers}
      keyExtractor={consumer => String(consumer.consumerIndex)}
      ListHeaderComponent={listHeader}
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === consumers.length - 1}>
          <ConsumerRow
            consumer={item}
            isLowerBound={hasUnknownValues || item.stalledPartitions.length > 0}
            recoveryTargetMinutes={recoveryTargetMinutes}
            barSeconds={maxSeconds * BAR_MARGIN}
          />
        </CardSegment>
      )}
    />
  );
}

export function ConsumerAssignmentsScreen({route}: ScreenProps<'ConsumerAssignments'>): ReactNode {
  const {recordId, plan} = route.params;
  const queries = useWorkspaceQueries();
  const group = queries.getGroup(recordId);
  const topic = group && findLinkedTopic(group, queries);
  const estimate = useMemo(
    () =>
      group && topic && group.lag !== null
        ? estimateRecovery(createWorkload(group, topic, group.lag), plan)
        : null,
    [group, topic, plan],
  );

  return (
    <Screen header={<Header overline={group?.groupId} title="Per-consumer view" />}>
      {estimate === null ? (
        <EmptyState
          icon={ENTITY_ICONS.group}
          title="No estimate"
          message="This group has changed. Go back to Recovery to plan it again."
        />
      ) : (
        <ConsumerList
          estimate={estimate}
          recoveryTargetMinutes={queries.getAssumptions().recoveryTargetMinutes}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({summary: {gap: SPACING.xs}});
