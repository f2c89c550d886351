export default { unknownSport: 'Elige uno de los deportes de la lista', log: { created: '{{actor}} creó {{league}}' } };
