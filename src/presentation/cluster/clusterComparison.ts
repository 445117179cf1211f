import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {
  calculateLimitUsage,
  createSizingModel,
  SIZING_LIMITS,
} from '../../domain/cluster/brokerSizing';
import type {SizingLimit} from '../../domain/cluster/brokerSizing';
import type {ComparisonRow} from '../comparison/comparisonRows';
import {formatNumber} from '../formatting';
import {formatUtilization} from './clusterFormatting';

/** Returns each limit's usage on today's and on the proposed brokers, once they are balanced. */
export function listBrokerCountRows(
  analysis: ClusterAnalysis,
  proposedCount: number,
): ComparisonRow[] {
  const sizing = createSizingModel(analysis);
  const growthPercent = Math.ceil(sizing.assumptions.growthPercent);
  const current = calculateLimitUsage(sizing, sizing.brokerCount, growthPercent);
  const proposed = calculateLimitUsage(sizing, proposedCount, growthPercent);
  const growthText = growthPercent === 0 ? '' : ` with ${formatNumber(growthPercent)}% growth`;
  const labels: Record<SizingLimit, string> = {
    disk: `Disk, balanced${growthText}`,
    network: `Network in a failure${growthText}`,
    replicas: 'Replicas per broker',
  };
  return SIZING_LIMITS.filter(limit => sizing.brokerCount > 0 && current[limit].value !== null).map(
    limit => {
      const formatValue = limit === 'replicas' ? formatNumber : formatUtilization;
      const currentText = formatValue(current[limit].value ?? 0);
      const proposedText = formatValue(proposed[limit].value ?? 0);
      return {
        metric: limit,
        label: labels[limit],
        currentText,
        proposedText,
        deltaText: '',
        isChanged: currentText !== proposedText,
      };
    },
  );
}
