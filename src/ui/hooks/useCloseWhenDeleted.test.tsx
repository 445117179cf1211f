import {screen} from '@testing-library/react-native';
import {buildDecision, buildTopic} from '../../../test/support/builders';
import {
  createServicesWithWorkspace,
  failNextWrite,
  pressButton,
  renderApp,
  renderWorkspace,
} from '../../../test/support/renderApp';

test('closes an editor whose topic was deleted in a later editor', async () => {
  await renderWorkspace({topics: [buildTopic()], decisions: [buildDecision()]}, 'Topics');
  await pressButton(/^orders\.v1/);
  await pressButton(/^Raise orders\.v1/);
  await pressButton('Open topic');
  await pressButton('Delete');
  await pressButton('Delete topic');
  await screen.findByText('Deleted');

  await pressButton('Back');

  expect(await screen.findByText('No topics yet')).toBeVisible();
});

test('closes a workspace that Retry deletes while it is open', async () => {
  const services = await renderApp(await createServicesWithWorkspace());
  await pressButton('Actions for Peak season');
  await pressButton('Delete');
  failNextWrite(services);
  await pressButton('Delete workspace');
  await pressButton('Open Peak season');
  await screen.findByRole('tab', {name: 'Review'});

  await pressButton('Retry');

  expect(await screen.findByText('No workspaces yet')).toBeVisible();
});
