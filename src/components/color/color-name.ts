import { convertHexToHsv } from './hsv';

const HUE_RANGES = [
  { maxHue: 15, name: 'red' },
  { maxHue: 36, name: 'orange' },
  { maxHue: 70, name: 'yellow' },
  { maxHue: 160, name: 'green' },
  { maxHue: 190, name: 'teal' },
  { maxHue: 245, name: 'blue' },
  { maxHue: 295, name: 'purple' },
  { maxHue: 345, name: 'pink' },
] as const;

type BasicColorName =
  (typeof HUE_RANGES)[number]['name'] | 'black' | 'grey' | 'white';

/** Returns the basic colour term that a screen reader speaks for `#RRGGBB`. */
export function getBasicColorName(hex: string): BasicColorName {
  const { hue, saturation, brightness } = convertHexToHsv(hex);
  if (brightness < 28) {
    return 'black';
  }
  if (saturation < 16) {
    return brightness > 90 ? 'white' : 'grey';
  }
  return HUE_RANGES.find(({ maxHue }) => hue < maxHue)?.name ?? 'red';
}
