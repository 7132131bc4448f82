import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { MediaLayout } from '../../components/MediaLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type ComparedItem, getWarning } from './compared-item';
import { CompareHeader } from './CompareHeader';
import { CopyWarning } from './CopyWarning';
import { useMediaFiles } from './media/use-media-files';
import { PlaybackControls } from './playback/PlaybackControls';
import { usePlayback } from './playback/use-playback';
import { VIEW_MODES, type ViewMode } from './sides';
import { Stage } from './stage/Stage';
import { StageFailure, StageLoading } from './stage/StageStatus';
import type { Size } from '../../components/zoom/zoom-geometry';
import { SummaryCard } from './SummaryCard';

interface ComparisonProps {
  item: ComparedItem;
  /** The copy's file is being moved or removed, so a failure to read it is expected. */
  isDecided: boolean;
  footer: ReactNode;
}

export function Comparison({ item, isDecided, footer }: ComparisonProps): ReactElement {
  const { t } = useTranslation('compare');
  const [mode, setMode] = useState<ViewMode>('wipe');
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const { uris, download, failure, reportError, retryOpen } = useMediaFiles(item);
  const playback = usePlayback({ item, uris, isSuspended: isDecided, onError: reportError });
  const warning = getWarning(item);
  const isFailureShown = failure !== null && !isDecided;

  function selectMode(nextMode: ViewMode): void {
    setMode(nextMode);
    if (playback?.audibleSide && (nextMode === 'original' || nextMode === 'copy')) {
      playback.setAudibleSide(nextMode);
    }
  }

  function measureStage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setStageSize({ width: layout.width, height: layout.height });
    }
  }

  function renderStage(): ReactElement {
    if (isFailureShown) {
      return <StageFailure failure={failure} onRetry={retryOpen} />;
    }
    if (uris === null || stageSize === null) {
      return <StageLoading download={download} />;
    }
    return (
      <Stage
        size={stageSize}
        mode={mode}
        report={item.report}
        uris={uris}
        playback={playback}
        onError={reportError}
      />
    );
  }

  return (
    <MediaLayout
      header={<CompareHeader item={item} isDecided={isDecided} />}
      stage={
        <View testID="compare-stage" onLayout={measureStage} style={StyleSheet.absoluteFill}>
          {renderStage()}
        </View>
      }
      footer={footer}
    >
      {warning && <CopyWarning warning={warning} />}
      {!isFailureShown && (
        <>
          <SegmentedControl
            label={t('modeLabel')}
            options={VIEW_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
            value={mode}
            onChange={selectMode}
          />
          {playback && <PlaybackControls playback={playback} quality={item.report.quality} />}
        </>
      )}
      <SummaryCard item={item} />
    </MediaLayout>
  );
}
