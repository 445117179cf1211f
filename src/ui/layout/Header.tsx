import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../controls/Button';
import {CaptionText, Text} from '../controls/Text';
import {SPACING} from '../theme';
import {Column, Row} from './flex';

type HeaderProps = {
  /** A string gets the standard title style; any other node is rendered as it is. */
  title: ReactNode;
  /** The small line above the title, usually the workspace name. */
  overline?: string;
  backButton?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
};

export function Header({
  title,
  overline,
  backButton = 'back',
  onBack,
  children,
}: HeaderProps): ReactNode {
  const navigation = useNavigation();

  function closeScreen(): void {
    // `goBack` closes whichever screen is on top, so a double tap would close two.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Row style={[styles.header, backButton === 'none' && styles.rootHeader]}>
      {backButton !== 'none' && (
        <IconButton
          icon={backButton === 'back' ? ChevronLeft : X}
          label={backButton === 'back' ? 'Back' : 'Close'}
          onPress={onBack ?? closeScreen}
        />
      )}
      <Column isFlexible style={!children && styles.lastItem}>
        {overline !== undefined && (
          <CaptionText numberOfLines={1} isCompact>
            {overline}
          </CaptionText>
        )}
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" numberOfLines={2} isCompact>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingHorizontal: 6, paddingVertical: SPACING.xs, gap: 2},
  lastItem: {paddingRight: 10},
  rootHeader: {paddingLeft: SPACING.lg + SPACING.xs},
});
