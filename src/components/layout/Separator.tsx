import { StyleSheet, View } from 'react-native';

export function Separator(): React.JSX.Element {
  return <View className="bg-separator" style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
