/** Takes `#RRGGBB` or `rgb(r, g, b)`. */
function getLuminance(color) {
  const channels = color.startsWith('#')
    ? color.match(/\w\w/g).map(hex => parseInt(hex, 16))
    : color.match(/\d+/g).map(Number);
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
