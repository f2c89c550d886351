export default {
  emptyFile: 'El archivo está vacío',
  unreadableText: 'No se pudo leer el archivo. Guárdalo como "CSV UTF-8" o como libro de Excel (.xlsx).',
  unreadableWorkbook: 'No se pudo leer el libro. Guárdalo de nuevo como .xlsx, sin contraseña.',
  unclosedQuote: 'La línea {{line}} tiene unas comillas sin cerrar',
  missingColumn: 'El archivo no tiene la columna "{{column}}"',
  hasProblems: 'No se importó nada. Línea {{line}}: {{problem}}',
  bothTeams: 'Ambos',
  playoffs: 'Eliminatorias',
  regularSeason: 'Temporada regular',
  log: {
    imported: '{{actor}} importó un calendario de {{league}} (partidos: {{gameCount}}, resultados: {{resultCount}})',
  },
  limits: {
    games: 'Una importación admite hasta {{games, number}} partidos. Divide el archivo.',
    megabytes: 'El archivo pesa más de {{megabytes}} MB',
    unpackedMegabytes: 'El libro contiene más de {{unpackedMegabytes}} MB de datos. Guarda la hoja por separado.',
    rows: 'El archivo tiene más de {{rows, number}} filas',
    columns: 'El archivo tiene más de {{columns}} columnas',
  },
};
