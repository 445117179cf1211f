import type {ReactNode} from 'react';
import type {GroupFinding} from '../../domain/findings/findings';
import {attachUnits} from '../../domain/text';
import {describeDrain} from '../../presentation/recovery/drainText';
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
  const {assignment, isLowerBound} = recovery;
  const drainText = assignment === null ? 'needs data' : describeDrain(assignment, isLowerBound);
  const isCaughtUp = group.lag === 0 && assignment?.kind === 'drains' && !isLowerBound;
  return {
    description: `${group.topicName} · ${isCaughtUp ? 'no lag' : attachUnits(drainText)}`,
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
