const FIXED_COLORS = {
  /** Sliders and switches. Its contrast is too low for text. */
  accent: '#007AFF',
  accentFill: '#0070EB',
  dangerFill: '#DB2B21',
  /** Text and icons on `accentFill`, `dangerFill` and `overlay`. */
  onFill: '#FFFFFF',
  /** Marks on a solid track colour. */
  onTrack: '#1C1C1E',
  /** Badges that lie over artwork. */
  overlay: '#1C1C1EEB',
  paper: '#FFFBF2',
  proFill: '#FFC94A',
  proText: '#3A2600',
  record: '#FF3B30',
  trackCharacter: '#FF9500',
  trackVoice: '#34C759',
  trackBubble: '#FF7EB0',
  trackCamera: '#9795FF',
  trackLayer: '#5AC8FA',
  trackMusic: '#FFD44A',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  workspace: '#111113',
  background: '#1C1C1E',
  card: '#2C2C2E',
  control: '#3A3A3C',
  controlSelected: '#636366',
  controlOnTint: '#344B67',
  /** The unfilled part of a slider or switch. */
  inactive: '#636366',
  separator: '#414144',
  outline: '#8E8E93',
  primary: '#FFFFFF',
  secondary: '#AEAEB2',
  accentText: '#64B1FF',
  accentTint: '#1B3554',
  successText: '#34C759',
  warningText: '#FF9F1A',
  dangerText: '#FF8A82',
  bubbleIcon: '#FF7EB0',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...FIXED_COLORS,
  workspace: '#E5E5EA',
  background: '#F2F2F7',
  card: '#FFFFFF',
  control: '#E5E5EA',
  controlSelected: '#FFFFFF',
  controlOnTint: '#FFFFFF',
  inactive: '#C7C7CC',
  separator: '#D8D8DD',
  outline: '#808085',
  primary: '#1C1C1E',
  secondary: '#5F5F65',
  accentText: '#005FCC',
  accentTint: '#E0EEFF',
  successText: '#19722F',
  warningText: '#985000',
  dangerText: '#C22018',
  bubbleIcon: '#C2306F',
};

export function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

/** Returns the CSS variable that links a Tailwind colour to the active theme. */
export function getColorVariable(name: string): `--${string}` {
  return `--color-${convertToKebabCase(name)}`;
}
