import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {MutedText, Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING, useIsLargeText} from '../../ui/theme';
import {PlateThumbnail} from './PlateDiagram';
import type {ReferencePlate} from './plates';

type PlateRowProps = {plate: ReferencePlate; description: string};

export function PlateRow({plate, description}: PlateRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={plate.title}
      accessibilityHint={description}
      onPress={() => navigation.navigate('Plate', {plateId: plate.id})}
    >
      <Row gap="md" style={styles.row}>
        {!isLargeText && <PlateThumbnail plate={plate} />}
        <Column isFlexible>
          <Text variant="bodyStrong">{plate.title}</Text>
          <MutedText>{description}</MutedText>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({row: {padding: SPACING.md}});
