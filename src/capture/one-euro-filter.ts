import { interpolateNumber } from '../geometry/scalar';

const MIN_CUTOFF_HZ = 0.3;
const SPEED_CUTOFF_HZ = 1;
/** Hz per degree per second. */
const CUTOFF_SLOPE = 0.035;
/** Landmark noise alone reaches about this speed, in degrees per second. */
const NOISE_SPEED = 60;

function getLowPassFactor(cutoffHz: number, intervalSeconds: number): number {
  return 1 / (1 + 1 / (2 * Math.PI * cutoffHz * intervalSeconds));
}

/** A low-pass filter whose cutoff rises with speed: a still pose is steady and a fast move has little lag. */
export class OneEuroFilter {
  private speed = 0;

  /** `degreesPerUnit` scales a value that is not an angle to the constants above. */
  constructor(
    private value: number,
    private readonly degreesPerUnit: number,
  ) {}

  filterValue(value: number, intervalSeconds: number): number {
    if (intervalSeconds > 0) {
      this.speed = interpolateNumber(
        this.speed,
        (this.degreesPerUnit * (value - this.value)) / intervalSeconds,
        getLowPassFactor(SPEED_CUTOFF_HZ, intervalSeconds),
      );
      const cutoffHz =
        MIN_CUTOFF_HZ +
        CUTOFF_SLOPE * Math.max(0, Math.abs(this.speed) - NOISE_SPEED);
      this.value = interpolateNumber(
        this.value,
        value,
        getLowPassFactor(cutoffHz, intervalSeconds),
      );
    }
    return this.value;
  }
}
