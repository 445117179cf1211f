import {calculateBrokersNeeded} from '../../domain/cluster/brokerSizing';
import type {SizingModel} from '../../domain/cluster/brokerSizing';
import {formatCompactNumber, formatNumber} from '../formatting';
import {formatGrowth} from './growthText';

type AxisLabel = {position: number; text: string};

/** Positions are in points from the chart's top left corner. */
export type GrowthChartLayout = {
  plot: {left: number; right: number; top: number; bottom: number};
  linePath: string;
  areaPath: string;
  growthLabels: AxisLabel[];
  countLabels: AxisLabel[];
  summary: string;
};

const SAMPLE_COUNT = 100;
const DIGIT_WIDTH = 7;

/** Lays out the brokers needed against growth, as steps. `maxPercent` is a multiple of 100. */
export function layoutGrowthChart(
  sizing: SizingModel,
  maxPercent: number,
  width: number,
  height: number,
): GrowthChartLayout {
  const counts = Array.from(
    {length: SAMPLE_COUNT + 1},
    (_, index) => calculateBrokersNeeded(sizing, (maxPercent / SAMPLE_COUNT) * index).brokerCount,
  );
  const firstCount = Math.min(...counts);
  const lastCount = Math.max(...counts);
  const minCountPerRack = Math.ceil(Math.min(firstCount, sizing.brokerCount) / sizing.rackCount);
  const minCount = Math.max(0, minCountPerRack - 1) * sizing.rackCount;
  const spanStep = 2 * sizing.rackCount;
  const countSpan =
    spanStep * Math.ceil((Math.max(lastCount, sizing.brokerCount) - minCount) / spanStep);
  const plot = {
    left: formatCompactNumber(minCount + countSpan).length * DIGIT_WIDTH + 10,
    right: width - 1,
    top: 8,
    bottom: height - 20,
  };

  function scaleGrowth(fraction: number): number {
    return plot.left + fraction * (plot.right - plot.left);
  }

  function scaleCount(count: number): number {
    return plot.bottom - ((count - minCount) / countSpan) * (plot.bottom - plot.top);
  }

  const steps = counts.map((count, index) =>
    index > 0 && count !== counts[index - 1]
      ? `H${scaleGrowth(index / SAMPLE_COUNT)}V${scaleCount(count)}`
      : '',
  );
  const linePath = `M${plot.left} ${scaleCount(firstCount)}${steps.join('')}H${plot.right}`;
  return {
    plot,
    linePath,
    areaPath: `${linePath}V${plot.bottom}H${plot.left}Z`,
    growthLabels: [0, 0.5, 1].map(fraction => ({
      position: scaleGrowth(fraction),
      text: fraction === 0 ? 'Today' : formatGrowth(maxPercent * fraction),
    })),
    countLabels: [0, 0.5, 1]
      .map(fraction => minCount + countSpan * fraction)
      .map(count => ({position: scaleCount(count), text: formatCompactNumber(count)})),
    summary: `Brokers needed: ${formatNumber(firstCount)} at today's traffic, and ${formatNumber(lastCount)} at ${formatGrowth(maxPercent)}.`,
  };
}
