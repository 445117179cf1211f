import type {AcceptedPlan} from '../../../domain/reassignment/acceptedPlans';
import {hasDiskCheck} from '../../../domain/reassignment/planFigures';
import {formatList, formatPercent} from '../../../presentation/formatting';

/** Returns the sentences, each after a space, on what must be true of the brokers before a move. */
export function describeBrokerPrerequisites({plan, goal}: AcceptedPlan): string {
  const newBrokers = plan.brokers
    .filter(({before, after}) => before.replicaCount === 0 && after.replicaCount > 0)
    .map(({id, rack}) => (rack === null ? `broker ${id}` : `broker ${id} in ${rack}`));
  const brokerText =
    newBrokers.length === 0 ? '' : ` Expect ${formatList(newBrokers)} to be running.`;
  const diskText = hasDiskCheck(plan, goal)
    ? `At the sizes that were planned from, no copy takes a disk above ${formatPercent(plan.diskLimit)}. Plan again if the disks have filled since.`
    : 'The plan lacks partition or disk sizes, so check yourself that each broker has room for its copies.';
  return `${brokerText} ${diskText}`;
}
