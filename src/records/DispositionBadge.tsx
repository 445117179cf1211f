import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import type {Disposition} from '../domain/schemas';
import {DISPOSITION_LABELS} from '../presentation/decisions/decisionText';
import {DISPOSITION_TONES} from '../presentation/tones';
import {Badge} from '../ui/controls/Badge';
import type {IconComponent} from '../ui/controls/Icon';
import type {Tone} from '../ui/theme';

export const DISPOSITION_STYLES: Record<Disposition, {tone: Tone; icon: IconComponent}> = {
  proposed: {tone: DISPOSITION_TONES.proposed, icon: CircleDashed},
  accepted: {tone: DISPOSITION_TONES.accepted, icon: Check},
  rejected: {tone: DISPOSITION_TONES.rejected, icon: X},
  deferred: {tone: DISPOSITION_TONES.deferred, icon: Clock},
};

export function DispositionBadge({disposition}: {disposition: Disposition}): ReactNode {
  return <Badge label={DISPOSITION_LABELS[disposition]} {...DISPOSITION_STYLES[disposition]} />;
}
