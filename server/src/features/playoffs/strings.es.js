export default {
  leagueClosed: 'Esta liga está cerrada. Reábrela primero.',
  alreadySeeded: '{{division}} ya está en un cuadro',
  unsettledTie: 'Solo el nombre separa a {{team}} de otro equipo. Resuelve antes ese empate.',
  noRoom:
    'Solo caben {{placedCount}} de {{gameCount}} partidos en los {{dayCount}} días desde la primera fecha. Añade una sede, un día o más horas.',
  hasResults: 'Este cuadro ya tiene resultados. Reabre antes esos partidos, empezando por la última ronda.',
  laterGamePlayed:
    'Eso cambiaría quién juega el {{home}} vs {{away}} ({{round}}), que ya tiene marcador o resultado. Reabre antes ese partido.',
  endsAfterNextRound: 'El siguiente partido del ganador empieza el {{when}}. Mueve antes ese partido.',
  startsBeforeFeeder: 'Este partido espera al ganador de otro que termina el {{when}}. Elige una hora posterior.',
  excluded: {
    withdrawn: '{{team}} se retiró',
    forfeits: '{{team}} tiene demasiadas incomparecencias para las eliminatorias',
    sportsmanship: '{{team}} no alcanza el promedio de deportividad de las eliminatorias',
    noGames: '{{team}} no ha jugado ningún partido',
  },
  notices: {
    qualified: 'Tu equipo está en las eliminatorias',
    nextGame: 'Tu próximo partido de playoffs',
    needsTime: 'El personal anunciará la hora.',
    corrected: {
      title: 'Cambió un resultado de las eliminatorias',
      body: 'El personal cambió un resultado de {{league}} y tu equipo ya no está en la siguiente ronda.',
    },
    deleted: {
      title: 'Tu partido de playoffs ya no se juega',
      body: 'El personal retiró el cuadro de {{league}}. Si tu equipo entra en uno nuevo, te avisaremos.',
    },
  },
  log: {
    published: '{{actor}} publicó un cuadro de {{teamCount}} equipos en {{league}}',
    deleted: '{{actor}} eliminó un cuadro de {{league}}',
  },
};
