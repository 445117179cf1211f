import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {PartitionSizing} from '../../domain/capacity/partitionSizing';
import type {Assumptions, Topic} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {getPeakMessageRate} from '../../domain/traffic/topicRates';
import {formatCount, formatNumber, formatOptionalNumber} from '../../presentation/formatting';
import {formatConsumerFormula, formatProducerFormula} from '../../presentation/traffic/sizingText';
import {Text} from '../../ui/controls/Text';
import {Banner} from '../../ui/layout/Banner';
import {CardNote} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {RowContent} from '../../ui/layout/ListRow';
import {CardSection} from '../../ui/layout/Section';

function describeMissingConsumerInput(topic: Topic): string {
  return getPeakMessageRate(topic) === null
    ? 'Needs the peak and the message size'
    : 'Needs a rate per consumer at full speed. Kafka Streams is not sized.';
}

function CountText({count, isDeciding}: {count: number | null; isDeciding: boolean}): ReactNode {
  return (
    <Column align="flex-end">
      <Text variant="heading" color={isDeciding ? 'default' : 'muted'} isNumeric>
        {formatOptionalNumber(count)}
      </Text>
      {isDeciding && (
        <Text variant="captionStrong" color="accent" isCompact>
          Decides
        </Text>
      )}
    </Column>
  );
}

type SizingFiguresProps = {topic: Topic; sizing: PartitionSizing; assumptions: Assumptions};

/** The partitions that producers and consumers each need, and which of them decides. */
export function SizingFigures({topic, sizing, assumptions}: SizingFiguresProps): ReactNode {
  const {producerPartitionCount, consumerSizing, isDecidedByConsumers} = sizing;
  return (
    <CardSection title="Partitions needed">
      <RowContent
        title="For producers"
        description={
          topic.peakMBps === null
            ? 'Needs the peak throughput'
            : formatProducerFormula(topic.peakMBps, assumptions)
        }
        trailing={
          <CountText
            count={producerPartitionCount}
            isDeciding={producerPartitionCount !== null && !isDecidedByConsumers}
          />
        }
      />
      <RowContent
        title="For consumers"
        description={
          consumerSizing === null
            ? describeMissingConsumerInput(topic)
            : `${truncateText(consumerSizing.groupId, 60)}\n${formatConsumerFormula(consumerSizing, assumptions)}`
        }
        trailing={
          <CountText
            count={consumerSizing?.partitionCount ?? null}
            isDeciding={isDecidedByConsumers}
          />
        }
      />
      {isDecidedByConsumers && (
        <CardNote text="The risk score counts only the producers’ figure." />
      )}
    </CardSection>
  );
}

export function PartitionLimitBanner({
  sizing: {requiredCount},
  assumptions,
}: Omit<SizingFiguresProps, 'topic'>): ReactNode {
  const navigation = useAppNavigation();
  return (
    requiredCount !== null &&
    requiredCount > assumptions.maxPartitionsPerTopic && (
      <Banner
        tone="medium"
        title={`Needs ${formatCount(requiredCount, 'partition')}, above the limit of ${formatNumber(assumptions.maxPartitionsPerTopic)}`}
        message="Split the topic, or raise the limit in Assumptions."
        action={{
          label: 'Edit',
          accessibilityLabel: 'Edit assumptions',
          onPress: () => navigation.navigate('Assumptions'),
        }}
      />
    )
  );
}
