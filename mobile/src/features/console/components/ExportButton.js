import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components';
import { space } from '../../../theme/theme';

/** The `aside` of a Section whose table exports to CSV. */
const ExportButton = props => {
  const { t } = useTranslation();
  return <Button kind="quiet" icon="download" label={t('common.exportCsv')} style={styles.button} {...props} />;
};

// Offsets the label's padding, so that it aligns with the table's edge.
const styles = StyleSheet.create({ button: { marginRight: -space.md } });

export default ExportButton;
