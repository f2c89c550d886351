export default {
  rosterLimits: 'La plantilla máxima no puede ser menor que la mínima',
  tooManyStarters: 'No puede superar la plantilla máxima',
  earlyRosterDeadline: 'El cierre de plantillas no puede ser anterior al de la inscripción',
  duplicateName: 'Este nombre está repetido',
};
