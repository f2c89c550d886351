export default {
  emptyFile: 'El archivo está vacío',
  unreadableText: 'No se pudo leer el archivo. Guárdalo como "CSV UTF-8" o como libro de Excel (.xlsx).',
  unreadableWorkbook: 'No se pudo leer el libro. Guárdalo de nuevo como .xlsx, sin contraseña.',
  unclosedQuote: 'La línea {{line}} tiene unas comillas sin cerrar',
  limits: {
    megabytes: 'El archivo pesa más de {{megabytes}} MB',
    unpackedMegabytes: 'El libro contiene más de {{unpackedMegabytes}} MB de datos. Guarda la hoja por separado.',
    rows: 'El archivo tiene más de {{rows, number}} filas',
    columns: 'El archivo tiene más de {{columns}} columnas',
  },
};
