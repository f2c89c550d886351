import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme/theme';
import Row from './Row';
import Text from './Text';

const FILLS = { win: colors.win, loss: colors.loss, tie: colors.muted };

/** Recent results, oldest first: each 'win', 'loss' or 'tie'. */
const FormDiscs = ({ results }) => {
  const { t } = useTranslation();
  if (!results.length) return null;
  return (
    <Row accessible gap="xs" role="img" aria-label={results.map(result => t(`common.results.${result}`)).join(', ')}>
      {results.map((result, index) => (
        <View key={index} style={[styles.disc, { backgroundColor: FILLS[result] }]}>
          <Text variant="badge" tone="onAccent">
            {t(`common.resultLetters.${result}`)}
          </Text>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  disc: { minWidth: 22, minHeight: 22, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

export default FormDiscs;
