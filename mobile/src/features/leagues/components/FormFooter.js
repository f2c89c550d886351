import { StyleSheet } from 'react-native';
import { FormError, SubmitButton } from '../../../components';
import { useLayout } from '../../../theme/useLayout';

/** A long form's error and submit button, for a screen's docked footer. */
const FormFooter = ({ form, label }) => {
  const { isWide } = useLayout();
  return (
    <>
      <FormError form={form} />
      <SubmitButton form={form} label={label} style={isWide && styles.wideButton} />
    </>
  );
};

const styles = StyleSheet.create({ wideButton: { alignSelf: 'flex-end', minWidth: 180 } });

export default FormFooter;
