import type { KeepAwake } from '../../src/services/keep-awake';

export class KeepAwakeFlag implements KeepAwake {
  isEnabled = false;

  setKeepAwake(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
