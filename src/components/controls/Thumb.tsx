import { StyleSheet, View } from 'react-native';

interface ThumbProps {
  size: number;
}

/** The white disc of a switch or slider. */
export function Thumb({ size }: ThumbProps): React.JSX.Element {
  return (
    <View
      className="rounded-full bg-on-fill"
      style={[styles.shadow, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)' },
});
