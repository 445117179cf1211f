import fc from 'fast-check';
import Papa from 'papaparse';
import {listDecisionStates, listRecordStates} from '../../src/domain/decisions/changeStatus';
import {createExportSource} from '../../src/exporters/exportSource';
import {renderArtifactText} from '../../src/exporters/packet';
import {formatMarkdownText} from '../../src/exporters/runbook/markdown';
import {createStepsTask} from '../../src/features/decisions/steps/createStepsTask';
import {compareRecord} from '../../src/presentation/comparison/compareRecord';
import {buildGroup, buildTopic, TEST_TIMESTAMP, WORKSPACE_ID} from '../support/builders';
import {openTestWorkspace, readWorkspaceData, reopenWorkspace} from '../support/testWorkspace';
import {
  adoptProposals,
  createModel,
  getStatus,
  GROUP_TOPICS,
  listProposedCells,
  MIN_IN_SYNC_REPLICAS,
  TOPIC_NAMES,
} from './decisionModel';
import {ACTIONS, FIELDS} from './decisionModelActions';
import {BULK_ACTIONS} from './decisionModelBulkActions';

const SEED = 20_270_109;
const RUN_COUNT = 20;

const ALL_ACTIONS = {...ACTIONS, ...BULK_ACTIONS};

const REPORT_FIELDS = {
  Partitions: 'partitions',
  'Replication factor': 'replicationFactor',
  Retention: 'retentionHours',
  Consumers: 'consumers',
  'Produce rate, msgs/s': 'produceRate',
};

function createActionArbitrary(actionName) {
  const {parameters} = ALL_ACTIONS[actionName];
  return fc.record({actionName: fc.constant(actionName), parameters});
}

const actionArbitrary = fc.oneof(
  ...Object.entries(ALL_ACTIONS).map(([actionName, {weight}]) => ({
    weight,
    arbitrary: createActionArbitrary(actionName),
  })),
);

/** Starts with proposals, so that the first decisions hold changes. */
const sequenceArbitrary = fc
  .tuple(
    fc.array(createActionArbitrary('propose'), {minLength: 6, maxLength: 6}),
    fc.array(actionArbitrary, {maxLength: 40, size: 'max'}),
  )
  .map(parts => parts.flat());

function openModelWorkspace(model) {
  const getValues = name =>
    Object.fromEntries(
      model.cells.filter(cell => cell.name === name).map(cell => [cell.field, cell.current]),
    );
  return openTestWorkspace({
    topics: TOPIC_NAMES.map(name =>
      buildTopic({id: name, name, minInSyncReplicas: MIN_IN_SYNC_REPLICAS, ...getValues(name)}),
    ),
    groups: Object.entries(GROUP_TOPICS).map(([name, topicName]) =>
      buildGroup({id: name, groupId: name, topicId: topicName, topicName, ...getValues(name)}),
    ),
  });
}

/** One action creates at most one decision for each record. */
function copyNewDecisionIds(model, queries) {
  for (const decision of model.decisions.filter(({id}) => id === null)) {
    decision.id = queries
      .listDecisions()
      .find(
        ({id, entityId}) =>
          entityId === decision.name && !model.decisions.some(other => other.id === id),
      )?.id;
  }
}

function formatStepTitle({name, field, current, proposed}) {
  const producers = `the producers of \`${GROUP_TOPICS[name]}\``;
  return {
    partitions: `Raise \`${name}\` from ${current} to ${proposed} partitions`,
    replicationFactor: `Change the replication factor of \`${name}\` from ${current} to ${proposed}`,
    retentionHours: `Change the retention of \`${name}\` from ${current} h to ${proposed} h`,
    consumers: `Scale \`${name}\` from ${current} to ${proposed} consumers`,
    produceRate: `${proposed < current ? `Throttle ${producers}` : `Let ${producers} rise`} to ${proposed} msgs/s`,
  }[field];
}

function listAlterArguments({name, field, proposed}) {
  return (
    {
      partitions: [`--topic '${name}' --partitions ${proposed}`],
      retentionHours: [
        `--entity-type topics --entity-name ${name} --add-config retention.ms=${proposed * 3_600_000}`,
      ],
    }[field] ?? []
  );
}

