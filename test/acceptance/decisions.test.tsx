import {screen} from '@testing-library/react-native';
import {buildGroup, buildTopic} from '../support/builders';
import {buildChange, buildDecisionOn} from '../support/decisionBuilders';
import {addDecisions} from '../support/exportSources';
import {
  enterText,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
} from '../support/renderApp';

async function acceptDecisionWithoutOwner() {
  const services = await renderWorkspace(
    {
      topics: [buildTopic({proposedPartitions: 12})],
      decisions: [buildDecisionOn([buildChange('partitions', 8, 12)], {owner: ''})],
    },
    'Decisions',
  );
  await pressButton(/^Raise orders.v1 to 12 partitions,/);
  await pressByRole('radio', 'Accepted');
  await pressButton('Save');
  return services;
}

test('accepting a decision without an owner is blocked', async () => {
  const services = await acceptDecisionWithoutOwner();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an owner to accept, reject or defer.',
  );
  expect(screen.queryByText('Accept this decision?')).not.toBeOnTheScreen();
  expect((await readStoredWorkspace(services)).decisions).toMatchObject([
    {disposition: 'proposed', decidedAt: null},
  ]);
});

test('accepting a decision after entering an owner sets decidedAt', async () => {
  const services = await acceptDecisionWithoutOwner();
  services.clock.setCurrentTime(new Date('2027-01-11T12:00:00.000Z'));

  await enterText('Owner', 'payments-team');
  await pressButton('Save');
  await pressButton('Accept');

  expect(await screen.findByRole('button', {name: /Accepted, payments-team/})).toBeOnTheScreen();
  expect((await readStoredWorkspace(services)).decisions).toMatchObject([
    {disposition: 'accepted', decidedAt: '2027-01-11T12:00:00.000Z'},
  ]);
});

test('saving another fix in Recovery can keep an accepted throttle', async () => {
  const groups = [buildGroup({produceRate: 3_000, proposedProduceRate: 500})];
  const services = await renderWorkspace(
    addDecisions({topics: [buildTopic()], groups}),
    'Recovery',
  );
  await pressByRole('checkbox', 'Run 8 consumers');
  await pressButton('Save as proposed');

  await pressButton('Keep and save');

  await screen.findByText('Saved as proposed');
  expect((await readStoredWorkspace(services)).groups).toMatchObject([
    {proposedConsumers: 8, proposedProduceRate: 500},
  ]);
});
