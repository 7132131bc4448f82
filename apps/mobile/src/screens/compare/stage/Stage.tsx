import type { CopyReport } from '@pare/contracts';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { PlayerView } from '../playback/PlayerView';
import type { Playback } from '../playback/use-playback';
import type { Pair, Side, ViewMode } from '../sides';
import { GestureSurface } from './GestureSurface';
import { Pane } from './Pane';
import { StageLoading } from './StageStatus';
import { StillLayer } from './StillLayer';
import { useStillPair } from './use-still-pair';
import { useZoom } from './use-zoom';
import { WipeClip } from './WipeClip';
import {
  createPaneLayout,
  FIT_ZOOM,
  getPlacement,
  getZoomTransform,
  type Size,
} from '../../../components/zoom/zoom-geometry';
import { ZoomControls } from '../../../components/zoom/ZoomControls';

interface StageProps {
  size: Size;
  mode: ViewMode;
  report: CopyReport;
  uris: Pair<string>;
  /** `null` for a photo. */
  playback: Playback | null;
  onError: (error: unknown) => void;
}

/** Each side is a base layer, the player or a fitted still, under a still of the visible region. */
export function Stage({ size, mode, report, uris, playback, onError }: StageProps): ReactElement {
  const pixelRatio = useWindowDimensions().scale;
  const isSplit = mode === 'split';
  const fileSizes = useMemo(
    () => ({ original: report.source.displaySize, copy: report.output.displaySize }),
    [report],
  );
  const layout = useMemo(
    () => createPaneLayout(size, fileSizes.original, isSplit, pixelRatio),
    [fileSizes, isSplit, pixelRatio, size],
  );

  const wipeFraction = useSharedValue(0.5);
  const { zoom, settledZoom, isMoving } = useZoom();
  const zoomStyle = useAnimatedStyle(() => ({ transform: getZoomTransform(zoom.get(), layout) }));

  const source = { uris, fileSizes, layout, timeSec: playback?.pausedTimeSec ?? null, onError };
  const hasDetail = playback ? playback.pausedTimeSec !== null : settledZoom.scale > 1;
  const overview = useStillPair(source, playback ? null : FIT_ZOOM);
  const detail = useStillPair(source, hasDetail ? settledZoom : null);
  const isDetailCurrent = hasDetail && !detail.isLoading && !isMoving;
  const needsDetail = playback ? !playback.isPlaying : hasDetail || isMoving;
  const isReady = playback ? playback.isReady : overview.visiblePair !== null;
  const { hasTransparency } = report.source;

  function renderPane(side: Side): ReactElement {
    return (
      <Pane side={side} size={layout.pane} hasTransparency={hasTransparency} zoomStyle={zoomStyle}>
        {playback?.session && (
          <PlayerView
            side={side}
            session={playback.session}
            isPaused={!playback.isRunning}
            isMuted={playback.audibleSide !== side}
            rate={side === 'original' ? playback.originalRate : 1}
            placement={getPlacement(fileSizes[side], null, fileSizes[side], layout)}
            onError={onError}
          />
        )}
        {/* Two translucent layers would add up, so such a picture shows one at a time. */}
        <StillLayer
          side={side}
          source={source}
          state={overview}
          isHidden={hasTransparency && isDetailCurrent}
        />
        <StillLayer
          side={side}
          source={source}
          state={detail}
          isHidden={hasTransparency && !isDetailCurrent}
        />
      </Pane>
    );
  }

  return (
    <>
      <GestureSurface mode={mode} layout={layout} zoom={zoom} wipeFraction={wipeFraction}>
        {renderPane('original')}
        <WipeClip mode={mode} layout={layout} wipeFraction={wipeFraction}>
          {renderPane('copy')}
        </WipeClip>
      </GestureSurface>
      {isReady ? (
        <ZoomControls
          zoom={zoom}
          layout={layout}
          isLoadingDetail={needsDetail ? !isDetailCurrent : overview.isLoading}
        />
      ) : (
        <StageLoading download={null} />
      )}
    </>
  );
}
