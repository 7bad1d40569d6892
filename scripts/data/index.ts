/** `npm run data:import`: compiles the PokeAPI tables into `catalog/data/`. */
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getCsvDirectory, resolveCheckout } from '../assets/checkout';
import { PROJECT_ROOT } from '../assets/paths';
import { runScript } from '../assets/runScript';
import { compileAbilities, compileCreatures } from './creatures';
import { compileDexes } from './dexes';
import { compileEncounters } from './encounters';
import { compileEvolutions } from './evolutions';
import { compileLearnsets, compileMoves } from './moves';
import { compileNames, compileTypeChart } from './names';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'catalog/data');

/** Serializes `table` with one row per line, so that a diff shows the changed rows. */
function serializeTable(table: object): string {
  if (Array.isArray(table)) return `[\n${table.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
  const lines = Object.entries(table).map(([key, row]) => `${JSON.stringify(key)}:${JSON.stringify(row)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

runScript(() => {
  const csvDirectory = getCsvDirectory(resolveCheckout({ shouldDownload: true }));
  if (!existsSync(csvDirectory)) {
    throw new Error(`data:import needs the PokeAPI tables, and ${csvDirectory} does not exist. Set POKEAPI_DIR.`);
  }
  const creatures = compileCreatures(csvDirectory);
  const learnsets = compileLearnsets(csvDirectory);
  const { encounters, locations, versions } = compileEncounters(csvDirectory);
  const tables = {
    creatures,
    abilities: compileAbilities(csvDirectory, creatures),
    names: compileNames(csvDirectory),
    typeChart: compileTypeChart(csvDirectory),
    dexes: compileDexes(csvDirectory),
    evolutions: compileEvolutions(csvDirectory),
    moves: compileMoves(csvDirectory, learnsets),
    learnsets: learnsets.map((learnset) => JSON.stringify(learnset)),
    encounters: encounters.map((games) => JSON.stringify(games)),
    locations,
    versions,
  };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [tableName, table] of Object.entries(tables)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${tableName}.json`), serializeTable(table));
  }
  console.log(`Wrote ${Object.keys(tables).length} tables to catalog/data.`);
});
