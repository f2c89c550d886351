import { SIDES, winnerSide } from '@pinnie/rules/games';
import { initialsOf } from '@pinnie/rules/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { pinnieColors, space } from '../../../theme/theme';
import Poster from './Poster';
import PosterPinnie from './PosterPinnie';

const ScorePoster = ({ ref, game }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const winner = winnerSide(game);
  return (
    <Poster
      ref={ref}
      eyebrow={t(game.isChampionship ? 'sharing.championshipFinal' : 'sharing.finalScore')}
      color={pinnieColors[game[winner]?.color]}
    >
      <Row align="flex-start" style={styles.teams}>
        {SIDES.map(side => (
          <Stack key={side} gap="xs" align="center" grow>
            <PosterPinnie label={initialsOf(game[side].name)} color={game[side].color} size={84} />
            <Text variant="score" tone={side === winner ? 'accent' : 'text'}>
              {game[`${side}Score`]}
            </Text>
            <Text variant="lead" tone={side === winner ? 'accent' : 'text'} align="center">
              {game[side].name}
            </Text>
          </Stack>
        ))}
      </Row>
      <Stack gap="none" align="center">
        <Text variant="strong" align="center">
          {game.leagueName}
        </Text>
        <Text tone="muted">{format.fullDate(game.startsAt)}</Text>
      </Stack>
    </Poster>
  );
};

const styles = StyleSheet.create({ teams: { alignSelf: 'stretch', marginBottom: space.md } });

export default ScorePoster;
