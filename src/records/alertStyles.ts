import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import type {Alert} from '../domain/findings/alerts';
import {ALERT_TONES} from '../presentation/tones';
import type {IconComponent} from '../ui/controls/Icon';
import type {Tone} from '../ui/theme';

export const ALERT_STYLES: Record<Alert, {tone: Tone; icon: IconComponent}> = {
  dataExpires: {tone: ALERT_TONES.dataExpires, icon: Hourglass},
  stalledPartition: {tone: ALERT_TONES.stalledPartition, icon: CirclePause},
  noActiveConsumers: {tone: ALERT_TONES.noActiveConsumers, icon: UserX},
  nearRetention: {tone: ALERT_TONES.nearRetention, icon: Hourglass},
  unreadTopic: {tone: ALERT_TONES.unreadTopic, icon: EyeOff},
  missesIncidentTarget: {tone: ALERT_TONES.missesIncidentTarget, icon: TriangleAlert},
  slowestConsumerOverTarget: {tone: ALERT_TONES.slowestConsumerOverTarget, icon: TriangleAlert},
  busyHoursOverload: {tone: ALERT_TONES.busyHoursOverload, icon: TriangleAlert},
  offlinePartitions: {tone: ALERT_TONES.offlinePartitions, icon: ServerOff},
  belowMinInSync: {tone: ALERT_TONES.belowMinInSync, icon: ShieldAlert},
  underReplicated: {tone: ALERT_TONES.underReplicated, icon: ShieldAlert},
  sharedRack: {tone: ALERT_TONES.sharedRack, icon: Server},
  singleReplica: {tone: ALERT_TONES.singleReplica, icon: Server},
  changedSinceApproval: {tone: ALERT_TONES.changedSinceApproval, icon: Pencil},
  needsSnapshot: {tone: ALERT_TONES.needsSnapshot, icon: Clock},
  needsData: {tone: ALERT_TONES.needsData, icon: CircleDashed},
  unlinkedTopic: {tone: ALERT_TONES.unlinkedTopic, icon: Unlink},
};
