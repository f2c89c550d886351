import { unique } from '../support/campus.js';

const createVenue = () => ({
  name: `Court ${unique()}`,
  hours: [{ weekdays: [1, 2], fromTime: '18:00', toTime: '22:00' }],
  closedDates: [{ firstDate: '2030-03-10', lastDate: '2030-03-17', reason: 'Spring break' }],
});

export default {
  'GET /venues': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin }),
  },
  'PUT /venues': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, body: createVenue() }),
  },
  'DELETE /venues/:id': {
    allowed: [],
    createRequest: async ({ campus }) => ({
      sender: campus.admin,
      params: { id: (await campus.admin.put('/venues', createVenue())).id },
    }),
  },
  'GET /teams/:id/blocked-times': {
    allowed: [],
    createRequest: ({ home }) => ({ sender: home.players[1], params: { id: home.id } }),
  },
  'PUT /teams/:id/blocked-times': {
    allowed: [],
    createRequest: ({ home }) => ({
      sender: home.captain,
      params: { id: home.id },
      body: { items: [{ weekday: 2, date: null, fromTime: '18:00', toTime: '20:00' }] },
    }),
  },
};
