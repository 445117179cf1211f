import {
  Area,
  Bars,
  Box,
  Caption,
  Cells,
  createRange,
  GridLine,
  Label,
  Labels,
  Line,
  Marker,
  Message,
  Point,
  repeatValue,
  TimeAxis,
} from './primitives';

export const CAPACITY_DIAGRAMS = {
  sizingPartitions: () => (
    <>
      <Caption text="MB/s per partition at a peak of 50" />
      <Bars
        x={40}
        baseline={124}
        step={15}
        heights={repeatValue(100, 6)}
        tone="neutral"
        variant="tinted"
      />
      <Bars x={40} baseline={124} step={15} heights={repeatValue(83, 6)} tone="high" />
      <Bars
        x={144}
        baseline={124}
        step={15}
        heights={repeatValue(100, 8)}
        tone="neutral"
        variant="tinted"
      />
      <Bars x={144} baseline={124} step={15} heights={repeatValue(62.5, 8)} />
      <Line points={[36, 54, 264, 54]} isDashed />
      <Labels x={32} y={26} stepY={28} texts={['10', '7\ntarget']} anchor="end" />
      <Label x={85} y={138} text={'6 partitions\n8.3 each'} tone="high" />
      <Label x={204} y={138} text={'8 partitions\n6.25 each'} tone="accent" />
    </>
  ),

  headroom: () => {
    const points = createRange(16).flatMap(month => [
      32 + (month * 232) / 15,
      234 - 120 * 1.04 ** month,
    ]);
    return (
      <>
        <Caption text="Peak MB/s, growing 4% a month" />
        <Area path="M32 42H264V100H32Z" tone="medium" />
        <Area path="M32 100H264V114H32Z" tone="low" opacity={0.2} />
        <GridLine y={42} label="80" />
        <GridLine y={100} label="56" />
        <GridLine y={114} label="50" />
        <Line points={points} tone="accent" width={2} />
        <Point x={77} y={100} tone="medium" />
        <Point x={217} y={42} tone="critical" />
        <Label x={210} y={32} text="Limit in 12 months" tone="critical" anchor="end" />
        <Label x={38} y={66} text={'Target in\n3 months'} tone="medium" anchor="start" />
        <Label x={260} y={88} text="Reserve" tone="medium" anchor="end" />
        <Label x={260} y={107} text="12% headroom" tone="low" anchor="end" />
        <TimeAxis ticks={['Now', '3', '6', '9', '12', '15 mo']} />
      </>
    );
  },

  networkFanOut: () => {
    const bandPaths = createRange(6).map(index => {
      const fromY = 44 + index * 12;
      const toY = 9 + index * 26;
      return `M138 ${fromY}C168 ${fromY} 168 ${toY} 200 ${toY}v11C168 ${toY + 11} 168 ${fromY + 11} 138 ${fromY + 11}Z`;
    });
    return (
      <>
        <Area path="M58 74H86v12H58Z" tone="low" opacity={0.5} />
        <Area path={bandPaths.slice(0, 2).join('')} tone="medium" opacity={0.5} />
        <Area path={bandPaths.slice(2).join('')} tone="accent" opacity={0.5} />
        <Box x={0} y={69} width={60} label="Producers" tone="low" />
        <Box x={86} y={40} width={52} height={79} label="Leaders" tone="neutral" />
        {['Follower 1', 'Follower 2', 'Group A', 'Group B', 'Group C', 'Group D'].map(
          (label, index) => (
            <Box
              key={label}
              x={200}
              y={4 + index * 26}
              width={64}
              label={label}
              tone={index < 2 ? 'medium' : 'accent'}
            />
          ),
        )}
        <Label x={30} y={104} text="50 MB/s in" tone="text" />
        <Label x={112} y={134} text="300 MB/s out" tone="text" />
      </>
    );
  },

  batching: () => (
    <>
      <Caption text="Linger 5 ms: 11 batches of 2" tone="medium" />
      <Cells y={17} step={24} height={38} pattern="mmmmmmmmmmm" />
      <Bars baseline={47} step={12} gap={8} heights={repeatValue(22, 22)} tone="medium" />
      <Caption y={75} text="Linger 50 ms: 2 batches of 11" tone="accent" />
      <Cells y={88} step={132} height={38} pattern="aa" />
      <Bars baseline={118} step={12} gap={8} heights={repeatValue(22, 22)} />
      <TimeAxis left={2} ticks={['0', '55', '110 ms']} />
    </>
  ),

  compression: () => {
    const rawPattern = 'MMMM/MMMM/MMMM/MMMM';
    return (
      <>
        <Labels x={26} y={4} stepX={106} texts={['Producer', '3 replicas', 'Consumer']} />
        <Cells x={2} y={55} step={12} height={9} pattern={rawPattern} />
        <Message fromX={54} toX={108} y={78} label="Compress" />
        <Cells x={111} y={18} step={42} height={38} pattern="n/n/n" />
        {[26.5, 67.5, 108.5].map(y => (
          <Cells key={y} x={120} y={y} step={12} height={9} pattern="AA/AA" />
        ))}
        <Message fromX={156} toX={210} y={78} label="Expand" />
        <Cells x={214} y={55} step={12} height={9} pattern={rawPattern} />
        <Labels x={26} y={114} stepX={212} texts={['50 MB/s', '50 MB/s']} tone="medium" />
        <Label x={132} y={152} text="12.5 MB/s each" tone="accent" />
      </>
    );
  },

  partitionCost: () => (
    <>
      <Caption text="Memory map areas on one broker" />
      <Labels
        x={0}
        y={26}
        stepY={41}
        texts={[
          '25 partitions per topic: 20,000',
          '50 partitions: 40,000',
          '100 partitions: 80,000',
        ]}
        anchor="start"
      />
      <Cells y={35} step={16} height={18} pattern="AAAA" />
      <Cells y={76} step={16} height={18} pattern="AAAAAAAA" />
      <Cells y={117} step={16} height={18} pattern="MMMMMMMMMMMMMCCC" />
      <Marker x={208} fromY={143} toY={20} label="vm.max_map_count" tone="critical" />
    </>
  ),
};
