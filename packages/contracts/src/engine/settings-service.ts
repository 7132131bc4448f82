import type { Preset } from '../model/preset';
import type { AppSettings, LogEntry, LogFields } from '../model/settings';
import type { Subscribable } from '../subscription';

export interface SettingsService extends Subscribable {
  getSettings(): AppSettings;
  /** Built-in presets, then the user's, all adapted to what this device can encode. */
  getPresets(): readonly Preset[];
  getDefaultPreset(): Preset;
  setDefaultPreset(presetId: string): Promise<void>;
  /** Stores `preset` under `name`, replacing the user's preset of that name. */
  savePreset(name: string, preset: Preset): Promise<Preset>;
  deletePreset(presetId: string): Promise<void>;
  /** Opting out clears the log. */
  setDiagnosticsEnabled(isEnabled: boolean): Promise<void>;
}

export interface DiagnosticsLog extends Subscribable {
  /** Oldest first, and capped. */
  getEntries(): readonly LogEntry[];
  recordEvent(event: string, fields?: LogFields): void;
  clearEntries(): Promise<void>;
}
