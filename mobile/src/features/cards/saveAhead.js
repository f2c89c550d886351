/** Caches the user's card, awards and lifetime stats in each sport for offline reading. */
export default async function saveCard({ save, me }) {
  const card = await save(`/cards/${me.id}`);
  await save(`/cards/${me.id}/awards`);
  for (const sport of card.sports) await save(`/cards/${me.id}/stats`, { sport });
}
