import { io } from 'socket.io-client';

import { createSocketService } from './socket.service';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function createService(apiUrl = 'https://example.com') {
  const listeners = new Map<string, (payload: unknown) => void>();
  const socket = {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
    on: (event: string, listener: () => void) => listeners.set(event, listener),
    off: (event: string) => listeners.delete(event),
    receiveEvent: (event: string, payload?: unknown) => listeners.get(event)?.(payload),
  };
  (io as jest.Mock).mockReturnValue(socket);
  const onRefusal = jest.fn();
  return {
    service: createSocketService({ apiUrl, token: 'secret', onRefusal }),
    socket,
    onRefusal,
  };
}

it('authenticates with the token over WebSocket only', () => {
  createService();

  expect(io).toHaveBeenLastCalledWith(
    'https://example.com',
    expect.objectContaining({ auth: { token: 'secret' }, transports: ['websocket'] }),
  );
});

it.each([
  ['https://example.com', '/socket.io'],
  ['https://example.com/api', '/api/socket.io'],
  ['https://example.com/api/', '/api/socket.io'],
])('connects to %s at the path %s', (apiUrl, path) => {
  createService(apiUrl);

  expect(io).toHaveBeenLastCalledWith('https://example.com', expect.objectContaining({ path }));
});

it('passes on a resource change', () => {
  const { service, socket } = createService();
  const handler = jest.fn();
  service.onResourceChange(handler);

  socket.receiveEvent('resource_changed', { type: 'request', id: 'request-1' });

  expect(handler).toHaveBeenCalledWith({ type: 'request', id: 'request-1' });
});

it('reports a connection that the server closed as a refusal', () => {
  const { socket, onRefusal } = createService();

  socket.receiveEvent('disconnect', 'io server disconnect');

  expect(onRefusal).toHaveBeenCalledTimes(1);
});

it('does not report a network failure as a refusal', () => {
  const { socket, onRefusal } = createService();
  socket.active = true;

  socket.receiveEvent('connect_error');

  expect(onRefusal).not.toHaveBeenCalled();
});

it('connects again after a refusal', () => {
  const { socket } = createService();
  socket.receiveEvent('connect_error');

  jest.advanceTimersByTime(10_000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('does not connect again once it is disconnected', () => {
  const { service, socket } = createService();
  socket.receiveEvent('connect_error');
  service.disconnect();

  jest.advanceTimersByTime(10_000);

  expect(socket.connect).not.toHaveBeenCalled();
});
