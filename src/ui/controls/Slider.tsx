import NativeSlider from '@react-native-community/slider';
import {useReducer, useRef} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import {MIN_TOUCH_SIZE, useColors} from '../theme';
import {getSliderIndex, getSliderValue} from './controlScale';
import type {ControlScale} from './controlScale';

type SliderProps = {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  scale: ControlScale;
  /** Called at each step of a drag, and with null at its end. */
  onDrag: (value: number | null) => void;
  /** Called after a drag, a tap or a screen reader's action. */
  onChange: (value: number) => void;
};

type Touch = {startX: number; startY: number; direction: 'horizontal' | 'vertical' | null};

const THUMB_SIZE = 22;

/** Below the 10 pt at which iOS recognizes a pan. */
const DIRECTION_DISTANCE = 6;

/** On iOS the native slider follows a pan in any direction, so a vertical one is discarded here. */
export function Slider({label, value, valueText, scale, onDrag, onChange}: SliderProps): ReactNode {
  const colors = useColors();
  // `value` stays null for a touch that moves nothing, which must not round a typed value.
  const dragRef = useRef<{value: number | null} | null>(null);
  const touchRef = useRef<Touch | null>(null);
  const [resetCount, resetThumb] = useReducer((count: number) => count + 1, 0);
  const maxIndex = getSliderIndex(scale, scale.sliderMaximum);

  function startTouch({nativeEvent}: GestureResponderEvent): void {
    touchRef.current = {startX: nativeEvent.pageX, startY: nativeEvent.pageY, direction: null};
  }

  function trackTouch({nativeEvent}: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (touch?.direction === null) {
      const distanceX = Math.abs(nativeEvent.pageX - touch.startX);
      const distanceY = Math.abs(nativeEvent.pageY - touch.startY);
      if (Math.max(distanceX, distanceY) >= DIRECTION_DISTANCE) {
        touch.direction = distanceY > distanceX ? 'vertical' : 'horizontal';
      }
    }
  }

  /** During a drag, `endDrag` still needs the direction. */
  function endTouch(): void {
    touchRef.current = dragRef.current && touchRef.current;
  }

  function changeIndex(index: number): void {
    if (touchRef.current?.direction === 'vertical') {
      return;
    }
    const changedValue = getSliderValue(scale, index);
    if (dragRef.current === null) {
      onChange(changedValue);
    } else {
      dragRef.current.value = changedValue;
      onDrag(changedValue);
    }
  }

  function endDrag(): void {
    const draggedValue = dragRef.current?.value ?? null;
    if (touchRef.current?.direction === 'vertical') {
      resetThumb();
    } else if (draggedValue !== null) {
      onChange(draggedValue);
    }
    dragRef.current = null;
    touchRef.current = null;
    onDrag(null);
  }

  return (
    <View
      onTouchStart={startTouch}
      onTouchMove={trackTouch}
      onTouchEnd={endTouch}
      onTouchCancel={endTouch}
    >
      <NativeSlider
        key={resetCount}
        accessibilityLabel={`${label} slider`}
        aria-valuemin={scale.minimum}
        aria-valuemax={scale.sliderMaximum}
        aria-valuenow={value}
        accessibilityValue={{text: valueText}}
        value={getSliderIndex(scale, value)}
        maximumValue={Math.max(1, maxIndex)}
        step={1}
        tapToSeek
        disabled={maxIndex === 0}
        thumbSize={THUMB_SIZE}
        thumbTintColor={maxIndex === 0 ? colors.border : colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        onSlidingStart={() => (dragRef.current ??= {value: null})}
        onValueChange={changeIndex}
        onSlidingComplete={endDrag}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({slider: {height: MIN_TOUCH_SIZE}});
