import { isRosterOpen } from '@pinnie/rules/leagues';
import { ROSTER_STATES } from '@pinnie/rules/registration';
import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Grid, Loaded, Row, Section, Stack, StatTile, Text } from '../../../components';
import { StretchContext } from '../../../components/Button';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { useNow } from '../../../utils/useNow';
import LeagueConsole from '../../leagues/components/LeagueConsole';
import { describeRegistration } from '../../leagues/descriptions';
import { useLeague } from '../../leagues/leaguesApi';
import MoveTeamSheet from '../components/MoveTeamSheet';
import RegisteredTeams from '../components/RegisteredTeams';
import Waitlist from '../components/Waitlist';
import { useRegistration, useRemindTeams } from '../registrationApi';

const Summary = ({ league, registration }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isCompact } = useLayout();
  const remindTeams = useRemindTeams(league.id);
  const teamCounts = countBy(registration.teams, 'rosterState');
  const Toolbar = isCompact ? Stack : Row;
  const remindLabel = t('registration.remindAll', { count: teamCounts.short ?? 0 });
  return (
    <>
      <Grid columns={isCompact ? 2 : 4}>
        {ROSTER_STATES.map(state => (
          <StatTile
            key={state}
            label={t(`registration.states.${state}`)}
            value={teamCounts[state] ?? 0}
            note={t(`registration.stateNotes.${state}`, { minRoster: league.minRoster })}
          />
        ))}
        <StatTile
          label={t('registration.waitlist')}
          value={registration.waitlist.length}
          note={t('registration.waitlistNote')}
        />
      </Grid>
      <Toolbar gap="sm">
        <Text tone="muted" grow={!isCompact}>
          {describeRegistration(league, now, t, format)}
        </Text>
        <Row wrap>
          <StretchContext value={isCompact}>
            <Button
              kind="secondary"
              label={t('registration.freeAgents')}
              to={`/admin/leagues/${league.id}/free-agents`}
            />
            {teamCounts.short > 0 && isRosterOpen(league, now) && (
              <Button icon="bell-ring-outline" label={remindLabel} onPress={() => remindTeams(remindLabel)} />
            )}
          </StretchContext>
        </Row>
      </Toolbar>
    </>
  );
};

const DivisionSection = ({ league, division, registration }) => {
  const { t } = useTranslation();
  const [movingTeam, setMovingTeam] = useState(null);
  const teams = registration.teams.filter(team => team.divisionId === division.id);
  const entries = registration.waitlist.filter(entry => entry.divisionId === division.id);
  const capacity = t('leagues.capacity', { teamCount: division.teamCount, count: division.maxTeams });
  return (
    <Section title={division.name} aside={<Text tone="muted">{capacity}</Text>}>
      {teams.length ? (
        <RegisteredTeams league={league} division={division} teams={teams} onMove={setMovingTeam} />
      ) : (
        <Card>
          <Text tone="muted">{t('registration.noTeams')}</Text>
        </Card>
      )}
      {entries.length > 0 && <Waitlist entries={entries} />}
      {movingTeam && <MoveTeamSheet league={league} team={movingTeam} onClose={() => setMovingTeam(null)} />}
    </Section>
  );
};

const RegistrationScreen = ({ route }) => {
  const leagueRead = useLeague(route.params.id);
  const registrationRead = useRegistration(route.params.id);
  return (
    <LeagueConsole read={leagueRead} tab="registration">
      {league => (
        <Loaded read={registrationRead}>
          {registration => (
            <>
              <Summary league={league} registration={registration} />
              {league.divisions.map(division => (
                <DivisionSection key={division.id} league={league} division={division} registration={registration} />
              ))}
            </>
          )}
        </Loaded>
      )}
    </LeagueConsole>
  );
};

export default RegistrationScreen;
