import typeChartData from '@/catalog/data/typeChart.json';
import type { TypeChart } from '@/catalog/schema';
import type { CreatureType } from '@/types/creature';

const typeChart: TypeChart = typeChartData;

/** Returns the product of the multipliers of `attackingType` against each of `defendingTypes`. */
export function getDamageMultiplier(attackingType: CreatureType, defendingTypes: readonly CreatureType[]): number {
  return defendingTypes.reduce((product, defendingType) => product * (typeChart[attackingType][defendingType] ?? 1), 1);
}
