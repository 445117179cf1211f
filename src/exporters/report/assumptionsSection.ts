import {calculateUsableMBps} from '../../domain/capacity/capacity';
import {RISK_FACTOR_POINTS} from '../../domain/findings/risk';
import type {AssumptionValues} from '../../domain/schemas';
import {formatNumber, formatPercent} from '../../presentation/formatting';
import {renderFigures, renderSection} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

function listDefinitions(assumptions: AssumptionValues): {term: string; text: string}[] {
  const points = RISK_FACTOR_POINTS;
  return [
    {
      term: 'Topic score',
      text: `Too few partitions +${points.tooFewPartitions}, too few replicas +${points.lowReplication}, a proposed partition decrease +${points.partitionDecrease}, no owner +${points.noOwner}.`,
    },
    {
      term: 'Group score',
      text: `Never drains +${points.neverDrains} and over the target +${points.overTarget}, at even load unless the group has per-partition data. Idle consumers +${points.idleConsumers}, no owner +${points.noOwner}.`,
    },
    {
      term: 'Risk bands',
      text: 'Low is 0–24, medium 25–49, high 50–74 and critical 75–100. An unknown value adds no points.',
    },
    {
      term: 'Headroom',
      text: `The further growth that a topic absorbs before it needs more partitions, at ${formatNumber(calculateUsableMBps(assumptions))} MB/s usable per partition. It is negative when the topic has too few.`,
    },
    {
      term: 'Disk at peak',
      text: 'Peak throughput with growth × retention × replication factor. It is an upper bound.',
    },
    {
      term: 'Keys moved',
      text: 'The share of keys that go to another partition after an increase. Their newer messages can be read before their older ones.',
    },
    {
      term: 'Time to drain',
      text: "The time until a group's slowest consumer has caught up, given the partitions assigned to it. Lag and traffic are split evenly unless an import supplied them per partition. Added partitions take over none of the backlog.",
    },
  ];
}

export function renderAssumptionsSection(assumptions: AssumptionValues): Html {
  const capacityFigures = renderFigures([
    {
      label: 'Throughput per partition',
      value: `${formatNumber(assumptions.perPartitionMBps)} MB/s`,
    },
    {label: 'Target utilization', value: formatPercent(assumptions.targetUtilization)},
    {label: 'Growth on peak', value: `${formatNumber(assumptions.growthPercent)}%`},
  ]);
  const policyFigures = renderFigures([
    {label: 'Recovery target', value: `${formatNumber(assumptions.recoveryTargetMinutes)} min`},
    {label: 'Minimum replication', value: formatNumber(assumptions.minReplication)},
    {label: 'Partition limit per topic', value: formatNumber(assumptions.maxPartitionsPerTopic)},
  ]);
  const definitions = listDefinitions(assumptions).map(
    ({term, text}) =>
      buildHtml`<div class="columns definition unsplit"><b>${term}</b><p class="muted">${text}</p></div>`,
  );
  return renderSection(
    {title: 'Assumptions'},
    buildHtml`<div class="card unsplit">${capacityFigures}<div class="card-footer">${policyFigures}</div></div>
<h3>How to read the figures</h3>${definitions}`,
  );
}
