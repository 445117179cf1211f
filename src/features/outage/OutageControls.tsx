import {format} from 'date-fns/format';
import type {ReactNode} from 'react';
import {SECONDS_PER_HOUR} from '../../domain/cluster/units';
import {MAX_OUTAGE_SECONDS} from '../../domain/outage/estimateOutage';
import type {OutagePlan} from '../../domain/outage/estimateOutage';
import {getMaxUsefulConsumerCount} from '../../domain/recovery/planSearch';
import {getConsumersPerInstance} from '../../domain/recovery/workload';
import type {Workload} from '../../domain/recovery/workload';
import {formatClockTime} from '../../presentation/dateFormatting';
import {formatMessageRate, formatNumber, formatOptionalNumber} from '../../presentation/formatting';
import {parseClockTime} from '../../presentation/parseClockTime';
import {createConsumerScale, createRateScale} from '../../records/controlScales';
import {StepperRow} from '../../ui/controls/StepperRow';
import {SelectRow} from '../../ui/forms/SelectRow';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {CardList} from '../../ui/layout/Card';
import {CardSection} from '../../ui/layout/Section';
import {
  formatOutageDuration,
  listStartDays,
  parseOutageDuration,
  stepOutageDuration,
  stepStartTime,
} from './outageFields';
import {getRestartTime} from './outageText';
import {TextStepperRow} from './TextStepperRow';

type OutageControlsProps = {
  workload: Workload;
  plan: OutagePlan;
  onChange: (changes: Partial<OutagePlan>) => void;
};

export function OutageControls({workload, plan, onChange}: OutageControlsProps): ReactNode {
  const currentCount = workload.currentPlan.consumerCount;
  const usefulCount = getMaxUsefulConsumerCount(workload, {
    ...workload.currentPlan,
    consumerCount: plan.consumerCount,
  });
  const scale = createConsumerScale(
    currentCount ?? 0,
    plan.consumerCount,
    usefulCount,
    getConsumersPerInstance(workload),
  );
  return (
    <CardList>
      <TextStepperRow
        label="Starts at"
        caption={format(plan.startMs, 'EEE d MMM')}
        value={plan.startMs}
        formatValue={startMs => format(startMs, 'HH:mm')}
        parseText={text => parseClockTime(text, plan.startMs)}
        stepValue={stepStartTime}
        errorMessage="Enter a time, such as 1630 or 16:30."
        onChange={startMs => onChange({startMs})}
      />
      <TextStepperRow
        label="Lasts"
        caption={`Until ${formatClockTime(getRestartTime(plan), new Date(plan.startMs))}`}
        value={plan.durationSeconds}
        formatValue={formatOutageDuration}
        parseText={parseOutageDuration}
        stepValue={stepOutageDuration}
        errorMessage={`Enter hours, such as 1.5, up to ${MAX_OUTAGE_SECONDS / SECONDS_PER_HOUR}.`}
        onChange={durationSeconds => onChange({durationSeconds})}
      />
      <StepperRow
        label="Consumers afterwards"
        caption={
          plan.consumerCount > usefulCount
            ? `${formatNumber(plan.consumerCount - usefulCount)} would be idle`
            : `Now ${formatOptionalNumber(currentCount)}`
        }
        kind="integer"
        value={plan.consumerCount}
        scale={{...scale, minimum: 1}}
        hasSlider={false}
        onChange={consumerCount => onChange({consumerCount})}
      />
    </CardList>
  );
}

export function OutageSettings({workload, plan, onChange}: OutageControlsProps): ReactNode {
  const now = useCurrentTime();
  const currentRate = workload.currentPlan.perConsumerRate;
  return (
    <CardSection title="Also assumed">
      <StepperRow
        label="Rate per consumer"
        caption={
          currentRate === null
            ? 'In msgs/s'
            : `Now ${workload.isRateLowerBound ? '≥ ' : ''}${formatMessageRate(currentRate)}`
        }
        kind="decimal"
        value={plan.perConsumerRate}
        scale={createRateScale(currentRate ?? 0, plan.perConsumerRate, 5)}
        hasSlider={false}
        onChange={perConsumerRate => onChange({perConsumerRate})}
      />
      <SelectRow
        label="Day"
        options={listStartDays(plan.startMs, now)}
        value={plan.startMs}
        onChange={startMs => onChange({startMs})}
      />
    </CardSection>
  );
}
