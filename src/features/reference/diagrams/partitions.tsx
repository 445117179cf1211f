import {Fragment} from 'react';
import {
  Arrow,
  Bars,
  Box,
  Bracket,
  Caption,
  Cells,
  createRange,
  Cross,
  Label,
  Labels,
  Line,
  Links,
  listOffsetLabels,
  listPartitionLabels,
  Marker,
  Message,
  repeatValue,
  Stroke,
} from './primitives';

export const PARTITION_DIAGRAMS = {
  topicAnatomy: () => (
    <>
      <Caption text="One topic, 3 partitions" />
      <Labels x={0} y={38} stepY={40} texts={listPartitionLabels(3)} anchor="start" />
      <Cells x={20} y={27} step={20} pattern="aaaaaal" labels={listOffsetLabels(7)} />
      <Cells x={20} y={67} step={20} pattern="aaal" labels={listOffsetLabels(4)} />
      <Cells x={20} y={107} step={20} pattern="aaaaal" labels={listOffsetLabels(6)} />
      <Arrow points={[234, 64, 234, 38, 164, 38]} tone="low" />
      <Message fromX={204} toX={104} y={78} label="Append" tone="low" />
      <Arrow points={[234, 92, 234, 118, 144, 118]} tone="low" />
      <Box x={204} y={64} width={60} height={28} label="Producer" tone="low" />
      <Labels x={38} y={150} stepX={104} texts={['Oldest', 'Newest']} tone="neutral" />
      <Arrow points={[62, 150, 116, 150]} width={1} />
    </>
  ),

  offsetsAndLog: () => (
    <>
      <Cells y={64} height={34} pattern="..nnnaaaamm." labels={listOffsetLabels(12)} />
      <Marker x={44} fromY={22} toY={100} label="Log start" />
      <Marker x={110} fromY={46} toY={100} label="Committed" tone="accent" />
      <Marker x={198} fromY={22} toY={100} label="High watermark" />
      <Marker x={242} fromY={46} toY={100} label="Log end" tone="medium" />
      <Bracket left={0} right={44} y={108} label="Deleted" />
      <Bracket left={44} right={110} y={108} label="Read" />
      <Bracket left={110} right={198} y={108} label="Lag of 4" tone="accent" />
      <Bracket left={198} right={242} y={108} label={'Not yet\nreplicated'} tone="medium" />
    </>
  ),

  keyPartitioning: () => (
    <>
      <Cells
        y={4}
        step={66}
        pattern="laam"
        labels={['order-42', 'order-17', 'order-91', 'order-58']}
      />
      <Stroke path="M33 26v18M99 26v18M165 26v18M231 26v18" />
      <Box x={1.5} y={44} width={261} label="murmur2(key) % 6" tone="neutral" />
      <Links top={66} bottom={112} pairs={[[33, 22]]} tone="low" />
      <Links top={66} bottom={112} pairs={[99, 165].map(x => [x, 154])} tone="accent" />
      <Links top={66} bottom={112} pairs={[[231, 242]]} tone="medium" />
      <Cells y={112} step={44} height={26} pattern="lnnanm" labels={listPartitionLabels(6)} />
      <Label x={154} y={152} text="Keys can share a partition" tone="accent" />
    </>
  ),

  hotKeys: () => (
    <>
      <Caption text="Messages per second, by partition" />
      <Bars baseline={138} step={33} gap={6} heights={repeatValue(25, 8)} />
      <Bars x={99} baseline={111} step={33} gap={6} heights={[85]} tone="critical" />
      <Line points={[0, 66, 264, 66]} isDashed />
      <Label x={264} y={57} text="One consumer: 500" tone="text" anchor="end" />
      <Label x={96} y={33} text="Hot key: +600" tone="critical" anchor="end" />
      <Label x={16.5} y={104} text="175" tone="accent" />
      <Labels x={16.5} y={151} stepX={33} texts={listPartitionLabels(8)} />
    </>
  ),

  addingPartitions: () => {
    // A key's two partitions depend only on its hash modulo 24, the least common multiple.
    const pairs = createRange(24).map((hash): [number, number] => [
      49.5 + (hash % 6) * 33,
      16.5 + (hash % 8) * 33,
    ]);
    return (
      <>
        <Caption text="From 6 partitions to 8" />
        <Links top={40} bottom={112} pairs={pairs.slice(6)} tone="medium" width={0.75} />
        <Links top={40} bottom={112} pairs={pairs.slice(0, 6)} tone="accent" width={2} />
        <Cells x={33} y={18} step={33} pattern="aaaaaa" labels={listPartitionLabels(6)} />
        <Cells y={112} step={33} pattern="aaaaaamm" labels={listPartitionLabels(8)} />
        <Caption y={151} text="25% of keys stay" tone="accent" />
        <Label x={264} y={151} text="75% move" tone="medium" anchor="end" />
      </>
    );
  },

  partitionsCannotShrink: () => (
    <>
      <Caption text="Every log numbers its records from 0" />
      <Labels x={0} y={33} stepY={76} texts={listPartitionLabels(2)} anchor="start" />
      <Cells x={24} y={22} step={30} pattern="aaaaaaaa" labels={listOffsetLabels(8)} />
      <Cells x={24} y={98} step={30} pattern="mmmmm" labels={listOffsetLabels(5)} />
      {[39, 69, 99, 129, 159].map(x => (
        <Fragment key={x}>
          <Arrow points={[x, 94, x, 68]} tone="medium" />
          <Cross x={x} y={56} />
        </Fragment>
      ))}
      <Label x={180} y={62} text={'Offsets 0 to 4\nare taken'} tone="critical" anchor="start" />
      <Marker x={114} fromY={140} toY={96} label="Committed offset 3, but of which log?" />
    </>
  ),
};
