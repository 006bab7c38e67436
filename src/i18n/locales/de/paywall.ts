import type { Translations } from '../../translations';
import type { paywall as english } from '../en/paywall';

export const paywall: Translations<typeof english> = {};
