import {startOfMinute} from 'date-fns/startOfMinute';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {openEntityEditor, openTab, useAppNavigation} from '../../app/routes';
import type {Alert} from '../../domain/findings/alerts';
import type {Finding} from '../../domain/findings/findings';
import {listUrgentAlerts} from '../../presentation/findings/summaryText';
import type {UrgentAlert} from '../../presentation/findings/summaryText';
import {formatTruncatedList} from '../../presentation/formatting';
import {ALERT_STYLES} from '../../records/alertStyles';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {SummaryAlertRow} from './SummaryAlertRow';

type UrgentAlertListProps = {findings: readonly Finding[]; onSelectAlert: (alert: Alert) => void};

/** An alert on one record opens that record. One on several filters the list. */
export function UrgentAlertList({findings, onSelectAlert}: UrgentAlertListProps): ReactNode {
  const navigation = useAppNavigation();
  const minuteMs = startOfMinute(useCurrentTime()).getTime();
  const urgentAlerts = useMemo(
    () => listUrgentAlerts(findings, new Date(minuteMs)),
    [findings, minuteMs],
  );

  function openAlert({alert, findings: [first, second]}: UrgentAlert): void {
    if (first === undefined || second !== undefined) {
      onSelectAlert(alert);
    } else if (first.entityType === 'group') {
      openTab(navigation, {screen: 'Recovery', params: {recordId: first.id}});
    } else {
      openEntityEditor(navigation, first.entityType, first.id);
    }
  }

  return urgentAlerts.map(urgentAlert => (
    <SummaryAlertRow
      key={urgentAlert.alert}
      icon={ALERT_STYLES[urgentAlert.alert].icon}
      title={urgentAlert.title}
      description={formatTruncatedList(
        urgentAlert.findings.map(({name}) => name),
        1,
      )}
      onPress={() => openAlert(urgentAlert)}
    />
  ));
}
