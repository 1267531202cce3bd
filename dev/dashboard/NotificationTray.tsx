import type { Device } from '../device/Device';
import { useDeviceState } from '../device/useDeviceState';

export function NotificationTray({ device }: { device: Device }) {
  const { notifications } = useDeviceState(device);

  return notifications.map(notification => (
    <li key={notification.id}>
      <button className="item" onClick={() => device.pressNotification(notification)}>
        <small>{device.name}</small>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
    </li>
  ));
}
