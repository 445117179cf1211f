import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {measureProgress} from '../../../domain/incidents/progress';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import type {SnapshotTotals} from '../../../domain/schemas';
import {describeProgress} from '../../../presentation/incidents/progressText';
import {describeExpiry} from '../../../presentation/recovery/timeText';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {Card} from '../../../ui/layout/Card';
import {SPACING} from '../../../ui/theme';
import {FigureRow} from '../result/FigureRow';
import {SnapshotRow} from '../result/SnapshotRow';
import {VerdictBar} from '../result/VerdictBar';
import type {PinnedLayout} from '../usePinnedLayout';
import {ProgressChart} from './ProgressChart';
import {listProgressFigures} from './progressFigures';

type ProgressCardProps = {
  currentEstimate: RecoveryEstimate;
  history: readonly SnapshotTotals[];
  layout: PinnedLayout;
};

/** Replaces the result card while Progress is selected. */
export function ProgressCard({currentEstimate, history, layout}: ProgressCardProps): ReactNode {
  const now = useCurrentTime();
  const progress = measureProgress(currentEstimate, history, now);
  const {title, message, tone, plateId} = describeProgress(progress, now);
  const expiryText = describeExpiry(progress.verdict, now);

  return (
    <Card>
      {layout.showsSnapshot && <SnapshotRow estimate={currentEstimate} width={layout.cardWidth} />}
      <FigureRow figures={listProgressFigures(progress, tone, now)} width={layout.cardWidth} />
      {layout.isChartPinned && progress.snapshots.length > 1 && (
        <ProgressChart progress={progress} width={layout.cardWidth} />
      )}
      {layout.showsVerdict && (
        <VerdictBar
          title={title}
          tone={tone}
          remark={expiryText ? `${expiryText}.` : message}
          remarkTone={expiryText ? 'critical' : undefined}
          plateId={plateId}
        />
      )}
    </Card>
  );
}

/** The chart in a card of its own, on a screen that is too short to pin it. */
export function ProgressChartCard({
  currentEstimate,
  history,
  layout,
}: ProgressCardProps): ReactNode {
  const progress = measureProgress(currentEstimate, history, useCurrentTime());
  return (
    progress.snapshots.length > 1 && (
      <Card style={styles.chartCard}>
        <ProgressChart progress={progress} width={layout.cardWidth} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({chartCard: {paddingTop: SPACING.md}});
