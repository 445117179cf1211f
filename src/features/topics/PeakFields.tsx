import {useState} from 'react';
import type {ReactNode} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {BYTES_PER_MEGABYTE} from '../../domain/limits';
import type {Topic} from '../../domain/schemas';
import {
  getMeasuredMessageSizeBytes,
  getPeakMessageRate,
  isPeakMeasured,
} from '../../domain/traffic/topicRates';
import {formatNumber} from '../../presentation/formatting';
import {describeTrafficPeriod, formatByteRate} from '../../presentation/traffic/trafficText';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {formatFieldNumber} from '../../ui/forms/numberField';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {ROW_PADDING} from '../../ui/forms/ValueColumns';
import {useStableCallback} from '../../ui/hooks/useStableCallback';
import {CardSection} from '../../ui/layout/Section';
import {SPACING} from '../../ui/theme';
import {convertToField} from './scaledField';
import type {TopicFormValues} from './topicForm';

const PEAK_MODES = [
  {value: 'throughput', label: 'Peak in MB/s'},
  {value: 'messages', label: 'Peak in messages'},
] as const;
type PeakMode = (typeof PEAK_MODES)[number]['value'];

function describeThroughput(topic: Topic): string | undefined {
  const measured = topic.traffic?.bytesIn;
  if (!measured) {
    return undefined;
  }
  return isPeakMeasured(topic)
    ? `Measured in ${describeTrafficPeriod(measured)}.`
    : `The measured peak is ${formatByteRate(measured.peak)}.`;
}

type PeakFieldsProps = Pick<UseFormReturn<TopicFormValues>, 'setValue' | 'trigger'> & {
  topic: Topic;
};

export function PeakFields({topic, setValue, trigger}: PeakFieldsProps): ReactNode {
  const [mode, setMode] = useState<PeakMode>('throughput');
  const measuredSize = getMeasuredMessageSizeBytes(topic);
  const peakMessageRate = getPeakMessageRate(topic);

  /** Leaves the peak in the throughput field, so that the hidden field holds no input or error. */
  const selectMode = useStableCallback((selectedMode: PeakMode) => {
    if (selectedMode === mode) {
      return;
    }
    setValue('peakMBps', formatFieldNumber(convertToField(topic.peakMBps, 1)), {shouldDirty: true});
    setValue('peakMessageRate', '', {shouldDirty: true});
    trigger(['peakMBps', 'peakMessageRate', 'messageSizeBytes']);
    setMode(selectedMode);
  });

  return (
    <CardSection title="Traffic">
      <View>
        <View style={styles.modes}>
          <SegmentedControl
            label="Unit of the peak"
            options={PEAK_MODES}
            value={mode}
            onChange={selectMode}
          />
        </View>
        {mode === 'throughput' ? (
          <NumberFieldRow
            key={mode}
            name="peakMBps"
            label="Peak throughput"
            kind="decimal"
            unit="MB/s"
            placeholder="Unknown"
            hint={describeThroughput(topic)}
          />
        ) : (
          <NumberFieldRow
            key={mode}
            name="peakMessageRate"
            label="Peak messages"
            kind="decimal"
            unit="msgs/s"
            placeholder={
              peakMessageRate === null ? 'Unknown' : formatNumber(Math.ceil(peakMessageRate))
            }
            hint={
              topic.peakMBps === null
                ? 'Multiplied by the message size.'
                : `The peak throughput is ${formatByteRate(topic.peakMBps * BYTES_PER_MEGABYTE)}.`
            }
          />
        )}
      </View>
      <NumberFieldRow
        name="messageSizeBytes"
        label="Message size"
        kind="decimal"
        unit="bytes"
        placeholder={measuredSize === null ? 'Unknown' : formatNumber(Math.max(1, measuredSize), 0)}
        hint={measuredSize === null ? undefined : 'Leave it empty to use the measured size.'}
      />
    </CardSection>
  );
}

const styles = StyleSheet.create({modes: {paddingHorizontal: ROW_PADDING, paddingTop: SPACING.md}});
