import { io } from 'socket.io-client';

const RETRY_MS = 3000;

/** The signed-in socket. `getToken` may refresh the session first. */
export function createLive({ serverUrl, getToken }) {
  const watchers = new Set();
  let isWanted = false;
  let wasRefused = false;
  let retry;
  let update;

  const socket = io(serverUrl, {
    path: '/api/socket',
    transports: ['websocket'],
    autoConnect: false,
    auth: supply => getToken(wasRefused).then(token => supply({ token })),
  });

  const sendTopics = () => socket.connected && socket.emit('watch', [...new Set([...watchers].flat())]);

  function updateTopics() {
    clearTimeout(update);
    update = setTimeout(sendTopics);
  }

  // Socket.IO reconnects by itself, except when the server turned it away.
  function reconnectAfter(delay) {
    clearTimeout(retry);
    if (isWanted && !socket.active) retry = setTimeout(() => socket.connect(), delay);
  }

  socket.on('connect', () => {
    wasRefused = false;
    sendTopics();
  });
  socket.on('disconnect', () => reconnectAfter(0));
  socket.on('connect_error', error => {
    reconnectAfter(wasRefused ? RETRY_MS : 0);
    wasRefused = !socket.active || error.message === 'noSession';
  });

  return {
    open() {
      isWanted = true;
      socket.connect();
    },

    close() {
      isWanted = false;
      clearTimeout(retry);
      socket.disconnect();
    },

    on(event, handler) {
      socket.on(event, handler);
      return () => socket.off(event, handler);
    },

    /** Asks to hear about these topics until the returned function is called. */
    watch(topics) {
      watchers.add(topics);
      updateTopics();
      return () => {
        watchers.delete(topics);
        updateTopics();
      };
    },
  };
}
