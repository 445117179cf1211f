// The rules of a valid placement, written independently of the planner. A placement is the list of
// replica lists, in the order of `input.partitions`.

const sum = values => values.reduce((total, value) => total + value, 0);

function listRemainingBrokers({brokers, goal}) {
  return brokers.filter(({id}) => !goal.removedBrokerIds.includes(id));
}

function getTargetFactor({goal}, partition) {
  return goal.replicationFactors.get(partition.topic) ?? partition.replicas.length;
}

export function sumBrokerBytes(input, placement, brokerId) {
  return sum(
    input.partitions.map(({sizeBytes}, index) =>
      placement[index].includes(brokerId) ? sizeBytes : 0,
    ),
  );
}

export function isValidReplicaList(input, partition, replicas) {
  const remainingBrokers = listRemainingBrokers(input);
  const brokers = remainingBrokers.filter(({id}) => replicas.includes(id));
  const factor = getTargetFactor(input, partition);
  const countDistinctRacks = list => new Set(list.map(({rack}) => rack)).size;
  return (
    replicas.length === factor &&
    brokers.length === factor &&
    countDistinctRacks(brokers) >= Math.min(factor, countDistinctRacks(remainingBrokers))
  );
}

function listValidReplicaLists(input, partition) {
  const brokerIds = input.brokers.map(({id}) => id);
  const subsets = brokerIds.reduce(
    (lists, id) => [...lists, ...lists.map(list => [...list, id])],
    [[]],
  );
  return subsets.filter(replicas => isValidReplicaList(input, partition, replicas));
}

/** One common utilization, clamped in each rack to what valid replica lists can put there. */
function calculateTargetUtilizations(input) {
  const brokers = listRemainingBrokers(input);
  const options = input.partitions.map(partition => listValidReplicaLists(input, partition));
  const racks = [...new Set(brokers.map(({rack}) => rack))].map(name => {
    const members = brokers.filter(({rack}) => rack === name);
    const countMembers = replicas => members.filter(({id}) => replicas.includes(id)).length;
    const sumExtremes = pick =>
      sum(
        input.partitions.map(
          ({sizeBytes}, index) => sizeBytes * pick(...options[index].map(countMembers)),
        ),
      );
    return {
      name,
      capacity: sum(members.map(({diskBytes}) => diskBytes)),
      min: sumExtremes(Math.min),
      max: sumExtremes(Math.max),
    };
  });
  const getRackBytes = ({capacity, min, max}, level) =>
    Math.min(max, Math.max(min, level * capacity));
  const totalBytes = sum(
    input.partitions.map(partition => partition.sizeBytes * getTargetFactor(input, partition)),
  );
  let level = 0;
  for (let step = 8; step > 1e-13; step /= 2) {
    level += sum(racks.map(rack => getRackBytes(rack, level + step))) <= totalBytes ? step : 0;
  }
  return new Map(racks.map(rack => [rack.name, getRackBytes(rack, level) / rack.capacity]));
}

export function listLoadRanges(input) {
  const {maxDiskUtilization, balanceTolerance} = input.goal;
  const tolerance = balanceTolerance ?? Infinity;
  const targets = calculateTargetUtilizations(input);
  return listRemainingBrokers(input).map(({id, rack, diskBytes}) => ({
    id,
    min: (targets.get(rack) - tolerance) * diskBytes - 1e-6,
    max: Math.min(maxDiskUtilization, targets.get(rack) + tolerance) * diskBytes + 1e-6,
  }));
}

/** Tries every order of moving one partition at a time without a copy passing a disk limit. */
function hasSafeOrder(input, placement, target) {
  const pendingIndexes = [...target.keys()].filter(index => placement[index] !== target[index]);
  const canMove = index =>
    input.brokers
      .filter(({id}) => target[index].includes(id) && !placement[index].includes(id))
      .every(
        ({id, diskBytes}) =>
          sumBrokerBytes(input, placement, id) + input.partitions[index].sizeBytes <=
          diskBytes * input.goal.maxDiskUtilization,
      );
  return (
    pendingIndexes.length === 0 ||
    pendingIndexes.some(
      index => canMove(index) && hasSafeOrder(input, placement.with(index, target[index]), target),
    )
  );
}

/** Returns the fewest bytes that any valid, safely ordered plan copies, or Infinity. */
export function searchExhaustively(input) {
  const {partitions} = input;
  const ranges = listLoadRanges(input);
  const options = partitions.map(partition => listValidReplicaLists(input, partition));
  const initialPlacement = partitions.map(({replicas}) => replicas);
  let minBytes = Infinity;

  function extendPlacement(placement, loads, copiedBytes) {
    if (copiedBytes >= minBytes || ranges.some(({max}, index) => loads[index] > max)) {
      return;
    }
    if (placement.length === partitions.length) {
      if (
        ranges.every(({min}, index) => loads[index] >= min) &&
        hasSafeOrder(input, initialPlacement, placement)
      ) {
        minBytes = copiedBytes;
      }
      return;
    }
    const {replicas, sizeBytes} = partitions[placement.length];
    for (const option of options[placement.length]) {
      extendPlacement(
        [...placement, option],
        ranges.map(({id}, index) => loads[index] + (option.includes(id) ? sizeBytes : 0)),
        copiedBytes + sizeBytes * option.filter(id => !replicas.includes(id)).length,
      );
    }
  }

  extendPlacement(
    [],
    ranges.map(() => 0),
    0,
  );
  return minBytes;
}
