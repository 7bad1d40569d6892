import {
  getRow,
  type PackedEncounter,
  type PackedEncounters,
  type PackedText,
  packText,
  type VersionRow,
} from '@/catalog/schema';
import { ENCOUNTER_METHODS } from '@/types/encounter';

import { CREATURE_IDS } from './creatureIds';
import { createLocationLookup, createVersionLookup } from './names';
import { groupBy, readSlugs, readTable, readVersionOrder, requireMember } from './tables';

interface SourceEncounter {
  creatureId: string;
  versionId: string;
  locationId: number;
  methodIndex: number;
  minLevel: number;
  maxLevel: number;
}

interface EncounterTables {
  encounters: PackedEncounters[];
  locations: Record<number, PackedText>;
  versions: Record<number, VersionRow>;
}

function createColumnLookup(csvDirectory: string, tableName: string, column: string): (id: string) => string {
  const rows = Object.fromEntries(
    readTable<string>(csvDirectory, tableName, ['id', column]).map((row) => [String(row.id), row]),
  );
  return (id) => getRow(getRow(rows, id, tableName), column, tableName);
}

function readEncounters(csvDirectory: string): SourceEncounter[] {
  const getSpeciesId = createColumnLookup(csvDirectory, 'pokemon', 'species_id');
  const getLocationId = createColumnLookup(csvDirectory, 'location_areas', 'location_id');
  const getMethodId = createColumnLookup(csvDirectory, 'encounter_slots', 'encounter_method_id');
  const methodSlugs = readSlugs(csvDirectory, 'encounter_methods');
  const columns = [
    'version_id',
    'location_area_id',
    'encounter_slot_id',
    'pokemon_id',
    'min_level',
    'max_level',
  ] as const;
  return readTable(csvDirectory, 'encounters', columns).map((row) => ({
    creatureId: getSpeciesId(row.pokemon_id),
    versionId: row.version_id,
    locationId: Number(getLocationId(row.location_area_id)),
    methodIndex: ENCOUNTER_METHODS.indexOf(
      requireMember(ENCOUNTER_METHODS, methodSlugs[getMethodId(row.encounter_slot_id)]),
    ),
    minLevel: Number(row.min_level),
    maxLevel: Number(row.max_level),
  }));
}

/** Merges the rows of one location and method into a single level range. */
function mergeLevelRanges(rows: readonly SourceEncounter[]): PackedEncounter[] {
  const merged = new Map<string, PackedEncounter>();
  for (const { locationId, methodIndex, minLevel, maxLevel } of rows) {
    const key = [locationId, methodIndex].join();
    const [, , knownMin = minLevel, knownMax = maxLevel] = merged.get(key) ?? [];
    merged.set(key, [locationId, methodIndex, Math.min(knownMin, minLevel), Math.max(knownMax, maxLevel)]);
  }
  return [...merged.values()];
}

export function compileEncounters(csvDirectory: string): EncounterTables {
  const getLocationName = createLocationLookup(csvDirectory);
  const getVersionName = createVersionLookup(csvDirectory);
  const versionSlugs = readSlugs(csvDirectory, 'versions');
  const versionOrder = readVersionOrder(csvDirectory);
  const rows = readEncounters(csvDirectory);

  const locations: EncounterTables['locations'] = {};
  const versions: EncounterTables['versions'] = {};
  for (const { locationId, versionId } of rows) {
    locations[locationId] ??= packText(getLocationName(String(locationId)));
    versions[Number(versionId)] ??= [getRow(versionSlugs, versionId, 'versions'), packText(getVersionName(versionId))];
  }

  const collator = new Intl.Collator('en', { numeric: true });
  const compareEncounters = (first: PackedEncounter, second: PackedEncounter): number =>
    collator.compare(getLocationName(String(first[0])).en, getLocationName(String(second[0])).en) ||
    first[0] - second[0] ||
    first[1] - second[1];
  const rowsByCreature = groupBy(rows, (row) => row.creatureId);
  const encounters = CREATURE_IDS.map((id): PackedEncounters =>
    Object.entries(groupBy(rowsByCreature[id] ?? [], (row) => row.versionId))
      .sort(([first], [second]) => getRow(versionOrder, second, 'versions') - getRow(versionOrder, first, 'versions'))
      .map(([versionId, versionRows]) => [Number(versionId), mergeLevelRanges(versionRows).sort(compareEncounters)]),
  );
  return { encounters, locations, versions };
}
