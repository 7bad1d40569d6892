import type { EvolutionLink, EvolutionNode } from '@/types/evolution';

import { getCreature } from './creatures';

function getLinks(): readonly EvolutionLink[] {
  return require('./data/evolutions.json') as EvolutionLink[];
}

function findIncomingLink(id: number): EvolutionLink | undefined {
  return getLinks().find((link) => link.toId === id);
}

function buildNode(creatureId: number, methods: EvolutionNode['methods']): EvolutionNode {
  const children = getLinks()
    .filter((link) => link.fromId === creatureId)
    .map((link) => buildNode(link.toId, link.methods));
  return { creatureId, methods, children };
}

function listNodeIds(node: EvolutionNode): number[] {
  return [node.creatureId, ...node.children.flatMap(listNodeIds)];
}

/** Returns the ids of the stages before `id`, nearest first. */
export function getEarlierStageIds(id: number): number[] {
  const link = findIncomingLink(id);
  return link ? [link.fromId, ...getEarlierStageIds(link.fromId)] : [];
}

/** Returns the whole tree that contains `id`, from its first stage. Throws a RangeError for an invalid `id`. */
export function getEvolutionTree(id: number): EvolutionNode {
  return buildNode(getEarlierStageIds(id).pop() ?? getCreature(id).id, []);
}

/** Returns the ids in the tree that contains `id`, including `id`, in depth-first order. */
export function getEvolutionFamilyIds(id: number): number[] {
  return listNodeIds(getEvolutionTree(id));
}
