import type { Preset } from '@pare/contracts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useBusyAction } from '../../hooks/use-busy-action';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { getPresetName } from '../../utils/get-preset-name';

const MAX_NAME_LENGTH = 30;

interface SavePresetButtonProps {
  preset: Preset;
  onSaved: (preset: Preset) => void;
}

export function SavePresetButton({ preset, onSaved }: SavePresetButtonProps): ReactElement {
  const { t } = useTranslation(['compressSettings', 'common']);
  const presets = useEngineState((engine) => engine.settings.getPresets());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [nameText, setNameText] = useState('');
  const [isSaving, runSave] = useBusyAction();
  const name = nameText.trim();
  const namesake = presets.find((candidate) => getPresetName(candidate) === name);
  const closeSheet = (): void => setIsSheetVisible(false);

  async function savePreset(): Promise<void> {
    onSaved(await getEngine().settings.savePreset(name, preset));
    closeSheet();
  }

  return (
    <>
      {preset.name === '' && (
        <AppButton
          variant="text"
          label={t('savePreset.title')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet
        title={t('savePreset.title')}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={
          <>
            <AppButton
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={closeSheet}
            />
            <AppButton
              label={t('savePreset.save')}
              isDisabled={name === '' || namesake?.builtIn}
              isBusy={isSaving}
              onPress={() => runSave(savePreset())}
            />
          </>
        }
      >
        <TextField
          autoFocus
          label={t('savePreset.name')}
          maxLength={MAX_NAME_LENGTH}
          value={nameText}
          error={namesake?.builtIn ? t('savePreset.builtInName') : undefined}
          onChangeText={setNameText}
        />
        {namesake?.builtIn === false && namesake.id !== preset.id && (
          <AppText variant="caption" color="caution">
            {t('savePreset.replaces')}
          </AppText>
        )}
      </Sheet>
    </>
  );
}
