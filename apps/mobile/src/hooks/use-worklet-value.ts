import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors the result of the worklet `getValue` into React state, for text and accessibility. */
export function useWorkletValue<Value extends number | boolean>(
  getValue: () => Value,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(getValue, (current, previous) => {
    if (current !== previous) {
      scheduleOnRN(setValue, current);
    }
  });
  return value;
}
