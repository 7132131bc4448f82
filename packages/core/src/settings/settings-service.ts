import {
  type AppSettings,
  createEmitter,
  type EncoderCapabilities,
  type KeyValueStore,
  type Preset,
  type SettingsService,
} from '@pare/contracts';
import pLimit from 'p-limit';
import * as v from 'valibot';

import type { ManagedLog } from '../diagnostics';
import { adaptPreset, BUILT_IN_PRESETS, presetSchema } from '../presets';
import { createRecordTable, nullableStringSchema } from '../storage';

const DEFAULT_SETTINGS: AppSettings = {
  defaultPresetId: BUILT_IN_PRESETS.balanced.id,
  diagnosticsEnabled: true,
  albumId: null,
};

const SETTINGS_ID = 'app';
const SETTINGS_FORMAT = {
  name: 'settings',
  schema: v.object({
    defaultPresetId: v.string(),
    diagnosticsEnabled: v.boolean(),
    albumId: nullableStringSchema,
  }),
};

const PRESETS_ID = 'user';
const PRESETS_FORMAT = { name: 'presets', schema: v.array(presetSchema) };

export interface ManagedSettings extends SettingsService {
  setAlbumId(albumId: string): Promise<void>;
}

interface SettingsDependencies {
  store: KeyValueStore;
  log: ManagedLog;
  capabilities: EncoderCapabilities;
  createId(): string;
}

export async function createSettingsService(
  dependencies: SettingsDependencies,
): Promise<ManagedSettings> {
  const { log, capabilities, createId } = dependencies;
  const emitter = createEmitter();
  const runExclusive = pLimit(1);
  const settingsTable = createRecordTable(dependencies, SETTINGS_FORMAT);
  const presetsTable = createRecordTable(dependencies, PRESETS_FORMAT);

  let settings = (await settingsTable.get(SETTINGS_ID)) ?? DEFAULT_SETTINGS;
  log.setEnabled(settings.diagnosticsEnabled);
  let userPresets = (await presetsTable.get(PRESETS_ID)) ?? [];
  let presets = adaptPresets();
  const fallbackPreset = adaptPreset(BUILT_IN_PRESETS.balanced, capabilities);

  function adaptPresets(): Preset[] {
    const allPresets = [...Object.values(BUILT_IN_PRESETS), ...userPresets];
    return allPresets.map((preset) => adaptPreset(preset, capabilities));
  }

  async function storeSettings(changes: Partial<AppSettings>): Promise<void> {
    const nextSettings = { ...settings, ...changes };
    await settingsTable.set(SETTINGS_ID, nextSettings);
    settings = nextSettings;
    emitter.emit();
  }

  async function storeUserPresets(nextPresets: Preset[]): Promise<void> {
    await presetsTable.set(PRESETS_ID, nextPresets);
    userPresets = nextPresets;
    presets = adaptPresets();
    emitter.emit();
  }

  async function savePreset(name: string, preset: Preset): Promise<Preset> {
    const id = userPresets.find((existing) => existing.name === name)?.id ?? createId();
    const savedPreset = v.parse(presetSchema, { ...preset, id, name, builtIn: false });
    await storeUserPresets([...userPresets.filter((existing) => existing.id !== id), savedPreset]);
    return savedPreset;
  }

  async function deletePreset(presetId: string): Promise<void> {
    if (!userPresets.some((preset) => preset.id === presetId)) return;
    if (settings.defaultPresetId === presetId) {
      await storeSettings({ defaultPresetId: DEFAULT_SETTINGS.defaultPresetId });
    }
    await storeUserPresets(userPresets.filter((preset) => preset.id !== presetId));
  }

  async function setDiagnosticsEnabled(diagnosticsEnabled: boolean): Promise<void> {
    await storeSettings({ diagnosticsEnabled });
    log.setEnabled(diagnosticsEnabled);
    if (!diagnosticsEnabled) await log.clearEntries();
  }

  return {
    subscribe: emitter.subscribe,
    getSettings: () => settings,
    getPresets: () => presets,
    getDefaultPreset: () =>
      presets.find((preset) => preset.id === settings.defaultPresetId) ?? fallbackPreset,
    setDefaultPreset: (defaultPresetId) => runExclusive(storeSettings, { defaultPresetId }),
    setAlbumId: (albumId) => runExclusive(storeSettings, { albumId }),
    savePreset: (name, preset) => runExclusive(savePreset, name.trim(), preset),
    deletePreset: (presetId) => runExclusive(deletePreset, presetId),
    setDiagnosticsEnabled: (isEnabled) => runExclusive(setDiagnosticsEnabled, isEnabled),
  };
}
