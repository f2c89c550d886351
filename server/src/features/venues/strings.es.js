export default {
  tooMany: 'Una universidad puede tener hasta {{max}} sedes',
  captainOnly: 'Solo el capitán puede cambiar estos horarios, mientras el equipo siga jugando',
  blockedLimit_zero: 'Los equipos no pueden bloquear horarios en esta liga',
  blockedLimit_one: 'Un equipo solo puede bloquear 1 horario en esta liga',
  blockedLimit_other: 'Un equipo puede bloquear hasta {{count}} horarios en esta liga',
  log: {
    saved: '{{actor}} fijó el horario y los cierres de {{venue}}',
    deleted: '{{actor}} quitó la sede {{venue}}',
    blockedTimes: '{{actor}} cambió los horarios en que {{team}} no puede jugar',
  },
};
