import type { Asset } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getZoomTransform, type PaneLayout, type Zoom } from '../../components/zoom/zoom-geometry';
import { ZoomControls } from '../../components/zoom/ZoomControls';
import { ZoomViewport } from '../../components/zoom/ZoomViewport';
import { useAssetMedia } from './use-asset-media';

interface ZoomedPhotoProps {
  asset: Asset;
  layout: PaneLayout;
  zoom: SharedValue<Zoom>;
}

/** One local photo in detail, with the zoom buttons. */
export function ZoomedPhoto({ asset, layout, zoom }: ZoomedPhotoProps): ReactElement {
  const { t } = useTranslation('library');
  const zoomStyle = useAnimatedStyle(() => ({ transform: getZoomTransform(zoom.get(), layout) }));
  const { uri, error } = useAssetMedia({
    assetId: asset.id,
    type: 'detail',
    durationSec: 0,
    allowDownload: false,
  });

  // `Image` decodes at its layout size, so the detail is laid out in full and scaled down to fit.
  const detailStyle = {
    width: asset.width / layout.pixelRatio,
    height: asset.height / layout.pixelRatio,
    transform: [{ scale: 1 / layout.oneToOneScale }],
  };

  return (
    <View style={styles.stage}>
      <ZoomViewport label={t(`item.kinds.${asset.kind}`)} layout={layout} zoom={zoom}>
        <Animated.View style={[styles.picture, zoomStyle]}>
          <Image
            source={{ uri: asset.thumbnailUri }}
            resizeMode="contain"
            resizeMethod="resize"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
          {uri !== null && (
            <Image
              source={{ uri }}
              resizeMode="contain"
              // Android would downsample the still, which the decoder has already limited in size.
              resizeMethod="none"
              style={detailStyle}
            />
          )}
        </Animated.View>
      </ZoomViewport>
      <ZoomControls zoom={zoom} layout={layout} isLoadingDetail={uri === null && error === null} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden' },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
