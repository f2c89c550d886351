import { formatRoundName, resolveBracket } from '@pinnie/rules/playoffs';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Row, Strip, Text } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import ChampionCard from './ChampionCard';
import MatchCard from './MatchCard';

const FIRST_ROUND_CELL_HEIGHT = 112;
const CONNECTOR_WIDTH = 32;

/** Joins the two matches on its left, whose centers lie at 25% and 75% of its height, to the match on its right. */
const Connector = () => (
  <Row gap="none" style={styles.connector}>
    <View style={styles.fork} />
    <View style={styles.stem} />
  </Row>
);

/** Draws `bracket` (`{ seeds, games }`) with one column for each round. */
const Bracket = ({ bracket, myTeamId }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const cardWidth = (isWide ? 280 : 240) * scale;
  const matches = resolveBracket(bracket.seeds, bracket.games);
  const rounds = Object.values(groupBy(matches, 'round'));
  const champion = matches.at(-1).winner.team;

  return (
    <>
      {champion && <ChampionCard team={champion} />}
      <Strip gap="none" role="group" aria-label={t('playoffs.bracket')} tabIndex={0}>
        {rounds.map((roundMatches, roundIndex) => (
          <View key={roundIndex} style={{ width: cardWidth + (roundIndex > 0 ? CONNECTOR_WIDTH : 0) }}>
            <Text variant="badge" tone="muted" style={[styles.roundName, roundIndex > 0 && styles.afterConnector]}>
              {formatRoundName(roundIndex + 1, rounds.length, t)}
            </Text>
            {roundMatches.map(match => (
              <Row
                key={match.position}
                gap="none"
                style={{ height: FIRST_ROUND_CELL_HEIGHT * scale * 2 ** roundIndex }}
              >
                {roundIndex > 0 && <Connector />}
                <MatchCard match={match} myTeamId={myTeamId} />
              </Row>
            ))}
          </View>
        ))}
      </Strip>
    </>
  );
};

const styles = StyleSheet.create({
  roundName: { marginBottom: space.xs },
  afterConnector: { marginLeft: CONNECTOR_WIDTH },
  connector: { width: CONNECTOR_WIDTH, height: '50%' },
  fork: {
    flex: 1,
    alignSelf: 'stretch',
    borderWidth: 2,
    borderLeftWidth: 0,
    borderColor: colors.track,
    borderTopRightRadius: radius.badge,
    borderBottomRightRadius: radius.badge,
  },
  stem: { flex: 1, height: 2, backgroundColor: colors.track },
});

export default Bracket;
