import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Caveat} from '../../presentation/cluster/caveats';
import {Icon} from '../../ui/controls/Icon';
import {CaptionText} from '../../ui/controls/Text';
import {Divider} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';

/** The last part of a card: what its figures leave out, assume or estimate. */
function UnmemoizedCaveatList({caveats}: {caveats: readonly Caveat[]}): ReactNode {
  return (
    caveats.length > 0 && (
      <>
        <Divider />
        <Column gap="xs" style={styles.list}>
          {caveats.map(({text, isGap}) => (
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
      </>
    )
  );
}

export const CaveatList = memo(UnmemoizedCaveatList);

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
