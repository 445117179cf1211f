import type {ReactNode} from 'react';
import type {GroupFinding} from '../../domain/findings/findings';
import {findOpenIncident} from '../../domain/incidents/incident';
import {attachUnits} from '../../domain/text';
import {listTopicNames} from '../../domain/workspace/subscriptions';
import {summarizeTopicNames} from '../../presentation/recovery/partitionText';
import {formatListFigure} from '../../presentation/recovery/verdictFigure';
import {ScoreBadge} from '../../records/risk';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {PickerSheet} from '../../ui/overlays/PickerSheet';
import type {ItemDetails} from '../../ui/overlays/PickerSheet';

type GroupPickerProps = {
  findings: readonly GroupFinding[];
  selectedId: string | null;
  onSelect: (recordId: string) => void;
  onClose: () => void;
};

function getGroupDetails({group, recovery, risk, alerts}: GroupFinding, now: Date): ItemDetails {
  const figure = formatListFigure(recovery.verdict);
  const incidentText = findOpenIncident(group, now) === null ? '' : 'Open incident · ';
  return {
    description: `${incidentText}${summarizeTopicNames(listTopicNames(group))} · ${attachUnits(figure.toLowerCase())}`,
    trailing: <ScoreBadge score={risk.score} hasAlerts={alerts.length > 0} />,
  };
}

export function GroupPicker({findings, onSelect, ...sheetProps}: GroupPickerProps): ReactNode {
  const now = useCurrentTime();
  return (
    <PickerSheet
      {...sheetProps}
      title="Choose a group"
      noun="groups"
      items={findings}
      getDetails={finding => getGroupDetails(finding, now)}
      onSelect={finding => onSelect(finding.id)}
    />
  );
}
