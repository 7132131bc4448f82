import type { Preset } from '@pare/contracts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PickerRow } from '../../components/PickerRow';
import { SectionLabel } from '../../components/SectionLabel';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { getPresetName } from '../../utils/get-preset-name';

function UserPresetRow({ preset }: { preset: Preset }): ReactElement {
  const { t } = useTranslation('about');
  const [isAsking, setIsAsking] = useState(false);
  const { name } = preset;

  function handleAnswer(isConfirmed: boolean): void {
    setIsAsking(false);
    if (isConfirmed) {
      runAction(getEngine().settings.deletePreset(preset.id));
    }
  }

  return (
    <>
      <ListRow
        icon="bookmark-outline"
        title={name}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={t('presets.deleteLabel', { name })}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmSheet
          title={t('presets.deleteTitle', { name })}
          confirmLabel={t('presets.delete')}
          onAnswer={handleAnswer}
        >
          <AppText color="muted">{t('presets.deleteMessage')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}

export function PresetSection(): ReactElement {
  const { t } = useTranslation('about');
  const presets = useEngineState((engine) => engine.settings.getPresets());
  const defaultPresetId = useEngineState((engine) => engine.settings.getDefaultPreset().id);
  return (
    <>
      <SectionLabel>{t('presets.title')}</SectionLabel>
      <RowCard>
        <PickerRow
          icon="tune-variant"
          title={t('presets.default')}
          options={presets.map((preset) => ({ value: preset.id, label: getPresetName(preset) }))}
          value={defaultPresetId}
          onChange={(presetId) => runAction(getEngine().settings.setDefaultPreset(presetId))}
        />
        {presets.map(
          (preset) => !preset.builtIn && <UserPresetRow key={preset.id} preset={preset} />,
        )}
      </RowCard>
    </>
  );
}
