import { apiClient } from './client.js';

/** Creates the records that a route example's `createRequest` receives. */
export async function createExampleFixture(campus, { mailbox, runJobs }) {
  const matchup = await campus.matchup({ size: 2 });
  return { campus, mailbox, runJobs, stranger: apiClient(campus.admin.origin), ...matchup };
}

export const getRouteKey = route => `${route.method} ${route.url}`;

/** Returns the path under `/api` for a route key such as `GET /games/:id`. */
export function buildRequestPath(routeKey, { params = {}, query }) {
  const [, urlPattern] = routeKey.split(' ');
  const pathname = urlPattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  return query ? `${pathname}?${new URLSearchParams(query)}` : pathname;
}

export function sendExampleRequest(routeKey, request) {
  const [method] = routeKey.split(' ');
  return request.sender.send(method, buildRequestPath(routeKey, request), request.body);
}
