import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { Card, Grid, ListRow, Section } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatHonorValue } from '../awardText';
import HonorMedal from './HonorMedal';

function describeHolder({ code, player, teamId, teamName }, t) {
  if (code === 'runnerUp') return { title: teamName, to: `/teams/${teamId}` };
  if (!player) return { title: t('awards.privateHolder', { team: teamName }) };
  return { title: player.displayName, to: `/players/${player.userId}` };
}

const LeagueHonors = ({ honors }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!honors.length) return null;
  const rows = uniqBy(honors, honor => (honor.code === 'runnerUp' ? honor.teamId : honor.id));
  return (
    <Section title={t('awards.honors')}>
      <Grid>
        {rows.map(honor => (
          <Card key={honor.id} flush>
            <ListRow
              {...describeHolder(honor, t)}
              start={<HonorMedal icon={honor.icon} tier={honor.tier} size={40} />}
              subtitle={[honor.title, formatHonorValue(honor, format)].filter(Boolean).join(' · ')}
            />
          </Card>
        ))}
      </Grid>
    </Section>
  );
};

export default LeagueHonors;
