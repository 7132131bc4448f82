import { MEDIA_KINDS } from '@pare/contracts';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { RowCard } from '../../components/Card';
import { FormLayout } from '../../components/FormLayout';
import { HeaderCard } from '../../components/HeaderCard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useBusyAction } from '../../hooks/use-busy-action';
import type { ScreenProps } from '../../navigation/routes';
import { getEngine } from '../../stores/engine-store';
import { getPresetName } from '../../utils/get-preset-name';
import { addToQueue } from './add-to-queue';
import { EstimateFooter } from './EstimateFooter';
import { EstimateNotices } from './EstimateNotices';
import { PhotoSection } from './PhotoSection';
import { SavePresetButton } from './SavePresetButton';
import type { SectionProps } from './section-props';
import { TargetSection } from './TargetSection';
import { usePresetDraft } from './use-preset-draft';
import { useSelectionEstimate } from './use-selection-estimate';
import { VideoSection } from './VideoSection';

export function CompressSettingsScreen({
  navigation,
  route,
}: ScreenProps<'CompressSettings'>): ReactElement {
  const { t } = useTranslation(['compressSettings', 'common']);
  const { assetIds: selectedIds, replacedJobId } = route.params;
  const { preset, presetOptions, selectPreset, editPreset, adoptSavedPreset } =
    usePresetDraft(replacedJobId);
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
  const sectionProps: SectionProps = { preset, estimate, onChange: editPreset };

  async function submitSettings(): Promise<void> {
    const queueId = await addToQueue({ assetIds, preset, compressAgain }, replacedJobId);
    if (queueId !== null) {
      navigation.popTo('Home', { tab: 'queue', queueId });
    }
  }

  return (
    <Screen>
      <FormLayout
        header={
          <HeaderCard
            title={t('title', { count: assetIds.length })}
            subtitle={kindSummary || undefined}
          />
        }
        footer={
          <EstimateFooter estimate={estimate}>
            <AppButton
              label={t('addToQueue')}
              isDisabled={!isTargetValid || assetIds.length === 0}
              isBusy={isAdding}
              onPress={() => runAdd(submitSettings())}
            />
          </EstimateFooter>
        }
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
          options={presetOptions.map((value) => ({ value, label: getPresetName(value) }))}
          value={presetOptions.find(({ id }) => id === preset.id) ?? preset}
          onChange={selectPreset}
        />
        {(video + photo + live > 0 || (png > 0 && !preset.pngLossless)) && (
          <TargetSection {...sectionProps} onValidityChange={setIsTargetValid} />
        )}
        <EstimateNotices {...sectionProps} />
        {video > 0 && <VideoSection {...sectionProps} />}
        {photo + live + png > 0 && <PhotoSection {...sectionProps} />}
        {isTargetValid && <SavePresetButton preset={preset} onSaved={adoptSavedPreset} />}
      </FormLayout>
    </Screen>
  );
}
