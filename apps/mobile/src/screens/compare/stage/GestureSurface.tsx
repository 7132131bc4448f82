import { sizes } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { pageStyles } from '../../../components/Screen';
import { useScaleGesture } from '../../../components/zoom/use-scale-gesture';
import { type PaneLayout, panZoom, type Zoom } from '../../../components/zoom/zoom-geometry';
import { ZoomViewport } from '../../../components/zoom/ZoomViewport';
import { clamp } from '../../../utils/clamp';
import type { ViewMode } from '../sides';
import { WipeHandle } from './WipeHandle';

const WIPE_HIT_DISTANCE = sizes.touchTarget * 0.75;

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
  const { pane } = layout;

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

  const gesture = useSimultaneousGestures(useScaleGesture(zoom, layout), pan);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={pageStyles.fill}>
        <ZoomViewport label={t(`stage.descriptions.${mode}`)} layout={layout} zoom={zoom}>
          {children}
        </ZoomViewport>
        {mode === 'wipe' && <WipeHandle wipeFraction={wipeFraction} stageWidth={pane.width} />}
      </View>
    </GestureDetector>
  );
}
