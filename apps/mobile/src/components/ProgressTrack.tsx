import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

interface ProgressTrackProps {
  label: string;
  /** 0 to 1. */
  progress: number;
  height?: number;
}

export function ProgressTrack({ label, progress, height = 8 }: ProgressTrackProps): ReactElement {
  return (
    <View style={{ height }}>
      <ProgressBar
        aria-label={label}
        progress={progress}
        style={{ height, borderRadius: height / 2 }}
      />
    </View>
  );
}
