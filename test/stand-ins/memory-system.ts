import {
  BYTES_PER_MB,
  type EncoderCapabilities,
  type LibraryAccess,
  type OpenAssetRequest,
  type Services,
  type Unsubscribe,
} from '@pare/contracts';
import { Disk } from './disk';
import { type CallName, createLaunch, type Interceptor, type Launch } from './launch';
import { LibraryState } from './library-state';
import { createMemoryDecoder } from './memory-decoder';
import { createMemoryDevice, DeviceState } from './memory-device';
import { createMemoryEncoder, EncoderState } from './memory-encoder';
import { createFileResolver, createMemoryFiles } from './memory-files';
import { createMemoryLibrary } from './memory-library';
import { createMemoryStore, type StoreState } from './memory-store';
import { RunSimulator } from './run-simulator';

export interface MemorySystemOptions {
  /** Defaults to `granted`. */
  access?: LibraryAccess;
  isOnline?: boolean;
  /** Defaults to 64 GB. */
  freeBytes?: number;
  /** Overrides the capabilities of a device that can encode everything. */
  capabilities?: Partial<EncoderCapabilities>;
  /** The timer between an encoder's progress events. The default, 0, uses microtasks only. */
  stepDelayMs?: number;
  /** `saveAsset` moves the work file, as on iOS. By default it copies it, as on Android. */
  movesSavedFile?: boolean;
}

/** A phone in memory. All of its state outlives a launch. */
export interface MemorySystem {
  /** The services of a launch that is never killed. */
  services: Services;
  library: LibraryState;
  encoder: EncoderState;
  downloads: RunSimulator<OpenAssetRequest>;
  device: DeviceState;
  disk: Disk;
  store: StoreState;
  /** The clips and stills that the app has not released. */
  openDecoderUris: ReadonlySet<string>;
  launch(): Launch;
  /** Wraps one method, or with `*` every method, of every launch. The first added is outermost. */
  intercept(name: CallName | '*', interceptor: Interceptor): Unsubscribe;
  /** Like `intercept`, for the next matching call only. */
  interceptOnce(name: CallName | '*', interceptor: Interceptor): Unsubscribe;
}

export function createMemorySystem(options: MemorySystemOptions = {}): MemorySystem {
  const disk = new Disk(options.freeBytes ?? 64_000 * BYTES_PER_MB);
  const library = new LibraryState(disk, options.access ?? 'granted');
  const device = new DeviceState({ isOnline: options.isOnline ?? true, isForeground: true });
  const downloads = new RunSimulator<OpenAssetRequest>(disk);
  const encoder = new EncoderState(disk, options.stepDelayMs);
  Object.assign(encoder.capabilities, options.capabilities);
  const store: StoreState = { entries: new Map(), writtenKeys: [], writtenCharCount: 0 };
  const openDecoderUris = new Set<string>();
  const interceptors = new Set<Interceptor>();

  device.events.subscribe(({ isOnline }) => {
    if (!isOnline) downloads.rejectRuns('needs-internet');
  });

  const resolveFile = createFileResolver(disk, library);
  const sharedServices: Services = {
    library: createMemoryLibrary({
      state: library,
      disk,
      downloads,
      movesSavedFile: options.movesSavedFile ?? false,
      isOnline: () => device.status.isOnline,
    }),
    encoder: createMemoryEncoder(encoder, resolveFile),
    decoder: createMemoryDecoder(resolveFile, openDecoderUris),
    store: createMemoryStore(store),
    files: createMemoryFiles(disk, resolveFile),
    device: createMemoryDevice(device, disk),
  };

  function launch(): Launch {
    return createLaunch(sharedServices, interceptors, (pendingCalls) => {
      for (const { name, args } of pendingCalls) {
        if (name === 'encoder.start') encoder.killRun(args[0]);
        if (name === 'library.open') downloads.killRun(args[0]);
      }
      device.isKeepAwake = false;
    });
  }

  function intercept(name: CallName | '*', interceptor: Interceptor): Unsubscribe {
    const filteredInterceptor: Interceptor = (call, proceed) =>
      name === '*' || name === call.name ? interceptor(call, proceed) : proceed();
    interceptors.add(filteredInterceptor);
    return () => interceptors.delete(filteredInterceptor);
  }

  function interceptOnce(name: CallName | '*', interceptor: Interceptor): Unsubscribe {
    let isUsed = false;
    return intercept(name, (call, proceed) => {
      if (isUsed) return proceed();
      isUsed = true;
      return interceptor(call, proceed);
    });
  }

  const state = { library, encoder, downloads, device, disk, store, openDecoderUris };
  return { services: launch().services, ...state, launch, intercept, interceptOnce };
}
