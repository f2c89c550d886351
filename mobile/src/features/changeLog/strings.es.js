export default {
  subtitle: 'Quién cambió qué, y cuándo',
  search: 'Buscar por persona, equipo o acción',
  day: 'Día',
  anyDay: 'Cualquier día',
  time: 'Cuándo',
  change: 'Cambio',
  empty: 'Aún no hay cambios',
  emptyBody: 'Aquí queda registrado todo lo que hace el personal, desde una liga nueva hasta un marcador corregido.',
  noMatchesBody: 'Prueba con menos palabras u otro día.',
};
