import Sigma from 'lucide-react-native/icons/sigma';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {WorkspaceComparison} from '../../presentation/comparison/compareWorkspace';
import {LinkButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {CaptionText, Text} from '../../ui/controls/Text';
import {Card} from '../../ui/layout/Card';
import {Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';
import {ComparisonTable} from './ComparisonTable';

export function TotalsCard({comparison}: {comparison: WorkspaceComparison}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row gap="sm" style={styles.title}>
        <Icon icon={Sigma} size={16} />
        <Text role="heading" variant="bodyStrong" isFlexible isCompact>
          All topics
        </Text>
        <LinkButton label="Assumptions" onPress={() => navigation.navigate('Assumptions')} />
      </Row>
      <ComparisonTable rows={comparison.totalRows} />
      <CaptionText isCompact style={styles.notes}>
        {comparison.totalNotes.join(' ')}
      </CaptionText>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.md},
  notes: {paddingHorizontal: SPACING.md, paddingBottom: SPACING.md},
});
