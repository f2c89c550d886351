export function formatAudience({ audience }, t, format) {
  if (!audience) return t('notices.audience.automatic');
  if (audience.type === 'everyone') return t('notices.audience.everyone');
  return [audience.name, audience.venue, audience.date && format.date(audience.date)].filter(Boolean).join(' · ');
}
