import type { Translations } from '../../translations';
import type { account as english } from '../en/account';

export const account: Translations<typeof english> = {};
