import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {PlanField} from '../../domain/recovery/planValues';
import {MIN_TOUCH_SIZE, useColors} from '../../ui/theme';
import {getSliderIndex, getSliderValue} from './controlScales';
import type {ControlScale} from './controlScales';
import {formatPlanValue, PLAN_FIELD_DETAILS} from './planText';

type PlanSliderProps = {
  field: PlanField;
  value: number;
  scale: ControlScale;
  /** Called at each step of a drag, and once more with `isDragging` false on release. */
  onChange: (value: number, isDragging: boolean) => void;
};

const THUMB_SIZE = 22;

export function PlanSlider({field, value, scale, onChange}: PlanSliderProps): ReactNode {
  const colors = useColors();
  // Null outside a drag. A touch that moves nothing must not round a typed value to a step.
  const dragValueRef = useRef<number | null>(null);
  const maxIndex = getSliderIndex(scale, scale.sliderMaximum);

  function startDrag(): void {
    dragValueRef.current = value;
  }

  function changeIndex(index: number): void {
    const isDragging = dragValueRef.current !== null;
    const changedValue = getSliderValue(scale, index);
    dragValueRef.current = isDragging ? changedValue : null;
    onChange(changedValue, isDragging);
  }

  function endDrag(): void {
    onChange(dragValueRef.current ?? value, false);
    dragValueRef.current = null;
  }

  return (
    <Slider
      accessibilityLabel={`${PLAN_FIELD_DETAILS[field].label} slider`}
      aria-valuemin={scale.minimum}
      aria-valuemax={scale.sliderMaximum}
      aria-valuenow={value}
      accessibilityValue={{text: formatPlanValue(field, value)}}
      value={getSliderIndex(scale, value)}
      maximumValue={Math.max(1, maxIndex)}
      step={1}
      tapToSeek
      disabled={maxIndex === 0}
      thumbSize={THUMB_SIZE}
      thumbTintColor={maxIndex === 0 ? colors.border : colors.accent}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      onSlidingStart={startDrag}
      onValueChange={changeIndex}
      onSlidingComplete={endDrag}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({slider: {height: MIN_TOUCH_SIZE}});
