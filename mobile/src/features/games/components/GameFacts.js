import { useTranslation } from 'react-i18next';
import { IconDisc, List, ListRow, Section } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useSports } from '../../sports/sportsApi';
import { getVenueName } from '../gameText';

const GameFacts = ({ game }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sport = useSports().get(game.sport);
  return (
    <Section title={t('games.details')}>
      <List>
        <ListRow
          start={<IconDisc icon="calendar-blank" />}
          title={format.longDate(game.startsAt)}
          subtitle={format.time(game.startsAt)}
        />
        <ListRow start={<IconDisc icon="map-marker" />} title={getVenueName(game)} subtitle={t('games.venue')} />
        <ListRow
          start={<IconDisc icon={sport.icon} />}
          title={game.leagueName}
          subtitle={t('games.standingsAndSchedule')}
          to={`/leagues/${game.leagueId}`}
        />
      </List>
    </Section>
  );
};

export default GameFacts;
