import { joinClassNames } from '../class-names';
import { SelectionLayer } from './SelectionLayer';
import { useControlFill } from '../surface';
import { Touchable, type TouchableProps } from './Touchable';

interface TileProps extends TouchableProps {
  /** Read by screen readers. The visible content is `children`. */
  label: string;
  /** Makes the tile a radio button. Without it, the tile is a plain button. */
  isSelected?: boolean;
}

export function Tile({
  label,
  isSelected,
  className,
  children,
  ...touchableProps
}: TileProps): React.JSX.Element {
  const controlFill = useControlFill();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className={joinClassNames(
        'min-h-11 overflow-hidden rounded-card',
        controlFill,
        className,
      )}
      {...touchableProps}
    >
      <SelectionLayer isSelected={isSelected} className="bg-accent-tint" />
      {children}
      <SelectionLayer
        isSelected={isSelected}
        className="rounded-card border-2 border-accent-text"
      />
    </Touchable>
  );
}
