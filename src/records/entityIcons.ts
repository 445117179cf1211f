import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import type {EntityType} from '../domain/schemas';
import type {IconComponent} from '../ui/controls/Icon';

export const ENTITY_ICONS: Record<EntityType, IconComponent> = {topic: Layers, group: Users};
