export default {
  title: 'Elige tu universidad',
  subtitle: 'Verás sus ligas, clases y clubes',
  search: 'Buscar universidades',
  open: 'Abierta a cualquier correo',
  current: 'La tuya',
  none: 'No hay ninguna con ese nombre',
  noneBody: 'Revisa cómo se escribe o pregunta en tu oficina de recreación si usa Pinnie.',
  moveTitle: '¿Cambiar a {{school}}?',
  moveBody: 'Dejarás tus equipos, clubes y reservas en {{school}}, y cualquier cargo que tengas allí.',
  moved: 'Ahora estás en {{school}}',
  move: 'Cambiar de universidad',
};
