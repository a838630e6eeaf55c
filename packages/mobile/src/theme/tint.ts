// Translucent backgrounds, for an icon or a text of the same colour.

/** 16% and 13% opacity, as the last two digits of a hex colour. */
const TINT_ALPHAS = { regular: '29', faint: '22' };

/** `color` is a six-digit hex colour. */
export function getTint(
  color: string,
  strength: keyof typeof TINT_ALPHAS = 'regular'
): string {
  return color + TINT_ALPHAS[strength];
}
