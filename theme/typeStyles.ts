import { getTint } from '@/theme/colors';
import type { Creature, CreatureType } from '@/types/creature';
import type { IconName } from '@/types/icon';

export const typeStyles: Record<CreatureType, { color: string; icon: IconName }> = {
  normal: { color: '#B9B7A4', icon: 'circle-outline' },
  fighting: { color: '#F08A5D', icon: 'boxing-glove' },
  flying: { color: '#9DBBF5', icon: 'feather' },
  poison: { color: '#C78BDB', icon: 'skull' },
  ground: { color: '#DDB56B', icon: 'terrain' },
  rock: { color: '#C9BB8A', icon: 'octagon' },
  bug: { color: '#B2CB3F', icon: 'ladybug' },
  ghost: { color: '#A694DB', icon: 'ghost' },
  steel: { color: '#9DB8C6', icon: 'nut' },
  fire: { color: '#FF9448', icon: 'fire' },
  water: { color: '#62AEF7', icon: 'water' },
  grass: { color: '#74CC62', icon: 'leaf' },
  electric: { color: '#FAD33C', icon: 'flash' },
  psychic: { color: '#FB85A8', icon: 'eye' },
  ice: { color: '#86DDE0', icon: 'snowflake' },
  dragon: { color: '#8F96FA', icon: 'paw' },
  dark: { color: '#A3948F', icon: 'moon-waning-crescent' },
  fairy: { color: '#F5A6E6', icon: 'star-four-points' },
};

export function getCreatureColor(creature: Creature): string {
  return typeStyles[creature.types[0]].color;
}

/** The pale background of a creature's grid cell. */
export function getCreatureTint(creature: Creature): string {
  return getTint(getCreatureColor(creature), 0.32);
}
