import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/theme';
import Pinnie from './Pinnie';

const Launch = () => (
  <View style={styles.launch}>
    <Pinnie name="P" color="yellow" size={66} />
  </View>
);

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ground },
});

export default Launch;
