import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {buildChangePlan} from '../../domain/decisions/changePlan';
import {ARTIFACT_KINDS} from '../../exporters/artifacts';
import type {ArtifactKind} from '../../exporters/artifacts';
import {DISCLAIMER} from '../../presentation/disclaimer';
import {formatCount} from '../../presentation/formatting';
import {useWorkspaceQueries, useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {IconTile} from '../../ui/controls/Icon';
import {CaptionText, MutedText, Text} from '../../ui/controls/Text';
import {Banner} from '../../ui/layout/Banner';
import {Card} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {CheckboxRow} from '../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {CardSection} from '../../ui/layout/Section';
import {SPACING} from '../../ui/theme';
import {ARTIFACT_OPTIONS, describeArtifacts} from './artifactOptions';
import {ExportFooter} from './ExportFooter';
import {useExport} from './useExport';

const DEFAULT_KINDS: readonly ArtifactKind[] = ['report', 'workspaceJson'];

export function ExportScreen(): ReactNode {
  const queries = useWorkspaceQueries();
  const {unreadableRecordCount} = useWorkspaceStore();
  const {startExport, progress} = useExport();
  const [selectedKinds, setSelectedKinds] = useState(DEFAULT_KINDS);
  const descriptions = useMemo(
    () => describeArtifacts(buildChangePlan(queries.getResidentData(), queries)),
    [queries],
  );

  function setKindSelected(changedKind: ArtifactKind, isSelected: boolean): void {
    setSelectedKinds(kinds =>
      ARTIFACT_KINDS.filter(kind => (kind === changedKind ? isSelected : kinds.includes(kind))),
    );
  }

  const selectionAction =
    selectedKinds.length === ARTIFACT_KINDS.length
      ? {label: 'Deselect all', onPress: () => setSelectedKinds([])}
      : {label: 'Select all', onPress: () => setSelectedKinds(ARTIFACT_KINDS)};

  return (
    <Screen
      header={<Header overline={queries.getWorkspace().name} title="Export" />}
      footer={
        <ExportFooter
          selectedCount={selectedKinds.length}
          progress={progress}
          onExport={destination => startExport(selectedKinds, destination)}
        />
      }
    >
      <ScrollContent>
        {unreadableRecordCount > 0 && (
          <Banner
            tone="high"
            title={`Exports omit ${formatCount(unreadableRecordCount, 'unreadable record')}`}
            message="They also omit the evidence of an unreadable topic or group."
          />
        )}
        <Card isPadded>
          <Row gap="md">
            <IconTile icon={Package} />
            <Column isFlexible>
              <Text role="heading" variant="heading">
                Planning packet
              </Text>
              <MutedText>Every file below, for a change request</MutedText>
            </Column>
          </Row>
          <Button
            label="Share packet"
            icon={Share}
            isDisabled={progress !== null}
            onPress={() => startExport(ARTIFACT_KINDS, 'shareSheet')}
          />
        </Card>
        <CardSection title="Or choose files" action={selectionAction}>
          {ARTIFACT_KINDS.map(kind => (
            <CheckboxRow
              key={kind}
              {...ARTIFACT_OPTIONS[kind]}
              description={descriptions[kind]}
              isChecked={selectedKinds.includes(kind)}
              onChange={isChecked => setKindSelected(kind, isChecked)}
            />
          ))}
        </CardSection>
        <CaptionText style={styles.disclaimer}>{DISCLAIMER}</CaptionText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({disclaimer: {paddingHorizontal: SPACING.xs}});
