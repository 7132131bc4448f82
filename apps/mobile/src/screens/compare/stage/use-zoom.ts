import { useCallback, useEffect, useRef, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FIT_ZOOM, type Zoom } from '../../../components/zoom/zoom-geometry';

const SETTLE_DELAY_MS = 150;

interface ZoomState {
  /** Follows the fingers on the UI thread. */
  zoom: SharedValue<Zoom>;
  /** Where `zoom` last came to rest. */
  settledZoom: Zoom;
  isMoving: boolean;
}

export function useZoom(): ZoomState {
  const zoom = useSharedValue(FIT_ZOOM);
  const [settledZoom, setSettledZoom] = useState(FIT_ZOOM);
  const [isMoving, setIsMoving] = useState(false);
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleChange = useCallback((nextZoom: Zoom) => {
    setIsMoving(true);
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => {
      setSettledZoom(nextZoom);
      setIsMoving(false);
    }, SETTLE_DELAY_MS);
  }, []);
  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  useAnimatedReaction(
    () => zoom.get(),
    (current, previous) => {
      const hasChanged =
        previous !== null &&
        (current.scale !== previous.scale ||
          current.centerX !== previous.centerX ||
          current.centerY !== previous.centerY);
      if (hasChanged) {
        scheduleOnRN(handleChange, current);
      }
    },
  );

  return { zoom, settledZoom, isMoving };
}
