import type {ReactNode} from 'react';
import type {TopicSeries} from '../../../../importers/formats/metrics/types';
import type {TrafficOptions} from '../../../../importers/plan/traffic/types';
import {formatNumber} from '../../../../presentation/formatting';
import {Banner} from '../../../../ui/layout/Banner';
import {ChoiceCard} from '../ChoiceCard';

type PartKind = NonNullable<TrafficOptions['ambiguousPartKind']>;

type AmbiguousSeriesQuestionProps = {
  series: TopicSeries;
  value: PartKind | undefined;
  onChange: (value: PartKind) => void;
};

/** Asks whether series that look alike may be added. The answer applies to every topic. */
export function AmbiguousSeriesQuestion({
  series,
  value,
  onChange,
}: AmbiguousSeriesQuestionProps): ReactNode {
  return (
    <>
      <ChoiceCard<PartKind>
        question="Why does a topic have several series?"
        explanation={`${series.topicName} has ${formatNumber(series.partCount)}, and their legends do not name a different broker for each.`}
        choices={[
          {value: 'brokers', title: 'One per broker', description: 'They are added up'},
          {
            value: 'queries',
            title: 'Different queries',
            description: 'Such as in and out, or a total and its brokers',
          },
        ]}
        value={value}
        onChange={onChange}
      />
      {value === 'queries' && (
        <Banner
          tone="critical"
          title="The file does not say which is which"
          message="Give each query its own legend, such as “{{topic}} bytesIn”, and export again."
        />
      )}
    </>
  );
}
