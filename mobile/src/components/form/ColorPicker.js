import { PINNIE_COLORS } from '@pinnie/rules/teams';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pinnieColors, radius, sizes } from '../../theme/theme';
import Icon from '../Icon';
import Row from '../Row';
import Tap from '../Tap';

const ColorPicker = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {PINNIE_COLORS.map(color => (
        <Tap
          key={color}
          role="radio"
          aria-checked={color === value}
          label={t(`common.colors.${color}`)}
          onPress={() => onChange(color)}
          style={[styles.swatch, { backgroundColor: pinnieColors[color] }]}
        >
          {color === value && <Icon name="check-bold" tone="onAccent" />}
        </Tap>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default ColorPicker;
