/** The squares behind white row icons, the same in both themes. */
export const ICON_BACKGROUNDS = {
  blue: '#007AFF',
  green: '#24A148',
  grey: '#7C7C82',
  orange: '#D97700',
  purple: '#5856D6',
  red: '#DB2B21',
  teal: '#0E8FA3',
};
