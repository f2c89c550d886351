export default {
  noInvitation: 'Esa invitación ya no está disponible',
  noRequest: 'Esa solicitud ya no está disponible',
  notRecruiting: 'Este equipo no busca jugadores',
  tooManyInvitations: 'Un equipo puede tener {{max}} invitaciones abiertas. Cancela algunas primero.',
  tooManyRequests: 'Este equipo tiene demasiadas solicitudes pendientes. Prueba con otro.',
  captainsOnly: 'Solo los capitanes de esta liga y el personal pueden ver a sus agentes libres',
  invalidTeamSize: 'Elige un tamaño de equipo de {{min}} a {{max}}',
  previewOutdated: 'Algunos de estos jugadores ya no son agentes libres. Vuelve a agruparlos.',
  teamName: 'Agentes Libres {{number}}',
  notices: {
    invited: { title: '{{team}} te invitó', body: 'Acepta para jugar con el equipo en {{league}}.' },
    declined: { title: '{{name}} rechazó la invitación', body: 'No se unirá a {{team}}.' },
    requested: { title: '{{name}} quiere unirse', body: 'Acepta o rechaza su solicitud para jugar en {{team}}.' },
    requestAccepted: { title: 'Estás en {{team}}', body: 'Aceptaron tu solicitud. Nos vemos en {{league}}.' },
    requestDeclined: {
      title: '{{team}} no pudo aceptarte',
      body: 'Prueba con otro equipo de {{league}} o anótate como agente libre.',
    },
    formedCaptain: {
      title: 'Eres capitán de {{team}}',
      body: 'El personal formó este equipo de {{league}} con agentes libres que comparten tus noches. Puedes ceder el cargo.',
    },
  },
  log: {
    formed_one: '{{actor}} formó 1 equipo con los agentes libres de {{league}}',
    formed_other: '{{actor}} formó {{count}} equipos con los agentes libres de {{league}}',
  },
};
