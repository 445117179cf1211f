import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {estimateRecovery} from '../../domain/recovery/estimateRecovery';
import {isGreenVerdict} from '../../domain/recovery/verdict';
import type {Workload} from '../../domain/recovery/workload';
import type {BacklogSkip} from '../../domain/schemas';
import {estimateSkip} from '../../domain/skip/estimateSkip';
import {formatCompactNumber, formatCount} from '../../presentation/formatting';
import type {HeadlineFigure} from '../../presentation/headlineFigure';
import {splitAmount} from '../../presentation/headlineFigure';
import {lowerFirstLetter} from '../../presentation/recovery/partitionText';
import {formatVerdict} from '../../presentation/recovery/verdictText';
import {HeadlineFigures} from '../../ui/charts/HeadlineFigures';
import {Banner} from '../../ui/layout/Banner';
import {Card} from '../../ui/layout/Card';

/** What `skip` loses, and the recovery afterwards with no other change. */
export function SkipResult({workload, skip}: {workload: Workload; skip: BacklogSkip}): ReactNode {
  const current = useMemo(
    () => formatVerdict(estimateRecovery(workload, workload.currentPlan).verdict),
    [workload],
  );
  const {verdict} = useMemo(() => estimateSkip(workload, skip, 'current'), [workload, skip]);
  const {figure, title, message, tone} = formatVerdict(verdict);
  const figures: HeadlineFigure[] = [
    {
      label: 'Messages lost',
      ...splitAmount(formatCompactNumber(skip.messageCount)),
      caption: `On ${formatCount(skip.targets.length, 'partition')}`,
      tone: 'critical',
    },
    {
      label: 'Drain time after',
      // "2 h 10 min" has two units, so neither is set apart.
      ...(figure.split(' ').length === 2 ? splitAmount(figure) : {amount: figure}),
      caption: `Now: ${lowerFirstLetter(current.figure)}`,
    },
  ];

  return (
    <>
      <Card>
        <HeadlineFigures figures={figures} />
      </Card>
      <Banner
        tone="critical"
        title={`The group never processes ${formatCount(skip.messageCount, 'message')}`}
        message="Its consumers must stop for the change. The accepted decision has the commands."
      />
      {!isGreenVerdict(verdict) && <Banner tone={tone} title={title} message={message} />}
      {workload.observation?.commitsWithoutMembers && (
        <Banner
          tone="medium"
          title="This may have no effect"
          message="The group commits without members. Flink and Spark resume from their own checkpoints."
        />
      )}
    </>
  );
}
