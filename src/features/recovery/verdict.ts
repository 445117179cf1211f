import {isOverTarget} from '../../domain/findings/risk';
import {getTargetStatus} from '../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {formatDuration} from '../../presentation/formatting';
import {PLATE_IDS} from '../../presentation/plateIds';
import {getTargetTone} from '../../presentation/recovery/chartSeries';
import {describeLagTrend} from '../../presentation/recovery/drainText';
import {createCauseNotice, createConsumerCountNotice, createStallNotice} from './notices';
import type {Notice} from './notices';

/** A warning that is pinned below the verdict as one line of `text`. */
export type VerdictRemark = {notice: Notice; text: string};

function describeOutcome(estimate: RecoveryEstimate, targetMinutes: number): string {
  const {aggregate, assignment, workload, isLowerBound} = estimate;
  if (aggregate.kind === 'neverDrains') {
    return describeLagTrend(aggregate.lagGrowthRate, workload.lag);
  }
  if (assignment.kind === 'neverDrains') {
    return 'Part of the lag never drains';
  }
  if (isOverTarget(assignment, targetMinutes)) {
    const excessText = formatDuration(assignment.drainSeconds - targetMinutes * 60);
    return `Misses the target by ${isLowerBound ? 'at least ' : ''}${excessText}`;
  }
  if (isLowerBound) {
    return workload.lag === 0 ? 'No known lag' : 'May miss the target';
  }
  return workload.lag === 0 ? 'No lag' : 'Meets the target';
}

export function createVerdict(estimate: RecoveryEstimate, targetMinutes: number): Notice {
  if (estimate.plan.consumerCount === 0 && estimate.workload.lag === 0) {
    return {tone: 'medium', title: 'No lag yet', plateId: PLATE_IDS.lagIncident};
  }
  if (estimate.retention !== null && getTargetStatus(estimate, targetMinutes) === 'meetsTarget') {
    return {
      tone: 'critical',
      title: 'Meets the target, but data expires',
      plateId: PLATE_IDS.lagOutlivesRetention,
    };
  }
  return {
    tone: getTargetTone(estimate, targetMinutes),
    title: describeOutcome(estimate, targetMinutes),
    plateId: PLATE_IDS.drainEquation,
  };
}

/** Selects a stall, or else a warning that appears and disappears while a control is in use. */
export function selectVerdictRemark(estimate: RecoveryEstimate): VerdictRemark | null {
  const stallNotice = createStallNotice(estimate);
  if (stallNotice !== null) {
    return {notice: stallNotice, text: `${stallNotice.title}. ${stallNotice.message}`};
  }
  const countNotice = createConsumerCountNotice(estimate);
  if (countNotice !== null) {
    return {notice: countNotice, text: countNotice.title};
  }
  const causeNotice = createCauseNotice(estimate);
  return causeNotice && {notice: causeNotice, text: causeNotice.message};
}
