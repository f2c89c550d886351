import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, IconButton, List, ListRow, Sheet } from '../../../components';
import { go } from '../../../navigation';
import { useLeagueActions } from '../useLeagueActions';
import CopyLeaguesSheet from './CopyLeaguesSheet';

const ACTION_ICONS = {
  copy: 'content-copy',
  open: 'lock-open-variant-outline',
  unpublish: 'eye-off-outline',
  closeRegistration: 'lock-outline',
  close: 'flag-checkered',
  reopen: 'restore',
  delete: 'trash-can-outline',
};

const openFirstCopy = ({ copies }) => copies.length > 0 && go(`/admin/leagues/${copies[0].id}`);

const getSchedulePath = ({ id, status }) =>
  status === 'open' ? `/admin/schedule?leagueId=${id}` : `/admin/schedule?view=published&league=${id}`;

const LeagueActions = ({ league }) => {
  const { t } = useTranslation();
  const { actions, runAction } = useLeagueActions(league);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  async function selectAction(action) {
    if (action === 'copy') setSheet('copy');
    else await runAction(action).finally(closeSheet);
  }

  return (
    <>
      <Button kind="secondary" label={t('leagues.viewPage')} to={`/leagues/${league.id}`} />
      {league.status === 'draft' && (
        <Button label={t('leagues.actions.open.label')} onPress={() => runAction('open')} />
      )}
      {['open', 'active', 'playoffs'].includes(league.status) && (
        <Button
          kind="secondary"
          icon="calendar-month"
          label={t('leagues.tabs.schedule')}
          to={getSchedulePath(league)}
        />
      )}
      <IconButton filled icon="dots-horizontal" label={t('leagues.moreActions')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title={league.name} onClose={closeSheet}>
          <List>
            {['copy', ...actions].map(action => (
              <ListRow
                key={action}
                start={<Icon name={ACTION_ICONS[action]} tone={action === 'delete' ? 'loss' : 'accent'} />}
                title={t(`leagues.actions.${action}.label`)}
                subtitle={t(`leagues.actions.${action}.note`)}
                onPress={() => selectAction(action)}
              />
            ))}
          </List>
        </Sheet>
      )}
      {sheet === 'copy' && (
        <CopyLeaguesSheet
          title={t('leagues.actions.copy.label')}
          leagues={[league]}
          onCopied={openFirstCopy}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default LeagueActions;
