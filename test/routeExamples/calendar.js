const SIGNED_IN_USERS = ['student', 'scorekeeper', 'otherAdmin'];

const createRequest = ({ home }) => ({ sender: home.captain });

export default {
  'GET /me/calendar': { allowed: SIGNED_IN_USERS, createRequest },
  'POST /me/calendar/reset': { allowed: SIGNED_IN_USERS, createRequest },
  'GET /calendar/:token/pinnie.ics': {
    allowed: ['stranger', ...SIGNED_IN_USERS],
    async createRequest({ home, stranger }) {
      const { url } = await home.captain.get('/me/calendar');
      return { sender: stranger, params: { token: url.split('/').at(-2) } };
    },
  },
};
