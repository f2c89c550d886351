import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { colors, hairline, radius, space } from '../../../theme/theme';

const HINT_KEYS = ['enter', 'forfeit', 'arrows', 'escape'];

const KeyboardHints = () => {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xl">
      {HINT_KEYS.map(key => (
        <Row key={key}>
          <View style={styles.keyCap}>
            <Text variant="label">{t(`scoring.grid.hints.${key}.key`)}</Text>
          </View>
          <Text tone="muted">{t(`scoring.grid.hints.${key}.action`)}</Text>
        </Row>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  keyCap: {
    ...hairline,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.badge,
    backgroundColor: colors.raised,
  },
});

export default KeyboardHints;
