import type {ReactNode} from 'react';
import type {GroupFinding} from '../../domain/findings/findings';
import {attachUnits} from '../../domain/text';
import {listTopicNames} from '../../domain/workspace/subscriptions';
import {summarizeTopicNames} from '../../presentation/recovery/partitionText';
import {formatVerdict} from '../../presentation/recovery/verdictText';
import {ScoreBadge} from '../../records/risk';
import {PickerSheet} from '../../ui/overlays/PickerSheet';

type GroupPickerProps = {
  findings: readonly GroupFinding[];
  selectedId: string | null;
  onSelect: (recordId: string) => void;
  onClose: () => void;
};

function getGroupDetails({group, recovery, risk, alerts}: GroupFinding): {
  description: string;
  trailing: ReactNode;
} {
  const {figure} = formatVerdict(recovery.verdict);
  return {
    description: `${summarizeTopicNames(listTopicNames(group))} · ${attachUnits(figure.toLowerCase())}`,
    trailing: <ScoreBadge score={risk.score} hasAlerts={alerts.length > 0} />,
  };
}

export function GroupPicker({findings, onSelect, ...sheetProps}: GroupPickerProps): ReactNode {
  return (
    <PickerSheet
      {...sheetProps}
      title="Choose a group"
      noun="groups"
      items={findings}
      getDetails={getGroupDetails}
      onSelect={finding => onSelect(finding.id)}
    />
  );
}
