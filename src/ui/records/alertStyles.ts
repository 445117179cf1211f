import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import type {Alert} from '../../domain/alerts';
import type {IconComponent} from '../Icon';
import type {Tone} from '../theme';

export const ALERT_STYLES: Record<Alert, {tone: Tone; icon: IconComponent}> = {
  dataExpires: {tone: 'critical', icon: Hourglass},
  stalledPartition: {tone: 'critical', icon: CirclePause},
  noActiveConsumers: {tone: 'critical', icon: UserX},
  slowestConsumerOverTarget: {tone: 'high', icon: TriangleAlert},
  singleReplica: {tone: 'high', icon: Server},
  changedSinceApproval: {tone: 'medium', icon: Pencil},
  needsData: {tone: 'medium', icon: CircleDashed},
  unlinkedTopic: {tone: 'medium', icon: Unlink},
  sharedConsumers: {tone: 'neutral', icon: Split},
};
