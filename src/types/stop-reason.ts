/** Why a recording of voice or movement ended. */
export type StopReason = 'user' | 'limit' | 'interruption';
