import {parseTimestampLine} from '../../text/parseTimestamp';

/** A prompt can stand between the output of `date` and that of the tool. */
const SEARCHED_LINE_COUNT = 2;

/** Finds the time that is printed directly above a tool's output. */
export class MeasurementClock {
  /** ISO 8601. */
  measuredAt: string | undefined;
  private readonly recentLines: string[] = [];

  /** Must be called for each line. `isOutputStart` is true for the first line of the tool's output. */
  readLine(lineText: string, isOutputStart: boolean): void {
    if (isOutputStart) {
      const timestamp = this.recentLines
        .map(parseTimestampLine)
        .filter(time => time?.unresolvedZone === null)
        .pop();
      this.measuredAt = timestamp ? new Date(timestamp.epochMs).toISOString() : undefined;
    }
    if (this.recentLines.push(lineText) > SEARCHED_LINE_COUNT) {
      this.recentLines.shift();
    }
  }
}
