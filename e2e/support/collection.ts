import { findDex } from '../../catalog/dexes';

const EDIT_TIME = '2026-03-14T12:00:00.000Z';

/**
 * Writes a collection into the page's SQLite database and reloads the page. `catches` maps a dex id to the predicate
 * that selects its caught entries by index.
 */
export async function seedCollection(page, { catches = {}, trophyDexIds = [], favouriteIds = [], teamIds = [] }) {
  const catchRows = Object.entries(catches).flatMap(([dexId, isCaught]: [string, (index: number) => boolean]) =>
    findDex(Number(dexId))
      .entries.filter((_entry, index) => isCaught(index))
      .map(({ creatureId }) => [Number(dexId), creatureId, EDIT_TIME, EDIT_TIME, 0, 1]),
  );
  const rowsByTable = {
    catches: catchRows,
    trophies: trophyDexIds.map((dexId) => [dexId, EDIT_TIME, 1]),
    favourites: favouriteIds.map((creatureId) => [creatureId, EDIT_TIME, EDIT_TIME, 0, 1]),
    teamSlots: teamIds.map((creatureId, index) => [index + 1, creatureId, EDIT_TIME, 0, 1]),
  };
  for (const [table, rows] of Object.entries(rowsByTable).filter(([, { length }]) => length > 0)) {
    const columns = rows[0].map((_value, index) => `value ->> ${index}`).join(', ');
    await page.evaluate(
      ([sql, json]) => globalThis.devServices.database.runTransaction((connection) => connection.runAsync(sql, [json])),
      [`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, JSON.stringify(rows)],
    );
  }
  await page.reload();
  await page.getByTestId('app-root').getByRole('button').first().waitFor({ timeout: 120_000 });
}

export function getCatchCell(page, name) {
  return page.getByRole('checkbox', { name: new RegExp(`, ${name}$`) });
}