function listExpectedViews(model) {
  const cells = listProposedCells(model);
  const acceptedCells = cells.filter(cell => getStatus(model, cell) === 'accepted');
  const formatCells = list =>
    list.map(cell => `${cell.name} ${cell.field} ${cell.proposed} ${getStatus(model, cell)}`);
  const isPartitionCell = ({field}) => field === 'partitions';
  return {
    log: model.decisions.flatMap(({id, disposition, items}) => [
      `${id} ${disposition}`,
      ...items.map(
        ({cell, to, outcome}) =>
          `${id} ${cell.name} ${cell.field} ${to} ${outcome ?? getStatus(model, cell)}`,
      ),
    ]),
    compare: formatCells(cells),
    report: formatCells(cells),
    csv: formatCells(cells.filter(({name}) => TOPIC_NAMES.includes(name))),
    planJson: formatCells(cells.filter(isPartitionCell)),
    signOff: acceptedCells.map(({name, proposed}) => `${name} ${proposed}`),
    runbookSteps: acceptedCells.map(formatStepTitle),
    screenSteps: acceptedCells.map(formatStepTitle),
    runbookCommands: acceptedCells.flatMap(listAlterArguments),
    planCommands: acceptedCells.filter(isPartitionCell).flatMap(listAlterArguments),
  };
}

function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

/** Returns the text of each table row in the report's section `title`. */
function listReportRows(report, title) {
  const section = report.split('<section').find(html => html.includes(`<h2>${title}</h2>`)) ?? '';
  return listMatches(section, /<tr>(<td[^]*?)<\/tr>/g).map(html =>
    html
      .replace(/<div class="repeated-header">[^]*?(<\/div>)+/g, '')
      .replace(/(<[^>]*>|\s)+/g, ' ')
      .trim(),
  );
}

function readReportChanges(report) {
  const pattern = new RegExp(
    `(${Object.keys(REPORT_FIELDS).join('|')}) \\d+(?: h)? → (\\d+)(?: h)?(?: [+−]\\d+(?: h)?)? (\\w+)`,
    'g',
  );
  return listReportRows(report, 'Current against proposed').flatMap(row =>
    Array.from(
      row.matchAll(pattern),
      ([, label, value, status]) =>
        `${row.split(' ')[0]} ${REPORT_FIELDS[label]} ${value} ${status.toLowerCase()}`,
    ),
  );
}

function readCompareChanges(queries) {
  return queries.listReviewFindings().flatMap(finding => {
    const {rows} = compareRecord(finding, queries, queries.getAssumptions());
    return listRecordStates({entityType: finding.entityType, entityId: finding.id}, queries)
      .filter(({change}) => change.entityId === finding.id)
      .map(
        ({change: {field}, status}) =>
          `${finding.name} ${field} ${parseFloat(rows.find(row => row.metric === field).proposedText)} ${status}`,
      );
  });
}

async function readScreenStepTitles(store) {
  const queries = store.getQueries();
  const stepLists = await Promise.all(
    queries.listDecisions().map(decision => createStepsTask(decision)(store, queries, {})),
  );
  return stepLists.flatMap(({steps}) => steps).map(({title}) => formatMarkdownText(title));
}

async function listActualViews(store) {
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
            `${decision.id} ${change.entityName} ${change.field} ${change.proposedValue} ${status}`,
        ),
      ]),
    compare: readCompareChanges(queries),
    report: readReportChanges(report),
    csv: csvRows
      .filter(row => row.topic)
      .map(
        row =>
          `${row.topic} ${Object.keys(FIELDS).find(field => FIELDS[field].column === row.field)} ${row.proposed} ${row.status}`,
      ),
    planJson: planEntries.map(
      entry => `${entry.topic} partitions ${entry.proposedPartitions} ${entry.status}`,
    ),
    signOff: listReportRows(report, 'Sign-off').map(row => row.replace(/ .*? to (\d+).*/, ' $1')),
    runbookSteps: listMatches(runbook, /^## Step \d+: (.*)$/gm),
    screenSteps: await readScreenStepTitles(store),
    runbookCommands: listMatches(runbook, /"\$BOOTSTRAP" --alter (.*)$/gm),
    planCommands: planEntries.flatMap(({command}) => command?.split('--alter ')[1] ?? []),
  };
}

function sortViews(views) {
  return Object.fromEntries(Object.entries(views).map(([name, lines]) => [name, lines.sort()]));
}

async function expectAgreement(store, model) {
  expect(sortViews(await listActualViews(store))).toEqual(sortViews(listExpectedViews(model)));
}

test('after every action, the commands and every view of a change agree with the model', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async actions => {
    const model = createModel();
    const {store, services, catalog} = await openModelWorkspace(model);

    for (const {actionName, parameters} of actions) {
      await ALL_ACTIONS[actionName].runAction(store, model, parameters);
      adoptProposals(model);
      copyNewDecisionIds(model, store.getQueries());
      await expectAgreement(store, model);
    }
    const {workspaceId: copyId} = await catalog.duplicateWorkspace(WORKSPACE_ID);
    await expectAgreement(await reopenWorkspace(services, copyId), model);
    await expectAgreement(await reopenWorkspace(services), model);
  });

  await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
}, 120_000);
