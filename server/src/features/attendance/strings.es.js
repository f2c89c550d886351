export default {
  notYourGame: 'No estás en ningún equipo de este partido',
  notUpcoming: 'Este partido ya empezó o ya no se juega',
  rescheduled: 'Este partido cambió de hora. Revisa el nuevo horario y vuelve a responder.',
  suspended: 'Tienes una suspensión para este partido',
  allAnswered: 'Todo tu equipo ya respondió',
  nudgedRecently: 'Puedes avisar a tu equipo una vez cada {{hours}} horas',
  nudge: { title: 'Tu capitán pregunta: ¿vienes?' },
  reminder: { title: 'Juegas a las {{time}}' },
  shortTeam: {
    title: 'Faltan jugadores: {{team}}',
    body: 'Tienes {{attendingCount}} de los {{requiredCount}} jugadores necesarios. Busca más o cede el partido para que nadie vaya en vano.',
  },
  concession: {
    title: '{{team}} cedió el partido',
    body: 'Este partido no se juega y cuenta como incomparecencia con aviso.',
  },
};
