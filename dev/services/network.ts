import { AxiosError, getAdapter } from 'axios';

import type { NetworkService } from '../../src/services/network.service';
import type { Unsubscribe } from '../../src/services/subscription';
import { networkTransport, type Transport } from '../../src/services/transport';
import type { Device } from '../device/Device';

export function createNetwork(device: Device): NetworkService {
  return {
    onStatusChange(handler) {
      handler(device.getState().isOnline);
      return device.onValueChange('isOnline', handler);
    },
  };
}

/** The real HTTP and socket clients, cut off while `device` is offline. */
export function createTransport(device: Device): Transport {
  return {
    async httpAdapter(config) {
      if (!device.getState().isOnline) {
        throw new AxiosError(`Device ${device.name} is offline`, AxiosError.ERR_NETWORK, config);
      }
      return getAdapter(networkTransport.httpAdapter)(config);
    },
    createSocket(options) {
      const socket = networkTransport.createSocket(options);
      let unsubscribe: Unsubscribe | undefined;
      return {
        ...socket,
        connect() {
          unsubscribe?.();
          unsubscribe = createNetwork(device).onStatusChange(isOnline =>
            isOnline ? socket.connect() : socket.disconnect(),
          );
        },
        disconnect() {
          unsubscribe?.();
          socket.disconnect();
        },
      };
    },
  };
}
