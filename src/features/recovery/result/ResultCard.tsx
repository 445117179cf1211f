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

type ResultCardProps = {session: RecoverySession; layout: PinnedLayout};

export function ResultCard({session, layout}: ResultCardProps): ReactNode {
  const {currentEstimate} = session;
  const estimate = useLiveEstimate(session.dragPreview, session.estimate);
  const now = useCurrentTime();
  const {title, tone, plateId} = formatVerdict(estimate.verdict);
  const remark = selectVerdictRemark(currentEstimate, estimate, now);
  return (
    <Card>
      {layout.showsSnapshot && <SnapshotRow estimate={currentEstimate} width={layout.cardWidth} />}
      <FigureRow
        figures={listResultFigures(currentEstimate, estimate, now)}
        width={layout.cardWidth}
      />
      {layout.isChartPinned && <ResultChart session={session} width={layout.cardWidth} />}
      {layout.showsVerdict && (
        <VerdictBar
          title={title}
          tone={tone}
          remark={remark.text}
          remarkTone={remark.tone}
          plateId={remark.plateId ?? plateId}
        />
      )}
    </Card>
  );
}
