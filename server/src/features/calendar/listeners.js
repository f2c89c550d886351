import { deleteFeedLink } from './feedLinks.js';

async function revokeFeedLink(ctx, { userId }) {
  await deleteFeedLink(ctx, userId);
}

// After addressClaimed, whoever held the account before must lose the link along with their sessions.
export default { leavingSchool: revokeFeedLink, addressClaimed: revokeFeedLink };
