import { URL } from 'react-native-url-polyfill';
import { io, type Socket } from 'socket.io-client';

import type { PushMessage, ResourceChange } from '../types/api.generated';
import type { PushMessageSource } from './push.service';
import type { Unsubscribe } from './subscription';

const REFUSAL_RETRY_DELAY_MS = 10_000;

export interface SocketOptions {
  apiUrl: string;
  token: string;
  /** Called when the server refuses or closes the connection, as it does for a revoked session. */
  onRefusal(): void;
}

export interface SocketService extends PushMessageSource {
  /** Connects, and reconnects after any failure until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  onConnect(handler: () => void): Unsubscribe;
  onResourceChange(handler: (change: ResourceChange) => void): Unsubscribe;
}

interface ServerEvents {
  push_message(message: PushMessage): void;
  resource_changed(change: ResourceChange): void;
}

export function createSocketService({ apiUrl, token, onRefusal }: SocketOptions): SocketService {
  // Socket.IO would read the path of `apiUrl` as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  const socket: Socket<ServerEvents> = io(origin, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects after a network failure, but not after a refusal. A server whose
  // database is down refuses valid sessions too.
  function handleRefusal(): void {
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    onRefusal();
  }

  socket.on('connect_error', () => {
    if (!socket.active) {
      handleRefusal();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      handleRefusal();
    }
  });

  return {
    connect() {
      socket.connect();
    },
    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    onConnect(handler) {
      socket.on('connect', handler);
      return () => socket.off('connect', handler);
    },
    onPushMessage(handler) {
      socket.on('push_message', handler);
      return () => socket.off('push_message', handler);
    },
    onResourceChange(handler) {
      socket.on('resource_changed', handler);
      return () => socket.off('resource_changed', handler);
    },
  };
}
