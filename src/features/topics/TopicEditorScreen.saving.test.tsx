import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildAssumptions,
  buildDecision,
  buildEvidence,
  buildTopic,
} from '../../../test/support/builders';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
  saveForm,
} from '../../../test/support/renderApp';

async function openEditor(records = {}) {
  const services = await renderWorkspace({topics: [buildTopic()], ...records});
  await pressButton(/^orders\.v1,/);
  return services;
}

async function fillNewTopic() {
  const services = await renderWorkspace();
  await pressButton('Add topic');
  await enterText('Name', 'returns');
  await enterText('Partitions', '3');
  return services;
}

describe('saving', () => {
  test('stores empty fields of a new topic as unknown', async () => {
    const services = await fillNewTopic();

    await saveForm();

    expect((await readStoredWorkspace(services)).topics).toMatchObject([
      {
        name: 'returns',
        partitions: 3,
        replicationFactor: null,
        peakMBps: null,
        retentionHours: null,
      },
    ]);
  });

  test('keeps every value of an unedited topic', async () => {
    const topic = buildTopic({
      retentionHours: 1 / 60,
      peakMBps: 1.125,
      cleanupPolicy: 'compact,delete',
      minInSyncReplicas: 2,
    });
    const services = await openEditor({topics: [topic]});

    await saveForm();

    expect((await readStoredWorkspace(services)).topics).toEqual([topic]);
  });

  test('accepts a decimal comma', async () => {
    const services = await openEditor();

    await enterText('Peak throughput', '4,5');
    await saveForm();

    expect((await readStoredWorkspace(services)).topics[0].peakMBps).toBe(4.5);
  });

  test('stores unlimited retention as -1', async () => {
    const services = await openEditor();

    await pressByRole('checkbox', 'Unlimited retention');
    await saveForm();

    expect((await readStoredWorkspace(services)).topics[0].retentionHours).toBe(-1);
  });

  test('writes once on a double tap', async () => {
    const services = await fillNewTopic();
    const executeBatch = jest.spyOn(services.databaseService, 'executeBatch');
    const saveButton = screen.getByRole('button', {name: 'Save'});
    let finishWrite;
    executeBatch.mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await act(() => finishWrite());
    await screen.findByText('Saved');

    expect(executeBatch).toHaveBeenCalledTimes(1);
  });

  test('does not show "Saved" before the database has committed', async () => {
    const services = await fillNewTopic();
    const executeBatch = jest
      .spyOn(services.databaseService, 'executeBatch')
      .mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Save');

    expect(executeBatch).toHaveBeenCalled();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('saves the kept input on Retry after a full disk', async () => {
    const services = await openEditor();
    await enterText('Owner', 'platform-team');
    failNextWrite(services);
    await pressButton('Save');

    await pressButton('Retry');
    await screen.findByText('Saved');

    expect((await readStoredWorkspace(services)).topics[0].owner).toBe('platform-team');
  });

  test('accepts a stored partition count above a lowered limit', async () => {
    const services = await openEditor({assumptions: buildAssumptions({maxPartitionsPerTopic: 4})});

    await enterText('Notes', 'Reviewed');
    await saveForm();

    expect((await readStoredWorkspace(services)).topics[0].notes).toBe('Reviewed');
  });
});

describe('leaving with unsaved changes', () => {
  beforeEach(async () => {
    await openEditor();
    await enterText('Owner', 'platform-team');
    await pressButton('Back');
  });

  test('keeps the input on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('platform-team');
  });

  test('shows the stored value on "Discard"', async () => {
    await pressButton('Discard');

    expect(await screen.findByText(/^payments-team/)).toBeOnTheScreen();
  });
});

describe('evidence', () => {
  test('stores added evidence with its source file', async () => {
    const services = await openEditor();
    await pressButton('Add evidence');

    await enterText('Evidence text', 'Load test result');
    await enterText('Source file', 'load-test.txt');
    await saveForm();

    expect((await readStoredWorkspace(services)).evidence).toMatchObject([
      {entityId: 'topic-1', text: 'Load test result', sourceFile: 'load-test.txt'},
    ]);
  });

  test('deletes removed evidence', async () => {
    const services = await openEditor({evidence: [buildEvidence()]});

    await pressButton(/^Remove evidence/);
    await saveForm();

    expect((await readStoredWorkspace(services)).evidence).toEqual([]);
  });

  test('stores evidence once when "Log decision" is followed by Save', async () => {
    const services = await openEditor();
    await pressButton('Add evidence');
    await enterText('Evidence text', 'Load test result');
    await pressButton('Log decision');
    await screen.findByLabelText('Title');
    await pressButton(/^(Back|Close)$/);

    await pressButton('Save');
    await screen.findByRole('heading', {name: 'Review'});

    expect((await readStoredWorkspace(services)).evidence).toHaveLength(1);
  });
});

describe('after a second editor saves the same topic', () => {
  let services;

  beforeEach(async () => {
    services = await openEditor({decisions: [buildDecision()]});
    await enterText('Notes', 'Keyed by order id');
    await pressButton(/^Raise/);
    await pressButton('Open topic');
    await enterText('Proposed partitions', '16');
    await saveForm();
    await pressButton('Back');
  });

  test('Save stores the edits of both editors', async () => {
    await pressButton('Save');
    await screen.findByRole('heading', {name: 'Review'});

    expect((await readStoredWorkspace(services)).topics).toMatchObject([
      {notes: 'Keyed by order id', proposedPartitions: 16},
    ]);
  });

  test('Back asks before discarding the unsaved input', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
