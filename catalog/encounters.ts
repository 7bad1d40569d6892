import { ENCOUNTER_METHODS, type GameEncounters } from '@/types/encounter';

import { getCreatureRow } from './creatures';
import { getRow, type PackedEncounters, type PackedText, unpackText, type VersionRow } from './schema';

/**
 * Decodes the encounters of creature `id`, newest game first. An empty result means that the source has no data.
 * The encounter files are evaluated on the first call.
 */
export function getEncounters(id: number): GameEncounters[] {
  const versions = require('./data/versions.json') as Record<number, VersionRow>;
  const locations = require('./data/locations.json') as Record<number, PackedText>;
  const encounterTexts = require('./data/encounters.json') as string[];
  const games = JSON.parse(getCreatureRow(encounterTexts, id)) as PackedEncounters;
  return games.map(([versionId, packedEncounters]) => {
    const [gameSlug, gameName] = getRow(versions, versionId, 'versions');
    const encounters = packedEncounters.map(([locationId, methodIndex, minLevel, maxLevel]) => ({
      locationName: unpackText(getRow(locations, locationId, 'locations')),
      method: getRow(ENCOUNTER_METHODS, methodIndex, 'encounter methods'),
      minLevel,
      maxLevel,
    }));
    return { gameSlug, gameName: unpackText(gameName), encounters };
  });
}
