import { io } from 'socket.io-client';

/** Connects as `client`. The returned socket collects each event as `[name, payload]` in `receivedEvents`. */
export function connectSocket(client, origin = client.origin) {
  const socket = io(origin, {
    path: '/api/socket',
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token: client.session.accessToken },
  });
  socket.receivedEvents = [];
  socket.onAny((name, payload) => socket.receivedEvents.push([name, payload]));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export const getEventPayloads = (socket, eventName) =>
  socket.receivedEvents.filter(([name]) => name === eventName).map(([, payload]) => payload);
