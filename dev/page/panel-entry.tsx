import './panel.css';
import { createRoot } from 'react-dom/client';
import { PANEL_SOCKET_PATH } from '../rpc';
import type { SystemSimulator, SystemState } from '../services/sandbox-types';
import { PreviewPage } from './PreviewPage';
import { connectToServer } from './rpc-client';

const { createProxy } = await connectToServer(PANEL_SOCKET_PATH);
const system = createProxy<SystemSimulator>('system');
const root = createRoot(document.getElementById('root')!);

function renderPage(state: SystemState): void {
  root.render(<PreviewPage system={system} state={state} />);
}

system.subscribe(renderPage);
renderPage(await system.getState());
