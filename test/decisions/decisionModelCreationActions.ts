import fc from 'fast-check';
import {saveTopic} from '../../src/store/commands/topics';
import {importText} from '../faults/csvImport';
import {findCell, NEW_TOPIC_NAME, setCurrent, setProposed} from './decisionModel';

const partitionCountArbitrary = fc.constantFrom(4, 8, 12);

/** Returns undefined once the topic is created or deleted. */
function findPendingCell(model) {
  const cell = findCell(model, NEW_TOPIC_NAME, 'creation');
  return cell?.proposed ? cell : undefined;
}

/** The actions on the topic that is not created yet. */
export const CREATION_ACTIONS = {
  resizeNewTopic: {
    weight: 1,
    parameters: partitionCountArbitrary,
    async runAction(store, model, partitions) {
      const cell = findPendingCell(model);
      if (cell) {
        await saveTopic(store, {recordId: NEW_TOPIC_NAME, fields: {partitions}});
        setProposed(model, cell, partitions);
      }
    },
  },

  importNewTopic: {
    weight: 1,
    parameters: partitionCountArbitrary,
    async runAction(store, model, partitions) {
      const cell = findPendingCell(model);
      if (cell) {
        await importText(
          store,
          `Topic: ${NEW_TOPIC_NAME}\tPartitionCount: ${partitions}\tReplicationFactor: 2\tConfigs:\n`,
        );
        setCurrent(model, cell, partitions);
        // A topic that exists with too few partitions cannot be created either.
        setProposed(model, cell, null);
      }
    },
  },
};
