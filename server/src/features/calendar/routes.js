import { text } from '../../platform/reply.js';
import { getFeedLink, resetFeedLink } from './feedLinks.js';
import { renderFeed } from './renderFeed.js';

export default [
  { method: 'GET', url: '/me/calendar', access: 'member', reply: { url: text }, run: getFeedLink },
  { method: 'POST', url: '/me/calendar/reset', access: 'member', reply: { url: text }, run: resetFeedLink },
  {
    method: 'GET',
    url: '/calendar/:token/pinnie.ics',
    access: 'public',
    download: true,
    run: (ctx, { params }) => renderFeed(ctx, params.token),
  },
];
