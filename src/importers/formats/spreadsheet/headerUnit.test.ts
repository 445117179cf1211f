import {SPREADSHEET_FIELDS} from './fields';
import {resolveHeaderUnit} from './headerUnit';

const FIELDS = [...SPREADSHEET_FIELDS.topic, ...SPREADSHEET_FIELDS.group];

function resolveUnitLabel(header, fieldName) {
  return (
    resolveHeaderUnit(
      header,
      FIELDS.find(field => field.name === fieldName),
    )?.label ?? null
  );
}

test.each([
  ['Inflow (msgs/min)', 'produceRate', 'msgs/min'],
  ['inflowPerMinute', 'produceRate', 'msgs/min'],
  ['Events per hour, in', 'produceRate', 'msgs/h'],
  ['Volume (M msgs/day)', 'produceRate', 'million msgs/day'],
  ['In [k msg/s]', 'produceRate', 'thousand msgs/s'],
  ['Inflow', 'produceRate', 'msgs/s'],
  ['produce_rate_msg_s', 'produceRate', 'msgs/s'],
  ['msgs/min per pod', 'perConsumerRate', 'msgs/min'],
  ['Behind', 'lag', 'messages'],
  ['Lag (k)', 'lag', 'thousand messages'],
  ['Backlog in millions', 'lag', 'million messages'],
  ['Ingress MB/s', 'peakMBps', 'MB/s'],
  ['KiB/s written', 'peakMBps', 'KiB/s'],
  ['ingressMBps', 'peakMBps', 'MB/s'],
  ['PEAK_MBPS', 'peakMBps', 'MB/s'],
  ['peak_mb_per_sec', 'peakMBps', 'MB/s'],
  ['Days kept', 'retentionHours', 'days'],
  ['RETENTIONDAYS', 'retentionHours', 'days'],
  ['retention.bytes', 'retentionBytes', 'bytes'],
  ['Payload (KB)', 'messageSizeBytes', 'kB'],
])('%j as %s is in %s', (header, fieldName, expected) => {
  expect(resolveUnitLabel(header, fieldName)).toBe(expected);
});

test.each([
  ['throughput (mbps)', 'peakMBps'],
  ['Throughput (Mb per second)', 'peakMBps'],
  ['THROUGHPUT MBPS', 'peakMBps'],
  ['peak kb/s', 'peakMBps'],
  ['Ingress (bps)', 'peakMBps'],
  ['Ingress (GB/day)', 'peakMBps'],
  ['Ingress MB/s', 'produceRate'],
  ['Ingress (Mbit/s)', 'produceRate'],
  ['Daily messages', 'produceRate'],
  ['Inflow (msgs/month)', 'produceRate'],
  ['Inflow (msgs / 5 min)', 'produceRate'],
  ['Inflow (x1000 msgs/s)', 'produceRate'],
  ['Time per message (ms)', 'perConsumerRate'],
  ['Lag (seconds)', 'lag'],
  ['lag_ms', 'lag'],
  ['Lag (m)', 'lag'],
  ['Lag %', 'lag'],
  ['Min retention', 'retentionHours'],
  ["Topic's retention", 'retentionHours'],
  ['Retention (months)', 'retentionHours'],
  ['Retention (days or hours)', 'retentionHours'],
])('%j as %s needs the user to choose a unit', (header, fieldName) => {
  expect(resolveUnitLabel(header, fieldName)).toBeNull();
});
