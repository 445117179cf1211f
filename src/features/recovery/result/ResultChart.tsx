import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {getDrainSeconds} from '../../../domain/recovery/drainFormula';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {hasDrainCurve} from '../../../presentation/recovery/chartSeries';
import {layoutLagBars} from '../../../presentation/recovery/lagBars';
import {Card} from '../../../ui/layout/Card';
import {SPACING} from '../../../ui/theme';
import {useLiveEstimate} from '../dragPreview';
import type {RecoverySession} from '../useRecoverySession';
import {DrainChart} from './DrainChart';
import {LagBarChart} from './LagBarChart';

type ResultChartProps = {
  session: RecoverySession;
  width: number;
  /** Gives the chart a card of its own. */
  isStandalone?: boolean;
};

/** A curve says nothing about a stall, or about a group without a backlog. */
function hasTrend(estimate: RecoveryEstimate): boolean {
  const {state, drain} = estimate.verdict;
  return (
    hasDrainCurve(estimate) &&
    state.kind !== 'stalled' &&
    drain !== null &&
    getDrainSeconds(drain) > 0
  );
}

/** The lag over time, or by partition where it has no trend. */
export function ResultChart({session, width, isStandalone = false}: ResultChartProps): ReactNode {
  const {currentEstimate} = session;
  const estimate = useLiveEstimate(session.dragPreview, session.estimate);
  const showsTrend = hasTrend(estimate) || hasTrend(currentEstimate);
  const lagBars = useMemo(
    () => (showsTrend ? null : layoutLagBars(currentEstimate)),
    [showsTrend, currentEstimate],
  );
  // A lower bound of 0 would draw an unknown lag as none.
  const isLagUnknown = estimate.verdict.lag === 0 && estimate.verdict.hasUnknownPartitions;
  const chartedEstimate = isLagUnknown
    ? undefined
    : [estimate, currentEstimate].find(hasDrainCurve);
  const chart = lagBars ? (
    <LagBarChart {...lagBars} />
  ) : (
    chartedEstimate && (
      <DrainChart estimate={chartedEstimate} currentEstimate={currentEstimate} width={width} />
    )
  );
  return isStandalone && chart ? <Card style={styles.card}>{chart}</Card> : chart;
}

const styles = StyleSheet.create({card: {paddingTop: SPACING.md}});
