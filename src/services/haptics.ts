export type HapticType = 'selection' | 'light' | 'medium' | 'success' | 'error';

export interface Haptics {
  triggerHaptic(type: HapticType): void;
}
