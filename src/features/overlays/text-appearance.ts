import { resolveTextAppearance, type TextAppearance } from '@/domain/overlay-rules';

const BLACK = '#000000';
const WHITE = '#FFFFFF';
/** The minimum of WCAG for large text. */
const MIN_CONTRAST_RATIO = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const GAMMA = 2.2;

/** The appearance of a project's first text. */
export const INITIAL_APPEARANCE = resolveTextAppearance({ shadowColor: BLACK });

/** `color` has the form #RRGGBB. */
function getLuminance(color: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
    return sum + weight * (value / 255) ** GAMMA;
  }, 0);
}

function hasContrast(...colors: [string, string]): boolean {
  const [first, second] = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(first / second, second / first) >= MIN_CONTRAST_RATIO;
}

/** Text without a background needs a shadow to be legible on bright video. */
function getDefaultShadowColor({ textColor, bgColor }: TextAppearance): string | null {
  return bgColor === null && textColor !== BLACK ? BLACK : null;
}

/**
 * Returns `base` with the fields that the user has `selected`. Unless selected too, the text colour
 * stays readable on a new background, and a default shadow follows the colours.
 */
export function applySelectedFields(
  base: TextAppearance,
  selected: Partial<TextAppearance>,
): TextAppearance {
  const appearance = { ...base, ...selected };
  if (selected.bgColor && !selected.textColor && !hasContrast(base.textColor, selected.bgColor)) {
    appearance.textColor = hasContrast(WHITE, selected.bgColor) ? WHITE : BLACK;
  }
  if (selected.shadowColor === undefined && base.shadowColor === getDefaultShadowColor(base)) {
    appearance.shadowColor = getDefaultShadowColor(appearance);
  }
  return appearance;
}
