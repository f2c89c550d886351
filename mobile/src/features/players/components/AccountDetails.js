import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { IconDisc, List, ListRow, cardPath } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const WaiverRow = ({ waiver }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!waiver)
    return <ListRow start={<IconDisc icon="file-sign" tone="muted" />} title={t('players.waiver.notRequired')} />;

  const { acceptedAt } = waiver;
  return (
    <ListRow
      start={<IconDisc icon="file-sign" tone={acceptedAt ? 'win' : 'attention'} />}
      title={
        acceptedAt ? t('players.waiver.signed', { date: format.fullDate(acceptedAt) }) : t('players.waiver.missing')
      }
      subtitle={t('players.waiver.version', { title: waiver.title, version: waiver.version })}
    />
  );
};

const AccountDetails = ({ player }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const playerCardPath = cardPath(player, useMe());
  return (
    <List>
      <WaiverRow waiver={player.waiver} />
      <ListRow
        start={<IconDisc icon="email-outline" tone={player.emailProved ? 'win' : 'muted'} />}
        title={t(player.emailProved ? 'players.emailConfirmed' : 'players.emailUnconfirmed')}
        subtitle={t('players.joined', { date: format.fullDate(player.createdAt) })}
      />
      <ListRow
        start={<IconDisc icon="card-account-details-star" tone={playerCardPath ? 'accent' : 'muted'} />}
        title={t(playerCardPath ? 'players.playerCard' : 'players.privateCard')}
        to={playerCardPath}
      />
    </List>
  );
};

export default AccountDetails;
