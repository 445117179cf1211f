/** No command is longer. The limit bounds the cost of unanchored patterns. */
const MAX_COMMAND_LENGTH = 2_000;

const TOOL_NAME_PATTERN =
  /kafka-(?:topics|configs|consumer-groups)|\b(?:rpk|kcat|kafkacat|kubectl|oc) /;
const PROMPT_PATTERN = /^\s*(?:\S+@\S+(?: \S+)? ?[$#%]|[$❯])(?: |$)/;
const ARGUMENT_SOURCE = `[\\s=]+(?:["'“‘]([^"'”’]{1,512})["'”’]|([^\\s;|&]+))`;
/** A shell variable, a placeholder, or an argument that `watch` shortened. */
const UNRESOLVED_ARGUMENT_PATTERN = /^%.*%$|\$|^<.*>$|\.\.\.$|…$/;

/** True for a shell prompt, and for a line that runs a Kafka tool. */
export function isCommandLine(lineText: string): boolean {
  const commandText = lineText.slice(0, MAX_COMMAND_LENGTH);
  return PROMPT_PATTERN.test(commandText) || TOOL_NAME_PATTERN.test(commandText);
}

/**
 * Returns a function that finds the argument after `optionPattern` in a command. Its result is
 * undefined without that option, and null when the argument is not a literal.
 */
export function createArgumentReader(
  optionPattern: RegExp,
): (commandText: string) => string | null | undefined {
  const pattern = new RegExp(`(?:${optionPattern.source})${ARGUMENT_SOURCE}`);
  return commandText => {
    const match = pattern.exec(commandText.slice(0, MAX_COMMAND_LENGTH));
    const argument = match?.[1] ?? match?.[2];
    return argument !== undefined && UNRESOLVED_ARGUMENT_PATTERN.test(argument) ? null : argument;
  };
}

const readBrokerArgument = createArgumentReader(/--bootstrap-server|--brokers|-X brokers/);

/** Captures a word for a machine, as in "broker-1", "kafka02-prod" or Amazon MSK's "b-1". */
const BROKER_NUMBER_PATTERN =
  /^(b|[^.]*(?:kafka|kfk|redpanda|broker|node|server|srv|host|vm))-?\d{1,4}(?=[.-]|$)/;
const UNNAMED_HOST_PATTERN = /^(?:[^a-z]|$|localhost$|ip(?:-\d+){4})/;

/**
 * Names the cluster that a command connects to. The number of a broker becomes `*`. Any other
 * number, as in "kafka-dc2", distinguishes clusters. An IP address or `localhost` gives null.
 */
export function parseClusterName(commandText: string): string | null {
  const [hostName = ''] = (readBrokerArgument(commandText) ?? '')
    .toLowerCase()
    .replace(/^\w+:\/\//, '')
    .split(/[:,]/);
  return UNNAMED_HOST_PATTERN.test(hostName)
    ? null
    : hostName.replace(BROKER_NUMBER_PATTERN, '$1-*');
}
