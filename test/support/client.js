/** Calls the API as one person. `send` gives `{ status, body }`; `get`, `post` and the rest give the body or throw. */
export function apiClient(origin, session = {}) {
  async function send(method, path, body, headers) {
    const reply = await fetch(`${origin}/api${path}`, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(session.accessToken && { authorization: `Bearer ${session.accessToken}` }),
        ...headers,
      },
    });
    const text = await reply.text();
    // A test that moves the clock outlives its access tokens.
    if (reply.status === 401 && session.refreshToken && !path.startsWith('/auth') && (await refresh()))
      return send(method, path, body, headers);
    const isJson = reply.headers.get('content-type')?.startsWith('application/json');
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text };
  }

  async function refresh() {
    const { status, body } = await send('POST', '/auth/refresh', { refreshToken: session.refreshToken });
    return status === 200 && Object.assign(session, body);
  }

  const call = method => async (path, body, headers) => {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${reply.body.message}`);
    return reply.body;
  };

  return {
    origin,
    session,
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** `[status, message]` of a reply, to compare in one assertion. */
export const outcome = async sending => {
  const { status, body } = await sending;
  return [status, body.message];
};
