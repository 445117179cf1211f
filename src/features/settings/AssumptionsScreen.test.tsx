import {screen} from '@testing-library/react-native';
import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {
  enterText,
  pressButton,
  readStoredWorkspace,
  renderWorkspace,
  saveForm,
} from '../../../test/support/renderApp';

async function openAssumptions(records = {}) {
  const services = await renderWorkspace({topics: [buildTopic()], ...records});
  await pressButton('Edit assumptions');
  return services;
}

test('rescores Review with the saved growth', async () => {
  await openAssumptions();

  await enterText('Growth', '50');
  await saveForm();

  expect(await screen.findByText('Needs 11 partitions, has 8.')).toBeOnTheScreen();
});

test('stores the utilization percentage as a fraction', async () => {
  const services = await openAssumptions();

  await enterText('Target utilization', '57');
  await saveForm();

  expect((await readStoredWorkspace(services)).assumptions.targetUtilization).toBe(0.57);
});

test('rejects a utilization above 100%', async () => {
  await openAssumptions();

  await enterText('Target utilization', '140');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Target utilization must be from 1% to 100%.',
  );
});

test('restores the default values', async () => {
  await openAssumptions({assumptions: buildAssumptions({recoveryTargetMinutes: 15})});

  await pressButton('Restore defaults');

  expect(screen.getByLabelText('Recovery target')).toHaveDisplayValue('60');
});
