import { formatRoundName, resolveBracket } from '@pinnie/rules/playoffs';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Pills, Row, Strip, Text } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import ChampionCard from './ChampionCard';
import MatchCard from './MatchCard';

const FIRST_COLUMN_CELL_HEIGHT = 112;
const CONNECTOR_WIDTH = 32;

/** Joins the two matches on its left, whose centers lie at 25% and 75% of its height, to the match on its right. */
const Connector = () => (
  <Row gap="none" style={styles.connector}>
    <View style={styles.fork} />
    <View style={styles.stem} />
  </Row>
);

const RoundColumn = ({ name, matches, columnIndex, myTeamId }) => {
  const { isWide } = useLayout();
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const hasConnectors = columnIndex > 0;
  const width = (isWide ? 280 : 240) * scale + (hasConnectors ? CONNECTOR_WIDTH : 0);
  const height = FIRST_COLUMN_CELL_HEIGHT * scale * 2 ** columnIndex;
  return (
    <View style={{ width }}>
      <Text variant="badge" tone="muted" style={[styles.roundName, hasConnectors && styles.afterConnector]}>
        {name}
      </Text>
      {matches.map(match => (
        <Row key={match.position} gap="none" style={{ height }}>
          {hasConnectors && <Connector />}
          <MatchCard match={match} myTeamId={myTeamId} />
        </Row>
      ))}
    </View>
  );
};

/**
 * Draws `bracket` (`{ seeds, games }`) with one column for each round. A bracket with more rounds than fit starts at
 * the round being played, and has pills to start at another. An unpublished bracket has no `league`.
 */
const Bracket = ({ bracket, league }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [selectedRound, setSelectedRound] = useState(null);
  const matches = resolveBracket(bracket.seeds, bracket.games);
  const final = matches.at(-1);
  const rounds = range(1, final.round + 1).map(round => ({
    value: round,
    label: formatRoundName(round, final.round, t),
  }));

  const overflowCount = Math.max(0, rounds.length - (isWide ? 3 : 2));
  const currentRound = (matches.find(match => !match.winner.isDecided) ?? final).round;
  const firstRound = Math.min(selectedRound ?? Math.min(currentRound, overflowCount + 1), final.round);

  return (
    <>
      {league && final.winner.team && (
        <ChampionCard league={league} team={final.winner.team} label={t('playoffs.champions')} />
      )}
      {(overflowCount > 0 || firstRound > 1) && (
        <Pills label={t('playoffs.round')} options={rounds} value={firstRound} onChange={setSelectedRound} />
      )}
      <Strip key={firstRound} gap="none" role="group" aria-label={t('playoffs.bracket')} tabIndex={0}>
        {rounds.slice(firstRound - 1).map(({ value: round, label }, columnIndex) => (
          <RoundColumn
            key={round}
            name={label}
            matches={matches.filter(match => match.round === round)}
            columnIndex={columnIndex}
            myTeamId={league?.myTeamId}
          />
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
