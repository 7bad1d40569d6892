import { Dex } from '@pkmn/dex';

import { getAllCreatures } from '@/catalog/creatures';
import { getDamageMultiplier } from '@/domain/matchups';
import { CREATURE_TYPES } from '@/types/creature';

describe('getDamageMultiplier', () => {
  it('multiplies over both defending types', () => {
    expect(getDamageMultiplier('rock', ['fire', 'flying'])).toBe(4);
  });

  it('is 0 when one defending type is immune', () => {
    expect(getDamageMultiplier('ground', ['fire', 'flying'])).toBe(0);
  });

  it('agrees with @pkmn/dex for all 1,025 creatures and 18 attacking types', () => {
    const baseSpecies = Dex.species.all().filter((species) => species.baseSpecies === species.name);
    const referenceByNumber = new Map(baseSpecies.map((species) => [species.num, species]));

    for (const { id, types } of getAllCreatures()) {
      const referenceTypes = referenceByNumber.get(id)?.types ?? [];
      const expectedMultipliers = CREATURE_TYPES.map((type) => {
        const { name } = Dex.types.get(type);
        return Dex.getImmunity(name, referenceTypes) ? 2 ** Dex.getEffectiveness(name, referenceTypes) : 0;
      });
      expect({ id, multipliers: CREATURE_TYPES.map((type) => getDamageMultiplier(type, types)) }).toEqual({
        id,
        multipliers: expectedMultipliers,
      });
    }
  });
});
