import fc from 'fast-check';
import {getProposedPlan} from '../../src/domain/recovery/recoveryPlan';
import {createWorkload} from '../../src/domain/recovery/workload';
import {saveClusterSettings} from '../../src/store/commands/cluster';
import {deleteDecision} from '../../src/store/commands/decisions';
import {deleteGroup, saveGroup} from '../../src/store/commands/groups';
import {saveRecoveryPlan} from '../../src/store/commands/saveRecoveryPlan';
import {deleteTopic, saveTopic} from '../../src/store/commands/topics';
import {importText} from '../faults/csvImport';
import {logDecision, setDisposition} from '../support/decisionActions';
import {
  addDecision,
  CLUSTER_NAME,
  findCell,
  findHolder,
  GROUP_TOPICS,
  hasRecord,
  isOpen,
  listCellsInScope,
  listProposedCells,
  NEW_TOPIC_NAME,
  outdateRenamedItems,
  removeRecord,
  setCurrent,
  setProposed,
  TOPIC_NAMES,
} from './decisionModel';
import {FIELDS, GROUP_NAMES} from './decisionModelFields';

const cellValue = fc.oneof(
  ...Object.entries(FIELDS).map(([field, {names, values}]) =>
    fc.record({
      field: fc.constant(field),
      name: fc.constantFrom(...names),
      value: fc.constantFrom(...values),
    }),
  ),
);
const recordName = fc.constantFrom(...TOPIC_NAMES, ...GROUP_NAMES);
const entityName = fc.constantFrom(...TOPIC_NAMES, ...GROUP_NAMES, NEW_TOPIC_NAME, CLUSTER_NAME);
export const disposition = fc.constantFrom(
  'proposed',
  'accepted',
  'accepted',
  'rejected',
  'deferred',
);

// A record's id is its name.
function saveFields(store, name, fields) {
  if (name === CLUSTER_NAME) {
    return saveClusterSettings(store, fields);
  }
  return (name in GROUP_TOPICS ? saveGroup : saveTopic)(store, {recordId: name, fields});
}

function selectItem(items, index) {
  return items[index % items.length];
}

function selectProposedCell(model, index) {
  return selectItem(
    listProposedCells(model).filter(({field}) => field in FIELDS),
    index,
  );
}

async function importValue(store, model, cell, value) {
  const {name, field} = cell;
  if (name === CLUSTER_NAME) {
    // No spreadsheet has the broker count.
    await saveFields(store, name, {[FIELDS[field].currentField]: value});
  } else if (name in GROUP_TOPICS) {
    // The import would create a deleted topic again.
    if (!hasRecord(model, GROUP_TOPICS[name])) {
      return;
    }
    await importText(
      store,
      `group_id,topic,${FIELDS[field].column}\n${name},${GROUP_TOPICS[name]},${value}\n`,
    );
  } else {
    const row = {
      name,
      partitions: findCell(model, name, 'partitions').current,
      [FIELDS[field].column]: value,
    };
    await importText(store, `${Object.keys(row)}\n${Object.values(row)}\n`);
  }
  setCurrent(model, cell, value);
}

