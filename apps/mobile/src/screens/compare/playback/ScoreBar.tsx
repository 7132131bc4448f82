import type { QualityReport } from '@pare/contracts';
import { radius, spacing, type Tone } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { listScoreSegments } from './clip-range';

/** On VMAF's scale, 80 is "good" and 60 is "fair". */
const GOOD_SCORE = 80;
const FAIR_SCORE = 60;
const MARKER_SIZE = 12;

function getScoreTone(score: number): Tone {
  if (score >= GOOD_SCORE) return 'saving';
  return score >= FAIR_SCORE ? 'caution' : 'danger';
}

export function WeakestMarker(): ReactElement {
  return <View style={useStyles().marker} />;
}

interface ScoreBarProps {
  quality: QualityReport;
  videoDurationSec: number;
}

/** The copy's scores along the filmstrip. `SummaryCard` gives the same in words. */
export function ScoreBar({ quality, videoDurationSec }: ScoreBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { samples, weakestTimeSec } = quality;
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {listScoreSegments(samples, videoDurationSec).map(({ score, durationSec }, index) => (
          <View
            key={index}
            style={{
              width: `${(100 * durationSec) / videoDurationSec}%`,
              backgroundColor: colors[getScoreTone(score)],
            }}
          />
        ))}
      </View>
      {weakestTimeSec !== null && (
        <View
          style={[styles.markerAnchor, { left: `${(100 * weakestTimeSec) / videoDurationSec}%` }]}
        >
          <WeakestMarker />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: MARKER_SIZE, justifyContent: 'center', marginTop: spacing.xxs },
  bar: { height: spacing.xs, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
  markerAnchor: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.ink,
  },
}));
