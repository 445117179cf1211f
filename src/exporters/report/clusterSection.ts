import type {BrokerLoad, ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {
  calculateBrokersNeeded,
  createSizingModel,
  findOversizedTopic,
} from '../../domain/cluster/brokerSizing';
import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import type {ClusterReport} from '../../domain/cluster/clusterReport';
import {findDiskStatus} from '../../domain/cluster/diskStatus';
import {calculateRetentionEffect} from '../../domain/cluster/retentionEffect';
import {findEndangeredData} from '../../domain/cluster/unreadData';
import {BROKER_METRIC_LABELS, createBrokerChart} from '../../presentation/cluster/brokerBars';
import type {BrokerMetric} from '../../presentation/cluster/brokerBars';
import {
  hasGap,
  listDiskCaveats,
  listFailureCaveats,
  listGrowthCaveats,
  mergeCaveats,
} from '../../presentation/cluster/caveats';
import {getBrokerName} from '../../presentation/cluster/clusterFormatting';
import {
  describeDiskStatus,
  describeDiskUsage,
  describeTimeUntilFull,
} from '../../presentation/cluster/diskText';
import {
  describeBusiestSurvivor,
  describeStoppedPartitions,
  getFailureName,
} from '../../presentation/cluster/failureText';
import {
  describeBrokersNeeded,
  describeDecidingLimit,
  describeHeadroom,
  describeMonthlyCost,
  describeOversizedTopic,
  formatGrowth,
} from '../../presentation/cluster/growthText';
import {describeRetentionEffect, listDiskChanges} from '../../presentation/cluster/retentionText';
import {
  formatCount,
  formatPercent,
  formatTruncatedList,
  UNKNOWN_VALUE_TEXT,
} from '../../presentation/formatting';
import type {HeadlineFigure} from '../../presentation/headlineFigure';
import type {ExportSource} from '../exportSource';
import {formatUtcTime} from '../exportText';
import {
  renderBadge,
  renderFigures,
  renderOmissionNotice,
  renderSection,
  renderTable,
} from './components';
import type {Column} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

const MAX_BROKER_ROW_COUNT = 100;
const MAX_LISTED_NAME_COUNT = 5;
const MAX_LISTED_BROKER_COUNT = 12;
const MAX_RETENTION_CHANGE_COUNT = 20;

function formatFigure({label, amount, unit = '', caption}: HeadlineFigure): {
  label: string;
  value: string;
  caption: string;
} {
  return {label, caption, value: unit === '%' ? `${amount}%` : `${amount} ${unit}`.trim()};
}

function renderBrokerTable(analysis: ClusterAnalysis, source: ExportSource): Html {
  const isTyped = hasTypedCountsOnly(analysis.model.cluster);
  const loads = analysis.brokers
    .slice()
    .sort((left, right) => right.usedBytes - left.usedBytes)
    .slice(0, isTyped ? 1 : MAX_BROKER_ROW_COUNT);
  const metricColumns = (Object.keys(BROKER_METRIC_LABELS) as BrokerMetric[]).map(
    (metric): Column<BrokerLoad> => {
      const barsByLoad = new Map(
        createBrokerChart(analysis, metric).bars.map(bar => [bar.load, bar]),
      );
      return {
        title: BROKER_METRIC_LABELS[metric],
        widthPercent: 11,
        renderCell(load) {
          const bar = barsByLoad.get(load);
          return bar?.isOverLimit ? renderBadge(bar.valueText, 'high') : (bar?.valueText ?? '');
        },
      };
    },
  );
  const columns: Column<BrokerLoad>[] = [
    {
      title: 'Broker',
      widthPercent: 20,
      renderCell: ({broker}) =>
        isTyped
          ? 'Each'
          : buildHtml`${String(broker.id)} ${broker.isFenced && renderBadge('Not running', 'critical')}`,
    },
    {
      title: 'Rack',
      widthPercent: 18,
      renderCell: ({broker}) => (isTyped ? null : broker.rack) ?? UNKNOWN_VALUE_TEXT,
    },
    ...metricColumns,
    {
      title: 'Full, estimated',
      widthPercent: 18,
      renderCell: ({fullAtMs}) =>
        fullAtMs === null
          ? UNKNOWN_VALUE_TEXT
          : describeTimeUntilFull(fullAtMs - Date.parse(source.exportedAt)),
    },
  ];
  return buildHtml`${!isTyped && renderOmissionNotice(analysis.brokers.length, loads.length, 'broker', source)}<div class="spaced">${renderTable(columns, loads, 'compact')}</div>`;
}

function renderWorstFailure({analysis, failures: [failure]}: ClusterReport): Html | null {
  if (failure === undefined) {
    return null;
  }
  const names = failure.topics.map(({topic}) => topic.name);
  const namesText =
    names.length === 0 ? '' : `, on ${formatTruncatedList(names, MAX_LISTED_NAME_COUNT)}`;
  const survivor = describeBusiestSurvivor(failure, analysis);
  return buildHtml`<div class="card-footer"><p class="caption">Worst single failure</p>
<p><b>${getFailureName(failure, analysis.model.cluster)}:</b> ${describeStoppedPartitions(failure)}${namesText}. Network of the busiest survivor: ${formatFigure(survivor).value} (${survivor.caption}).</p></div>`;
}

function renderRetentionEffects(analysis: ClusterAnalysis, source: ExportSource): Html | null {
  const {topics, cluster, placements} = analysis.model;
  const changedTopics = topics.filter(
    topic => (topic.proposedRetentionHours ?? topic.proposedRetentionBytes) !== null,
  );
  const rows = changedTopics.slice(0, MAX_RETENTION_CHANGE_COUNT).map(topic => {
    const effect = calculateRetentionEffect(topic, cluster, placements.get(topic.id));
    const brokerTexts = (effect === null ? [] : listDiskChanges(analysis, topic, effect)).map(
      ({load, text}) => `${getBrokerName(load.broker, cluster)}: ${text}`,
    );
    const isExcluded = findEndangeredData(topic, source.lookup) !== undefined;
    return buildHtml`<div class="unsplit spaced"><p><span class="name">${topic.name}</span>: ${describeRetentionEffect(effect)}. ${isExcluded && renderBadge('Excluded: might delete unread data', 'critical')}</p><p class="caption">${formatTruncatedList(brokerTexts, MAX_LISTED_BROKER_COUNT)}</p></div>`;
  });
  return rows.length === 0
    ? null
    : buildHtml`<h3>Proposed retention, each change by itself</h3>${renderOmissionNotice(changedTopics.length, rows.length, 'retention change', source)}${rows}`;
}

export function renderClusterSection(report: ClusterReport, source: ExportSource): Html {
  const {analysis} = report;
  const now = new Date(source.exportedAt);
  const sizing = createSizingModel(analysis);
  const {diskLimit, targetUtilization, maxReplicasPerBroker} = sizing.assumptions;
  const growthPercent = Math.ceil(sizing.assumptions.growthPercent);
  const requirement = calculateBrokersNeeded(sizing, growthPercent);
  const growthCaveats = listGrowthCaveats(analysis);
  const decision = describeDecidingLimit(sizing, requirement, growthPercent);
  const oversizedTopic = findOversizedTopic(sizing, growthPercent);
  const oversizedNotice = oversizedTopic && describeOversizedTopic(oversizedTopic);
  const cost = describeMonthlyCost(sizing, requirement.brokerCount);
  const figures = [
    describeDiskStatus(findDiskStatus(analysis), analysis, now).figure,
    describeDiskUsage(analysis, analysis.brokers),
    describeBrokersNeeded(
      sizing,
      requirement.brokerCount,
      !hasGap(growthCaveats) && oversizedTopic === null,
    ),
    describeHeadroom(sizing),
  ];
  const caveats = mergeCaveats(
    listDiskCaveats(analysis),
    growthCaveats,
    listFailureCaveats(analysis),
  );
  const measuredText =
    analysis.measuredAtMs === null
      ? ''
      : `, measured ${formatUtcTime(new Date(analysis.measuredAtMs).toISOString())}`;
  return renderSection(
    {
      title: 'Cluster',
      note: `${formatCount(sizing.brokerCount, 'broker')}${measuredText}. The limits are ${formatPercent(diskLimit)} of a disk, ${formatPercent(targetUtilization)} of the network and ${formatCount(maxReplicasPerBroker, 'replica')} per broker.`,
    },
    buildHtml`<div class="card unsplit">${renderFigures(figures.map(formatFigure))}
<div class="card-footer"><p class="caption">Sizing at ${formatGrowth(growthPercent)} growth</p><p><b>${decision.title}.</b> ${decision.message} ${cost && `${cost.title}. ${cost.description}`}</p>
${oversizedNotice && buildHtml`<p><b>${oversizedNotice.title}.</b> ${oversizedNotice.message}</p>`}</div>
${renderWorstFailure(report)}
<div class="card-footer"><p class="caption">${caveats.map(caveat => caveat.text).join(' ')}</p></div></div>
${renderBrokerTable(analysis, source)}${renderRetentionEffects(analysis, source)}`,
  );
}
