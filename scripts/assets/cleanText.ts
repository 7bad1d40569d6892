/** Removes the line breaks, soft hyphens and legacy capitals that game text carries from its original text box. */
export function cleanGameText(text: string): string {
  return text
    .replace(/\u00ad\s*/g, '')
    .replace(/(?<=\p{L})-[\n\f\r]+/gu, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(/POK[éÉ]MON/g, 'Pokémon')
    .trim();
}
