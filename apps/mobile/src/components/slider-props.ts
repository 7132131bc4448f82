import type { AccessibilityProps } from 'react-native';
import { clamp } from '../utils/clamp';

interface SliderOptions {
  label: string;
  valueText: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** Lets a screen reader or a switch adjust a view that is otherwise dragged. */
export function getSliderProps({
  label,
  valueText,
  value,
  max,
  step,
  onChange,
}: SliderOptions): AccessibilityProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    // The native props are integers.
    'aria-valuemin': 0,
    'aria-valuemax': Math.ceil(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const change = nativeEvent.actionName === 'increment' ? step : -step;
      onChange(clamp(value + change, 0, max));
    },
  };
}
