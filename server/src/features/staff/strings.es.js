export default {
  lastAdmin: 'La universidad necesita al menos un administrador. Nombra antes a otro.',
  unverifiedEmail: 'Debe confirmar su correo en Ajustes antes de formar parte del personal',
  notice: {
    admin: {
      title: 'Ya tienes acceso de administración',
      body: 'La pestaña Admin tiene ligas, calendarios, marcadores y avisos.',
    },
    scorekeeper: { title: 'Ya puedes anotar partidos', body: 'Tus ligas: {{leagues}}' },
    removed: { title: 'Tu acceso de personal ha terminado', body: 'Tus equipos, estadísticas y premios no cambian.' },
  },
  log: {
    admin: '{{actor}} dio acceso de administración a {{subject}}',
    scorekeeper: '{{actor}} permitió a {{subject}} anotar en {{leagues}}',
    removed: '{{actor}} quitó a {{subject}} del personal',
  },
};
