import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';
import Tap from '../Tap';
import Text from '../Text';
import { fieldStyles } from './fieldStyles';

/** Shows a picked value as `text`, and opens its picker when pressed. */
const PickerBox = ({ label, text, icon, placeholder, isInvalid, disabled, onPress, onClear }) => {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Row gap="none">
      <Tap
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, isInvalid && fieldStyles.invalid, styles.box]}
      >
        <Text tone={text ? 'text' : 'muted'} lines={1} style={styles.text}>
          {shown}
        </Text>
        <Icon name={icon} tone="muted" />
      </Tap>
      {onClear && Boolean(text) && (
        <IconButton icon="close" tone="muted" label={`${t('common.clear')}: ${label}`} onPress={onClear} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ box: { flexGrow: 1, flexShrink: 1 }, text: { flexGrow: 1, fontSize: 16 } });

export default PickerBox;
