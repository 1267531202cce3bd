import { useEffect, useState } from 'react';

import type { Device } from './Device';
import type { DeviceState } from './deviceState';

export function useDeviceState(device: Device): DeviceState {
  const [state, setState] = useState(() => device.getState());
  useEffect(() => device.onStateChange(() => setState(device.getState())), [device]);
  return state;
}
