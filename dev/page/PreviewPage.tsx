import { type ReactElement, useState } from 'react';
import { IMPORT_PATH } from '../rpc';
import { SystemOverlay } from './SystemOverlay';
import { SystemPanel, type SystemProps } from './SystemPanel';

function acceptDroppedFiles(target: Document, onDrop: (files: File[]) => void): void {
  target.ondragover = (event) => event.preventDefault();
  target.ondrop = (event) => {
    event.preventDefault();
    onDrop([...(event.dataTransfer?.files ?? [])]);
  };
}

/** The app runs in an iframe, so that its window, sheets and media queries are phone-sized. */
export function PreviewPage({ system, state }: SystemProps): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  const [importStatus, setImportStatus] = useState('Or drop files anywhere on this page.');

  async function importFiles(files: File[]): Promise<void> {
    for (const file of files) {
      setImportStatus(`Adding ${file.name}…`);
      const query = new URLSearchParams({ fileName: file.name });
      const response = await fetch(`${IMPORT_PATH}?${query}`, { method: 'POST', body: file });
      setImportStatus(response.ok ? `Added ${file.name}.` : `Could not add ${file.name}.`);
    }
  }

  function handleFrameLoad(frame: HTMLIFrameElement): void {
    acceptDroppedFiles(document, importFiles);
    acceptDroppedFiles(frame.contentDocument!, importFiles);
  }

  return (
    <>
      <div className="phone">
        <iframe
          key={launchCount}
          title="Pare"
          src="/app.html"
          onLoad={(event) => handleFrameLoad(event.currentTarget)}
        />
        <SystemOverlay system={system} state={state} />
      </div>
      <SystemPanel
        system={system}
        state={state}
        importStatus={importStatus}
        onImport={importFiles}
        onForceQuit={() => setLaunchCount(launchCount + 1)}
      />
    </>
  );
}
