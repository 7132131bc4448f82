import type { DeviceInfo, Engine, Services } from '@pare/contracts';
import { create } from 'zustand';

interface AppRuntime {
  engine: Engine;
  services: Services;
  deviceInfo: DeviceInfo;
}

interface EngineStoreState {
  runtime: AppRuntime | null;
  hasLaunchFailed: boolean;
  /** Incremented after every change in the engine, which makes the mounted selectors run. */
  revision: number;
}

/**
 * The engine owns the data, and this store only announces its changes. Copying 10,000 jobs or
 * 100,000 assets into immutable state on each change would cost more than rendering them.
 */
export const useEngineStore = create<EngineStoreState>(() => ({
  runtime: null,
  hasLaunchFailed: false,
  revision: 0,
}));

/** For event handlers and other stores. Screens mount only after the launch has succeeded. */
export function getRuntime(): AppRuntime {
  const { runtime } = useEngineStore.getState();
  if (runtime === null) {
    throw new Error('getRuntime was called before launchApp resolved');
  }
  return runtime;
}

export function getEngine(): Engine {
  return getRuntime().engine;
}

/** Re-renders when the selected value changes. It must be a primitive or a stable reference. */
export function useEngineState<Value>(selectValue: (engine: Engine) => Value): Value {
  return useEngineStore(() => selectValue(getEngine()));
}
