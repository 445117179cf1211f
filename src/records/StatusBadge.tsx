import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Replace from 'lucide-react-native/icons/replace';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import type {ChangeStatus} from '../domain/decisions/changeStatus';
import {STATUS_TEXTS} from '../presentation/decisions/decisionText';
import type {StatusText} from '../presentation/decisions/decisionText';
import {Badge} from '../ui/controls/Badge';
import type {IconComponent} from '../ui/controls/Icon';

export const STATUS_ICONS: Record<ChangeStatus, IconComponent> = {
  undecided: Minus,
  proposed: CircleDashed,
  deferred: Clock,
  accepted: Check,
  rejected: X,
  excluded: Ban,
  applied: CheckCheck,
  outdated: TriangleAlert,
  withdrawn: Undo,
  superseded: Replace,
  entityRemoved: Unlink,
};

/** The disposition of a decision or the status of a change. `label` and `tone` override the status's own. */
export function StatusBadge({
  status,
  ...text
}: {status: ChangeStatus} & Partial<StatusText>): ReactNode {
  return <Badge {...STATUS_TEXTS[status]} {...text} icon={STATUS_ICONS[status]} />;
}
