import { useState } from 'react';

import Logo from '../../assets/imgs/logo.svg';
import { buildPhoneUrl } from '../phone/phoneUrl';
import type { DevelopmentServer } from '../server/DevelopmentServer';
import { DemoLogin } from './DemoLogin';
import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';
import { Mailbox } from './Mailbox';
import { NotificationTray } from './NotificationTray';
import { DEVICES } from './phoneFrames';

export function Dashboard({ server }: { server: DevelopmentServer }) {
  const [selectedDevice, setSelectedDevice] = useState(DEVICES[0]);

  return (
    <>
      <main>
        {DEVICES.map(device => (
          <figure key={device.name} data-selected={device === selectedDevice}>
            <iframe name={device.name} title={device.name} src={buildPhoneUrl(device.name)} />
            <figcaption>{device.name}</figcaption>
          </figure>
        ))}
      </main>
      <aside>
        <h1>
          <Logo width={26} height={22} color="var(--accent)" />
          Twoyes <span>preview</span>
        </h1>
        <DemoLogin server={server} />
        <section className="card" aria-label="Device">
          <div className="segments">
            {DEVICES.map(device => (
              <button
                key={device.name}
                aria-pressed={device === selectedDevice}
                onClick={() => setSelectedDevice(device)}
              >
                {device.name}
              </button>
            ))}
          </div>
          <div key={selectedDevice.name}>
            <DeviceControls device={selectedDevice} />
            <DeviceOutput device={selectedDevice} />
          </div>
        </section>
        <section className="card" aria-label="Notifications">
          <h2>Notifications</h2>
          <ul data-placeholder="A phone in the background shows its notifications here.">
            {DEVICES.map(device => (
              <NotificationTray key={device.name} device={device} />
            ))}
          </ul>
        </section>
        <Mailbox server={server} />
      </aside>
    </>
  );
}
