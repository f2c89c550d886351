export default {
  nameTaken: 'Ya hay un deporte con ese nombre',
  tooMany: 'Una universidad puede añadir hasta {{max}} deportes',
  statInUse: 'Este deporte ya tiene resultados: {{stat}} se puede renombrar, pero no quitar ni cambiar de valor',
  inUse: '{{league}} juega este deporte, así que no se puede eliminar',
  log: {
    created: '{{actor}} añadió el deporte {{sport}}',
    updated: '{{actor}} editó el deporte {{sport}}',
    deleted: '{{actor}} eliminó el deporte {{sport}}',
  },
};
