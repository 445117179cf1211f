import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ImportKind} from '../../domain/schemas';
import {getFormatLabel} from '../../importers/formats';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {Badge} from '../../ui/controls/Badge';
import {IconTile} from '../../ui/controls/Icon';
import type {IconComponent} from '../../ui/controls/Icon';
import {CaptionText, NameText} from '../../ui/controls/Text';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';

const FILE_ICONS: Partial<Record<ImportKind, IconComponent>> = {
  topicsCsv: FileSpreadsheet,
  groupsCsv: FileSpreadsheet,
  kafbatCsv: FileSpreadsheet,
  planningJson: FileBraces,
};

type SourceSummaryProps = {
  fileName: string;
  kind: ImportKind;
  /** Follows the name of the format. */
  detail: string;
  acceptedCount: number;
  acceptedLabel: string;
  errorCount: number;
  /** Puts the badges below the text at any width, so that the rows of a list align. */
  isStacked?: boolean;
};

export function SourceSummary({
  fileName,
  kind,
  detail,
  acceptedCount,
  acceptedLabel,
  errorCount,
  isStacked = false,
}: SourceSummaryProps): ReactNode {
  return (
    <Row accessible gap="md" style={styles.summary}>
      <IconTile icon={FILE_ICONS[kind] ?? SquareTerminal} />
      <Row isFlexible isWrapping gap="xs">
        <Column style={isStacked ? styles.stackedText : styles.text}>
          <NameText isCompact>{fileName}</NameText>
          <CaptionText isCompact>
            {getFormatLabel(kind)} · {detail}
          </CaptionText>
        </Column>
        <Row isWrapping gap="xs" style={styles.badges}>
          {acceptedCount > 0 && (
            <Badge tone="low" label={`${formatNumber(acceptedCount)} ${acceptedLabel}`} />
          )}
          {errorCount > 0 && <Badge tone="critical" label={formatCount(errorCount, 'error')} />}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  text: {flexGrow: 1, maxWidth: '100%'},
  stackedText: {width: '100%'},
  badges: {maxWidth: '100%'},
});
