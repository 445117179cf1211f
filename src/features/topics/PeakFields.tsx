import type {ReactNode} from 'react';
import {BYTES_PER_MEGABYTE} from '../../domain/limits';
import type {Topic} from '../../domain/schemas';
import {
  getMeasuredMessageSizeBytes,
  getMessageSizeBytes,
  getPeakMessageRate,
  isPeakMeasured,
} from '../../domain/traffic/topicRates';
import {formatNumber} from '../../presentation/formatting';
import {describeTrafficPeriod, formatByteRate} from '../../presentation/traffic/trafficText';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {UnitSelector} from './UnitSelector';

const PEAK_UNITS = [
  {value: 'megabytes', label: 'MB/s', description: 'Megabytes written each second'},
  {value: 'messages', label: 'msgs/s', description: 'Multiplied by the message size'},
] as const;
export type PeakUnit = (typeof PEAK_UNITS)[number]['value'];

function describeThroughput(topic: Topic): string | undefined {
  const measured = topic.traffic?.bytesIn;
  if (!measured) {
    return undefined;
  }
  return isPeakMeasured(topic)
    ? `Measured in ${describeTrafficPeriod(measured)}.`
    : `The measured peak is ${formatByteRate(measured.peak)}.`;
}

/** Without a message size, `peakMBps` is not the product of the typed rate. */
function describeMessageRate(topic: Topic): string {
  if (topic.peakMBps === null) {
    return 'Multiplied by the message size.';
  }
  const throughputText = formatByteRate(topic.peakMBps * BYTES_PER_MEGABYTE);
  return getMessageSizeBytes(topic) === null
    ? `Multiplied by the message size, it replaces ${throughputText}.`
    : `The peak throughput is ${throughputText}.`;
}

type PeakRowProps = {topic: Topic; unit: PeakUnit; onUnitChange: (unit: PeakUnit) => void};

export function PeakRow({topic, unit, onUnitChange}: PeakRowProps): ReactNode {
  const label = unit === 'megabytes' ? 'Peak throughput' : 'Peak messages';
  const peakMessageRate = getPeakMessageRate(topic);
  const rowProps = {
    label,
    labelControl: (
      <UnitSelector label={label} options={PEAK_UNITS} value={unit} onChange={onUnitChange} />
    ),
  };

  return unit === 'megabytes' ? (
    <NumberFieldRow
      key={unit}
      {...rowProps}
      name="peakMBps"
      kind="decimal"
      placeholder="Unknown"
      hint={describeThroughput(topic)}
    />
  ) : (
    <NumberFieldRow
      key={unit}
      {...rowProps}
      name="peakMessageRate"
      dependentName="messageSizeBytes"
      kind="decimal"
      placeholder={peakMessageRate === null ? 'Unknown' : formatNumber(Math.ceil(peakMessageRate))}
      hint={describeMessageRate(topic)}
    />
  );
}

export function MessageSizeRow({topic}: {topic: Topic}): ReactNode {
  const measuredSize = getMeasuredMessageSizeBytes(topic);
  return (
    <NumberFieldRow
      name="messageSizeBytes"
      dependentName="peakMessageRate"
      label="Message size"
      kind="decimal"
      unit="bytes"
      placeholder={measuredSize === null ? 'Unknown' : formatNumber(Math.max(1, measuredSize), 0)}
      hint={measuredSize === null ? undefined : 'Leave it empty to use the measured size.'}
    />
  );
}
