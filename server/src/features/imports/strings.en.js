export default {
  emptyFile: 'The file is empty',
  unreadableText: 'This file could not be read. Save it as "CSV UTF-8" or as an Excel workbook (.xlsx).',
  unreadableWorkbook: 'This workbook could not be read. Save it again as .xlsx, without a password.',
  unclosedQuote: 'Line {{line}} has a quotation mark that is not closed',
  missingColumn: 'The file has no "{{column}}" column',
  hasProblems: 'Nothing was imported. Line {{line}}: {{problem}}',
  bothTeams: 'Both',
  playoffs: 'Playoffs',
  regularSeason: 'Regular season',
  log: { imported: '{{actor}} imported a schedule for {{league}} (games: {{gameCount}}, results: {{resultCount}})' },
  limits: {
    games: 'One import takes up to {{games, number}} games. Split the file.',
    megabytes: 'The file is larger than {{megabytes}} MB',
    unpackedMegabytes: 'The workbook holds more than {{unpackedMegabytes}} MB of data. Save the one sheet on its own.',
    rows: 'The file has more than {{rows, number}} rows',
    columns: 'The file has more than {{columns}} columns',
  },
};
