import {memo} from 'react';
import type {ReactNode} from 'react';
import {formatVerdict} from '../../../presentation/recovery/verdictText';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {Card} from '../../../ui/layout/Card';
import {useLiveEstimate} from '../dragPreview';
import type {PinnedLayout} from '../usePinnedLayout';
import type {RecoverySession} from '../useRecoverySession';
import {FigureRow} from './FigureRow';
import {ResultChart} from './ResultChart';
import {listResultFigures} from './resultFigures';
import {SnapshotRow} from './SnapshotRow';
import {VerdictBar} from './VerdictBar';
import {selectVerdictRemark} from './verdictRemark';

function ResultFigures({session, width}: {session: RecoverySession; width: number}): ReactNode {
  const estimate = useLiveEstimate(session.dragPreview, session.estimate);
  const figures = listResultFigures(session.currentEstimate, estimate, useCurrentTime());
  return <FigureRow figures={figures} width={width} />;
}

function ResultVerdict({session}: {session: RecoverySession}): ReactNode {
  const estimate = useLiveEstimate(session.dragPreview, session.estimate);
  const {title, tone, plateId} = formatVerdict(estimate.verdict);
  const remark = selectVerdictRemark(session.currentEstimate, estimate, useCurrentTime());
  return (
    <VerdictBar
      title={title}
      tone={tone}
      remark={remark.text}
      remarkTone={remark.tone}
      plateId={remark.plateId ?? plateId}
    />
  );
}

type ResultCardProps = {session: RecoverySession; layout: PinnedLayout};

/** Each part reads the live estimate itself, so that a step of a drag does not render the card. */
function UnmemoizedResultCard({session, layout}: ResultCardProps): ReactNode {
  const {cardWidth} = layout;
  return (
    <Card>
      {layout.showsSnapshot && <SnapshotRow estimate={session.currentEstimate} width={cardWidth} />}
      <ResultFigures session={session} width={cardWidth} />
      {layout.isChartPinned && <ResultChart session={session} width={cardWidth} />}
      {layout.showsVerdict && <ResultVerdict session={session} />}
    </Card>
  );
}

export const ResultCard = memo(UnmemoizedResultCard);
