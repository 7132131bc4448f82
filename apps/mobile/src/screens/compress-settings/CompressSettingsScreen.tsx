import { MEDIA_KINDS, type Preset } from '@pare/contracts';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { RowCard } from '../../components/Card';
import { HeaderCard } from '../../components/HeaderCard';
import { pageStyles, Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useBusyAction } from '../../hooks/use-busy-action';
import type { ScreenProps } from '../../navigation/routes';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { applyPresetChange } from '../../stores/preset-editing';
import { getPresetName } from '../../utils/get-preset-name';
import { addToQueue } from './add-to-queue';
import { EstimateFooter } from './EstimateFooter';
import { EstimateNotices } from './EstimateNotices';
import { PhotoSection } from './PhotoSection';
import { SavePresetButton } from './SavePresetButton';
import type { SectionProps } from './section-props';
import { TargetSection } from './TargetSection';
import { useSelectionEstimate } from './use-selection-estimate';
import { VideoSection } from './VideoSection';

function getInitialPreset(replacedJobId: string | undefined): Preset {
  const { queues, settings } = getEngine();
  const job = replacedJobId === undefined ? undefined : queues.getJob(replacedJobId);
  return (job && queues.getQueue(job.queueId)?.presetSnapshot) ?? settings.getDefaultPreset();
}

export function CompressSettingsScreen({
  navigation,
  route,
}: ScreenProps<'CompressSettings'>): ReactElement {
  const { t } = useTranslation(['compressSettings', 'common']);
  const { assetIds: selectedIds, replacedJobId } = route.params;
  const presets = useEngineState((engine) => engine.settings.getPresets());
  const [preset, setPreset] = useState(() => getInitialPreset(replacedJobId));
  const [compressAgain, setCompressAgain] = useState(replacedJobId !== undefined);
  const [isTargetValid, setIsTargetValid] = useState(true);
  const [isAdding, runAdd] = useBusyAction();

  const uncompressedIds = useMemo(
    () => selectedIds.filter((assetId) => !getEngine().libraryIndex.isCompressed(assetId)),
    [selectedIds],
  );
  const compressedCount = selectedIds.length - uncompressedIds.length;
  const assetIds = compressAgain ? selectedIds : uncompressedIds;
  const estimate = useSelectionEstimate(assetIds, preset);
  const { video, photo, live, png } = estimate.countByKind;
  const kindSummary = MEDIA_KINDS.filter((kind) => estimate.countByKind[kind] > 0)
    .map((kind) => t(`common:kindCounts.${kind}`, { count: estimate.countByKind[kind] }))
    .join(t('common:listSeparator'));
  const sectionProps: SectionProps = {
    preset,
    estimate,
    onChange: (change) => setPreset((current) => applyPresetChange(current, change)),
  };

  async function submitSettings(): Promise<void> {
    const queueId = await addToQueue({ assetIds, preset, compressAgain }, replacedJobId);
    if (queueId !== null) {
      navigation.popTo('Home', { tab: 'queue', queueId });
    }
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={pageStyles.fill}>
        <HeaderCard
          title={t('title', { count: assetIds.length })}
          subtitle={kindSummary || undefined}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={pageStyles.scrollContent}
        >
          {compressedCount > 0 && (
            <RowCard>
              <SwitchRow
                icon="repeat"
                title={t('common:actions.compressAgain')}
                subtitle={t('alreadyCompressed', { count: compressedCount })}
                value={compressAgain}
                onChange={setCompressAgain}
              />
            </RowCard>
          )}
          <SegmentedControl
            label={t('preset')}
            options={presets.map((value) => ({ value, label: getPresetName(value) }))}
            value={presets.find(({ id }) => id === preset.id) ?? preset}
            onChange={setPreset}
          />
          {(video + photo + live > 0 || (png > 0 && !preset.pngLossless)) && (
            <TargetSection {...sectionProps} onValidityChange={setIsTargetValid} />
          )}
          <EstimateNotices {...sectionProps} />
          {video > 0 && <VideoSection {...sectionProps} />}
          {photo + live + png > 0 && <PhotoSection {...sectionProps} />}
          {isTargetValid && <SavePresetButton preset={preset} onSaved={setPreset} />}
        </ScrollView>
        <EstimateFooter estimate={estimate}>
          <AppButton
            label={t('addToQueue')}
            isDisabled={!isTargetValid || assetIds.length === 0}
            isBusy={isAdding}
            onPress={() => runAdd(submitSettings())}
          />
        </EstimateFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}
