import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { ViewType } from 'react-native-video';
import { type Side, SideError } from '../sides';
import type { Placement } from '../../../components/zoom/zoom-geometry';
import type { ClipSession } from './clip-session';

/** Bounds how far a player runs past the end of the clip before it loops. */
const PROGRESS_INTERVAL_MS = 100;

interface PlayerViewProps {
  side: Side;
  session: ClipSession;
  isPaused: boolean;
  isMuted: boolean;
  rate: number;
  placement: Placement;
  onError: (error: unknown) => void;
}

export function PlayerView({
  side,
  session,
  isPaused,
  isMuted,
  rate,
  placement,
  onError,
}: PlayerViewProps): ReactElement {
  const player = session.players[side];
  const source = useMemo(() => ({ uri: player.uri }), [player]);
  return (
    <View style={[styles.frame, placement]}>
      <Video
        ref={(video) => player.attachVideo(video)}
        source={source}
        paused={isPaused}
        muted={isMuted}
        rate={rate}
        resizeMode="stretch"
        // Android cannot clip or scale a SurfaceView.
        viewType={ViewType.TEXTURE}
        // On Android, each player would pause the other by taking the audio focus.
        disableFocus
        // On iOS, each player would choose its own moment to start.
        automaticallyWaitsToMinimizeStalling={false}
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={() => player.handleLoad()}
        onSeek={() => player.handleSeek()}
        onProgress={side === 'copy' ? () => session.sync.handleProgress() : undefined}
        onEnd={() => session.sync.handleEnd()}
        onError={({ error }) => onError(new SideError(side, error))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
