import type {ReactNode} from 'react';
import {parseWithSeparator} from '../../../../domain/parseNumber';
import {truncateText} from '../../../../domain/text';
import {getUnitKind} from '../../../../importers/formats/metrics/describeSeries';
import type {ParsedMetrics} from '../../../../importers/formats/metrics/types';
import {RATE_UNITS} from '../../../../importers/plan/traffic/measureQuestions';
import type {
  MeasureAnswer,
  MeasureQuestion,
  TrafficOptions,
  TrafficPlan,
} from '../../../../importers/plan/traffic/types';
import {formatDuration} from '../../../../presentation/formatting';
import {MEASURE_LABELS} from '../../../../presentation/traffic/trafficText';
import {SelectRow} from '../../../../ui/forms/SelectRow';
import {CardList} from '../../../../ui/layout/Card';
import {CardSection, Section} from '../../../../ui/layout/Section';

/** The granularities of Confluent Cloud's Metrics API. */
const BUCKET_MINUTES = [1, 5, 15, 30, 60, 240, 360, 720, 1_440];

type MeasureQuestionCardProps = {
  question: MeasureQuestion;
  answer: MeasureAnswer | undefined;
  onChange: (answer: MeasureAnswer) => void;
};

function MeasureQuestionCard({
  question: {metricName, measures, needsUnit},
  answer,
  onChange,
}: MeasureQuestionCardProps): ReactNode {
  const nameSuffix = metricName === '' ? '' : ` of ${metricName}`;
  const measureOptions = [
    ...measures.map(measure => ({label: MEASURE_LABELS[measure], value: measure})),
    {label: 'Leave out', value: 'omitted' as const},
  ];
  return (
    <Section
      title={
        metricName === ''
          ? 'What do the values measure?'
          : `What does “${truncateText(metricName, 80)}” measure?`
      }
    >
      <CardList>
        <SelectRow<MeasureAnswer['measure']>
          label="Measure"
          accessibilityLabel={`Measure${nameSuffix}`}
          options={measureOptions}
          value={answer?.measure}
          onChange={measure => onChange({measure})}
        />
        {needsUnit && answer !== undefined && answer.measure !== 'omitted' && (
          <SelectRow
            label="Unit"
            accessibilityLabel={`Unit${nameSuffix}`}
            options={RATE_UNITS[getUnitKind(answer.measure)].map(unit => ({
              label: unit.label,
              value: unit,
            }))}
            value={answer.unit}
            onChange={unit => onChange({...answer, unit})}
          />
        )}
      </CardList>
    </Section>
  );
}

function listBucketOptions(inferredSeconds: number): {label: string; value: number}[] {
  const shorterBuckets = BUCKET_MINUTES.map(minutes => minutes * 60).filter(
    seconds => seconds < inferredSeconds,
  );
  return [...shorterBuckets, inferredSeconds].map(seconds => ({
    label: formatDuration(seconds),
    value: seconds,
  }));
}

type TrafficQuestionsProps = {
  metrics: ParsedMetrics;
  plan: TrafficPlan;
  options: TrafficOptions;
  onChange: (patch: TrafficOptions) => void;
};

/** Asks for what the metrics file does not say. */
export function TrafficQuestions({
  metrics,
  plan,
  options,
  onChange,
}: TrafficQuestionsProps): ReactNode {
  const {ambiguity, bucketSeconds, hasZonelessTimes} = metrics;
  const asksForTimeZone = hasZonelessTimes === true && plan.timeZone !== 'UTC';
  return (
    <>
      {plan.questions.map(question => (
        <MeasureQuestionCard
          key={question.metricName}
          question={question}
          answer={options.answers?.get(question.metricName)}
          onChange={answer =>
            onChange({answers: new Map(options.answers).set(question.metricName, answer)})
          }
        />
      ))}
      {(ambiguity !== undefined || bucketSeconds !== undefined || asksForTimeZone) && (
        <CardSection title="Not stated in the file">
          {ambiguity !== undefined && (
            <SelectRow
              label={`${ambiguity.exampleText} means`}
              options={(['.', ','] as const).map(separator => ({
                label: String(parseWithSeparator(ambiguity.exampleText, separator)),
                value: separator,
              }))}
              value={options.decimalSeparator}
              onChange={decimalSeparator => onChange({decimalSeparator})}
            />
          )}
          {bucketSeconds !== undefined && (
            <SelectRow
              label="Query granularity"
              options={listBucketOptions(bucketSeconds)}
              value={options.bucketSeconds ?? bucketSeconds}
              onChange={seconds => onChange({bucketSeconds: seconds})}
            />
          )}
          {asksForTimeZone && (
            <SelectRow
              label="Times are in"
              options={[
                {label: plan.timeZone, value: false},
                {label: 'UTC', value: true},
              ]}
              value={options.areTimesUtc ?? false}
              onChange={areTimesUtc => onChange({areTimesUtc})}
            />
          )}
        </CardSection>
      )}
    </>
  );
}
