export default {
  unchanged: 'El texto es igual al de la versión actual',
  superseded: 'Esta versión de la exención ya no está vigente. Ábrela de nuevo.',
  columns: { name: 'Nombre', email: 'Correo', version: 'Versión', acceptedAt: 'Aceptada' },
  log: {
    published: '{{actor}} publicó la versión {{version}} de la exención',
    required: '{{actor}} hizo obligatoria la versión {{version}} de la exención',
    notRequired: '{{actor}} dejó de exigir la exención',
  },
};
