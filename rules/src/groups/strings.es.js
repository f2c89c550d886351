export default {
  zeroAdjustment: 'Escribe los puntos que se suman, o un número negativo para restar',
  missingHeader: 'El archivo necesita un encabezado con la columna Nombre. Las columnas Tipo y Color son opcionales.',
  ambiguousHeader: 'La línea {{line}} tiene dos columnas que podrían ser el nombre del grupo. Cambia o quita una.',
  missingName: 'Falta el nombre',
  nameTooLong: 'El nombre tiene más de {{max}} caracteres',
  unknownKind: '«{{value}}» no es un tipo. Usa Fraternidad, Sororidad, Residencia u Otro.',
  unknownColor:
    '«{{value}}» no es uno de los colores: amarillo, azul, morado, verde, naranja, rosa, turquesa, rojo, lima o blanco.',
  duplicateName: 'Este grupo ya aparece en la línea {{line}}',
};
