export default { unknownSport: 'Choose one of the listed sports', log: { created: '{{actor}} created {{league}}' } };
