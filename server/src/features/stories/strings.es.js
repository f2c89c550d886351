export default {
  pollClosed: 'La votación de este partido no está abierta',
  playersOnly: 'Solo pueden votar quienes jugaron este partido',
  selfVote: 'No puedes votar por ti',
  invalidNominee: 'No se puede votar por esa persona',
  pollOpened: { title: '¿Quién fue la figura del partido?', body: 'Terminó {{matchup}}. Tienes 24 horas para votar.' },
  pollWon: {
    title: 'Eres la figura del partido',
    body: 'Quienes jugaron {{matchup}} te eligieron. Ya está en tu tarjeta.',
  },
};
