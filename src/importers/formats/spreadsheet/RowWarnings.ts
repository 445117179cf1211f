import {formatTruncatedList} from '../../../presentation/formatting';
import type {UnvalidatedRecord} from '../../validateRecords';

const MAX_LISTED_POSITION_COUNT = 5;

type WarningGroup = {firstMessage: string; lineNumbers: number[]};

/** Collects the problems of rows that are still imported. */
export class RowWarnings {
  private readonly groupsByCause = new Map<string, WarningGroup>();

  /** Appends `message` to `record.warning`. Rows with the same `cause` share one summary. */
  addWarning(record: UnvalidatedRecord, cause: string, message: string): void {
    record.warning = record.warning === undefined ? message : `${record.warning} ${message}`;
    const group = this.groupsByCause.get(cause) ?? {firstMessage: message, lineNumbers: []};
    group.lineNumbers.push(record.lineNumber);
    this.groupsByCause.set(cause, group);
  }

  /** `positionLabel` names a `lineNumber`, as "Line" does. */
  listSummaries(positionLabel: string): string[] {
    return Array.from(this.groupsByCause.values(), ({firstMessage, lineNumbers}) => {
      const [firstPosition, ...otherPositions] = lineNumbers.map(String);
      const otherPositionsText = formatTruncatedList(otherPositions, MAX_LISTED_POSITION_COUNT);
      const suffix =
        otherPositionsText && ` Likewise ${positionLabel.toLowerCase()} ${otherPositionsText}.`;
      return `${positionLabel} ${firstPosition}: ${firstMessage}${suffix}`;
    });
  }
}
