import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {ConsumerGroup} from '../../domain/schemas';
import {attachUnits} from '../../domain/text';
import {IconButton, LinkButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING, useColors} from '../../ui/theme';
import {describeLag} from './estimateDetails';
import type {Notice} from './notices';
import type {VerdictRemark} from './verdict';

const MIN_WIDTH_FOR_ICON = 320;

type VerdictBarProps = {
  verdict: Notice;
  remark: VerdictRemark | null;
  group: ConsumerGroup;
  width: number;
  onShare: () => void;
};

/** Without a `remark` the second line states the lag, so that the height stays the same. */
export function VerdictBar({verdict, remark, group, width, onShare}: VerdictBarProps): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const {tone} = verdict;
  const warningTone = remark?.notice.tone === 'neutral' ? undefined : remark?.notice.tone;
  const {title: subject, plateId} = remark?.notice ?? verdict;
  return (
    <Column style={[styles.bar, {backgroundColor: colors.tones[tone].background}]}>
      <Row gap="sm">
        {width >= MIN_WIDTH_FOR_ICON && (
          <Icon icon={tone === 'low' ? CircleCheck : TriangleAlert} size={16} color={tone} />
        )}
        <Text aria-live="polite" variant="secondaryStrong" color={tone} isCompact isFlexible>
          {attachUnits(verdict.title)}
        </Text>
        <Row style={styles.actions}>
          <LinkButton
            label="Why"
            accessibilityLabel={`Why: ${subject}`}
            color={tone}
            onPress={() => navigation.navigate('Plate', {plateId})}
          />
          <IconButton icon={Share} label="Share summary" color={tone} onPress={onShare} />
        </Row>
      </Row>
      <Column style={styles.remark}>
        <Text variant={warningTone ? 'secondaryStrong' : 'secondary'} color={warningTone} isCompact>
          {remark?.text ?? describeLag(group, now)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  // The touch targets extend beyond the line of text.
  actions: {marginVertical: -10, marginLeft: -SPACING.sm, marginRight: -SPACING.md},
  remark: {pointerEvents: 'none'},
});
