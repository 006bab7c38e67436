import type { Haptics, HapticType } from '../../src/services/haptics';

export class HapticsLog implements Haptics {
  readonly triggeredTypes: HapticType[] = [];

  triggerHaptic(type: HapticType): void {
    this.triggeredTypes.push(type);
  }
}
