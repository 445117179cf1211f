import {
  Arrow,
  Box,
  Bracket,
  Caption,
  Cells,
  Cross,
  GridLine,
  Label,
  Labels,
  Lane,
  Lifeline,
  Line,
  listOffsetLabels,
  listPartitionLabels,
  Marker,
  Message,
  Node,
  Point,
  repeatValue,
  Series,
  TimeAxis,
} from './primitives';

export const REPLICATION_DIAGRAMS = {
  leadersAndFollowers: () => (
    <>
      <Labels x={0} y={37} stepY={36} texts={['Leader', 'Follower', 'Follower']} anchor="start" />
      <Cells x={50} y={26} pattern="aaaaammm" labels={listOffsetLabels(8)} />
      <Cells x={50} y={62} pattern="aaaaamm." labels={listOffsetLabels(7)} />
      <Cells x={50} y={98} pattern="aaaaa..." labels={listOffsetLabels(5)} />
      <Marker x={160} fromY={14} toY={124} label="High watermark" />
      <Arrow points={[229, 37, 250, 37, 250, 73, 230, 73]} />
      <Arrow points={[250, 73, 250, 109, 230, 109]} />
      <Label x={246} y={26} text="Fetch" />
      <Bracket left={50} right={160} y={130} label="Readable" tone="accent" />
      <Bracket left={160} right={226} y={130} label="Not yet" tone="medium" />
    </>
  ),

  inSyncReplicas: () => (
    <>
      <Caption y={16} text="ISR size" />
      <Line
        points={[52, 14, 156, 14, 156, 26, 222, 26, 222, 14, 263, 14]}
        tone="accent"
        width={2}
      />
      <Labels x={104} y={5} stepX={139} texts={['3', '3']} tone="accent" />
      <Label x={189} y={17} text="2" tone="critical" />
      <Lane y={36} label="Broker 1" spans={[[51, 264, 'low', 'Leader']]} />
      <Lane y={60} label="Broker 2" spans={[[51, 264, 'low', 'In sync']]} />
      <Lane
        y={84}
        label="Broker 3"
        spans={[
          [51, 90, 'low'],
          [90, 156, 'medium', 'Stuck'],
          [156, 222, 'critical', 'Removed'],
          [222, 264, 'low', 'Back'],
        ]}
      />
      <Lane
        y={114}
        label="Writes"
        spans={[
          [51, 90, 'accent'],
          [90, 156, 'empty', 'Waiting'],
          [156, 264, 'accent', 'Flowing'],
        ]}
      />
      <Bracket left={90} right={156} y={139} label="30 to 45 s" tone="medium" />
    </>
  ),

  acksAndMinIsr: () => (
    <>
      <Lifeline x={28} label="Producer" />
      <Lifeline x={114} label="Leader" />
      <Lifeline x={176} label="Follower" />
      <Lifeline x={236} label="Follower" />
      <Box x={110} y={38} width={8} height={112} />
      <Message fromX={28} toX={108} y={42} label="Write" tone="accent" />
      <Message fromX={110} toX={30} y={66} label="acks=1" tone="medium" />
      <Message fromX={118} toX={174} y={78} label="Record" tone="accent" />
      <Message fromX={118} toX={234} y={90} tone="accent" />
      <Message fromX={176} toX={120} y={118} label="Have it" />
      <Message fromX={236} toX={120} y={130} />
      <Message fromX={110} toX={30} y={144} label="acks=all" tone="low" />
    </>
  ),

  rackAwareness: () => (
    <>
      <Labels x={53} y={4} stepX={66} texts={['Rack A', 'Rack B']} />
      <Label x={185} y={4} text="Rack C down" tone="critical" />
      <Cells x={20} y={17} step={66} height={138} pattern="nnc" />
      <Labels x={0} y={54} stepY={64} texts={listPartitionLabels(2)} anchor="start" />
      <Line points={[53, 54, 172, 54]} tone="low" />
      <Node x={53} y={54} label="B1" tone="low" />
      <Node x={119} y={54} label="B3" tone="low" />
      <Node x={185} y={54} label="B5" tone="critical" variant="dashed" />
      <Line points={[53, 118, 157, 118]} tone="medium" />
      <Node x={53} y={118} label="B2" tone="medium" />
      <Node x={170} y={118} label="B5" tone="critical" variant="dashed" />
      <Node x={200} y={118} label="B6" tone="critical" variant="dashed" />
      <Label x={226} y={41} text={'2 left:\nwrites\ngo on'} tone="low" anchor="start" />
      <Label x={226} y={105} text={'1 left:\nwrites\nfail'} tone="critical" anchor="start" />
    </>
  ),

  brokerLoss: () => {
    const brokerLabels = ['B1', 'B2', 'B3'];
    return (
      <>
        <Caption text="Leaders and load per broker" />
        <Cells y={72} step={36} height={14} pattern="AAM/AAM/AAM/AAM" />
        <Labels x={18} y={62} stepX={36} texts={repeatValue('60%', 3)} tone="neutral" />
        <Labels x={18} y={151} stepX={36} texts={brokerLabels} />
        <Message fromX={114} toX={150} y={106} label="Crash" />
        <Cells x={156} y={38} step={36} height={14} pattern="MM/MM/AA./AA./AA./AA." />
        <Labels x={174} y={28} stepX={36} texts={repeatValue('90%', 2)} tone="critical" />
        <Arrow points={[246, 68, 246, 53, 231, 53]} tone="medium" />
        <Cross x={246} y={130} />
        <Labels x={174} y={151} stepX={36} texts={brokerLabels} />
      </>
    );
  },

  changingReplication: () => (
    <>
      <Caption text="GB on disk" />
      <GridLine y={30} label="480" />
      <GridLine y={57} label="360" />
      <Series points={[32, 57, 225, 30]} tone="neutral" isDashed />
      <Series points={[32, 138, 225, 30, 264, 25]} />
      <Point x={225} y={30} />
      <Label x={264} y={15} text="In sync after 3 h 20 min" tone="text" anchor="end" />
      <Label x={38} y={68} text="Leader: +10 MB/s" anchor="start" />
      <Label x={190} y={98} text={'New replica:\n+40 MB/s'} tone="accent" />
      <TimeAxis ticks={['0', '1', '2', '3', '4 h']} />
    </>
  ),
};
