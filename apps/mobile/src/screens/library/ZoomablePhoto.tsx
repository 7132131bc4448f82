import type { Asset, PixelSize } from '@pare/contracts';
import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { GestureSurface } from '../compare/stage/GestureSurface';
import { createPaneLayout, FIT_ZOOM, getZoomTransform } from '../compare/stage/zoom-geometry';
import { ZoomControls } from '../compare/stage/ZoomControls';
import { useAssetMedia } from './use-asset-media';

interface ZoomablePhotoProps {
  asset: Asset;
  stageSize: PixelSize;
}

/** One local photo, with the gestures and zoom buttons of Compare. */
export function ZoomablePhoto({ asset, stageSize }: ZoomablePhotoProps): ReactElement {
  const pixelRatio = useWindowDimensions().scale;
  const layout = useMemo(
    () => createPaneLayout(stageSize, asset, false, pixelRatio),
    [asset, pixelRatio, stageSize],
  );
  const zoom = useSharedValue(FIT_ZOOM);
  const wipeFraction = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({ transform: getZoomTransform(zoom.get(), layout) }));
  const { uri, error } = useAssetMedia({
    assetId: asset.id,
    type: 'detail',
    durationSec: 0,
    allowDownload: false,
  });

  // `Image` decodes at its layout size, so the detail is laid out in full and scaled down to fit.
  const detailStyle = {
    width: asset.width / pixelRatio,
    height: asset.height / pixelRatio,
    transform: [{ scale: 1 / layout.oneToOneScale }],
  };

  return (
    <View style={styles.stage}>
      <GestureSurface mode="original" layout={layout} zoom={zoom} wipeFraction={wipeFraction}>
        <Animated.View style={[styles.picture, zoomStyle]}>
          <Image
            aria-hidden
            source={{ uri: asset.thumbnailUri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          {uri !== null && (
            <Image aria-hidden source={{ uri }} resizeMode="contain" style={detailStyle} />
          )}
        </Animated.View>
      </GestureSurface>
      <ZoomControls zoom={zoom} layout={layout} isLoadingDetail={uri === null && error === null} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
