import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import type { Device } from '../device/Device';
import { useDeviceState } from '../device/useDeviceState';

export function SystemBars({ device }: { device: Device }) {
  const { isOnline } = useDeviceState(device);

  return (
    <div aria-hidden>
      <div className="status-bar">
        <time>9:41</time>
        {isOnline && <Ionicons name="cellular" size={16} color="transparent" />}
        <Ionicons name={isOnline ? 'wifi' : 'airplane'} size={17} color="transparent" />
        <Ionicons name="battery-full" size={24} color="transparent" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
