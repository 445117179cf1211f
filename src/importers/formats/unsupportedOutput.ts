import {ImportError} from '../ImportError';

type UnsupportedOutput = {pattern: RegExp; reason: string; remedy: string};

/** Output that resembles a supported format but lacks its figures. Patterns match one line. */
const UNSUPPORTED_OUTPUTS: UnsupportedOutput[] = [
  {
    pattern: /^\s*(?:GROUP\s+)?CONSUMER-ID\s.*#PARTITIONS/,
    reason: 'This is the output of --members, which has no offsets or lag.',
    remedy: 'Run kafka-consumer-groups.sh --describe without --members.',
  },
  {
    pattern: /^\s*(?:GROUP\s+)?COORDINATOR\s+\(ID\)/,
    reason: 'This is the output of --state, which has no offsets or lag.',
    remedy: 'Run kafka-consumer-groups.sh --describe without --state.',
  },
  {
    pattern: /^\s*(?:GROUP\s+)?TOPIC\s+PARTITION\s+NEW-OFFSET/,
    reason: 'This is the output of --reset-offsets, which has no lag.',
    remedy: 'Run kafka-consumer-groups.sh --describe.',
  },
  {
    pattern: /^\s*(?:GROUP\s+)?TOPIC\s+PARTITION\s+(?:LEADER-EPOCH\s+)?CURRENT-OFFSET/,
    reason: 'The table has no rows with a lag.',
    remedy: 'Copy the header and the rows in full. Widen the terminal if the lines wrap.',
  },
  {
    pattern:
      /^\s*(?:Error: |Warning: )?Consumer group .* (?:does not exist|has no active members|is rebalancing)/,
    reason: 'The output has a notice about the group, but no table of offsets.',
    remedy: 'Check the group id with kafka-consumer-groups.sh --list, then run --describe again.',
  },
  {
    pattern: /^\s*COORDINATOR(?:-NODE)?\s+\d+$/,
    reason: 'This is a group summary from rpk, which has no offsets.',
    remedy: 'Run rpk group describe without --print-summary or --print-lag-per-topic.',
  },
  {
    pattern: /^\s*Metadata for .* \(from broker /,
    reason: 'This is the plain-text metadata of kcat.',
    remedy: 'Run kcat -L -J to get JSON.',
  },
  {
    pattern: /^\s*(?:NAMESPACE +)?NAME +CLUSTER +PARTITIONS /,
    reason: 'This is the table view of kubectl, which has resource names, not topic names.',
    remedy: 'Run kubectl get kafkatopics -o yaml.',
  },
];

/** Returns an error that says what to run instead, when `lineText` identifies such output. */
export function findUnsupportedOutputError(lineText: string): ImportError | null {
  const output = UNSUPPORTED_OUTPUTS.find(({pattern}) => pattern.test(lineText));
  return output ? new ImportError('unreadable', output.reason, output.remedy) : null;
}
