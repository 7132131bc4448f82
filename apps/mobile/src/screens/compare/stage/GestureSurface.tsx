import { sizes } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { clamp } from '../clamp';
import type { ViewMode } from '../sides';
import { WipeHandle } from './WipeHandle';
import {
  FIT_ZOOM,
  getPaneLeft,
  type PaneLayout,
  panZoom,
  scaleZoom,
  type Zoom,
} from './zoom-geometry';

const DOUBLE_TAP_SCALE = 4;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const WIPE_HIT_DISTANCE = sizes.touchTarget * 0.75;

/** The offset of the picture for each accessibility action, as a fraction of the pane. */
const PAN_ACTIONS = [
  { name: 'panLeft', x: 0.5, y: 0 },
  { name: 'panRight', x: -0.5, y: 0 },
  { name: 'panUp', x: 0, y: 0.5 },
  { name: 'panDown', x: 0, y: -0.5 },
] as const;

interface GestureSurfaceProps {
  mode: ViewMode;
  layout: PaneLayout;
  zoom: SharedValue<Zoom>;
  wipeFraction: SharedValue<number>;
  children: ReactNode;
}

/** The one view that receives touches for both sides. It is never transformed itself. */
export function GestureSurface({
  mode,
  layout,
  zoom,
  wipeFraction,
  children,
}: GestureSurfaceProps): ReactElement {
  const { t } = useTranslation('compare');
  const isWiping = useSharedValue(false);
  const pinchedPaneLeft = useSharedValue(0);
  const { pane } = layout;

  const pinch = usePinchGesture({
    onActivate: ({ focalX }) => {
      pinchedPaneLeft.set(getPaneLeft(focalX, layout));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - pinchedPaneLeft.get(), y: focalY };
      zoom.set(scaleZoom(zoom.get(), scaleChange, focus, layout));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: ({ x }) => {
      const isOnDivider = Math.abs(x - wipeFraction.get() * pane.width) <= WIPE_HIT_DISTANCE;
      isWiping.set(mode === 'wipe' && (isOnDivider || zoom.get().scale === 1));
    },
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) {
        isWiping.set(false);
      }
      if (isWiping.get()) {
        wipeFraction.set(clamp(wipeFraction.get() + changeX / pane.width, 0, 1));
      } else {
        zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, layout));
      }
    },
  });

  const doubleTap = useTapGesture({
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

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      const offset = { x: action.x * pane.width, y: action.y * pane.height };
      zoom.set(panZoom(zoom.get(), offset, layout));
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <View
          accessible
          role="img"
          aria-label={t(`stage.descriptions.${mode}`)}
          accessibilityActions={PAN_ACTIONS.map(({ name }) => ({
            name,
            label: t(`stage.${name}`),
          }))}
          onAccessibilityAction={handleAction}
          style={styles.panes}
        >
          {children}
        </View>
        {mode === 'wipe' && <WipeHandle wipeFraction={wipeFraction} stageWidth={pane.width} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  // A still that is replaced during a gesture must not be the target of its touches.
  panes: { flex: 1, pointerEvents: 'box-only' },
});
