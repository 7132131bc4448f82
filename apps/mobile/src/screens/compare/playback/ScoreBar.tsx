import type { QualityReport } from '@pare/contracts';
import { spacing, type Tone } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/theme';
import { listScoreSegments } from './clip-range';

/** On VMAF's scale, 80 is "good" and 60 is "fair". */
const GOOD_SCORE = 80;
const FAIR_SCORE = 60;
const MARKER_SIZE = 10;

function getScoreTone(score: number): Tone {
  if (score >= GOOD_SCORE) return 'saving';
  return score >= FAIR_SCORE ? 'caution' : 'danger';
}

export function WeakestMarker(): ReactElement {
  return <Icon name="triangle" size={MARKER_SIZE} />;
}

interface ScoreBarProps {
  quality: QualityReport;
  videoDurationSec: number;
}

/** The copy's scores along the filmstrip, with a marker under the weakest moment. */
export function ScoreBar({ quality, videoDurationSec }: ScoreBarProps): ReactElement {
  const { colors } = useTheme();
  const { samples, weakestTimeSec } = quality;
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {listScoreSegments(samples, videoDurationSec).map(({ score, durationSec }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                flex: (100 * durationSec) / videoDurationSec,
                backgroundColor: colors[getScoreTone(score)],
              },
            ]}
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

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs, paddingBottom: MARKER_SIZE },
  bar: { height: spacing.xs, flexDirection: 'row', gap: 1 },
  segment: { borderRadius: spacing.xxs },
  markerAnchor: { position: 'absolute', top: spacing.xs, marginLeft: -MARKER_SIZE / 2 },
});
