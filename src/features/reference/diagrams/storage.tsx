import {Fragment} from 'react';
import {
  Area,
  Arrow,
  Bracket,
  Caption,
  Cells,
  GridLine,
  Label,
  Labels,
  Lane,
  Line,
  listOffsetLabels,
  Marker,
  Node,
  Point,
  Series,
  Stroke,
  TimeAxis,
} from './primitives';

export const STORAGE_DIAGRAMS = {
  segmentsAndRetention: () => (
    <>
      <Labels x={33} y={42} stepX={66} texts={['Deleted', '', 'Closed', 'Active']} />
      <Cells y={53} step={66} height={44} pattern=".nnl" />
      <Cells x={5} y={63} step={14} height={24} pattern="cccc" />
      <Cells x={71} y={63} step={14} height={24} pattern="MMAA" />
      <Cells x={137} y={63} step={14} height={24} pattern="AAAA" />
      <Cells x={203} y={63} step={14} height={24} pattern="AA" />
      <Marker x={99} fromY={20} toY={102} label="7 days ago" tone="critical" />
      <Arrow points={[85, 114, 85, 91]} tone="medium" />
      <Label
        x={72}
        y={123}
        text="Expired, but kept with its segment"
        tone="medium"
        anchor="start"
      />
      <Labels x={15} y={151} stepX={237} texts={['Older', 'Now']} tone="neutral" />
      <Arrow points={[36, 151, 234, 151]} width={0.75} />
    </>
  ),

  lagOutlivesRetention: () => (
    <>
      <Caption text="Age of the oldest unread record" />
      <Area path="M196 42H264V138H196Z" tone="critical" />
      <GridLine y={42} label="6 h" />
      <GridLine y={90} label="3 h" />
      <Series points={[32, 133, 196, 42]} tone="medium" />
      <Series points={[32, 42, 264, 42]} tone="critical" isDashed />
      <Point x={196} y={42} tone="critical" />
      <Labels x={58} y={30} stepX={138} texts={['Retention', 'Reached in 17 h']} tone="critical" />
      <Label x={230} y={104} text={'Unread\ndata lost'} tone="critical" />
      <Label x={142} y={118} text="+20 min an hour" tone="medium" />
      <TimeAxis ticks={['Now', '6', '12', '18', '24 h']} />
    </>
  ),

  sizingDisk: () => (
    <>
      <Caption text="TB on disk at 50 MB/s" />
      {[1, 2, 3].map(replica => {
        const top = 138 - replica * 35;
        return (
          <Fragment key={replica}>
            <GridLine y={top} label={(replica * 30.24).toFixed(1)} />
            <Series points={[32, 138, 148, top, 264, top]} />
            <Label x={206} y={top + 18} text={`Replica ${replica}`} tone="text" />
          </Fragment>
        );
      })}
      <Line points={[148, 33, 148, 138]} isDashed />
      <Label x={264} y={22} text="Retention holds it level" tone="accent" anchor="end" />
      <TimeAxis ticks={['0', '7', '14 days']} />
    </>
  ),

  logCompaction: () => (
    <>
      <Caption text="Before: 9 records" />
      <Labels x={16} y={22} stepX={29} texts={listOffsetLabels(9)} tone="neutral" />
      <Cells
        x={1.5}
        y={31}
        step={29}
        height={24}
        pattern="almaalama"
        labels={'A,B,C,A,A,B,A,C,A'.split(',')}
      />
      {[74, 161, 190].map(x => (
        <Arrow key={x} points={[x, 59, x, 91]} />
      ))}
      <Caption y={84} text="After: 5" />
      <Cells
        x={1.5}
        y={95}
        step={29}
        height={24}
        pattern="..m..lama"
        labels={',,C,,,B,A,C,A'.split(',')}
      />
      <Line points={[204.5, 16, 204.5, 122]} isDashed />
      <Bracket left={1.5} right={204.5} y={126} label="Latest of each key, same offsets" />
      <Bracket left={204.5} right={262.5} y={126} label={'Active\nsegment'} />
    </>
  ),

  tieredStorage: () => (
    <>
      <Label x={264} y={4} text="Brokers: 12 h, 3 copies" tone="accent" anchor="end" />
      <Cells
        y={15}
        step={18.85}
        height={12}
        pattern=".............A/.............A/.............A"
      />
      <Caption y={73} text="Remote: 7 days, 1 copy" tone="medium" />
      <Cells y={83} step={18.85} height={20} pattern="mmmmmmMmmmmmm" />
      <Arrow points={[250, 60, 238, 79]} tone="medium" />
      <Label x={234} y={69} text="Upload" tone="medium" anchor="end" />
      <Arrow points={[122.5, 106, 122.5, 127]} tone="medium" />
      <Arrow points={[256, 60, 256, 127]} tone="accent" />
      <Node x={122.5} y={143} label="C1" tone="medium" />
      <Node x={252} y={143} label="C2" />
      <Label x={103} y={137} text={'4 days behind:\ncold read'} tone="medium" anchor="end" />
      <Label x={233} y={137} text={'Caught up:\npage cache'} tone="accent" anchor="end" />
    </>
  ),

  transactions: () => (
    <>
      <Marker x={88} fromY={13} toY={120} label="Last stable offset" />
      <Cells y={42} height={28} pattern="llllmllmllml" labels={listOffsetLabels(12)} />
      <Label x={44} y={31} text="Committed" tone="low" />
      <Label x={176} y={22} text="One open transaction" tone="medium" />
      <Stroke path="M99 40v-8H231v8M165 32v8" tone="medium" />
      <Caption y={88} text="read_committed" tone="text" />
      <Lane
        y={97}
        spans={[
          [0, 88, 'accent', 'Reads'],
          [88, 264, 'empty', 'Waits for commit or abort'],
        ]}
      />
      <Caption y={130} text="read_uncommitted" tone="text" />
      <Lane y={139} spans={[[0, 264, 'accent', 'Reads everything']]} />
    </>
  ),
};
