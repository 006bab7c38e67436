import type { Translations } from '../../translations';
import type { rig as english } from '../en/rig';

export const rig: Translations<typeof english> = {};
