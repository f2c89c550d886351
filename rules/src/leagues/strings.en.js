export default { rosterLimits: 'The largest roster cannot be below the smallest' };
