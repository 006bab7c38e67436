import type { Translations } from '../../translations';
import type { draw as english } from '../en/draw';

export const draw: Translations<typeof english> = {};
