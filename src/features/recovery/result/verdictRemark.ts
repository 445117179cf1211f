import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import type {Verdict} from '../../../domain/recovery/verdict';
import {formatCount, formatDuration} from '../../../presentation/formatting';
import type {Tone} from '../../../presentation/palette';
import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateId} from '../../../presentation/plateIds';
import {findDifferenceCause} from '../../../presentation/recovery/differenceCause';
import {describeConstantDrain, isChangedByCurve} from '../../../presentation/recovery/drainText';
import {describeSlowestMember} from '../../../presentation/recovery/slowMemberText';
import {
  describeExpiry,
  formatTarget,
  getSecondsToExpiry,
} from '../../../presentation/recovery/timeText';
import {formatVerdict} from '../../../presentation/recovery/verdictText';

/** The line below the verdict. With a `tone`, it is a warning. */
export type VerdictRemark = {text: string; tone?: Tone; plateId?: PlateId};

/** A plan never hides an alert of the group as it runs now. */
function findCurrentAlert(current: Verdict, planned: Verdict, now: Date): VerdictRemark | null {
  const expiryText = describeExpiry(planned, now);
  const currentExpiryText = describeExpiry(current, now);
  const plateId = PLATE_IDS.lagOutlivesRetention;
  if (currentExpiryText !== null && currentExpiryText !== expiryText) {
    const plannedSeconds = getSecondsToExpiry(planned, now);
    const plannedText =
      plannedSeconds === null ? '' : `, and in ${formatDuration(plannedSeconds)} with it`;
    return {text: `${currentExpiryText} without it${plannedText}.`, tone: 'critical', plateId};
  }
  if (expiryText !== null) {
    return {text: `${expiryText}.`, tone: 'critical', plateId};
  }
  return current.state.kind === 'nearRetention' && planned.state.kind !== 'nearRetention'
    ? {text: 'Unread data is close to expiring now.', tone: 'high', plateId}
    : null;
}

function findCause(estimate: RecoveryEstimate): VerdictRemark | null {
  const {workload, plan, idleConsumerCount} = estimate;
  if (idleConsumerCount > 0) {
    const text = formatCount(idleConsumerCount, 'idle consumer');
    return {text, tone: 'medium', plateId: PLATE_IDS.idleConsumers};
  }
  const slowMemberText = plan.replacesSlowConsumers ? null : describeSlowestMember(workload);
  if (slowMemberText !== null) {
    return {text: `${slowMemberText}.`, plateId: PLATE_IDS.pollLoop};
  }
  const cause = findDifferenceCause(estimate);
  return cause && {text: cause.sentence, plateId: cause.plateId};
}

/** There is always a remark, so that the result keeps its height while a control is in use. */
export function selectVerdictRemark(
  currentEstimate: RecoveryEstimate,
  estimate: RecoveryEstimate,
  now: Date,
): VerdictRemark {
  const {verdict} = estimate;
  const {message} = formatVerdict(verdict);
  return (
    (verdict.isPlan ? findCurrentAlert(currentEstimate.verdict, verdict, now) : null) ??
    (message === undefined ? findCause(estimate) : {text: message}) ?? {
      text: isChangedByCurve(verdict)
        ? describeConstantDrain(verdict)
        : `The target is ${formatTarget(verdict)}.`,
    }
  );
}
