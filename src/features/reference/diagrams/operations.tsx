import {Fragment} from 'react';
import {
  Area,
  Arrow,
  Bars,
  Box,
  Caption,
  Cells,
  GridLine,
  Label,
  Labels,
  Lane,
  Line,
  Marker,
  Message,
  Point,
  repeatValue,
  Series,
  TimeAxis,
} from './primitives';

export const OPERATIONS_DIAGRAMS = {
  lagIncident: () => {
    const checks = [
      {question: 'Any members?', diagnosis: 'Start the consumers', tone: 'critical'},
      {question: 'Offsets moving?', diagnosis: 'Stall or storm', tone: 'high'},
      {question: 'Lag even?', diagnosis: 'Hot key or bad host', tone: 'medium'},
    ] as const;
    return (
      <>
        {checks.map(({question, diagnosis, tone}, index) => {
          const y = 2 + index * 44;
          return (
            <Fragment key={question}>
              <Box x={0} y={y} width={100} height={24} label={question} />
              <Message fromX={102} toX={142} y={y + 12} label="No" tone={tone} />
              <Box x={146} y={y} width={118} height={24} label={diagnosis} tone={tone} />
              <Arrow points={[50, y + 26, 50, y + 41]} />
              <Label x={67} y={y + 34} text="Yes" />
            </Fragment>
          );
        })}
        <Box
          x={0}
          y={134}
          width={264}
          height={24}
          label="Check retention, then add capacity"
          tone="low"
        />
      </>
    );
  },

  ratesFromSnapshots: () => (
    <>
      <Caption text="First snapshot" tone="text" />
      <Lane
        y={15}
        height={26}
        spans={[
          [0, 30, 'neutral'],
          [30, 220, 'accent', 'Lag 3,600,000'],
        ]}
      />
      <Area path="M30 43L110 117H30Z" tone="low" opacity={0.3} />
      <Area path="M220 43L260 117H220Z" tone="medium" opacity={0.3} />
      <Arrow points={[31, 109, 98, 109]} tone="low" />
      <Arrow points={[221, 109, 253, 109]} tone="medium" />
      <Label x={80} y={54} text={'Committed\n+120,000'} tone="low" anchor="start" />
      <Label x={214} y={86} text={'Log end\n+60,000'} tone="medium" anchor="end" />
      <Lane
        y={119}
        height={26}
        spans={[
          [0, 110, 'neutral'],
          [110, 260, 'accent', 'Lag 3,540,000'],
        ]}
      />
      <Caption y={155} text="60 s later" tone="text" />
      <Label x={260} y={155} text="Not to scale" anchor="end" />
    </>
  ),

  quotas: () => (
    <>
      <Caption text="Produce rate in msgs/s" />
      <GridLine y={36} label="3,000" />
      <GridLine y={70} label="2,000" />
      <GridLine y={104} label="1,000" />
      <Bars x={32} baseline={138} step={14.5} heights={repeatValue(102, 6)} tone="high" />
      <Bars x={119} baseline={138} step={14.5} heights={repeatValue(34, 10)} />
      <Box x={121} y={74} width={142} height={26} label="Spare: drains the lag" tone="low" />
      <Line points={[32, 70, 264, 70]} isDashed />
      <Label x={264} y={60} text="The group reads 2,000" tone="text" anchor="end" />
      <Label x={75} y={151} text="Lag grows" tone="high" />
      <Label x={191} y={151} text="With a quota" tone="accent" />
    </>
  ),

  retryTopics: () => (
    <>
      <Caption text="The main topic keeps moving" />
      <Cells y={15} height={20} pattern="llcllllaaaaa" />
      <Arrow points={[55, 38, 55, 64, 74, 64]} tone="critical" />
      <Cells x={77} y={54} height={20} pattern="lcmm" />
      <Label x={171} y={64} text="Retry in 1 min" tone="medium" anchor="start" />
      <Arrow points={[110, 77, 110, 103, 123, 103]} tone="critical" />
      <Cells x={126} y={93} height={20} pattern="cm" />
      <Label x={176} y={103} text="Retry in 10 min" tone="medium" anchor="start" />
      <Arrow points={[137, 116, 137, 142, 156, 142]} tone="critical" />
      <Cells x={159} y={132} height={20} pattern="C" />
      <Label x={187} y={142} text="Dead letter" tone="critical" anchor="start" />
      <Label x={49} y={52} text="Fails" anchor="end" />
      <Labels
        x={104}
        y={91}
        stepX={27}
        stepY={39}
        texts={['Fails again', 'Fails a third time']}
        anchor="end"
        tone="neutral"
      />
    </>
  ),

  topicMigration: () => (
    <>
      <Caption y={24} text="Producers" tone="text" />
      <Lane
        y={33}
        spans={[
          [0, 84, 'medium', 'Write old'],
          [84, 264, 'accent', 'Write new'],
        ]}
      />
      <Caption y={71} text="Consumers" tone="text" />
      <Lane
        y={80}
        spans={[
          [0, 84, 'medium', 'Read old'],
          [84, 164, 'medium', 'Drain: 60 s'],
          [164, 264, 'accent', 'Read new'],
        ]}
      />
      <Caption y={114} text="Lag" tone="text" />
      <Series points={[1, 124, 84, 124, 164, 156]} baseline={156} tone="medium" />
      <Series points={[84, 156, 164, 140, 244, 156, 263, 156]} baseline={156} />
      <Marker x={84} fromY={13} toY={158} label="Switch" />
      <Marker x={164} fromY={76} toY={158} label="Old lag is 0" />
    </>
  ),

  validatingPlan: () => (
    <>
      <Caption text="Lag after the change" />
      <GridLine y={30} label="3.6M" />
      <Series points={[32, 30, 187, 138]} />
      <Line points={[32, 30, 71, 48]} tone="high" width={2} />
      <Series points={[71, 48, 264, 138]} tone="high" isDashed />
      <Line points={[71, 48, 71, 138]} isDashed />
      <Point x={71} y={48} tone="high" />
      <Point x={71} y={57} />
      <Label x={82} y={41} text="Measured: 3.0M, not 2.7M" tone="high" anchor="start" />
      <Label x={264} y={92} text="Trend: 30 min" tone="high" anchor="end" />
      <Label x={78} y={123} text="Plan: 20 min" tone="accent" anchor="start" />
      <TimeAxis ticks={['0', '5', '10', '15', '20', '', '30 min']} />
    </>
  ),
};
