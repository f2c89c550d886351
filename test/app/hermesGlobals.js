// Of Intl's constructors, Hermes has only Collator, DateTimeFormat and NumberFormat.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
