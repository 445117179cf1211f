import {fireEvent, screen} from '@testing-library/react-native';
import {buildTopic} from '../support/builders';
import {
  createServicesWithWorkspace,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  renderWorkspace,
  saveForm,
} from '../support/renderApp';
import {renderRecovery} from '../support/renderRecovery';

test('start-up reads no records', async () => {
  const services = await createServicesWithWorkspace({topics: [buildTopic()]});
  const execute = jest.spyOn(services.databaseService, 'execute');

  await renderApp(services);
  await screen.findByText('Peak season');

  const executedSql = execute.mock.calls.map(([{sql}]) => sql).join('\n');
  expect(executedSql.match(/FROM \w+/g)).toEqual(['FROM workspaces']);
});

test('a slider drag writes nothing', async () => {
  const {databaseService} = await renderRecovery();
  const executeBatch = jest.spyOn(databaseService, 'executeBatch');
  const slider = screen.getByLabelText('Consumers slider');

  await fireEvent(slider, 'slidingStart');
  await fireEvent(slider, 'valueChange', 7);
  await fireEvent(slider, 'slidingComplete');
  await screen.findByText('Plan · not saved');

  expect(executeBatch).not.toHaveBeenCalled();
});

describe('an edit from the Topics tab that lowers a score from 40 to 0', () => {
  beforeEach(async () => {
    await renderWorkspace({topics: [buildTopic({peakMBps: 50, partitions: 6})]}, 'Topics');
    await pressButton(/^orders\.v1,/);
    await enterText('Partitions', '8');
    await saveForm();
  });

  test('does not re-render the hidden Review tab', () => {
    expect(
      screen.getByLabelText(/^orders\.v1, topic, score 40,/, {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  test('appears on Review when that tab is shown', async () => {
    await pressTab('Review');

    expect(await screen.findByLabelText(/^orders\.v1, topic, score 0,/)).toBeOnTheScreen();
  });
});
