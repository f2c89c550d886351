import { SPORT_ICONS } from '@pinnie/rules/sports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, asField } from '../../../components';
import { colors } from '../../../theme/theme';

const SportIconPicker = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {SPORT_ICONS.map(icon => (
        <IconButton
          key={icon}
          filled
          role="radio"
          aria-checked={icon === value}
          icon={icon}
          label={t(`sports.icons.${icon}`)}
          tone={icon === value ? 'onAccent' : 'muted'}
          style={icon === value && styles.selected}
          onPress={() => onChange(icon)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ selected: { backgroundColor: colors.accent } });

export default asField(SportIconPicker);
