export default {
  add: 'Añadir personal',
  addBody: 'El personal necesita una cuenta en esta universidad, con el correo confirmado en Ajustes.',
  role: 'Función',
  roles: { admin: 'Administrador', scorekeeper: 'Anotador' },
  sections: { admin: 'Administradores', scorekeeper: 'Anotadores' },
  descriptions: {
    admin: 'Los administradores pueden cambiarlo todo, incluido el personal.',
    scorekeeper: 'Los anotadores anotan en las ligas elegidas, nunca en sus partidos.',
  },
  appointed: { admin: '{{name}} ya puede administrar', scorekeeper: '{{name}} ya puede anotar' },
  appointmentWrite: 'Función de {{name}}',
  lastAdmin: 'No hay más administradores. Añade otro antes de dejar el cargo.',
  noScorekeepers: 'Aún no hay anotadores',
  noScorekeepersBody: 'Elige Añadir personal para que un estudiante registre jugadores y anote desde su teléfono.',
  noLeagues: 'Crea primero una liga y asígnala aquí.',
  edit: 'Cambiar la función de {{name}}',
  remove: 'Quitar a {{name}} del personal',
  removeTitle: '¿Quitar a {{name}} del personal?',
  removeBody:
    'Pierde el acceso de inmediato en todos sus dispositivos. Su cuenta, sus equipos y lo que anotó se conservan.',
  removeSelfBody: 'Pierdes la consola de inmediato, y solo otro administrador puede devolvértela.',
  removed: '{{name}} ya no forma parte del personal',
};
