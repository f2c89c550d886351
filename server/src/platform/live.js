import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from './database.js';
import { Refusal } from './errors.js';
import { identify } from './sessions.js';

const MAX_WATCHED = 200;
const MAX_TOPIC_LENGTH = 100;

const topicRoom = (schoolId, topic) => `topic/${schoolId}/${topic}`;
const schoolRoom = schoolId => `school/${schoolId}`;
const userRoom = userId => `user/${userId}`;
const sessionRoom = sessionId => `session/${sessionId}`;

/** The adapter takes a new connection when its listening one drops, but never hands the dead one back. */
function createAdapterPool(databaseUrl) {
  const pool = createPool(databaseUrl, 3);
  const inUse = new Set();
  pool.on('acquire', client => inUse.add(client));
  pool.on('release', (_error, client) => inUse.delete(client));
  pool.on('connect', client =>
    client.once('end', () => inUse.has(client) && client.listenerCount('notification') && client.release(true)),
  );
  return pool;
}

/**
 * Wraps `pool` for the adapter, which calls `connect` only for its LISTEN client. The adapter releases that client on
 * close only once LISTEN has completed, so `waitForListener` must resolve before the adapter is closed.
 */
function trackListener(pool) {
  let listening;
  return {
    query: (...args) => pool.query(...args),
    connect() {
      const connecting = pool.connect();
      listening = Promise.allSettled([connecting.then(client => once(client, 'drain'))]);
      return connecting;
    },
    async waitForListener() {
      await listening;
      // The adapter stores the client in a promise continuation.
      await setImmediate();
    },
  };
}

/** Replaces the topics that a socket hears about. Topics that start with `staff:` are for admins. */
function watch(socket, topics) {
  const { user, school } = socket.data;
  const mayWatch = topic =>
    typeof topic === 'string' &&
    topic.length <= MAX_TOPIC_LENGTH &&
    (user.role === 'admin' || !topic.startsWith('staff:'));
  const granted = school && Array.isArray(topics) ? topics.slice(0, MAX_WATCHED).filter(mayWatch) : [];
  for (const room of [...socket.rooms]) if (room.startsWith('topic/')) socket.leave(room);
  socket.join(granted.map(topic => topicRoom(school.id, topic)));
  return granted;
}

/** The signed-in socket. Its events name what changed, and apps then read it through the API. */
export function createLive(databaseUrl) {
  const pool = createAdapterPool(databaseUrl);
  const trackedPool = trackListener(pool);
  const io = new Server({
    path: '/api/socket',
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 32_768,
  });
  let isAttached = false;

  // Each socket gets one event, with only the topics that it watches.
  function tellWatchers(schoolId, topics) {
    const heard = new Map();
    for (const topic of topics) {
      for (const id of io.sockets.adapter.rooms.get(topicRoom(schoolId, topic)) ?? [])
        heard.set(id, [...(heard.get(id) ?? []), topic]);
    }
    for (const [id, own] of heard) io.sockets.sockets.get(id)?.emit('changed', own);
  }

  // To Socket.IO, an empty list of rooms means everybody.
  const inRooms = rooms => (rooms.length ? io.in(rooms) : undefined);

  return {
    attach(httpServer, parts) {
      isAttached = true;
      io.adapter(
        createAdapter(trackedPool, {
          errorHandler: error => parts.log.warn(`Socket fan-out failed: ${error.message}`),
        }),
      );
      io.use((socket, next) =>
        identify(parts, socket.handshake.auth.token).then(
          who => {
            socket.data = who;
            next();
          },
          error => next(new Error(error instanceof Refusal ? 'noSession' : 'unavailable')),
        ),
      );
      io.on('changed', tellWatchers);
      io.on('connection', socket => {
        socket.join([userRoom(socket.data.user.id), sessionRoom(socket.data.sessionId)]);
        if (socket.data.school) socket.join(schoolRoom(socket.data.school.id));
        socket.on('watch', (topics, acknowledge) => {
          const granted = watch(socket, topics);
          if (typeof acknowledge === 'function') acknowledge(granted);
        });
      });
      io.attach(httpServer);
    },

    publish(schoolId, topics) {
      if (!isAttached) return;
      tellWatchers(schoolId, topics);
      io.serverSideEmit('changed', schoolId, topics);
    },

    toUsers: (userIds, event, payload) => void inRooms(userIds.map(userRoom))?.emit(event, payload),
    emitToSchool: (schoolId, event, payload) => void io.in(schoolRoom(schoolId)).emit(event, payload),
    closeSessions: sessionIds => inRooms(sessionIds.map(sessionRoom))?.disconnectSockets(true),

    /** Makes a person's apps connect again, which is when a changed role or school is read. */
    reconnect: userId => io.in(userRoom(userId)).disconnectSockets(true),

    async close() {
      if (isAttached) {
        isAttached = false;
        io.engine.close();
        await trackedPool.waitForListener();
        await io.sockets.adapter.close();
      }
      if (!pool.ending) await pool.end();
    },
  };
}

/**
 * The real PushSender. A PushSender has `send(userIds, { id, kind, title, body, link })`, and may have
 * `sendToSchool(schoolId, message)`, which needs no recipient list. Each rejects when the message was not accepted.
 */
export const createSocketPushSender = live => ({
  send: async (userIds, message) => live.toUsers(userIds, 'push', message),
  sendToSchool: async (schoolId, message) => live.emitToSchool(schoolId, 'push', message),
});
