import type {ReactNode} from 'react';
import {formatCount} from '../../presentation/formatting';
import {Button} from '../../ui/controls/Button';
import {ProgressBar} from '../../ui/controls/progress';
import {MutedText, Text} from '../../ui/controls/Text';
import {ButtonRow} from '../../ui/layout/ButtonRow';
import {Column} from '../../ui/layout/flex';
import type {ExportDestination, ExportProgress} from './useExport';

type ExportFooterProps = {
  selectedCount: number;
  progress: ExportProgress | null;
  onExport: (destination: ExportDestination) => void;
};

export function ExportFooter({selectedCount, progress, onExport}: ExportFooterProps): ReactNode {
  const hasSelection = selectedCount > 0;
  const isDisabled = progress !== null || !hasSelection;
  return (
    <>
      {progress && (
        <Column gap="sm">
          <Text variant="secondaryStrong" isCompact>
            {progress.label}
          </Text>
          <ProgressBar {...progress} />
        </Column>
      )}
      {!progress && !hasSelection && (
        <MutedText align="center" isCompact>
          Choose a file, or share the whole packet.
        </MutedText>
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
