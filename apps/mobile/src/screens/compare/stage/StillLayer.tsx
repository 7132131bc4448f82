import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { type Side, SideError } from '../sides';
import type { StillPair, StillPairState } from './still-pair-store';
import type { StillSource } from './use-still-pair';
import { getPlacement } from '../../../components/zoom/zoom-geometry';

interface StillLayerProps {
  side: Side;
  source: StillSource;
  state: StillPairState;
  isHidden: boolean;
}

export function StillLayer({ side, source, state, isHidden }: StillLayerProps): ReactElement[] {
  const { visiblePair, pendingPair, markLoaded } = state;

  function renderImage(pair: StillPair): ReactElement {
    const still = pair.stills[side];
    return (
      <Image
        key={still.uri}
        testID={pair === visiblePair ? `${side}-still` : undefined}
        source={{ uri: still.uri }}
        resizeMode="stretch"
        // Android would downsample a still as large as a tablet's screen.
        resizeMethod="none"
        // Android would fade each side in from the moment that it has loaded.
        fadeDuration={0}
        onLoad={() => markLoaded(still.uri)}
        onError={({ nativeEvent }) => {
          if (!pair.controller.signal.aborted) {
            source.onError(new SideError(side, nativeEvent.error));
          }
        }}
        style={[
          styles.image,
          getPlacement(still, pair.requests[side].region, source.fileSizes[side], source.layout),
          (isHidden || pair === pendingPair) && styles.hidden,
        ]}
      />
    );
  }

  return [visiblePair, pendingPair].filter((pair) => pair !== null).map(renderImage);
}

const styles = StyleSheet.create({
  image: { position: 'absolute' },
  hidden: { opacity: 0 },
});
