import type { QualityReport } from '@pare/contracts';
import { radius, sizes, spacing } from '@pare/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format';
import { getClipRange, getEndSec } from './clip-range';
import { Filmstrip } from './Filmstrip';
import { ScoreBar, WeakestMarker } from './ScoreBar';
import type { Playback } from './use-playback';

const NEXT_AUDIBLE_SIDE = { copy: 'original', original: null, off: 'copy' } as const;

/** `1:04.25`: precise enough to tell one frame from the next. */
function formatTimecode(timeSec: number): string {
  const hundredths = String(Math.floor(timeSec * 100) % 100).padStart(2, '0');
  return `${formatDuration(Math.floor(timeSec))}.${hundredths}`;
}

function TransportButtons({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const { isPlaying, isReady, session, setIsPlaying } = playback;

  function stepFrame(direction: 1 | -1): void {
    if (isPlaying) {
      setIsPlaying(false);
    } else {
      session?.sync.stepFrame(direction);
    }
  }

  return (
    <View style={styles.group}>
      <IconButton
        icon="step-backward"
        color="muted"
        label={t('playback.previousFrame')}
        isDisabled={!isReady}
        onPress={() => stepFrame(-1)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'playback.pause' : 'playback.play')}
        isDisabled={!isReady}
        onPress={() => setIsPlaying(!isPlaying)}
      />
      <IconButton
        icon="step-forward"
        color="muted"
        label={t('playback.nextFrame')}
        isDisabled={!isReady}
        onPress={() => stepFrame(1)}
      />
    </View>
  );
}

function SoundButton({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const sound = playback.audibleSide ?? 'off';
  const source = sound === 'off' ? t('playback.soundOff') : t(`modes.${sound}`);
  return (
    <Touchable
      aria-label={t('playback.sound', { source })}
      onPress={() => playback.setAudibleSide(NEXT_AUDIBLE_SIDE[sound])}
      style={[styles.group, styles.sound]}
    >
      <Icon name={sound === 'off' ? 'volume-off' : 'volume-high'} size={18} />
      <AppText variant="captionStrong">{source}</AppText>
    </Touchable>
  );
}

interface PlaybackControlsProps {
  playback: Playback;
  quality: QualityReport | null;
}

export function PlaybackControls({ playback, quality }: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const [draggedStartSec, setDraggedStartSec] = useState<number | null>(null);
  const { videoDurationSec, pausedTimeSec } = playback;
  const range = getClipRange(draggedStartSec ?? playback.range.startSec, videoDurationSec);
  const rangeText = t('playback.range', {
    start: formatDuration(range.startSec),
    end: formatDuration(getEndSec(range)),
  });
  const weakestSec = quality?.weakestTimeSec ?? null;

  return (
    <View style={styles.container}>
      <Filmstrip
        playback={playback}
        displayedRange={range}
        rangeText={rangeText}
        onDrag={setDraggedStartSec}
      >
        {quality && <ScoreBar quality={quality} videoDurationSec={videoDurationSec} />}
      </Filmstrip>
      <View style={styles.row}>
        <TransportButtons playback={playback} />
        <View style={styles.position}>
          <AppText variant="captionStrong">
            {pausedTimeSec === null || draggedStartSec !== null
              ? rangeText
              : formatTimecode(pausedTimeSec)}
          </AppText>
          {weakestSec !== null && (
            <View style={styles.legend}>
              <WeakestMarker />
              <AppText variant="caption" color="muted">
                {t('playback.weakest', { time: formatDuration(weakestSec) })}
              </AppText>
            </View>
          )}
        </View>
        {playback.hasSound && <SoundButton playback={playback} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  sound: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
  position: { flexGrow: 1, alignItems: 'center' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
