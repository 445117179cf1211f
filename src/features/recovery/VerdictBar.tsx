import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import {IconButton, LinkButton} from '../../ui/Button';
import {Icon} from '../../ui/Icon';
import {Row} from '../../ui/layout';
import {Text} from '../../ui/Text';
import {SPACING, useColors} from '../../ui/theme';
import type {Notice} from './notices';

type VerdictBarProps = {verdict: Notice; onShare: () => void};

/** Its height is the same for one and two lines, so a new verdict does not move the controls. */
export function VerdictBar({verdict: {tone, title, plateId}, onShare}: VerdictBarProps): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  return (
    <Row style={[styles.bar, {backgroundColor: colors.tones[tone].background}]}>
      <Icon icon={tone === 'low' ? CircleCheck : TriangleAlert} size={18} color={tone} />
      <Text
        aria-live="polite"
        variant="secondaryStrong"
        color={tone}
        isCompact
        isFlexible
        style={styles.title}
      >
        {title}
      </Text>
      <LinkButton
        label="Why"
        accessibilityLabel={`Why: ${title}`}
        color={tone}
        onPress={() => navigation.navigate('Plate', {plateId})}
      />
      <IconButton icon={Share} label="Share summary" color={tone} onPress={onShare} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {gap: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
  title: {paddingLeft: SPACING.xs},
});
