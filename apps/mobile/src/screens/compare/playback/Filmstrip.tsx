import type { TimeRange } from '@pare/contracts';
import { radius, sizes } from '@pare/design-tokens';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../../theme/theme';
import { getSliderProps } from '../../../components/slider-props';
import { getCenteredStartSec, getClipWindow } from './clip-range';
import { THUMBNAIL_COUNT } from './clip-session';
import type { Playback } from './use-playback';

/** A drag must be horizontal, as a vertical one scrolls the panel. */
const DRAG_ACTIVATION_DISTANCE = 6;

interface FilmstripProps {
  playback: Playback;
  /** Differs from `playback.range` during a drag. */
  displayedRange: TimeRange;
  rangeText: string;
  /** Called with `null` when the drag ends. */
  onDrag: (startSec: number | null) => void;
  children: ReactNode;
}

export function Filmstrip({
  playback,
  displayedRange,
  rangeText,
  onDrag,
  children,
}: FilmstripProps): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { range, videoDurationSec, thumbnailUris, selectClip } = playback;
  const secondsPerPoint = videoDurationSec / width;
  const clipWindow = getClipWindow(displayedRange, videoDurationSec, width);

  const centerClip = (x: number): void => selectClip(getCenteredStartSec(x * secondsPerPoint));
  const tap = useTapGesture({
    onActivate: ({ x }) => {
      scheduleOnRN(centerClip, x);
    },
  });
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      scheduleOnRN(onDrag, range.startSec + translationX * secondsPerPoint);
    },
    onDeactivate: ({ translationX }) => {
      scheduleOnRN(selectClip, range.startSec + translationX * secondsPerPoint);
      scheduleOnRN(onDrag, null);
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const sliderProps = getSliderProps({
    label: t('playback.clip'),
    valueText: rangeText,
    value: range.startSec,
    max: videoDurationSec - range.durationSec,
    step: range.durationSec,
    onChange: selectClip,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...sliderProps} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.strip}>
          {thumbnailUris.map((uri) => (
            <Image key={uri} source={{ uri }} style={styles.thumbnail} />
          ))}
          {width > 0 && <View style={[styles.window, clipWindow]} />}
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.track,
  },
  thumbnail: { width: `${100 / THUMBNAIL_COUNT}%` },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: radius.tile,
    // Dims the rest of the strip.
    boxShadow: `0 0 0 ${sizes.maxContentWidth}px ${colors.scrim}`,
  },
}));
