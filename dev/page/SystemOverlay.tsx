import type { ReactElement, ReactNode } from 'react';
import type { SystemProps } from './SystemPanel';

function SystemDialog({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="overlay">
      <div className="system-dialog" role="alertdialog" aria-label={title}>
        <p>{title}</p>
        {children}
      </div>
    </div>
  );
}

/** What the operating system draws over the app. */
export function SystemOverlay({ system, state }: SystemProps): ReactElement | null {
  if (state.prompt?.type === 'access') {
    return (
      <SystemDialog title="Allow “Pare” to access your photo library?">
        <button onClick={() => system.answerAccessPrompt('granted')}>Allow Full Access</button>
        <button onClick={() => system.answerAccessPrompt('limited')}>Limit Access</button>
        <button onClick={() => system.answerAccessPrompt('denied')}>Don’t Allow</button>
      </SystemDialog>
    );
  }
  if (state.prompt?.type === 'deletion') {
    const { assetCount } = state.prompt;
    const subject = assetCount === 1 ? 'this item' : `${assetCount} items`;
    return (
      <SystemDialog title={`Allow “Pare” to delete ${subject}?`}>
        <button onClick={() => system.answerDeletionPrompt('confirmed')}>Delete</button>
        <button onClick={() => system.answerDeletionPrompt('declined')}>Don’t Allow</button>
      </SystemDialog>
    );
  }
  if (!state.isForeground) {
    return (
      <SystemDialog title="Pare is in the background.">
        <button onClick={() => system.updateSettings({ isForeground: true })}>
          Return to Pare
        </button>
      </SystemDialog>
    );
  }
  return null;
}
