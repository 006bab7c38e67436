import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import type { Point } from '../../geometry/point';

/** In logical pixels. */
const STEP = 8;
const DIRECTIONS = [
  { name: 'left', offset: { x: -STEP, y: 0 } },
  { name: 'right', offset: { x: STEP, y: 0 } },
  { name: 'up', offset: { x: 0, y: -STEP } },
  { name: 'down', offset: { x: 0, y: STEP } },
] as const;

export interface NudgeTarget {
  label: string;
  /** `offset` is in logical pixels. */
  onNudge: (offset: Point) => void;
}

/** Returns the props that let a screen reader move each target of a canvas in four directions. */
export function useNudgeActions(
  targets: readonly NudgeTarget[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const { t } = useTranslation();
  const actions = targets.flatMap((target, index) =>
    DIRECTIONS.map(({ name, offset }) => ({
      name: `${name}${index}`,
      label: t(`nudge.${name}`, { name: target.label }),
      runAction: () => target.onNudge(offset),
    })),
  );
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.runAction(),
  };
}
