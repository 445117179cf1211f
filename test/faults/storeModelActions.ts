import fc from 'fast-check';
import {DEFAULT_ASSUMPTIONS} from '../../src/domain/schemas';
import {saveAssumptions} from '../../src/store/commands/assumptions';
import {saveBulkProposal} from '../../src/store/commands/bulkProposal';
import {deleteDecision, saveDecision, saveDispositions} from '../../src/store/commands/decisions';
import {deleteGroup, saveGroup} from '../../src/store/commands/groups';
import {deleteTopic, saveTopic} from '../../src/store/commands/topics';
import {buildSubscription} from '../support/builders';
import {importText} from './csvImport';

/** An independent account of the records by name, without ids, proposals or decisions. */
export function createEmptyModel() {
  return {assumptions: DEFAULT_ASSUMPTIONS, topics: {}, groups: {}};
}

// Topics and groups draw from one small set of names, so that commands interact often.
const nameArbitrary = fc.constantFrom('Audit', 'billing', 'orders', 'returns');
const countArbitrary = fc.constantFrom(2, 4, 8, 16);
const modeArbitrary = fc.constantFrom('merge', 'replace');

function findTopicId(store, name) {
  return store.getQueries().findTopicByName(name)?.id;
}

function findGroupId(store, name) {
  return store.getQueries().findGroupByGroupId(name)?.id;
}

function listDecisionIds(store) {
  return store
    .getQueries()
    .listDecisions()
    .map(({id}) => id);
}

const evidenceEdits = {added: [{text: 'Measured', sourceFile: null}], removedIds: []};

/**
 * `parameters` generates an action's input. `isApplicable` is its precondition, `runCommand` its
 * effect on the store, and `updateModel` its expected effect.
 */
export const ACTIONS = {
  saveTopic: {
    parameters: {
      name: nameArbitrary,
      partitions: countArbitrary,
      proposedPartitions: fc.option(countArbitrary),
    },
    runCommand: (store, fields) =>
      saveTopic(store, {
        recordId: findTopicId(store, fields.name),
        fields: {...fields, peakMBps: 50},
        evidenceEdits,
      }),
    updateModel(model, {name, partitions}) {
      model.topics[name] = {partitions};
    },
  },

  renameTopic: {
    parameters: {name: nameArbitrary, newName: nameArbitrary},
    isApplicable: (model, {name, newName}) => name in model.topics && !(newName in model.topics),
    runCommand: (store, {name, newName}) =>
      saveTopic(store, {recordId: findTopicId(store, name), fields: {name: newName}}),
    updateModel(model, {name, newName}) {
      model.topics[newName] = model.topics[name];
      delete model.topics[name];
      for (const group of Object.values(model.groups)) {
        if (!group.topicNames.includes(newName)) {
          group.topicNames = group.topicNames.map(topicName =>
            topicName === name ? newName : topicName,
          );
        }
      }
    },
  },

  deleteTopic: {
    parameters: {name: nameArbitrary, groupAction: fc.constantFrom('delete', 'unlink')},
    isApplicable: (model, {name}) => name in model.topics,
    runCommand: (store, {name, groupAction}) =>
      deleteTopic(store, findTopicId(store, name), groupAction),
    updateModel(model, {name, groupAction}) {
      delete model.topics[name];
      for (const [groupId, group] of groupAction === 'delete' ? Object.entries(model.groups) : []) {
        group.topicNames = group.topicNames.filter(topicName => topicName !== name);
        if (group.topicNames.length === 0) {
          delete model.groups[groupId];
        }
      }
    },
  },

  saveGroup: {
    parameters: {
      groupId: nameArbitrary,
      topicName: nameArbitrary,
      consumers: countArbitrary,
      proposedConsumers: fc.option(countArbitrary),
    },
    runCommand: (store, fields) =>
      saveGroup(store, {
        recordId: findGroupId(store, fields.groupId),
        fields: {...fields, perConsumerRate: 500, subscriptions: [buildSubscription(fields)]},
        evidenceEdits,
      }),
    updateModel(model, {groupId, topicName, consumers}) {
      model.groups[groupId] = {topicNames: [topicName], consumers};
    },
  },

  deleteGroup: {
    parameters: {groupId: nameArbitrary},
    isApplicable: (model, {groupId}) => groupId in model.groups,
    runCommand: (store, {groupId}) => deleteGroup(store, findGroupId(store, groupId)),
    updateModel(model, {groupId}) {
      delete model.groups[groupId];
    },
  },

  saveAssumptions: {
    parameters: {
      growthPercent: fc.constantFrom(0, 50, 200),
      recoveryTargetMinutes: fc.constantFrom(10, 30, 60),
    },
    runCommand: (store, values) => saveAssumptions(store, {...DEFAULT_ASSUMPTIONS, ...values}),
    updateModel(model, values) {
      model.assumptions = {...DEFAULT_ASSUMPTIONS, ...values};
    },
  },

  importTopics: {
    parameters: {
      names: fc.uniqueArray(nameArbitrary, {minLength: 1}),
      partitions: countArbitrary,
      mode: modeArbitrary,
    },
    runCommand(store, {names, partitions, mode}) {
      const rows = names.map(name => `${name},${partitions},1,30`);
      return importText(
        store,
        ['name,partitions,replication_factor,peak_mbps', ...rows].join('\n'),
        mode,
      );
    },
    updateModel(model, {names, partitions, mode}) {
      const importedTopics = Object.fromEntries(names.map(name => [name, {partitions}]));
      model.topics = {...(mode === 'merge' && model.topics), ...importedTopics};
    },
  },

  importGroup: {
    parameters: {
      groupId: nameArbitrary,
      topicName: nameArbitrary,
      consumers: countArbitrary,
      mode: modeArbitrary,
    },
    runCommand: (store, {groupId, topicName, consumers, mode}) =>
      importText(store, `group_id,topic,consumers\n${groupId},${topicName},${consumers}`, mode),
    updateModel(model, {groupId, topicName, consumers, mode}) {
      const keptGroups = mode === 'merge' ? model.groups : {};
      const topicNames = [...new Set([...(keptGroups[groupId]?.topicNames ?? []), topicName])];
      model.groups = {...keptGroups, [groupId]: {topicNames, consumers}};
    },
  },

  logDecision: {
    parameters: {
      entityType: fc.constantFrom('topic', 'group'),
      name: nameArbitrary,
      disposition: fc.constantFrom('proposed', 'accepted', 'rejected'),
    },
    isApplicable: (model, {entityType, name}) => name in model[`${entityType}s`],
    runCommand(store, {entityType, name, disposition}) {
      const entityId = entityType === 'topic' ? findTopicId(store, name) : findGroupId(store, name);
      return saveDecision(store, {
        fields: {
          title: name,
          titleBasis: null,
          rationale: '',
          rationaleBasis: null,
          entityType,
          entityId,
          disposition,
          owner: 'sre-team',
        },
      });
    },
  },

  acceptAllDecisions: {
    parameters: {},
    runCommand: store =>
      saveDispositions(store, {
        recordIds: listDecisionIds(store),
        disposition: 'accepted',
        owner: 'sre-team',
      }),
  },

  deleteNewestDecision: {
    parameters: {},
    runCommand: store => deleteDecision(store, listDecisionIds(store)[0] ?? 'missing-id'),
  },

  proposeForAllTopics: {
    parameters: {logsDecisions: fc.boolean()},
    runCommand(store, {logsDecisions}) {
      const topicIds = store
        .getQueries()
        .listTopicFindings()
        .map(({id}) => id);
      return saveBulkProposal(store, {topicIds, logsDecisions});
    },
  },
};
