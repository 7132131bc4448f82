import type { Asset, PixelSize } from '@pare/contracts';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { pageStyles } from '../../components/Screen';
import { useScaleGesture } from '../../components/zoom/use-scale-gesture';
import { createPaneLayout, FIT_ZOOM, panZoom } from '../../components/zoom/zoom-geometry';
import { useWorkletValue } from '../../hooks/use-worklet-value';
import { ZoomedPhoto } from './ZoomedPhoto';

interface ViewerStageProps {
  size: PixelSize;
  /** The current item, or `null` if it cannot be zoomed. */
  photo: Asset | null;
  isZoomed: boolean;
  /** Must be memoised. */
  onZoomStart: () => void;
  /** The pager. It stays mounted under a zoomed photo, as it is the target of the first pinch. */
  children: ReactNode;
}

export function ViewerStage({
  size,
  photo,
  isZoomed,
  onZoomStart,
  children,
}: ViewerStageProps): ReactElement {
  const pixelRatio = useWindowDimensions().scale;
  const layout = useMemo(
    () => createPaneLayout(size, photo ?? size, false, pixelRatio),
    [photo, pixelRatio, size],
  );
  const zoom = useSharedValue(FIT_ZOOM);
  const isMagnified = useWorkletValue<boolean>(() => {
    'worklet';
    return zoom.get().scale > 1;
  }, false);

  useEffect(() => {
    if (isMagnified) onZoomStart();
  }, [isMagnified, onZoomStart]);
  useEffect(() => {
    if (!isZoomed) zoom.set(FIT_ZOOM);
  }, [isZoomed, zoom]);

  const pan = usePanGesture({
    // Otherwise a drag belongs to the pager.
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, layout));
    },
  });
  const gesture = useSimultaneousGestures(useScaleGesture(zoom, layout, photo !== null), pan);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={pageStyles.fill}>
        <View
          collapsable={false}
          aria-hidden={isZoomed}
          style={[pageStyles.fill, isZoomed && styles.hidden]}
        >
          {children}
        </View>
        {isZoomed && photo && <ZoomedPhoto asset={photo} layout={layout} zoom={zoom} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
