import {BYTES_PER_MEGABYTE} from '../limits';
import type {Topic, TrafficSummary} from '../schemas';
import {isApproximatelyEqual} from '../tolerance';

// Every rate is per second for the whole topic, without replication or growth. Null is unknown.

function multiplyKnown(left: number | null | undefined, right: number | null): number | null {
  return left === null || left === undefined || right === null ? null : left * right;
}

/** Compares only the hours of the day that both cover, because their periods can differ. */
function calculateTrafficRatio(
  numerator: TrafficSummary | null | undefined,
  denominator: TrafficSummary | null | undefined,
): number | null {
  if (!numerator || !denominator) {
    return null;
  }
  let numeratorSum = 0;
  let denominatorSum = 0;
  numerator.hourlyMeans.forEach((numeratorMean, hour) => {
    const denominatorMean = denominator.hourlyMeans[hour] ?? null;
    if (numeratorMean !== null && denominatorMean !== null) {
      numeratorSum += numeratorMean;
      denominatorSum += denominatorMean;
    }
  });
  return denominatorSum > 0 ? numeratorSum / denominatorSum : null;
}

/** Returns bytes in ÷ messages in. */
export function getMeasuredMessageSizeBytes({traffic}: Pick<Topic, 'traffic'>): number | null {
  return calculateTrafficRatio(traffic?.bytesIn, traffic?.messagesIn) || null;
}

/** Returns the entered message size, else the measured one. */
export function getMessageSizeBytes(topic: Topic): number | null {
  return topic.messageSizeBytes ?? getMeasuredMessageSizeBytes(topic);
}

export function getMeanByteRate(topic: Topic): number | null {
  return (
    topic.traffic?.bytesIn?.mean ??
    multiplyKnown(topic.traffic?.messagesIn?.mean, topic.messageSizeBytes)
  );
}

export function getPeakByteRate(topic: Topic): number | null {
  return (
    multiplyKnown(topic.peakMBps, BYTES_PER_MEGABYTE) ??
    topic.traffic?.bytesIn?.peak ??
    multiplyKnown(topic.traffic?.messagesIn?.peak, topic.messageSizeBytes)
  );
}

/** Returns true while `peakMBps` is the imported peak of bytes in. */
export function isPeakMeasured({peakMBps, traffic}: Pick<Topic, 'peakMBps' | 'traffic'>): boolean {
  return (
    peakMBps !== null &&
    !!traffic?.bytesIn &&
    isApproximatelyEqual(peakMBps * BYTES_PER_MEGABYTE, traffic.bytesIn.peak)
  );
}

/** An entered `peakMBps` overrides the measured peak when the message size is known. */
export function getPeakMessageRate(topic: Topic): number | null {
  const measuredRate = topic.traffic?.messagesIn?.peak ?? null;
  if (topic.peakMBps === null || (measuredRate !== null && isPeakMeasured(topic))) {
    return measuredRate;
  }
  const messageSizeBytes = getMessageSizeBytes(topic);
  return messageSizeBytes === null
    ? measuredRate
    : (topic.peakMBps * BYTES_PER_MEGABYTE) / messageSizeBytes;
}

/** Returns bytes out ÷ bytes in: how many times consumers read each byte. */
export function getReadRatio({traffic}: Topic): number | null {
  return calculateTrafficRatio(traffic?.bytesOut, traffic?.bytesIn);
}
