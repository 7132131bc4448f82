import './app.css';
import type { Device, Services } from '@pare/contracts';
import { createRoot } from 'react-dom/client';
import { App } from '../../apps/mobile/src/App';
import { APP_SOCKET_PATH, REPLACED_CLOSE_CODE } from '../rpc';
import { connectToServer } from './rpc-client';

const { socket, createProxy } = await connectToServer(APP_SOCKET_PATH);
const serverDevice = createProxy<Device>('device');
const services: Services = {
  library: createProxy('library'),
  encoder: createProxy('encoder'),
  decoder: createProxy('decoder'),
  store: createProxy('store'),
  files: createProxy('files'),
  device: createProxy<Device>('device', {
    // The browser's language plays the phone's.
    getInfo: async () => ({ ...(await serverDevice.getInfo()), locales: [...navigator.languages] }),
  }),
};

const root = createRoot(document.getElementById('root')!);
root.render(<App services={services} />);

socket.addEventListener('close', ({ code }) => {
  root.render(
    <p style={{ margin: 'auto', padding: 32, fontFamily: 'Geist-Regular', textAlign: 'center' }}>
      {code === REPLACED_CLOSE_CODE
        ? 'Pare is open in another tab. Reload this page to use it here.'
        : 'The preview server has stopped. Start it again, then reload this page.'}
    </p>,
  );
});
