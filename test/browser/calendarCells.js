/** Locates the first cell of the Schedule builder's calendar whose label contains or matches `name`. */
export const getCell = (page, name) =>
  page.getByRole('group', { name: 'Week calendar' }).getByRole('button', { name }).first();

/** Splits a cell's label into its teams, if it has a game, and the `placement` text that follows them. */
export async function readCellLabel(cell) {
  const [content, ...details] = (await cell.getAttribute('aria-label')).split(', ');
  const [homeTeam, awayTeam] = content.split(' vs ');
  return { homeTeam, awayTeam, placement: details.join(', ') };
}

/** Presses the mouse on `source` and moves it onto `target`, without releasing it. */
export async function dragOnto(page, source, target) {
  await source.hover();
  await page.mouse.down();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
}
