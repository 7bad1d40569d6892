/**
 * Returns the number of insertions, deletions, substitutions and adjacent transpositions that turn `source` into
 * `target` (optimal string alignment), or `Infinity` when it exceeds `maxDistance`.
 */
export function getEditDistance(source: string, target: string, maxDistance: number): number {
  if (Math.abs(source.length - target.length) > maxDistance) return Infinity;
  let start = 0;
  while (start < source.length && source[start] === target[start]) start += 1;
  if (start === source.length || start === target.length) return Math.abs(source.length - target.length);
  if (maxDistance === 0) return Infinity;

  const getRemainingDistance = (sourceOffset: number, targetOffset: number): number =>
    getEditDistance(source.slice(start + sourceOffset), target.slice(start + targetOffset), maxDistance - 1);
  const isTransposed = source[start] === target[start + 1] && source[start + 1] === target[start];
  return (
    1 +
    Math.min(
      getRemainingDistance(1, 1),
      getRemainingDistance(1, 0),
      getRemainingDistance(0, 1),
      isTransposed ? getRemainingDistance(2, 2) : Infinity,
    )
  );
}
