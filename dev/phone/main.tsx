import { InteractionManager } from 'react-native';

import { App } from '../../src/App';
import { saveCredentials } from '../../src/libs/session/credentials';
import { Device } from '../device/Device';
import { renderPage } from '../renderPage';
import { createPreviewServices } from '../services/createPreviewServices';
import { buildPhoneUrl, parsePhoneUrl } from './phoneUrl';
import { SystemBars } from './SystemBars';
import './phone.css';

// Without a deadline, react-native-web's lists mount further rows in `requestIdleCallback`, which
// Chromium can postpone indefinitely. With one they use a timer, as they do on a phone.
InteractionManager.setDeadline(16);

const { credentials, deepLink, deviceName, deviceState } = parsePhoneUrl(location.href);
// A reload must not repeat the launch options.
history.replaceState(null, '', buildPhoneUrl(deviceName));

const device = new Device(deviceName);
device.updateState({ appStatus: 'active', ...deviceState });
// The end-to-end tests control the device through this global.
Object.assign(window, { device });

const services = createPreviewServices(device, deepLink ?? null);
if (credentials !== undefined) {
  await saveCredentials(services, credentials);
}

renderPage(
  <>
    <App services={services} />
    <SystemBars device={device} />
  </>,
);
