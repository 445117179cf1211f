import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {Fragment, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {calculateBrokersNeeded, findOversizedTopic} from '../../../domain/cluster/brokerSizing';
import type {SizingModel} from '../../../domain/cluster/brokerSizing';
import {MAX_GROWTH_PERCENT} from '../../../domain/cluster/SizeCurve';
import {hasGap, listGrowthCaveats} from '../../../presentation/cluster/caveats';
import {
  describeBrokersNeeded,
  describeDecidingLimit,
  describeHeadroom,
  describeMonthlyCost,
  describeOversizedTopic,
  listLimitBars,
} from '../../../presentation/cluster/growthText';
import {formatCount} from '../../../presentation/formatting';
import {CaveatList} from '../../../records/CaveatList';
import {HeadlineFigures} from '../../../ui/charts/HeadlineFigures';
import {StepperRow} from '../../../ui/controls/StepperRow';
import {Banner} from '../../../ui/layout/Banner';
import {Card, Divider} from '../../../ui/layout/Card';
import {ListRow} from '../../../ui/layout/ListRow';
import {ScrollContent} from '../../../ui/layout/Screen';
import {Section} from '../../../ui/layout/Section';
import {LimitBarRow} from '../LimitBarRow';
import {MissingDataSection} from '../MissingDataSection';
import {MoveGoalCard} from '../moves/moveLinks';
import {GrowthChart} from './GrowthChart';

type GrowthViewProps = {
  analysis: ClusterAnalysis;
  sizing: SizingModel;
  /** An integer. */
  growthPercent: number;
  onChangeGrowth: (growthPercent: number) => void;
};

const MIN_SLIDER_PERCENT = 200;
const SLIDER_STEP_COUNT = 40;

export function GrowthView({
  analysis,
  sizing,
  growthPercent,
  onChangeGrowth,
}: GrowthViewProps): ReactNode {
  const navigation = useAppNavigation();
  const caveats = useMemo(() => listGrowthCaveats(analysis), [analysis]);
  const headroomFigure = useMemo(() => describeHeadroom(sizing), [sizing]);
  // The scale only widens, so that it never changes under a dragging finger.
  const [maxPercent, setMaxPercent] = useState(MIN_SLIDER_PERCENT);
  if (growthPercent > maxPercent) {
    setMaxPercent(Math.ceil(growthPercent / MIN_SLIDER_PERCENT) * MIN_SLIDER_PERCENT);
  }
  const scale = {
    minimum: 0,
    maximum: MAX_GROWTH_PERCENT,
    buttonStep: 10,
    sliderStep: maxPercent / SLIDER_STEP_COUNT,
    sliderMaximum: maxPercent,
  };
  const requirement = calculateBrokersNeeded(sizing, growthPercent);
  const newBrokerCount = requirement.brokerCount - sizing.brokerCount;
  const oversizedTopic = findOversizedTopic(sizing, growthPercent);
  const cost = describeMonthlyCost(sizing, requirement.brokerCount) ?? {
    title: 'Monthly cost',
    description: 'Enter your prices under Assumptions',
  };

  function openAssumptions(): void {
    navigation.navigate('Assumptions');
  }

  return (
    <ScrollContent>
      <Card>
        <HeadlineFigures
          figures={[
            describeBrokersNeeded(
              sizing,
              requirement.brokerCount,
              !hasGap(caveats) && oversizedTopic === null,
            ),
            headroomFigure,
          ]}
        />
        <GrowthChart sizing={sizing} growthPercent={growthPercent} maxPercent={maxPercent} />
        <Divider />
        <StepperRow
          label="Growth, %"
          kind="integer"
          unit="%"
          value={growthPercent}
          scale={scale}
          onChange={onChangeGrowth}
          onDrag={percent => percent !== null && onChangeGrowth(percent)}
        />
      </Card>
      <Banner
        tone={requirement.brokerCount > sizing.brokerCount ? 'high' : 'neutral'}
        icon={requirement.decidingLimit === 'disk' ? HardDrive : Gauge}
        {...describeDecidingLimit(sizing, requirement, growthPercent)}
      />
      {newBrokerCount > 0 && (
        <MoveGoalCard
          title={`Plan ${formatCount(newBrokerCount, 'new broker')}`}
          description="They stay empty until partitions move"
          newBrokerCount={newBrokerCount}
        />
      )}
      {oversizedTopic && (
        <Banner
          tone="critical"
          {...describeOversizedTopic(oversizedTopic)}
          action={{
            label: 'Open',
            accessibilityLabel: `Open ${oversizedTopic.name}`,
            onPress: () => navigation.navigate('TopicEditor', {recordId: oversizedTopic.id}),
          }}
        />
      )}
      <Section
        title={`On today's ${formatCount(sizing.brokerCount, 'broker')}`}
        action={{label: 'Assumptions', onPress: openAssumptions}}
      >
        <Card>
          {listLimitBars(sizing, sizing.brokerCount, growthPercent).map(bar => (
            <Fragment key={bar.label}>
              <LimitBarRow {...bar} />
              <Divider />
            </Fragment>
          ))}
          <ListRow icon={Coins} {...cost} onPress={openAssumptions} />
          <CaveatList caveats={caveats} />
        </Card>
      </Section>
      <MissingDataSection analysis={analysis} features={['network']} />
    </ScrollContent>
  );
}
