import {listChanges} from '../../src/domain/decisions/entityChanges';
import {createExportSource} from '../../src/exporters/exportSource';
import {buildWorkspaceData, TEST_TIMESTAMP} from './builders';
import {buildAcceptedDecision} from './decisionBuilders';

export function buildExportSource(records = {}, options = {}) {
  return createExportSource(buildWorkspaceData(records), TEST_TIMESTAMP, options);
}

/** Returns `records` with one accepted decision for each entity that has a proposal. */
export function addDecisions(records, overrides = {}) {
  const data = buildWorkspaceData(records);
  const decisions = ['topic', 'group', 'cluster']
    .flatMap(entityType => data[`${entityType}s`].map(entity => listChanges(entityType, entity)))
    .filter(changes => changes.length > 0)
    .map(changes =>
      buildAcceptedDecision(changes, {
        id: `decision-${changes[0].entityId}`,
        title: `Change ${changes[0].entityId}`,
        owner: 'sre-team',
        ...overrides,
      }),
    );
  return {...records, decisions};
}

export function buildAcceptedSource(records) {
  return buildExportSource(addDecisions(records));
}
