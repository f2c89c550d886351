import { listKeypadKeys } from '@pinnie/rules/scoring';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Tap, Text } from '../../../components';
import { colors, radius, sizes, space } from '../../../theme/theme';
import { useSports } from '../../sports/sportsApi';

const Keypad = ({ sportKey, hasPlayer, onPressKey }) => {
  const { t, i18n } = useTranslation();
  const sport = useSports().get(sportKey);
  const [scoringKeys, statKeys] = partition(listKeypadKeys(sport), key => key.points > 0);

  function getKeyName({ statKey }) {
    const singularName = `scoring.keys.${statKey}`;
    if (!sport.isOwn && i18n.exists(singularName)) return t(singularName);
    return sport.stats.find(stat => stat.key === statKey).name;
  }

  return (
    <>
      <Row wrap align="stretch">
        {scoringKeys.map(key => (
          <Tap
            key={`${key.statKey}:${key.points}`}
            onPress={() => onPressKey(key)}
            style={[styles.key, styles.scoringKey]}
          >
            <Text variant="title">{`+${key.points}`}</Text>
            {key.statKey !== null && key.statKey !== 'points' && (
              <Text variant="label" tone="muted" lines={1}>
                {getKeyName(key)}
              </Text>
            )}
          </Tap>
        ))}
      </Row>
      {statKeys.length > 0 && (
        <Row wrap align="stretch">
          {statKeys.map(key => (
            <Tap key={key.statKey} disabled={!hasPlayer} onPress={() => onPressKey(key)} style={styles.key}>
              <Text variant="strong" align="center" lines={2}>
                {getKeyName(key)}
              </Text>
            </Tap>
          ))}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  scoringKey: { minHeight: 68 },
});

export default Keypad;
