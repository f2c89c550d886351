export default { rosterLimits: 'La plantilla máxima no puede ser menor que la mínima' };
