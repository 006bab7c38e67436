import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Lays out a few items in equal columns. Long lists belong in a FlashList. */
export function Grid({
  columnCount,
  gap = 8,
  children,
}: GridProps): React.JSX.Element {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap }}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
