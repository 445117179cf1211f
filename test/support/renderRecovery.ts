import {screen} from '@testing-library/react-native';
import {buildGroup, buildTopic} from './builders';
import {renderWorkspace} from './renderApp';

/** Opens Recovery on the default group and topic with the given overrides. */
export async function renderRecovery(groupOverrides = {}, topicOverrides = {}, otherGroups = []) {
  const groups = [buildGroup(groupOverrides), ...otherGroups];
  const services = await renderWorkspace(
    {topics: [buildTopic(topicOverrides)], groups},
    'Recovery',
  );
  await screen.findByRole('button', {name: /^Group: /});
  return services;
}
