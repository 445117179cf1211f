import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {attachUnits} from '../../domain/text';
import type {PlateId} from '../../presentation/plateIds';
import {LinkButton} from '../controls/Button';
import type {Action} from '../controls/Button';
import {Icon} from '../controls/Icon';
import type {IconComponent} from '../controls/Icon';
import {Text} from '../controls/Text';
import {RADIUS, SPACING, useColors, useIsLargeText} from '../theme';
import type {Tone} from '../theme';
import {Column, Row} from './flex';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  critical: CircleAlert,
  high: TriangleAlert,
  medium: TriangleAlert,
  low: CircleCheck,
  accent: Info,
  neutral: Info,
};

type BannerProps = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconComponent;
  action?: Action;
};

export function Banner({tone, title, message, icon, action}: BannerProps): ReactNode {
  const colors = useColors();
  const isNeutral = tone === 'neutral';
  const isLargeText = useIsLargeText();
  const actionButton = action && <LinkButton {...action} color={isNeutral ? 'accent' : tone} />;
  return (
    <Row style={[styles.banner, {backgroundColor: colors.tones[tone].background}]}>
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} size={18} color={tone} />
      <Column isFlexible>
        <Column accessible style={styles.text}>
          <Text variant="secondaryStrong" color={isNeutral ? 'default' : tone}>
            {attachUnits(title)}
          </Text>
          {message !== undefined && <Text variant="secondary">{attachUnits(message)}</Text>}
        </Column>
        {isLargeText && actionButton}
      </Column>
      {!isLargeText && actionButton}
    </Row>
  );
}

/** A banner whose action opens the reference plate that explains it. */
export function PlateBanner({
  plateId,
  ...bannerProps
}: Omit<BannerProps, 'action'> & {plateId: PlateId}): ReactNode {
  const navigation = useAppNavigation();
  const action = {
    label: 'Why',
    accessibilityLabel: `Why: ${bannerProps.title}`,
    onPress: () => navigation.navigate('Plate', {plateId}),
  };
  return <Banner {...bannerProps} action={action} />;
}

const styles = StyleSheet.create({
  banner: {gap: 10, paddingHorizontal: SPACING.md, borderRadius: RADIUS.control},
  text: {paddingVertical: 10},
});
