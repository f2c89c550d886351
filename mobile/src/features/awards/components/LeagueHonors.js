import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Section } from '../../../components';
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
      <List>
        {rows.map(honor => (
          <ListRow
            key={honor.id}
            {...describeHolder(honor, t)}
            start={<HonorMedal icon={honor.icon} tier={honor.tier} size={40} />}
            subtitle={[honor.title, formatHonorValue(honor, format)].filter(Boolean).join(' · ')}
          />
        ))}
      </List>
    </Section>
  );
};

export default LeagueHonors;
