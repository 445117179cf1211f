import {useState} from 'react';
import type {ReactNode} from 'react';
import {estimateDuration, findMaxLiveRate} from '../../../domain/reassignment/duration';
import {isReorderOnly} from '../../../domain/reassignment/planFigures';
import type {PlanFigures} from '../../../domain/reassignment/planFigures';
import {
  chooseThrottleMBps,
  findLowestNetworkMBps,
  getEffectiveThrottle,
  THROTTLE_STEP_MBPS,
} from '../../../domain/reassignment/throttle';
import {createCluster, MAX_THROTTLE_MBPS} from '../../../domain/schemas';
import type {ReassignmentGoal, WorkspacePlan} from '../../../domain/schemas';
import {
  formatNetworkRate,
  formatUtilization,
} from '../../../presentation/cluster/clusterFormatting';
import {formatMoveDuration} from '../../../presentation/reassignment/planSummary';
import {useWorkspaceQueries} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import type {ControlScale} from '../../../ui/controls/controlScale';
import {StepperRow} from '../../../ui/controls/StepperRow';
import {Banner} from '../../../ui/layout/Banner';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {Card} from '../../../ui/layout/Card';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {MoveHeader} from '../MoveHeader';
import {BatchesCard} from './BatchesCard';
import {PlanCard} from './PlanCard';
import type {SaveRequest} from './useSavePlan';

type DraftPlanViewProps = {
  plan: WorkspacePlan;
  figures: PlanFigures;
  goal: ReassignmentGoal;
  isSaving: boolean;
  onSave: (request: SaveRequest) => void;
};

/** The default throttle is a third of the network, so the slider ends at the whole of it. */
const SLIDER_RANGE_FACTOR = 3;

function createThrottleScale(defaultMBps: number, throttleMBps: number): ControlScale {
  return {
    minimum: 1,
    maximum: MAX_THROTTLE_MBPS,
    buttonStep: THROTTLE_STEP_MBPS,
    sliderStep: THROTTLE_STEP_MBPS / 2,
    sliderMaximum: Math.max(defaultMBps * SLIDER_RANGE_FACTOR, throttleMBps),
  };
}

export function DraftPlanView({
  plan,
  figures,
  goal,
  isSaving,
  onSave,
}: DraftPlanViewProps): ReactNode {
  const cluster = useWorkspaceQueries().getCluster() ?? createCluster();
  const [defaultMBps] = useState(() =>
    chooseThrottleMBps(cluster, findMaxLiveRate(figures.batchTransfers)),
  );
  const [throttleMBps, setThrottleMBps] = useState(defaultMBps);
  const [draggedMBps, setDraggedMBps] = useState<number | null>(null);
  const [hasInputError, setHasInputError] = useState(false);
  const duration = estimateDuration(
    figures.batchTransfers,
    getEffectiveThrottle(cluster, draggedMBps ?? throttleMBps),
  );
  const hasMoves = !isReorderOnly(plan);
  const networkMBps = findLowestNetworkMBps(cluster);
  const isDisabled = duration.kind === 'mayNeverFinish' || hasInputError;

  /** Repeats the duration, whose headline figure can be out of view. */
  function describeThrottle(value: number): string {
    const lines = [
      'MB/s per broker',
      networkMBps !== null && `${formatUtilization(value / networkMBps)} of its network`,
      duration.kind === 'finishes' &&
        figures.copiedBytes !== null &&
        `${formatMoveDuration(duration.totalSeconds)} in total`,
    ];
    return lines.filter(line => line !== false).join('\n');
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Log decision"
        variant="secondary"
        isDisabled={isDisabled || isSaving}
        onPress={() => onSave({plan, throttleMBps, opensDecision: true})}
      />
      <Button
        label="Save as proposed"
        isDisabled={isDisabled}
        isLoading={isSaving}
        onPress={() => onSave({plan, throttleMBps, opensDecision: false})}
      />
    </ButtonRow>
  );
  return (
    <Screen header={<MoveHeader goal={goal} isReorderOnly={!hasMoves} />} footer={footer}>
      <ScrollContent>
        <PlanCard plan={plan} goal={goal} figures={figures} duration={duration} />
        {hasMoves && (
          <Card>
            <StepperRow
              label="Throttle"
              caption={describeThrottle}
              kind="integer"
              unit="MB/s"
              value={throttleMBps}
              scale={createThrottleScale(defaultMBps, throttleMBps)}
              onChange={setThrottleMBps}
              onDrag={setDraggedMBps}
              onErrorChange={setHasInputError}
            />
          </Card>
        )}
        {duration.kind === 'mayNeverFinish' && (
          <Banner
            tone="critical"
            title="The throttle is too low"
            message={`New writes to the moving partitions take ${formatNetworkRate(duration.liveBytesPerSecond)} of it on one broker. Set it above that.`}
          />
        )}
        <BatchesCard plan={plan} duration={duration} statuses={[]} />
      </ScrollContent>
    </Screen>
  );
}
