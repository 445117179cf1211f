import {buildGroup} from '../../test/support/builders';
import {
  buildAcceptedDecision,
  buildOutcome,
  buildRejectedDecision,
} from '../../test/support/decisionBuilders';
import {locateText, waitForText} from '../support/actions';
import {
  buildRecords,
  openDecision,
  PARTITION_CHANGE,
  THROTTLE_CHANGE,
} from '../support/decisionScenarios';
import {lengthenNames, openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'accepted',
    setUp: page =>
      openDecision(
        page,
        buildAcceptedDecision([PARTITION_CHANGE], {
          rationale: 'Doubling moves fewer keys than going to 8.',
        }),
      ),
  },
  {
    name: 'steps',
    async setUp(page) {
      await openDecision(page, buildAcceptedDecision([PARTITION_CHANGE]));
      await locateText(page, 'Step 1 of 1').evaluate(element => element.scrollIntoView());
    },
  },
  {
    name: 'changed-since-approval',
    setUp: page =>
      openDecision(
        page,
        buildAcceptedDecision([PARTITION_CHANGE], {outcome: buildOutcome('outdated')}),
        {proposedPartitions: 16},
      ),
  },
  {
    name: 'superseded',
    setUp: page =>
      openDecision(
        page,
        buildAcceptedDecision([PARTITION_CHANGE], {outcome: buildOutcome('superseded')}),
      ),
  },
  {
    name: 'applied',
    async setUp(page) {
      const title = 'Throttle producers of orders.v1 to 1,000 msgs/s';
      const decision = buildAcceptedDecision([THROTTLE_CHANGE], {
        title,
        outcome: buildOutcome('applied'),
      });
      await openWorkspaceWithLongNames(
        page,
        {...buildRecords(decision), groups: [buildGroup()]},
        'Decisions',
      );
      await page.getByRole('button', {name: lengthenNames(title)}).click();
      await waitForText(page, 'Mark as lifted');
    },
  },
  {
    name: 'entity-removed',
    setUp: page =>
      openDecision(page, buildRejectedDecision([{...PARTITION_CHANGE, entityId: 'deleted'}])),
  },
];
