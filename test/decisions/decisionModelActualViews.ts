import Papa from 'papaparse';
import {listDecisionStates, listRecordStates} from '../../src/domain/decisions/changeStatus';
import {createExportSource} from '../../src/exporters/exportSource';
import {renderArtifactText} from '../../src/exporters/packet';
import {formatMarkdownText} from '../../src/exporters/runbook/markdown';
import {createStepsTask} from '../../src/features/decisions/steps/createStepsTask';
import {compareRecord} from '../../src/presentation/comparison/compareRecord';
import {createChangeRow} from '../../src/presentation/comparison/comparisonRows';
import {TEST_TIMESTAMP} from '../support/builders';
import {readWorkspaceData} from '../support/testWorkspace';
import {CLUSTER_NAME} from './decisionModel';
import {FIELDS} from './decisionModelFields';

const REPORT_FIELDS = {
  'New topic': 'creation',
  Partitions: 'partitions',
  'Replication factor': 'replicationFactor',
  Retention: 'retentionHours',
  'Size limit per partition': 'retentionBytes',
  Brokers: 'brokerCount',
  Consumers: 'consumers',
  Assignor: 'assignor',
  'Rate per consumer, msgs/s': 'perConsumerRate',
  'Produce rate, msgs/s': 'produceRate',
};

function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

function findReportSection(report, title) {
  return report.split('<section').find(html => html.includes(`<h2>${title}</h2>`)) ?? '';
}

function stripTags(html) {
  return html
    .replace(/<div class="repeated-header">[^]*?(<\/div>)+/g, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}

function listTableRows(section) {
  return listMatches(section, /<tr>(<td[^]*?)<\/tr>/g).map(stripTags);
}

function omitUnit(text) {
  return text.split(/\s/)[0];
}

function readReportChanges(report) {
  const section = findReportSection(report, 'Current against proposed');
  const clusterRows = listMatches(section, /"caption">Cluster<\/p>([^]*?<\/div>)/g).map(
    html => `${CLUSTER_NAME} ${stripTags(html)}`,
  );
  const unit = '(?: h| GB| partitions)?';
  const pattern = new RegExp(
    `(${Object.keys(REPORT_FIELDS).join('|')}) (?!of )\\S+${unit} → (\\w+)${unit}(?: [+−]\\d+${unit})? (\\w+)`,
    'g',
  );
  return [...clusterRows, ...listTableRows(section)].flatMap(row =>
    Array.from(
      row.matchAll(pattern),
      ([, label, value, status]) =>
        `${row.split(' ')[0]} ${REPORT_FIELDS[label]} ${value} ${status.toLowerCase()}`,
    ),
  );
}

function readCompareChanges(queries) {
  function formatStates(entityType, entityId, findRow) {
    return listRecordStates({entityType, entityId}, queries)
      .filter(({change}) => change.entityId === entityId)
      .map(
        ({change, status}) =>
          `${change.entityName} ${change.field} ${omitUnit(findRow(change).proposedText)} ${status}`,
      );
  }

  const recordLines = queries.listReviewFindings().flatMap(finding => {
    const {rows} = compareRecord(finding, queries, queries.getAssumptions());
    return formatStates(finding.entityType, finding.id, ({field}) =>
      rows.find(row => row.metric === field),
    );
  });
  return [...recordLines, ...formatStates('cluster', CLUSTER_NAME, createChangeRow)];
}

function formatCsvRow({topic, field: column, proposed, status}) {
  const field = Object.keys(FIELDS).find(name => FIELDS[name].column === column) ?? column;
  return `${topic || CLUSTER_NAME} ${field} ${omitUnit(proposed)} ${status}`;
}

async function readScreenStepTitles(store) {
  const queries = store.getQueries();
  const stepLists = await Promise.all(
    queries.listDecisions().map(decision => createStepsTask(decision)(store, queries, {})),
  );
  return stepLists.flatMap(({steps}) => steps).map(({title}) => formatMarkdownText(title));
}

export async function listActualViews(store) {
  const queries = store.getQueries();
  const source = createExportSource(await readWorkspaceData(store), TEST_TIMESTAMP);
  const report = renderArtifactText('report', source);
  const runbook = renderArtifactText('runbook', source);
  const planEntries = JSON.parse(renderArtifactText('partitionPlanJson', source)).changes;
  const csvRows = Papa.parse(renderArtifactText('topicChangeCsv', source), {header: true}).data;
  return {
    log: queries
      .listDecisions()
      .flatMap(decision => [
        `${decision.id} ${decision.disposition}`,
        ...listDecisionStates(decision, queries).map(
          ({change, status}) =>
            `${decision.id} ${change.entityName} ${change.field} ${change.proposedValue.partitions ?? change.proposedValue} ${status}`,
        ),
      ]),
    compare: readCompareChanges(queries),
    report: readReportChanges(report),
    csv: csvRows.filter(row => row.field).map(formatCsvRow),
    planJson: planEntries.map(
      entry => `${entry.topic} partitions ${entry.proposedPartitions} ${entry.status}`,
    ),
    signOff: listTableRows(findReportSection(report, 'Sign-off')).map(row =>
      row.replace(/ (?:New topic of|.*? to) (\w+).*/, ' $1'),
    ),
    runbookSteps: listMatches(runbook, /^## Step \d+: (.*)$/gm),
    screenSteps: await readScreenStepTitles(store),
    runbookCommands: listMatches(runbook, /"\$BOOTSTRAP" --alter (.*)$/gm),
    creationCommands: listMatches(runbook, / --create .*?(--topic \S+ --partitions \d+)/g),
    planCommands: planEntries.flatMap(({command}) => command?.split('--alter ')[1] ?? []),
  };
}
