import {
  Arrow,
  Backlogs,
  Bars,
  Box,
  Bracket,
  Caption,
  Cells,
  createRange,
  Cross,
  Label,
  Labels,
  Lane,
  Links,
  listOffsetLabels,
  listPartitionLabels,
  Marker,
  Node,
  repeatValue,
  Stroke,
} from './primitives';

export const CONSUMER_GROUP_DIAGRAMS = {
  unevenAssignment: () => (
    <>
      <Caption text="8 partitions, equal lag" />
      <Backlogs y={17} step={33} partitionCount={6} tone="medium" />
      <Backlogs x={198} y={17} step={33} partitionCount={2} tone="accent" />
      <Labels x={16.5} y={69} stepX={33} texts={listPartitionLabels(8)} />
      <Links
        top={78}
        bottom={112}
        pairs={createRange(6).map(partition => [
          16.5 + partition * 33,
          33 + Math.floor(partition / 2) * 66,
        ])}
        tone="medium"
      />
      <Stroke path="M214.5 78v34M247.5 78v34" tone="accent" />
      {createRange(3).map(index => (
        <Node key={index} x={33 + index * 66} y={125} label={`C${index + 1}`} tone="medium" />
      ))}
      <Node x={214.5} y={125} label="C4" />
      <Node x={247.5} y={125} label="C5" />
      <Label x={99} y={153} text="Caught up after 60 min" tone="medium" />
      <Label x={231} y={153} text="After 20 min" tone="accent" />
    </>
  ),

  idleConsumers: () => (
    <>
      <Caption text="8 partitions, 12 consumers" />
      <Backlogs y={17} step={22} partitionCount={8} tone="accent" />
      <Labels x={11} y={69} stepX={22} texts={listPartitionLabels(8)} />
      <Bars baseline={104} step={22} gap={20.75} heights={repeatValue(26, 8)} />
      {createRange(12).map(index => (
        <Node
          key={index}
          x={11 + index * 22}
          y={114}
          radius={9.5}
          label={String(index + 1)}
          tone={index < 8 ? 'accent' : 'medium'}
        />
      ))}
      <Box x={180} y={17} width={83} height={41} tone="neutral" variant="dashed" />
      <Label x={221} y={31} text={'No partitions\nleft'} />
      <Bracket left={0} right={176} y={132} label="8 read 4,000 msgs/s" tone="accent" />
      <Bracket left={176} right={264} y={132} label="4 read nothing" tone="medium" />
    </>
  ),

  assignors: () => (
    <>
      <Labels x={44} y={4} stepX={110} texts={['C1', 'C2']} />
      <Label x={242} y={4} text="C3" tone="text" />
      <Stroke path="M2 14H86M112 14H196M222 14H262" width={0.75} />
      <Labels
        x={0}
        y={28}
        stepY={47}
        texts={[
          'Range: 4, 2 and 2',
          'Round robin: 3, 3 and 2',
          'Sticky, after C3 leaves: only 2 move',
        ]}
        anchor="start"
        tone="neutral"
      />
      <Cells y={38} pattern="aall al   al" labels={'A0,A1,B0,B1,,A2,B2,,,,A3,B3'.split(',')} />
      <Cells y={85} pattern="aal  all  al" labels={'A0,A3,B2,,,A1,B0,B3,,,A2,B1'.split(',')} />
      <Cells y={132} pattern="aalm allm .." labels={'A0,A3,B2,A2,,A1,B0,B3,B1'.split(',')} />
    </>
  ),

  pollLoop: () => (
    <>
      <Box x={0} y={16} width={44} label="poll()" />
      <Arrow points={[46, 27, 60, 27]} />
      <Label x={128} y={6} text="Process up to 500 records" />
      <Cells x={62} y={18} step={11} height={18} pattern="AAAAAAAaaaaa" />
      <Arrow points={[196, 27, 210, 27]} />
      <Box x={213} y={16} width={51} label="Commit" />
      <Arrow points={[238, 40, 238, 54, 22, 54, 22, 41]} />
      <Caption y={84} text="2 ms per record: 1 s" tone="low" />
      <Box x={1} y={93} width={3} height={20} tone="low" variant="solid" />
      <Caption y={127} text="700 ms per record: 350 s" tone="medium" />
      <Lane
        y={136}
        spans={[
          [0, 226, 'medium'],
          [226, 264, 'critical', 'Late'],
        ]}
      />
      <Marker x={226} fromY={93} toY={160} label="Limit: 300 s" tone="critical" />
    </>
  ),

  committingOffsets: () => (
    <>
      <Labels x={0} y={45} stepY={62} texts={['C1', 'C2']} anchor="start" />
      <Cells
        x={24}
        y={32}
        step={24}
        height={26}
        pattern="nnnaaaaa.."
        labels={listOffsetLabels(10)}
      />
      <Cells
        x={24}
        y={94}
        step={24}
        height={26}
        pattern="nnnmmmmmaa"
        labels={listOffsetLabels(10)}
      />
      <Marker x={96} fromY={16} toY={122} label="Last commit" />
      <Label x={216} y={7} text="Crash" tone="critical" />
      <Cross x={216} y={22} />
      <Arrow points={[216, 60, 216, 80, 108, 80, 108, 91]} tone="medium" />
      <Label x={160} y={70} text="C2 starts at 3" tone="medium" />
      <Bracket left={96} right={216} y={129} label="Processed twice" tone="medium" />
    </>
  ),

  shareGroups: () => (
    <>
      <Caption text="One partition, 3 consumers" />
      <Labels x={33} y={28} stepX={99} texts={['Accepted', 'Locked for 30 s', 'Available']} />
      <Cells y={39} height={28} pattern="nnnaallmm..." labels={listOffsetLabels(12)} />
      <Links top={67} bottom={112} pairs={[77, 99].map(x => [x, 56])} tone="accent" />
      <Links top={67} bottom={112} pairs={[121, 143].map(x => [x, 132])} tone="low" />
      <Links top={67} bottom={112} pairs={[165, 187].map(x => [x, 208])} tone="medium" />
      <Node x={56} y={125} label="C1" />
      <Node x={132} y={125} label="C2" tone="low" />
      <Node x={208} y={125} label="C3" tone="medium" />
      <Label x={132} y={153} text="They finish in any order" />
    </>
  ),
};
