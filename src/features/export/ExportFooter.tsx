import type {ReactNode} from 'react';
import {formatCount} from '../../domain/formatting';
import {Button} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {Column, Row} from '../../ui/layout';
import {ProgressBar} from '../../ui/progress';
import {Text} from '../../ui/Text';
import {ARTIFACT_OPTIONS} from './artifactOptions';
import type {ExportDestination, ExportProgress} from './useExport';

function ProgressStatus({kind, fileIndex, fileCount}: ExportProgress): ReactNode {
  const label = `Creating ${ARTIFACT_OPTIONS[kind].title}…`;
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Text variant="secondaryStrong" isFlexible isCompact>
          {label}
        </Text>
        <Text variant="secondary" color="muted" isNumeric isCompact>
          {`${fileIndex + 1} of ${fileCount}`}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={(fileIndex + 0.5) / fileCount} />
    </Column>
  );
}

type ExportFooterProps = {
  selectedCount: number;
  isExporting: boolean;
  progress: ExportProgress | null;
  onExport: (destination: ExportDestination) => void;
};

export function ExportFooter({
  selectedCount,
  isExporting,
  progress,
  onExport,
}: ExportFooterProps): ReactNode {
  const hasSelection = selectedCount > 0;
  const isDisabled = isExporting || !hasSelection;
  return (
    <>
      {progress && <ProgressStatus {...progress} />}
      {!progress && !hasSelection && (
        <Text variant="secondary" color="muted" align="center" isCompact>
          Choose a file, or share the whole packet.
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Save to phone"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => onExport('phone')}
        />
        <Button
          label={hasSelection ? `Share ${formatCount(selectedCount, 'file')}` : 'Share files'}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => onExport('shareSheet')}
        />
      </ButtonRow>
    </>
  );
}
