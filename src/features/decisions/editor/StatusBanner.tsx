import CheckCheck from 'lucide-react-native/icons/check-check';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactNode} from 'react';
import type {DecisionStatus} from '../../../domain/decisions/decisionStatus';
import {DECISION_STATUS_LABELS} from '../../../presentation/decisions/decisionText';
import {Banner} from '../../../ui/layout/Banner';

export function StatusBanner({
  status,
  isAccepted,
}: {
  status: DecisionStatus;
  isAccepted: boolean;
}): ReactNode {
  const title = DECISION_STATUS_LABELS[status];
  switch (status) {
    case 'current':
      return (
        <Banner
          tone="neutral"
          icon={Lock}
          title="This decision is final"
          message="To change the outcome, log a new decision."
        />
      );
    case 'entityRemoved':
      return (
        <Banner
          tone="neutral"
          icon={Unlink}
          title={title}
          message="Its topic or group was deleted. The decision stays in the log."
        />
      );
    case 'changedSinceApproval':
      return (
        <Banner
          tone="high"
          title={title}
          message="The proposal is different now, so this decision no longer covers it. Log a new one."
        />
      );
    case 'applied':
      return isAccepted ? (
        <Banner
          tone="low"
          icon={CheckCheck}
          title={title}
          message="The current values have reached the accepted ones."
        />
      ) : (
        <Banner
          tone="high"
          title={title}
          message="The current values have reached the ones that were rejected."
        />
      );
  }
}
