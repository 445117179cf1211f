import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {listStepFiles} from '../../src/exporters/runbook/stepSections';

const PRINT_ARGUMENTS = `#!/bin/sh
(printf '%s' "$(basename "$0")"; printf '|%s' "$@"; echo) >> calls
`;

// The file "placement" has one JSON entry a line, as a batch file does.
const REASSIGN_SCRIPT = `${PRINT_ARGUMENTS}
grep -o '{"topic".*}' "$4" | while read -r entry; do
  if [ "$5" = --execute ]; then
    (grep -vF "\${entry%%replicas*}" placement; echo "$entry") > next; mv next placement
  elif grep -qxF "$entry" placement; then
    echo 'Reassignment of partition p is completed.'
  else
    echo 'There is no active reassignment of partition p, but replica set is 1 rather than 2.'
  fi
done
`;

const TOOL_NAMES = [
  'kafka-topics.sh',
  'kafka-configs.sh',
  'kafka-leader-election.sh',
  'kubectl',
  'rpk',
];

export function listCommands(blocks) {
  return blocks.flatMap(block => block.commands ?? []);
}

/**
 * Runs `commands` in `sh` beside the files of `steps`, against fake tools. Returns each call with
 * its arguments separated by "|", the output, and the replica lists by topic afterwards.
 */
export function runCommands(commands, steps, replicasByTopic = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'runbook-'));
  const writeFile = (name, content) =>
    writeFileSync(path.join(directory, name), content, {mode: 0o755});
  const readLines = name =>
    readFileSync(path.join(directory, name), 'utf8').split('\n').filter(Boolean);
  try {
    TOOL_NAMES.forEach(name => writeFile(name, PRINT_ARGUMENTS));
    writeFile('kafka-reassign-partitions.sh', REASSIGN_SCRIPT);
    writeFile('calls', '');
    steps.flatMap(listStepFiles).forEach(({fileName, content}) => writeFile(fileName, content));
    const entries = Object.entries(replicasByTopic).flatMap(([topic, replicaLists]) =>
      replicaLists.map(
        (replicas, partition) => `${JSON.stringify({topic, partition, replicas})}\n`,
      ),
    );
    writeFile('placement', entries.join(''));

    const env = {PATH: `${directory}:/usr/bin:/bin`, BOOTSTRAP: 'broker:9092'};
    const output = execFileSync('sh', ['-c', commands.join('\n')], {
      cwd: directory,
      env,
      encoding: 'utf8',
    });
    const placement = {};
    for (const {topic, partition, replicas} of readLines('placement').map(line =>
      JSON.parse(line),
    )) {
      (placement[topic] ??= [])[partition] = replicas;
    }
    return {calls: readLines('calls'), output, placement};
  } finally {
    rmSync(directory, {recursive: true});
  }
}

export function runActions(steps, replicasByTopic) {
  return runCommands(
    steps.flatMap(step => listCommands(step.action)),
    steps,
    replicasByTopic,
  );
}
