export default {
  tooLong: 'Planifica como máximo un año cada vez',
  problems: {
    past: 'Esa hora ya pasó',
    teamBusy: '{{team}} ya juega a esa hora',
    teamBusyAt: '{{team}} juega en {{venue}} a esa hora',
    venueBusy: '{{venue}} tiene otro partido a esa hora',
    blockedTime: '{{team}} no puede jugar a esa hora',
    venueClosed: '{{venue}} cierra ese día',
    outsideHours: '{{venue}} no abre a esa hora',
    reserved: 'No disponible: {{title}}',
    notInDivision: '{{division}} no juega aquí a esa hora',
    alreadyPublished: 'Estos equipos ya tienen un partido publicado',
    short: '{{team}} ya no tiene suficientes jugadores',
    withdrawn: '{{team}} se retiró',
    teamMoved: '{{team}} está ahora en otra división',
    teamGone: 'Uno de los equipos dejó la división',
  },
};
