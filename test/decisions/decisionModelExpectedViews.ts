import {getStatus, GROUP_TOPICS, listProposedCells} from './decisionModel';

/** Returns the value without its unit, as the screens and the report show it. */
function formatProposedValue({field, proposed}) {
  return field === 'retentionBytes' ? proposed / 1e9 : proposed;
}

function formatStepTitle({name, field, current, proposed}) {
  const producers = `the producers of \`${GROUP_TOPICS[name]}\``;
  return {
    creation: `Create \`${name}\` with ${proposed} partitions`,
    brokerCount: `Change the cluster from ${current} to ${proposed} brokers`,
    partitions: `Raise \`${name}\` from ${current} to ${proposed} partitions`,
    replicationFactor: `Change the replication factor of \`${name}\` from ${current} to ${proposed}`,
    retentionHours: `Change the retention of \`${name}\` from ${current} h to ${proposed} h`,
    retentionBytes: `Change the size limit per partition of \`${name}\` from ${current / 1e9} GB to ${proposed / 1e9} GB`,
    assignor: `Change the assignor of \`${name}\` from ${current} to ${proposed}`,
    perConsumerRate: `${proposed < current ? 'Lower' : 'Raise'} each consumer of \`${name}\` to ${proposed} msgs/s`,
    consumers: `Scale \`${name}\` from ${current} to ${proposed} consumers`,
    produceRate: `${proposed < current ? `Throttle ${producers}` : `Let ${producers} rise`} to ${proposed} msgs/s`,
  }[field];
}

function listAlterArguments({name, field, proposed}) {
  return (
    {
      partitions: [`--topic '${name}' --partitions ${proposed}`],
      retentionHours: [
        `--entity-type topics --entity-name ${name} --add-config retention.ms=${proposed * 3_600_000}`,
      ],
      retentionBytes: [
        `--entity-type topics --entity-name ${name} --add-config retention.bytes=${proposed}`,
      ],
    }[field] ?? []
  );
}

export function listExpectedViews(model) {
  const cells = listProposedCells(model);
  const acceptedCells = cells.filter(cell => getStatus(model, cell) === 'accepted');
  const formatCells = list =>
    list.map(
      cell => `${cell.name} ${cell.field} ${formatProposedValue(cell)} ${getStatus(model, cell)}`,
    );
  const isPartitionCell = ({field}) => field === 'partitions';
  return {
    log: model.decisions.flatMap(({id, disposition, items}) => [
      `${id} ${disposition}`,
      ...items.map(
        ({cell, to, outcome}) =>
          `${id} ${cell.name} ${cell.field} ${to} ${outcome ?? getStatus(model, cell)}`,
      ),
    ]),
    compare: formatCells(cells),
    report: formatCells(cells),
    csv: cells
      .filter(({name}) => !(name in GROUP_TOPICS))
      .map(cell => `${cell.name} ${cell.field} ${cell.proposed} ${getStatus(model, cell)}`),
    planJson: formatCells(cells.filter(isPartitionCell)),
    signOff: acceptedCells.map(cell => `${cell.name} ${formatProposedValue(cell)}`),
    runbookSteps: acceptedCells.map(formatStepTitle),
    screenSteps: acceptedCells.map(formatStepTitle),
    runbookCommands: acceptedCells.flatMap(listAlterArguments),
    creationCommands: acceptedCells
      .filter(({field}) => field === 'creation')
      .map(({name, proposed}) => `--topic ${name} --partitions ${proposed}`),
    planCommands: acceptedCells.filter(isPartitionCell).flatMap(listAlterArguments),
  };
}
