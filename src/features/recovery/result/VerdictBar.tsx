import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../app/routes';
import {attachUnits} from '../../../domain/text';
import type {Tone} from '../../../presentation/palette';
import type {PlateId} from '../../../presentation/plateIds';
import {Icon} from '../../../ui/controls/Icon';
import type {IconComponent} from '../../../ui/controls/Icon';
import {Text} from '../../../ui/controls/Text';
import {Touchable} from '../../../ui/controls/Touchable';
import {Column} from '../../../ui/layout/flex';
import {SPACING, useColors} from '../../../ui/theme';

const TONE_ICONS: Partial<Record<Tone, IconComponent>> = {low: CircleCheck, neutral: Info};

type VerdictBarProps = {
  title: string;
  tone: Tone;
  remark: string;
  remarkTone: Tone | undefined;
  plateId: PlateId;
};

/** The conclusion and its reason. Pressing it opens the plate that explains them. */
function UnmemoizedVerdictBar({
  title,
  tone,
  remark,
  remarkTone,
  plateId,
}: VerdictBarProps): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`Why: ${title}`}
      accessibilityHint={remark}
      onPress={() => navigation.navigate('Plate', {plateId})}
      style={[styles.bar, {backgroundColor: colors.tones[tone].background}]}
    >
      <Icon icon={TONE_ICONS[tone] ?? TriangleAlert} size={18} color={tone} />
      <Column isFlexible>
        <Text aria-live="polite" variant="secondaryStrong" color={tone} numberOfLines={2} isCompact>
          {attachUnits(title)}
        </Text>
        <Text
          variant={remarkTone ? 'secondaryStrong' : 'secondary'}
          color={remarkTone}
          numberOfLines={3}
          isCompact
        >
          {attachUnits(remark)}
        </Text>
      </Column>
    </Touchable>
  );
}

export const VerdictBar = memo(UnmemoizedVerdictBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
