import {Fragment} from 'react';
import {
  Bars,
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
  Marker,
  Message,
  Point,
  repeatValue,
  Series,
  TimeAxis,
} from './primitives';

export const REBALANCE_DIAGRAMS = {
  rebalanceCost: () => (
    <>
      <Caption text="Lag at 3,000 msgs/s" />
      <GridLine y={38} label="90K" />
      <Line points={[46.5, 38, 264, 138]} tone="medium" width={2} />
      <Series points={[46.5, 38, 90, 138]} />
      <Series points={[32, 138, 46.5, 38]} tone="critical" />
      <Label x={32} y={26} text="30 s pause" tone="critical" anchor="start" />
      <Label x={95} y={111} text={'1,000 spare:\n90 s'} tone="accent" anchor="start" />
      <Label x={262} y={76} text={'200 msgs/s spare:\n7.5 min'} tone="medium" anchor="end" />
      <TimeAxis ticks={['0', '2', '4', '6', '8 min']} />
      <Point x={90} y={138} />
      <Point x={264} y={138} tone="medium" />
    </>
  ),

  eagerAndCooperative: () => (
    <>
      <Caption text="Eager: all 6 partitions pause" />
      <Cells
        x={20}
        y={15}
        step={28}
        height={7}
        pattern="AAAccAAA/AAAccAAA/AAAccMMM/LLLccMMM/LLLccLLL/LLLccLLL"
      />
      <Caption y={90} text="Cooperative: only the 2 that move" />
      <Cells
        x={20}
        y={101}
        step={28}
        height={7}
        pattern="AAAAAAAA/AAAAAAAA/AAAccMMM/LLLccMMM/LLLLLLLL/LLLLLLLL"
      />
      {[15, 101].map(top => (
        <Fragment key={top}>
          <Labels x={8} y={top + 13.5} stepY={30} texts={['C1', 'C2']} />
          <Labels x={256} y={top + 8.5} stepY={20} texts={['C1', 'C3', 'C2']} />
        </Fragment>
      ))}
    </>
  ),

  kip848Protocol: () => (
    <>
      <Lifeline x={16} label="C1" width={32} bottom={142} />
      <Lifeline x={58} label="C2" width={32} bottom={142} />
      <Lifeline x={153} label="Coordinator" width={76} bottom={142} />
      <Lifeline x={248} label="C3" width={32} bottom={142} />
      <Bars x={-5} baseline={142} step={42} gap={34} heights={[116, 116]} tone="low" />
      <Box x={244} y={118} width={8} height={24} tone="low" variant="solid" />
      <Message fromX={248} toX={155} y={44} label="Join" tone="accent" />
      <Message fromX={153} toX={65} y={66} label="Release P5" tone="medium" />
      <Message fromX={63} toX={151} y={94} label="Released" tone="medium" />
      <Message fromX={153} toX={241} y={120} label="Take P5" tone="accent" />
      <Caption y={154} text="Every other partition keeps flowing" tone="low" />
    </>
  ),

  staticMembership: () => (
    <>
      <Caption text="Dynamic member: 2 rebalances" />
      <Lane
        y={16}
        height={22}
        label="C1"
        spans={[
          [40, 70, 'accent'],
          [70, 170, 'empty', 'Restart'],
          [170, 214, 'critical', 'Pause'],
          [214, 264, 'accent'],
        ]}
      />
      <Lane
        y={42}
        height={22}
        label="Others"
        spans={[
          [40, 70, 'accent'],
          [70, 114, 'critical', 'Pause'],
          [114, 170, 'accent'],
          [170, 214, 'critical', 'Pause'],
          [214, 264, 'accent'],
        ]}
      />
      <Caption y={80} text="Static member: none" />
      <Lane
        y={92}
        height={22}
        label="C1"
        spans={[
          [40, 70, 'accent'],
          [70, 170, 'empty', 'Restart'],
          [170, 264, 'accent'],
        ]}
      />
      <Lane y={118} height={22} label="Others" spans={[[40, 264, 'low', 'Keep reading']]} />
      <Marker x={250} fromY={146} toY={86} label="Session timeout" anchor="end" />
    </>
  ),

  sessionAndPollTimeouts: () => (
    <>
      <Caption text="Crash: heartbeats stop" tone="text" />
      <Bars baseline={28} step={6} gap={4} heights={repeatValue(12, 7)} />
      <Cross x={50} y={22} />
      <Lane
        y={33}
        height={24}
        spans={[
          [0, 42, 'accent'],
          [42, 73, 'critical', '45 s'],
          [73, 264, 'low', 'Another member reads'],
        ]}
      />
      <Caption y={80} text="Hang: heartbeats go on" tone="text" />
      <Bars baseline={104} step={6} gap={4} heights={repeatValue(12, 41)} />
      <Lane
        y={109}
        height={24}
        spans={[
          [0, 42, 'accent'],
          [42, 246, 'critical', 'Unread for 300 s'],
          [246, 264, 'low'],
        ]}
      />
      <Bracket left={42} right={246} y={138} label="max.poll.interval.ms" />
    </>
  ),

  rebalanceStorms: () => (
    <>
      <Caption text="Nothing is committed, so lag rises" />
      <Series points={[22, 54, 264, 14]} baseline={58} tone="critical" />
      <Caption y={50} text="Lag" tone="critical" />
      {[22, 100, 178].map((left, index) => (
        <Fragment key={left}>
          <Lane
            y={66 + index * 25}
            label={`C${index + 1}`}
            spans={[[left, left + 74, 'medium', 'Same batch']]}
          />
          <Cross x={left + 81} y={76 + index * 25} />
        </Fragment>
      ))}
      <Label x={114} y={76} text="Evicted, commit fails" tone="critical" anchor="start" />
      <Labels x={59} y={151} stepX={78} texts={repeatValue('300 s', 3)} tone="neutral" />
    </>
  ),
};
