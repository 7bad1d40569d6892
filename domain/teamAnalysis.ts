import { getDamageMultiplier } from '@/domain/matchups';
import { CREATURE_TYPES, type Creature, type CreatureType } from '@/types/creature';

const MIN_SHARING_MEMBER_COUNT = 3;

export interface TeamMatchup {
  attackingType: CreatureType;
  weakCount: number;
  resistantCount: number;
  immuneCount: number;
}

/** Returns all 18 attacking types, those with the most weak members first. */
export function getTeamMatchups(members: readonly Creature[]): TeamMatchup[] {
  return CREATURE_TYPES.map((attackingType) => {
    const multipliers = members.map(({ types }) => getDamageMultiplier(attackingType, types));
    return {
      attackingType,
      weakCount: multipliers.filter((multiplier) => multiplier > 1).length,
      resistantCount: multipliers.filter((multiplier) => multiplier > 0 && multiplier < 1).length,
      immuneCount: multipliers.filter((multiplier) => multiplier === 0).length,
    };
  }).sort((first, second) => second.weakCount - first.weakCount);
}

export function isSharedWeakness({ weakCount }: TeamMatchup): boolean {
  return weakCount >= MIN_SHARING_MEMBER_COUNT;
}

/** An immune member counts as resistant here. */
export function isSharedResistance({ resistantCount, immuneCount }: TeamMatchup): boolean {
  return resistantCount + immuneCount >= MIN_SHARING_MEMBER_COUNT;
}
