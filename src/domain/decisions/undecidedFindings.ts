import type {Finding} from '../findings/findings';
import {findChangeDecision, findConflictingDecision} from './decisionCoverage';
import type {DecisionLookup} from './decisionCoverage';
import {listEntityChanges, listGroupChanges, listTopicChanges} from './entityChanges';

function hasUndecidedChange(finding: Finding, lookup: DecisionLookup): boolean {
  const changes =
    finding.entityType === 'topic'
      ? listTopicChanges(finding.topic)
      : listGroupChanges(finding.group);
  return changes.some(change => findChangeDecision(change, lookup) === null);
}

/**
 * Returns the findings with a change that no decision covers. It omits one whose new proposed
 * decision would supersede an accepted, rejected or deferred decision.
 */
export function listUndecidedFindings(
  findings: readonly Finding[],
  lookup: DecisionLookup,
): Finding[] {
  return findings
    .filter(finding => hasUndecidedChange(finding, lookup))
    .filter(({entityType, id}) => {
      const changes = listEntityChanges(entityType, id, lookup);
      return findConflictingDecision(changes, 'proposed', lookup) === null;
    });
}
