import type { Translations } from '../../translations';
import type { photo as english } from '../en/photo';

export const photo: Translations<typeof english> = {};
