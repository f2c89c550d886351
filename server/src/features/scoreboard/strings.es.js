export default {
  tooManyFollows: 'Puedes seguir hasta {{max}} equipos. Deja de seguir a uno primero.',
  seasonOver: 'La temporada de este equipo ya terminó',
  result_one: 'Resultado en {{league}}',
  result_other: '{{count}} resultados de equipos que sigues',
  corrected_one: 'Resultado corregido en {{league}}',
  corrected_other: '{{count}} resultados corregidos de equipos que sigues',
  forfeit: '{{winner}} venció a {{loser}} por incomparecencia',
  doubleForfeit: 'Ni {{home}} ni {{away}} se presentaron',
};
