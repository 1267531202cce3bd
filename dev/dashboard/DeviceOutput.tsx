import type { Device } from '../device/Device';
import { useDeviceState } from '../device/useDeviceState';

/** Shows what the app last handed to the share sheet or to the browser. */
export function DeviceOutput({ device }: { device: Device }) {
  const { openedUrls, sharedFiles, sharedTexts } = useDeviceState(device);
  const sharedText = sharedTexts.at(-1);
  const sharedFile = sharedFiles.at(-1);
  const openedUrl = openedUrls.at(-1);

  return (
    <ul>
      {sharedText && (
        <li className="item">
          <small>Shared text</small>
          {sharedText}
        </li>
      )}
      {sharedFile && (
        <li className="item">
          <small>Shared file</small>
          <a href={sharedFile.uri} download={sharedFile.fileName}>
            {sharedFile.fileName}
          </a>
        </li>
      )}
      {openedUrl && (
        <li className="item">
          <small>Opened link</small>
          {openedUrl}
        </li>
      )}
    </ul>
  );
}
