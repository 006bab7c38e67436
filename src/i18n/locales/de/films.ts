import type { Translations } from '../../translations';
import type { films as english } from '../en/films';

export const films: Translations<typeof english> = {};
