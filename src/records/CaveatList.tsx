import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Caveat} from '../presentation/cluster/caveats';
import {LinkButton} from '../ui/controls/Button';
import {Icon} from '../ui/controls/Icon';
import {CaptionText} from '../ui/controls/Text';
import {Divider} from '../ui/layout/Card';
import {Column, Row} from '../ui/layout/flex';
import {SPACING} from '../ui/theme';

/** A longer list starts with only its first caveat visible. */
const MAX_EXPANDED_COUNT = 2;

/** The last part of a card: what its figures leave out, assume or estimate. Gaps come first. */
function UnmemoizedCaveatList({caveats}: {caveats: readonly Caveat[]}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && caveats.length > MAX_EXPANDED_COUNT;
  const visibleCaveats = caveats
    .slice()
    .sort((left, right) => Number(right.isGap) - Number(left.isGap))
    .slice(0, isCollapsed ? 1 : undefined);
  return (
    caveats.length > 0 && (
      <>
        <Divider />
        <Row gap="sm" style={styles.row}>
          <Column isFlexible gap="xs" style={styles.list}>
            {visibleCaveats.map(({text, isGap}) => (
              <Row key={text} gap="sm" align="flex-start">
                <Icon
                  icon={isGap ? TriangleAlert : Info}
                  size={15}
                  color={isGap ? 'medium' : 'muted'}
                />
                <CaptionText isFlexible>{text}</CaptionText>
              </Row>
            ))}
          </Column>
          {isCollapsed && (
            <LinkButton
              label={`${caveats.length - 1} more`}
              accessibilityLabel={`Show ${caveats.length - 1} more caveats`}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Row>
      </>
    )
  );
}

export const CaveatList = memo(UnmemoizedCaveatList);

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg},
  list: {paddingVertical: SPACING.md},
});
