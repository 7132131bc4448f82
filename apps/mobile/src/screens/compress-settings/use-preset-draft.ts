import type { Preset } from '@pare/contracts';
import { useState } from 'react';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { applyPresetChange } from '../../stores/preset-editing';

interface DraftState {
  preset: Preset;
  /** The latest settings that are not a stored preset. They outlast a look at another preset. */
  editedPreset: Preset | null;
}

interface PresetDraft {
  preset: Preset;
  /** The stored presets, then the edited settings if there are any. */
  presetOptions: readonly Preset[];
  selectPreset: (preset: Preset) => void;
  editPreset: (change: Partial<Preset>) => void;
  /** Replaces the edited settings with the preset that they were saved as. */
  adoptSavedPreset: (preset: Preset) => void;
}

function getInitialState(replacedJobId: string | undefined): DraftState {
  const { queues, settings } = getEngine();
  const job = replacedJobId === undefined ? undefined : queues.getJob(replacedJobId);
  const preset =
    (job && queues.getQueue(job.queueId)?.presetSnapshot) ?? settings.getDefaultPreset();
  const isStored = settings.getPresets().some(({ id }) => id === preset.id);
  return { preset, editedPreset: isStored ? null : preset };
}

export function usePresetDraft(replacedJobId: string | undefined): PresetDraft {
  const storedPresets = useEngineState((engine) => engine.settings.getPresets());
  const [state, setState] = useState(() => getInitialState(replacedJobId));
  return {
    preset: state.preset,
    presetOptions: state.editedPreset ? [...storedPresets, state.editedPreset] : storedPresets,
    selectPreset: (preset) => setState((current) => ({ ...current, preset })),
    editPreset: (change) =>
      setState((current) => {
        const preset = applyPresetChange(current.preset, change);
        return { preset, editedPreset: preset };
      }),
    adoptSavedPreset: (preset) => setState({ preset, editedPreset: null }),
  };
}
