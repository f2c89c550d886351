import { useTranslation } from 'react-i18next';
import { List, ListRow, Pinnie, Section } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const ExcludedTeams = ({ league, teams }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!teams.length) return null;
  const describeExclusion = team =>
    t(`playoffs.exclusions.${team.exclusion}`, {
      forfeits: team.forfeits,
      maxForfeits: league.playoffMaxForfeits,
      rating: format.number(team.sportsmanshipAvg, 2),
      minRating: format.number(league.playoffMinSportsmanship, 2),
    });

  return (
    <Section title={t('playoffs.excluded')}>
      <List>
        {teams.map(team => (
          <ListRow
            key={team.id}
            to={`/teams/${team.id}`}
            start={<Pinnie name={team.name} />}
            title={team.name}
            subtitle={describeExclusion(team)}
          />
        ))}
      </List>
    </Section>
  );
};

export default ExcludedTeams;
