import fc from 'fast-check';
import {dumpDatabase, failNextTransaction, INJECTED_ERROR_MESSAGE} from '../support/databaseFaults';
import {openTestWorkspace, readWorkspaceData, sortTablesById} from '../support/testWorkspace';
import {ACTIONS, createEmptyModel} from './storeModelActions';

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([actionName, action]) =>
    fc.record({
      actionName: fc.constant(actionName),
      parameters: fc.record(action.parameters),
      followUp: fc.constantFrom('keep', 'keep', 'keep', 'undo', 'undoAfterFailure'),
    }),
  ),
);

async function captureState({services, catalog, store}) {
  return {
    database: await dumpDatabase(services),
    data: sortTablesById(await readWorkspaceData(store)),
    findings: store.getQueries().listReviewFindings(),
    summaries: catalog.listWorkspaces(),
  };
}

function listFinalDispositions({data}) {
  return data.decisions
    .filter(({disposition}) => disposition === 'accepted' || disposition === 'rejected')
    .map(({id, disposition}) => ({id, disposition}));
}

/** Resolves to the number of commands that it undid. */
async function verifySteps(steps) {
  const model = createEmptyModel();
  const workspace = await openTestWorkspace();
  const {services, store} = workspace;
  let undoCount = 0;

  for (const {actionName, parameters, followUp} of steps) {
    const action = ACTIONS[actionName];
    if (action.isApplicable?.(model, parameters) === false) {
      continue;
    }
    services.clock.setCurrentTime(new Date(services.clock.getCurrentTime().getTime() + 1_000));
    const stateBefore = await captureState(workspace);
    const previousCommit = store.getUndoableCommit();
    await action.runCommand(store, parameters);

    const commit = store.getUndoableCommit();
    if (followUp === 'keep' || commit === null || commit === previousCommit) {
      action.updateModel?.(model, parameters);
      continue;
    }
    const stateAfter = await captureState(workspace);
    expect(listFinalDispositions(stateAfter)).toEqual(listFinalDispositions(stateBefore));
    if (followUp === 'undoAfterFailure') {
      failNextTransaction(services);
      await expect(commit.undoChanges()).rejects.toThrow(INJECTED_ERROR_MESSAGE);
      expect(await captureState(workspace)).toEqual(stateAfter);
    }
    expect(await commit.undoChanges()).toBe(true);
    expect(await captureState(workspace)).toEqual(stateBefore);
    undoCount += 1;
  }
  return undoCount;
}

test('Undo restores memory and the database exactly, and never reverses a final decision', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {minLength: 20, maxLength: 50, size: 'max'});
  let undoCount = 0;

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      undoCount += await verifySteps(steps);
    }),
    {seed: 20_270_110, numRuns: 10},
  );

  expect(undoCount).toBeGreaterThan(40);
});
