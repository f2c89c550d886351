export default {
  private: 'This player keeps their card private',
};
