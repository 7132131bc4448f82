import {
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { FIT_ZOOM, getPaneLeft, type PaneLayout, scaleZoom, type Zoom } from './zoom-geometry';

const DOUBLE_TAP_SCALE = 4;
const DOUBLE_TAP_MAX_DISTANCE = 24;

/** A pinch and a double tap, both of which scale `zoom` about the fingers. */
export function useScaleGesture(
  zoom: SharedValue<Zoom>,
  layout: PaneLayout,
  isEnabled = true,
): ReturnType<typeof useSimultaneousGestures> {
  const pinchedPaneLeft = useSharedValue(0);

  const pinch = usePinchGesture({
    enabled: isEnabled,
    onActivate: ({ focalX }) => {
      pinchedPaneLeft.set(getPaneLeft(focalX, layout));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - pinchedPaneLeft.get(), y: focalY };
      zoom.set(scaleZoom(zoom.get(), scaleChange, focus, layout));
    },
  });

  const doubleTap = useTapGesture({
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      const focus = { x: x - getPaneLeft(x, layout), y };
      const isZoomed = zoom.get().scale > 1;
      zoom.set(
        withTiming(isZoomed ? FIT_ZOOM : scaleZoom(FIT_ZOOM, DOUBLE_TAP_SCALE, focus, layout)),
      );
    },
  });

  return useSimultaneousGestures(pinch, doubleTap);
}
