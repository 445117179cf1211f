import {compareCodeUnits} from '../../src/domain/text';
import {parseImport} from '../../src/importers/parseImport';
import {planImport} from '../../src/importers/plan/planImport';
import {applyImport} from '../../src/store/commands/applyImport';
import {runTask} from '../../src/tasks/runTask';
import {buildCreationContext} from './builders';
import {openTestWorkspace, readWorkspaceData} from './testWorkspace';

export function parseText(text, spreadsheetOptions) {
  return runTask(parseImport(text, spreadsheetOptions));
}

export function buildImportOptions(overrides = {}) {
  return {
    fileName: 'input.txt',
    mode: 'merge',
    createsMissingTopics: true,
    groupId: null,
    intervalSeconds: null,
    ...overrides,
  };
}

/** Imports `text` into a store that holds `storedData`. Returns its data, with the `plan`. */
export async function importText(text, storedData = {}, optionOverrides = {}) {
  const {store} = await openTestWorkspace(storedData);
  return importIntoStore(store, text, optionOverrides);
}

/** Imports `earlierText` into an empty workspace, then `text`. Returns the same as `importText`. */
export async function importAfter(earlierText, text, optionOverrides = {}) {
  const {store} = await openTestWorkspace();
  await importIntoStore(store, earlierText);
  return importIntoStore(store, text, optionOverrides);
}

async function importIntoStore(store, text, optionOverrides = {}) {
  const parsed = parseText(text);
  const options = buildImportOptions(optionOverrides);
  const storedData = await readWorkspaceData(store);
  const plan = runTask(planImport(parsed, storedData, options, buildCreationContext('preview')));
  // The preview saves nothing while it has a question.
  if (plan.openQuestions.length === 0) {
    await applyImport(store, parsed, options);
  }
  const data = await readWorkspaceData(store);
  const groups = [...data.groups].sort((left, right) =>
    compareCodeUnits(left.groupId, right.groupId),
  );
  return {...data, groups, plan};
}

/** Returns `kafka-consumer-groups.sh --describe` output with one line for each of `rows`. */
export function formatGroupDescription(rows) {
  const lines = rows.map(
    ({groupId = 'invoicing', topicName = 'orders.v1', partition = 0, offset = 100, lag = 50}) =>
      `${groupId} ${topicName} ${partition} ${offset} ${offset + lag} ${lag} member-1 /192.0.2.1 client-1\n`,
  );
  const header =
    'GROUP TOPIC PARTITION CURRENT-OFFSET LOG-END-OFFSET LAG CONSUMER-ID HOST CLIENT-ID';
  return `${header}\n${lines.join('')}`;
}
