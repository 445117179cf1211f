import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {ENTITY_ICONS} from '../records/entityIcons';
import {Icon} from '../ui/controls/Icon';
import type {IconComponent} from '../ui/controls/Icon';
import {Text} from '../ui/controls/Text';
import {Touchable} from '../ui/controls/Touchable';
import {useStableCallback} from '../ui/hooks/useStableCallback';
import {createStyleHook, MAX_CONTENT_WIDTH} from '../ui/theme';
import type {TabParamList} from './routes';

const TABS: {name: keyof TabParamList; icon: IconComponent}[] = [
  {name: 'Review', icon: ListChecks},
  {name: 'Topics', icon: ENTITY_ICONS.topic},
  {name: 'Groups', icon: ENTITY_ICONS.group},
  {name: 'Recovery', icon: TrendingDown},
  {name: 'Decisions', icon: Gavel},
  {name: 'More', icon: Ellipsis},
];

/** iOS has no trait for the tab role, so VoiceOver gets the role and position as a value. */
function describeTabPosition(tabIndex: number): string | undefined {
  return Platform.OS === 'ios' ? `tab, ${tabIndex + 1} of ${TABS.length}` : undefined;
}

type TabProps = (typeof TABS)[number] & {
  tabIndex: number;
  isSelected: boolean;
  onSelect: (name: keyof TabParamList) => void;
};

function UnmemoizedTab({name, icon, tabIndex, isSelected, onSelect}: TabProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      aria-valuetext={describeTabPosition(tabIndex)}
      // Six labels leave no room for scaled text; iOS enlarges one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
        {name}
      </Text>
    </Touchable>
  );
}

const Tab = memo(UnmemoizedTab);

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  const selectTab = useStableCallback((name: keyof TabParamList) =>
    navigation.navigate(name, undefined, {merge: true}),
  );
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.bar, insetStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab, tabIndex) => (
          <Tab
            key={tab.name}
            {...tab}
            tabIndex={tabIndex}
            isSelected={tab.name === selectedName}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface},
  tabs: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row'},
  tab: {flexGrow: 1, height: 54, alignItems: 'center', gap: 3},
}));
