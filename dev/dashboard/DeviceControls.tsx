import { useState } from 'react';

import type { Device } from '../device/Device';
import { useDeviceState } from '../device/useDeviceState';
import { SelectField, SwitchField, TextField } from './fields';
import { restartApp } from './phoneFrames';

const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };

const AUTHENTICATION_LABELS = {
  success: 'Succeeds',
  failed: 'Fails',
  cancelled: 'Is cancelled',
  no_screen_lock: 'No screen lock',
};

export function DeviceControls({ device }: { device: Device }) {
  const state = useDeviceState(device);
  const [deepLink, setDeepLink] = useState('twoyes://requests/new?title=Armchair');

  return (
    <>
      <SwitchField
        label="Offline"
        value={!state.isOnline}
        onChange={isOffline => device.updateState({ isOnline: !isOffline })}
      />
      <SwitchField
        label="In the background"
        value={state.appStatus === 'background'}
        onChange={isOn => device.updateState({ appStatus: isOn ? 'background' : 'active' })}
      />
      <SelectField
        label="Notifications"
        optionLabels={PERMISSION_LABELS}
        value={state.notificationPermission}
        onChange={notificationPermission => device.updateState({ notificationPermission })}
      />
      <SelectField
        label="Face ID"
        optionLabels={AUTHENTICATION_LABELS}
        value={state.authenticationResult}
        onChange={authenticationResult => device.updateState({ authenticationResult })}
      />
      <TextField
        label="Clipboard"
        value={state.clipboardText}
        onChange={clipboardText => device.updateState({ clipboardText })}
      />
      <TextField label="Deep link" value={deepLink} onChange={setDeepLink} />
      <div className="actions">
        <button onClick={() => device.openDeepLink(deepLink)}>Open link</button>
        <button onClick={() => restartApp(device)}>Restart app</button>
      </div>
    </>
  );
}
