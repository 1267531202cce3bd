import type { CreateAxiosDefaults } from 'axios';

import { createSocketService, type SocketOptions, type SocketService } from './socket.service';

/** How the app reaches the server. */
export interface Transport {
  httpAdapter: CreateAxiosDefaults['adapter'];
  createSocket(options: SocketOptions): SocketService;
}

export const networkTransport: Transport = {
  httpAdapter: 'xhr',
  createSocket: createSocketService,
};
