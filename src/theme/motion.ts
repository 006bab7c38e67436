export const PRESSED_SCALE = 0.96;
export const PRESS_DURATION_MS = 90;
export const SELECTION_DURATION_MS = 160;
export const PULSE_DURATION_MS = 1200;
export const REDUCED_MOTION_FADE_MS = 120;
export const SHEET_SPRING = { stiffness: 320, damping: 30, mass: 1 };
