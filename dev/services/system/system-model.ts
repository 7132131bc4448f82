import { readdirSync, statSync } from 'node:fs';
import { createEmitter, PareError, type KeyValueStore, type Subscribable } from '@pare/contracts';
import type { Catalog } from '../library/catalog';
import { resetSelection } from '../library/limited-selection';
import type { SandboxPaths } from '../sandbox-paths';
import type { SystemSettings, SystemState } from '../sandbox-types';
import { createPromptQueue, type PromptQueue } from './prompt-queue';

type Switches = Omit<SystemSettings, 'freeBytes'>;
type Indicators = Pick<SystemState, 'isKeepAwake' | 'lastMessage'>;

interface StoredSettings extends Switches {
  /** Free space is derived from this, so that it follows the files across restarts. */
  capacityBytes: number;
}

const SETTINGS_KEY = 'settings';
const DEFAULT_SETTINGS: StoredSettings = {
  access: 'undetermined',
  isOnline: true,
  isForeground: true,
  capacityBytes: 64_000_000_000,
};

/** The state of the simulated phone, which all stand-ins share. Emits after each change. */
export interface SystemModel extends Subscribable {
  prompts: PromptQueue;
  getSwitches(): Switches;
  updateSettings(changes: Partial<SystemSettings>): Promise<void>;
  getIndicators(): Indicators;
  setIndicators(changes: Partial<Indicators>): void;
  getFreeBytes(): number;
  /** Throws `not-enough-space` unless the existing files and `requiredBytes` more fit. */
  assertFreeBytes(requiredBytes: number): void;
  /** Tells subscribers of a change that was made elsewhere, such as a new work file. */
  notifyChange(): void;
}

function measureWorkBytes(paths: SandboxPaths): number {
  return readdirSync(paths.getPath('work'))
    .map((name) => statSync(paths.getPath('work', name), { throwIfNoEntry: false })?.size ?? 0)
    .reduce((sum, bytes) => sum + bytes, 0);
}

export async function loadSystemModel(
  store: KeyValueStore,
  catalog: Catalog,
  paths: SandboxPaths,
): Promise<SystemModel> {
  const { subscribe, emit: notifyChange } = createEmitter();
  const storedSettings = (await store.get(SETTINGS_KEY)) as StoredSettings | null;
  let settings: StoredSettings = { ...DEFAULT_SETTINGS, ...storedSettings, isForeground: true };
  let indicators: Indicators = { isKeepAwake: false, lastMessage: null };
  catalog.subscribe(notifyChange);

  const getUsedBytes = (): number => catalog.getLocalBytes() + measureWorkBytes(paths);

  return {
    subscribe,
    notifyChange,
    prompts: createPromptQueue(notifyChange),
    getSwitches() {
      const { capacityBytes, ...switches } = settings;
      return switches;
    },
    async updateSettings({ freeBytes, ...switches }) {
      if (switches.access === 'limited' && settings.access !== 'limited') {
        await resetSelection(catalog);
      }
      settings = { ...settings, ...switches };
      if (freeBytes !== undefined) {
        settings.capacityBytes = getUsedBytes() + freeBytes;
      }
      await store.set(SETTINGS_KEY, settings);
      notifyChange();
    },
    getIndicators: () => indicators,
    setIndicators(changes) {
      indicators = { ...indicators, ...changes };
      notifyChange();
    },
    getFreeBytes: () => Math.max(0, settings.capacityBytes - getUsedBytes()),
    assertFreeBytes(requiredBytes) {
      const excessBytes = getUsedBytes() + requiredBytes - settings.capacityBytes;
      if (excessBytes > 0) {
        throw new PareError('not-enough-space', `The storage is ${excessBytes} bytes too small`);
      }
    },
  };
}
