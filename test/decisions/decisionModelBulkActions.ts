import fc from 'fast-check';
import {saveAssumptions} from '../../src/store/commands/assumptions';
import {saveBulkProposal, saveProposalRevisions} from '../../src/store/commands/bulkProposal';
import {createMissingDecisions, saveDispositions} from '../../src/store/commands/decisions';
import {deleteTopic} from '../../src/store/commands/topics';
import {importText} from '../faults/csvImport';
import {
  addDecision,
  CLUSTER_NAME,
  findCell,
  findHolder,
  GROUP_TOPICS,
  hasRecord,
  isAdopter,
  isOpen,
  listCellsInScope,
  listProposedCells,
  NEW_TOPIC_NAME,
  removeRecord,
  setCurrent,
  setProposed,
  TOPIC_NAMES,
} from './decisionModel';
import {disposition} from './decisionModelActions';
import {FIELDS, GROUP_NAMES} from './decisionModelFields';

/** By growth in percent, for a peak of 50 MB/s at 7 MB/s per partition. */
const REQUIRED_VALUES = {
  0: {partitions: 8, replicationFactor: 3},
  50: {partitions: 11, replicationFactor: 3},
};

/** Returns null for a cell that is not short. */
function findRequiredValue(model, cell) {
  const value = REQUIRED_VALUES[model.growthPercent][cell.field];
  return cell.current < value ? value : null;
}

function sizeCell(model, cell) {
  setProposed(model, cell, findRequiredValue(model, cell));
  cell.isSizedInBulk = true;
}

function listRevisableCells(model) {
  return listProposedCells(model)
    .filter(cell => cell.field in REQUIRED_VALUES[0] && cell.proposed > cell.current)
    .filter(cell => !cell.planGroup)
    .filter(cell => !findHolder(model, cell) || isOpen(findHolder(model, cell)));
}

/** The actions that change several records in one command. */
export const BULK_ACTIONS = {
  decideInBulk: {
    weight: 2,
    parameters: disposition,
    async runAction(store, model, newDisposition) {
      const recordIds = model.decisions.map(({id}) => id);
      await saveDispositions(store, {recordIds, disposition: newDisposition, owner: 'sre-team'});
      model.decisions.filter(isOpen).forEach(decision => (decision.disposition = newDisposition));
    },
  },

  addToLog: {
    weight: 2,
    parameters: fc.constant(null),
    async runAction(store, model) {
      await createMissingDecisions(store);
      for (const name of [...GROUP_NAMES, ...TOPIC_NAMES, NEW_TOPIC_NAME, CLUSTER_NAME]) {
        if (listCellsInScope(model, name).some(cell => !findHolder(model, cell))) {
          addDecision(model, name, 'proposed');
        }
      }
    },
  },

  proposeCapacity: {
    weight: 2,
    parameters: fc.boolean(),
    async runAction(store, model, logsDecisions) {
      await saveBulkProposal(store, {topicIds: TOPIC_NAMES, logsDecisions});
      const cells = model.cells.filter(
        cell => cell.proposed === null && findRequiredValue(model, cell) !== null,
      );
      cells.forEach(cell => sizeCell(model, cell));
      for (const name of new Set(logsDecisions ? cells.map(cell => cell.name) : [])) {
        if (!model.decisions.some(decision => decision.name === name && isAdopter(decision))) {
          addDecision(model, name, 'proposed');
        }
      }
    },
  },

  resizeInBulk: {
    weight: 2,
    parameters: fc.constantFrom(0, 50),
    async runAction(store, model, growthPercent) {
      await saveAssumptions(store, {growthPercent});
      await saveProposalRevisions(store, TOPIC_NAMES, 'resize');
      model.growthPercent = growthPercent;
      listRevisableCells(model)
        .filter(cell => cell.isSizedInBulk || findRequiredValue(model, cell) > cell.proposed)
        .forEach(cell => sizeCell(model, cell));
    },
  },

  withdrawInBulk: {
    weight: 1,
    parameters: fc.constant(null),
    async runAction(store, model) {
      await saveProposalRevisions(store, TOPIC_NAMES, 'withdraw');
      listRevisableCells(model).forEach(cell => setProposed(model, cell, null));
    },
  },

  replaceTopics: {
    weight: 1,
    parameters: fc.record({
      listedCount: fc.constantFrom(1, 2, 2),
      partitions: fc.constantFrom(...FIELDS.partitions.values),
    }),
    async runAction(store, model, {listedCount, partitions}) {
      const names = TOPIC_NAMES.filter(name => hasRecord(model, name));
      const listedNames = names.slice(0, listedCount);
      if (names.length > 0) {
        const rows = listedNames.map(name => `${name},${partitions}`);
        await importText(store, ['name,partitions', ...rows].join('\n'), 'replace');
        listedNames.forEach(name =>
          setCurrent(model, findCell(model, name, 'partitions'), partitions),
        );
        [...names.slice(listedCount), NEW_TOPIC_NAME].forEach(name => removeRecord(model, name));
      }
    },
  },

  deleteTopicWithGroup: {
    weight: 1,
    parameters: fc.constant('mailer'),
    async runAction(store, model, groupName) {
      const topicName = GROUP_TOPICS[groupName];
      if (hasRecord(model, topicName)) {
        await deleteTopic(store, topicName, 'delete');
        removeRecord(model, topicName);
        removeRecord(model, groupName);
      }
    },
  },
};
