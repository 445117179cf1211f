import {
  Area,
  Arrow,
  Backlogs,
  Bars,
  Box,
  Bracket,
  Caption,
  Cells,
  GridLine,
  Label,
  Labels,
  Line,
  Marker,
  Point,
  repeatValue,
  Series,
  TimeAxis,
} from './primitives';

export const LAG_DIAGRAMS = {
  readingLag: () => (
    <>
      <Cells y={22} height={20} pattern="nnnnnaaaaaa." />
      <Marker x={110} fromY={13} toY={44} label="CURRENT-OFFSET" anchor="end" />
      <Marker x={242} fromY={13} toY={44} label="LOG-END-OFFSET" anchor="end" />
      <Bracket left={110} right={242} y={48} label="LAG" tone="accent" />
      <Cells y={78} step={88} height={62} pattern="nnn" />
      <Series
        points={[8, 132, 26, 118, 26, 132, 44, 118, 44, 132, 62, 118, 62, 132, 80, 118]}
        baseline={134}
        tone="low"
      />
      <Series points={[96, 130, 168, 88]} baseline={134} tone="critical" />
      <Series points={[184, 130, 200, 88, 256, 126]} baseline={134} />
      <Labels x={44} y={152} stepX={88} texts={['Healthy', 'Falling behind', 'Recovering']} />
    </>
  ),

  lagInTime: () => (
    <>
      <Caption text="Messages behind" />
      <Label x={264} y={4} text="Time behind" anchor="end" />
      <Labels x={132} y={33} stepY={46} texts={['20,000\nmsgs/s', '1,000\nmsgs/s', '2\nmsgs/s']} />
      <Box x={0} y={24} width={102} height={30} label="3,600,000" />
      <Box x={0} y={70} width={102} height={30} label="3,600,000" />
      <Box x={100} y={116} width={2} height={30} variant="solid" />
      <Label x={94} y={131} text="36,000" tone="accent" anchor="end" />
      <Box x={162} y={24} width={2} height={30} tone="low" variant="solid" />
      <Label x={170} y={39} text="3 min" tone="low" anchor="start" />
      <Box x={162} y={70} width={20} height={30} tone="medium" />
      <Label x={188} y={85} text="1 h" tone="medium" anchor="start" />
      <Box x={162} y={116} width={102} height={30} label="5 h" tone="critical" />
    </>
  ),

  drainEquation: () => (
    <>
      <Caption text="Lag, with producers at 1,000 msgs/s" />
      <GridLine y={38} label="3.6M" />
      <GridLine y={88} label="1.8M" />
      <Series points={[32, 38, 264, 38]} tone="critical" isDashed />
      <Line points={[32, 38, 264, 138]} tone="medium" width={2} />
      <Series points={[32, 38, 109, 138]} />
      <Label x={264} y={27} text="2 consumers: never" tone="critical" anchor="end" />
      <Label x={264} y={74} text="4 consumers: 60 min" tone="medium" anchor="end" />
      <Label x={113} y={113} text={'8 consumers:\n20 min'} tone="accent" anchor="start" />
      <TimeAxis ticks={['Now', '20', '40', '60 min']} />
      <Point x={109} y={138} />
      <Point x={264} y={138} tone="medium" />
    </>
  ),

  backlogInOldPartitions: () => (
    <>
      <Labels x={66} y={4} stepX={132} texts={['8 old partitions', '8 new partitions']} />
      <Backlogs y={31} step={16.5} partitionCount={8} tone="medium" />
      <Cells x={132} y={31} step={16.5} height={41} pattern="........" />
      <Labels x={66} y={20} stepX={132} texts={['450,000 each', 'Empty']} tone="neutral" />
      <Bars baseline={100} step={16.5} gap={15.25} heights={repeatValue(24, 8)} tone="medium" />
      <Bars x={132} baseline={100} step={16.5} gap={15.25} heights={repeatValue(24, 8)} />
      <Cells y={100} step={16.5} height={14} pattern="mmmmmmmmaaaaaaaa" />
      <Bracket left={0} right={132} y={122} label={'8 consumers\nneed 17.1 min'} tone="medium" />
      <Bracket
        left={132}
        right={264}
        y={122}
        label={'8 consumers get\nonly new records'}
        tone="accent"
      />
    </>
  ),

  stalledPartitions: () => (
    <>
      <Caption text="Offsets of one partition" />
      <Area path="M2 118L264 22V96H89L2 128Z" tone="critical" />
      <Line points={[2, 118, 264, 22]} width={2} />
      <Line points={[2, 128, 89, 96]} tone="accent" width={2} />
      <Line points={[89, 96, 264, 96]} tone="critical" width={2} />
      <Point x={89} y={96} tone="critical" />
      <Label x={150} y={48} text="Log end" anchor="end" />
      <Label x={258} y={66} text={'Lag: +450,000\nan hour'} tone="critical" anchor="end" />
      <Label x={89} y={111} text="Committed stays at 41,200" tone="text" anchor="start" />
      <TimeAxis left={2} ticks={['', 'Bad record', '30', '60 min']} />
    </>
  ),

  resettingOffsets: () => (
    <>
      <Cells y={78} height={28} pattern="nnnnnncaaaaa" />
      <Arrow points={[132, 74, 132, 18, 4, 18, 4, 74]} tone="medium" />
      <Arrow points={[132, 50, 48, 50, 48, 74]} tone="medium" />
      <Arrow points={[132, 18, 260, 18, 260, 74]} tone="critical" />
      <Arrow points={[132, 50, 158, 50, 158, 74]} tone="critical" />
      <Line points={[132, 18, 132, 78]} width={2} />
      <Labels
        x={66}
        y={8}
        stepX={22}
        stepY={32}
        texts={['To earliest', 'To a time']}
        tone="medium"
      />
      <Labels
        x={198}
        y={8}
        stepX={-34}
        stepY={32}
        texts={['To latest', 'Past one']}
        tone="critical"
      />
      <Bracket left={0} right={130} y={112} label="Back: replayed" tone="medium" />
      <Bracket left={134} right={264} y={112} label="Forward: skipped" tone="critical" />
      <Marker x={132} fromY={142} toY={78} label="Committed offset" />
    </>
  ),
};
