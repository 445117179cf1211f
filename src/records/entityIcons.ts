import Layers from 'lucide-react-native/icons/layers';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import type {ChangedEntityType} from '../domain/schemas';
import type {IconComponent} from '../ui/controls/Icon';

export const ENTITY_ICONS: Record<ChangedEntityType, IconComponent> = {
  topic: Layers,
  group: Users,
  cluster: Server,
};
