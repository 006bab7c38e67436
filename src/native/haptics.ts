import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  triggerHaptic: type => trigger(FEEDBACK_TYPES[type]),
};
