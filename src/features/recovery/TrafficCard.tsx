import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {describeConstantDrain} from '../../presentation/recovery/drainText';
import {CardList} from '../../ui/layout/Card';
import {CheckboxRow, ListRow} from '../../ui/layout/ListRow';
import type {RecoverySession} from './useRecoverySession';

function describeCurveEffect({workload, estimate}: RecoverySession): string {
  if (estimate.verdict.curve !== null) {
    return `The produce rate changes hour by hour. ${describeConstantDrain(estimate.verdict)}`;
  }
  if (workload.dailyCurve !== null) {
    return 'It applies to consumers that have a backlog.';
  }
  return workload.startedAt === null
    ? 'Takes the typed produce rate as the present one, on this screen only.'
    : 'The estimate keeps the measured produce rate constant.';
}

/** The switch between the daily curve and a constant rate, and the way to an outage plan. */
function UnmemoizedTrafficCard({session}: {session: RecoverySession}): ReactNode {
  const navigation = useAppNavigation();
  const {workload, setFollowsCurve} = session;
  return (
    <CardList>
      {setFollowsCurve && (
        <CheckboxRow
          icon={Activity}
          title="Follow the daily curve"
          description={describeCurveEffect(session)}
          isChecked={workload.dailyCurve !== null}
          onChange={setFollowsCurve}
        />
      )}
      <ListRow
        icon={CalendarClock}
        title="Plan an outage"
        description="Peak lag, catch-up time and the best start"
        onPress={() => navigation.navigate('Outage', {recordId: workload.group.id})}
      />
    </CardList>
  );
}

export const TrafficCard = memo(UnmemoizedTrafficCard);
