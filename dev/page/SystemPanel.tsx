import { BYTES_PER_MB, type LibraryAccess } from '@pare/contracts';
import type { ReactElement } from 'react';
import { formatBytes } from '../../apps/mobile/src/utils/format';
import type { SystemSimulator, SystemState } from '../services/sandbox-types';

const ACCESS_STATES: LibraryAccess[] = ['undetermined', 'granted', 'limited', 'denied'];
const FREE_BYTES_OPTIONS = [100, 250, 1_000, 64_000].map((megabytes) => megabytes * BYTES_PER_MB);

export interface SystemProps {
  system: SystemSimulator;
  state: SystemState;
}

interface SystemPanelProps extends SystemProps {
  importStatus: string;
  onImport: (files: File[]) => void;
  onForceQuit: () => void;
}

function TrashSection({ system, state }: SystemProps): ReactElement {
  return (
    <section aria-label="Recently deleted">
      <h2>Recently deleted ({state.trash.length})</h2>
      <ul>
        {state.trash.map(({ assetId, fileName, bytes }) => (
          <li key={assetId}>
            <span>
              {fileName} · {formatBytes(bytes)}
            </span>
            <button onClick={() => system.restoreAsset(assetId)}>Restore</button>
          </li>
        ))}
      </ul>
      <button disabled={state.trash.length === 0} onClick={() => system.emptyTrash()}>
        Empty
      </button>
    </section>
  );
}

export function SystemPanel({
  system,
  state,
  importStatus,
  onImport,
  onForceQuit,
}: SystemPanelProps): ReactElement {
  return (
    <div className="panel">
      <header>
        <h1>Pare preview</h1>
        <p>These controls play the phone’s operating system.</p>
      </header>
      <section>
        <label>
          Photo access
          <select
            value={state.access}
            onChange={({ target }) =>
              system.updateSettings({ access: target.value as LibraryAccess })
            }
          >
            {ACCESS_STATES.map((access) => (
              <option key={access}>{access}</option>
            ))}
          </select>
        </label>
        <label>
          Free space
          <select
            value=""
            onChange={({ target }) => system.updateSettings({ freeBytes: Number(target.value) })}
          >
            <option value="" disabled>
              {formatBytes(state.freeBytes)}
            </option>
            {FREE_BYTES_OPTIONS.map((bytes) => (
              <option key={bytes} value={bytes}>
                Set to {formatBytes(bytes)}
              </option>
            ))}
          </select>
        </label>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={!state.isOnline}
            onChange={({ target }) => system.updateSettings({ isOnline: !target.checked })}
          />
        </label>
        <button onClick={() => system.updateSettings({ isForeground: false })}>
          Send to background
        </button>
        <button onClick={onForceQuit}>Force-quit and relaunch</button>
        <p role="status">
          {state.isKeepAwake ? 'The screen is kept awake.' : 'The screen may sleep.'}{' '}
          {state.lastMessage}
        </p>
      </section>
      <section>
        <h2>Add to the library</h2>
        <input
          type="file"
          multiple
          aria-label="Add files"
          onChange={({ target }) => onImport([...(target.files ?? [])])}
        />
        <p role="status">{importStatus}</p>
      </section>
      <TrashSection system={system} state={state} />
    </div>
  );
}
