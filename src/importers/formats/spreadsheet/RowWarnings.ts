import {groupByKey} from '../../../domain/groupByKey';
import {formatTruncatedList} from '../../../presentation/formatting';
import type {UnvalidatedRecord} from '../../validateRecords';

const MAX_LISTED_POSITION_COUNT = 5;

type RowWarning = {record: UnvalidatedRecord; cause: string; message: string};

/** Collects the problems of rows that are still imported. */
export class RowWarnings {
  private readonly warnings: RowWarning[] = [];

  /** Appends `message` to `record.warning`. Rows with the same `cause` share one summary. */
  addWarning(record: UnvalidatedRecord, cause: string, message: string): void {
    record.warning = record.warning === undefined ? message : `${record.warning} ${message}`;
    this.warnings.push({record, cause, message});
  }

  /** Drops the warnings of the latest `record`, whose error supersedes them. */
  discardWarnings(record: UnvalidatedRecord): void {
    while (this.warnings[this.warnings.length - 1]?.record === record) {
      this.warnings.pop();
    }
  }

  /** `positionLabel` names a `lineNumber`, as "Line" does. */
  listSummaries(positionLabel: string): string[] {
    const warningsByCause = groupByKey(this.warnings, warning => warning.cause);
    return Array.from(warningsByCause.values(), ([first, ...others]) => {
      const positions = others.map(
        ({record}) => `${positionLabel.toLowerCase()} ${record.lineNumber}`,
      );
      const suffix =
        others.length > 0
          ? ` Also ${formatTruncatedList(positions, MAX_LISTED_POSITION_COUNT)}.`
          : '';
      return `${positionLabel} ${first?.record.lineNumber}: ${first?.message}${suffix}`;
    });
  }
}