/** `runAction` applies one user action to the store and to the model, if its target exists. */
export const ACTIONS = {
  propose: {
    weight: 6,
    parameters: cellValue,
    async runAction(store, model, {name, field, value}) {
      if (hasRecord(model, name)) {
        await saveFields(store, name, {[FIELDS[field].proposedField]: value});
        setProposed(model, findCell(model, name, field), value);
      }
    },
  },

  editProposal: {
    weight: 3,
    parameters: fc.tuple(fc.nat(), fc.nat()),
    async runAction(store, model, [cellIndex, valueIndex]) {
      const cell = selectProposedCell(model, cellIndex);
      if (cell) {
        await ACTIONS.propose.runAction(store, model, {
          ...cell,
          value: selectItem(FIELDS[cell.field].values, valueIndex),
        });
      }
    },
  },

  undoProposal: {
    weight: 1,
    parameters: cellValue,
    async runAction(store, model, {name, field, value}) {
      if (hasRecord(model, name)) {
        const commit = await saveFields(store, name, {[FIELDS[field].proposedField]: value});
        await commit?.undoChanges();
      }
    },
  },

  renameAndRevert: {
    weight: 1,
    parameters: recordName,
    async runAction(store, model, name) {
      if (hasRecord(model, name)) {
        const nameField = name in GROUP_TOPICS ? 'groupId' : 'name';
        await saveFields(store, name, {[nameField]: `${name}-v2`});
        await saveFields(store, name, {[nameField]: name});
        outdateRenamedItems(model, name);
      }
    },
  },

  saveRecoveryPlan: {
    weight: 2,
    parameters: fc.record({
      name: fc.constantFrom(...GROUP_NAMES),
      partitionCount: fc.constantFrom(16, 24),
    }),
    async runAction(store, model, {name, partitionCount}) {
      const topicName = GROUP_TOPICS[name];
      if (hasRecord(model, name) && hasRecord(model, topicName)) {
        const queries = store.getQueries();
        const plan = getProposedPlan(
          createWorkload(queries.getGroup(name), queries, queries.getAssumptions()),
        );
        await saveRecoveryPlan(store, name, {
          ...plan,
          partitionCounts: new Map([[topicName, partitionCount]]),
        });
        setProposed(model, findCell(model, topicName, 'partitions'), partitionCount, name);
      }
    },
  },

  importProposedField: {
    weight: 4,
    parameters: fc.tuple(fc.nat(), fc.nat()),
    async runAction(store, model, [cellIndex, valueIndex]) {
      const cell = selectProposedCell(model, cellIndex);
      if (cell) {
        await importValue(store, model, cell, selectItem(FIELDS[cell.field].values, valueIndex));
      }
    },
  },

  editCurrentValue: {
    weight: 2,
    parameters: cellValue.filter(({field}) => field !== 'produceRate'),
    async runAction(store, model, {name, field, value}) {
      if (hasRecord(model, name)) {
        await saveFields(store, name, {[FIELDS[field].currentField ?? field]: value});
        setCurrent(model, findCell(model, name, field), value);
      }
    },
  },

  logDecision: {
    weight: 6,
    parameters: fc.record({name: entityName, disposition, supersedes: fc.boolean()}),
    async runAction(store, model, {name, supersedes, ...fields}) {
      if (hasRecord(model, name)) {
        const holderIds = listCellsInScope(model, name).flatMap(
          cell => findHolder(model, cell)?.id ?? [],
        );
        await logDecision(store, name, {...fields, supersededIds: supersedes ? holderIds : []});
        addDecision(model, name, fields.disposition, supersedes);
      }
    },
  },

  decide: {
    weight: 3,
    parameters: fc.tuple(fc.nat(), disposition),
    async runAction(store, model, [index, newDisposition]) {
      const decision = selectItem(model.decisions.filter(isOpen), index);
      if (decision) {
        await setDisposition(store, decision.id, newDisposition);
        decision.disposition = newDisposition;
      }
    },
  },

  deleteDecision: {
    weight: 2,
    parameters: fc.nat(),
    async runAction(store, model, index) {
      const decision = selectItem(model.decisions, index);
      if (decision) {
        await deleteDecision(store, decision.id);
        model.decisions = model.decisions.filter(other => other !== decision);
      }
    },
  },

  deleteRecord: {
    weight: 1,
    parameters: fc.record({name: recordName, isUndone: fc.boolean()}),
    async runAction(store, model, {name, isUndone}) {
      if (!hasRecord(model, name)) {
        return;
      }
      const commit = await (name in GROUP_TOPICS
        ? deleteGroup(store, name)
        : deleteTopic(store, name, 'unlink'));
      if (isUndone) {
        await commit.undoChanges();
      } else {
        removeRecord(model, name);
      }
    },
  },
};
