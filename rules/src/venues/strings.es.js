export default {
  needsName: 'Escribe el nombre de un lugar real',
  needsDay: 'Elige una fecha o un día de la semana',
};
