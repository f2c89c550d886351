import { useTranslation } from 'react-i18next';
import { Card, List, ListRow, Section, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { describeNights, describePlayoffs } from '../descriptions';
import LeagueFacts from './LeagueFacts';

const LeagueInfo = ({ league }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const playoffRules = describePlayoffs(league, t, format);
  return (
    <>
      {!isWide && <LeagueFacts league={league} />}
      <Section title={t('leagues.divisions')}>
        <List>
          {league.divisions.map(division => (
            <ListRow
              key={division.id}
              title={division.name}
              subtitle={describeNights(division, t, format)}
              end={
                <Text tone="muted">
                  {t('leagues.capacity', { teamCount: division.teamCount, count: division.maxTeams })}
                </Text>
              }
            />
          ))}
        </List>
      </Section>
      {playoffRules !== '' && (
        <Section title={t('leagues.tabs.playoffs')}>
          <Card>
            <Text>{playoffRules}</Text>
          </Card>
        </Section>
      )}
      <Section title={t('leagues.fields.rulesText')}>
        <Card>
          <Text selectable tone={league.rulesText ? 'text' : 'muted'}>
            {league.rulesText || t('leagues.noRules')}
          </Text>
        </Card>
      </Section>
    </>
  );
};

export default LeagueInfo;
