import type {ReactNode} from 'react';
import type {Workload} from '../../domain/recovery/workload';
import {listSkippableReadings} from '../../domain/skip/planSkip';
import {formatCount} from '../../presentation/formatting';
import {formatOffset} from '../../presentation/recovery/partitionText';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {StepperRow} from '../../ui/controls/StepperRow';
import {TextField} from '../../ui/forms/fields';
import {SelectRow} from '../../ui/forms/SelectRow';
import {Banner} from '../../ui/layout/Banner';
import {CardList} from '../../ui/layout/Card';
import {getReadingKey} from './useSkipForm';
import type {SkipForm} from './useSkipForm';

const MODE_OPTIONS = [
  {value: 'blockingMessage', label: '1 message'},
  {value: 'keepRecent', label: 'Older part'},
  {value: 'everything', label: 'Everything'},
] as const;

const KEPT_MINUTES_SCALE = {
  minimum: 1,
  maximum: 43_200,
  buttonStep: 5,
  sliderStep: 5,
  sliderMaximum: 240,
};

type SkipFieldsProps = {
  workload: Workload;
  form: SkipForm;
  onErrorChange: (hasError: boolean) => void;
};

function BlockingMessageFields({workload, form}: SkipFieldsProps): ReactNode {
  const {values, stalledReadings, selectedReading, offsetError, changeValues} = form;
  const options = stalledReadings.map(reading => ({
    value: getReadingKey(reading),
    label:
      workload.topics.length > 1
        ? `${reading.row.partition} of ${reading.topicName}`
        : String(reading.row.partition),
    description: `Stuck at ${formatOffset(reading.row.currentOffset)}`,
  }));
  return (
    <>
      <CardList>
        <SelectRow
          label="Partition"
          options={options}
          value={values.partitionKey}
          onChange={partitionKey => changeValues({partitionKey, offsetText: ''})}
        />
      </CardList>
      <TextField
        label="Offset of the blocking message"
        kind="integer"
        value={values.offsetText}
        onChangeText={offsetText => changeValues({offsetText})}
        error={offsetError}
        hint={`Take it from the consumer’s error log. The committed offset, ${formatOffset(selectedReading?.row.currentOffset ?? null)}, can be a batch earlier, and the messages in between are skipped too.`}
      />
    </>
  );
}

function KeepRecentFields({workload, form, onErrorChange}: SkipFieldsProps): ReactNode {
  const unmeasuredCount = listSkippableReadings(workload).filter(
    ({produceRate}) => !produceRate,
  ).length;
  return (
    <>
      <CardList>
        <StepperRow
          label="Minutes to keep"
          caption="The newest, by produce rate"
          kind="integer"
          unit="minutes"
          value={form.values.keptMinutes}
          scale={KEPT_MINUTES_SCALE}
          onChange={keptMinutes => form.changeValues({keptMinutes})}
          onErrorChange={onErrorChange}
        />
      </CardList>
      {unmeasuredCount > 0 && (
        <Banner
          tone="medium"
          title={`Skips nothing on ${formatCount(unmeasuredCount, 'partition')}`}
          message="Without measured traffic, the age of the unread messages is unknown."
        />
      )}
    </>
  );
}

export function SkipFields(props: SkipFieldsProps): ReactNode {
  const {values, stalledReadings, changeValues} = props.form;
  return (
    <>
      <SegmentedControl
        label="What to skip"
        options={MODE_OPTIONS.filter(
          ({value}) => value !== 'blockingMessage' || stalledReadings.length > 0,
        )}
        value={values.mode}
        onChange={mode => changeValues({mode})}
      />
      {values.mode === 'blockingMessage' && <BlockingMessageFields {...props} />}
      {values.mode === 'keepRecent' && <KeepRecentFields {...props} />}
      {values.mode === 'everything' && (
        <Banner
          tone="neutral"
          title="Up to the latest snapshot"
          message="Messages that arrived after it are still read."
        />
      )}
    </>
  );
}
