import Activity from 'lucide-react-native/icons/activity';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {SECONDS_PER_DAY, SECONDS_PER_HOUR} from '../../domain/cluster/units';
import {MAX_OUTAGE_SECONDS} from '../../domain/outage/estimateOutage';
import type {OutageEstimate, OutagePlan} from '../../domain/outage/estimateOutage';
import type {OutageOptions} from '../../domain/outage/outageOptions';
import {formatClockTime} from '../../presentation/dateFormatting';
import {formatDuration} from '../../presentation/formatting';
import {Text} from '../../ui/controls/Text';
import {ListRow, RowContent} from '../../ui/layout/ListRow';
import {CardSection} from '../../ui/layout/Section';
import {describeCatchUpDelay} from './outageText';

type OutageOptionListProps = {
  estimate: OutageEstimate;
  /** Null while the search runs. */
  options: OutageOptions | null;
  isRetentionKnown: boolean;
  onChange: (changes: Partial<OutagePlan>) => void;
};

const TRY_LABEL = (
  <Text variant="secondaryStrong" color="accent">
    Try
  </Text>
);

/** Rounds down to what `formatDuration` shows, so that a limit is never overstated. */
function floorDuration(seconds: number): number {
  const unitSeconds = seconds < 2 * SECONDS_PER_DAY ? 60 : SECONDS_PER_HOUR;
  return Math.floor(seconds / unitSeconds) * unitSeconds;
}

function BestStartRow({estimate, options, onChange}: OutageOptionListProps): ReactNode {
  const navigation = useAppNavigation();
  if (estimate.model.curveSource === null) {
    return (
      <ListRow
        icon={Activity}
        title="Import traffic"
        description="To find the best hour to start"
        onPress={() =>
          navigation.navigate('Import', {isIncident: false, need: 'traffic', returnsToCaller: true})
        }
      />
    );
  }
  const best = options?.bestStart;
  if (!best) {
    return (
      <RowContent
        icon={Moon}
        title={options ? 'No better start' : 'Best start'}
        description={options ? 'Every hour was compared' : 'Comparing the hours…'}
      />
    );
  }
  return (
    <ListRow
      icon={Moon}
      title={`Start at ${formatClockTime(new Date(best.plan.startMs), new Date(estimate.plan.startMs))}`}
      description={`Caught up ${describeCatchUpDelay(best)}${best.expiry ? ', but data still expires' : ''}`}
      trailing={TRY_LABEL}
      onPress={() => onChange({startMs: best.plan.startMs})}
    />
  );
}

function LongestOutageRow({options, isRetentionKnown, onChange}: OutageOptionListProps): ReactNode {
  const title = 'Longest outage without loss';
  if (!isRetentionKnown || options === null) {
    const description = isRetentionKnown
      ? 'Calculating…'
      : 'Needs the retention, and the message size for a size limit';
    return <RowContent icon={Hourglass} title={title} description={description} />;
  }
  const {longestSafeSeconds} = options;
  if (longestSafeSeconds === null) {
    return (
      <RowContent
        icon={Hourglass}
        title="No outage is safe"
        description="Data expires, or the consumers cannot keep up"
      />
    );
  }
  if (longestSafeSeconds === MAX_OUTAGE_SECONDS) {
    return (
      <RowContent
        icon={Hourglass}
        title={title}
        description={`At least ${formatDuration(MAX_OUTAGE_SECONDS)}`}
      />
    );
  }
  const durationSeconds = floorDuration(longestSafeSeconds);
  return (
    <ListRow
      icon={Hourglass}
      title={title}
      description={`${formatDuration(durationSeconds)} from this start, with no margin`}
      trailing={TRY_LABEL}
      onPress={() => onChange({durationSeconds})}
    />
  );
}

export function OutageOptionList(props: OutageOptionListProps): ReactNode {
  return (
    <CardSection title="Better options">
      <BestStartRow {...props} />
      <LongestOutageRow {...props} />
    </CardSection>
  );
}
