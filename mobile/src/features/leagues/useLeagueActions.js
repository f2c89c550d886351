import { countTeams, listLeagueActions } from '@pinnie/rules/leagues';
import { useTranslation } from 'react-i18next';
import { useRequest, useSend } from '../../api';
import { confirm } from '../../components';
import { go } from '../../navigation';
import { useNow } from '../../utils/useNow';

const CONFIRMED_ACTIONS = ['closeRegistration', 'close', 'reopen', 'delete'];

/** Returns the `actions` that staff can take on `league`, and `runAction(action)`. */
export function useLeagueActions(league) {
  const { t } = useTranslation();
  const send = useSend();
  const request = useRequest();
  const now = useNow();
  const url = `/leagues/${league.id}`;

  async function confirmAction(action) {
    const sentences = [t(`leagues.actions.${action}.note`)];
    if (action === 'close') {
      const { unplayedGameCount } = await request({ url: `${url}/closing` });
      if (unplayedGameCount > 0) sentences.push(t('leagues.closeCancels', { count: unplayedGameCount }));
    }
    const label = t(`leagues.actions.${action}.label`);
    return confirm({ title: league.name, body: sentences.join(' '), action: label, isDestructive: true });
  }

  async function runAction(action) {
    if (CONFIRMED_ACTIONS.includes(action) && !(await confirmAction(action))) return;
    const write =
      action === 'delete' ? { method: 'DELETE', url } : { method: 'POST', url: `${url}/status`, data: { action } };
    const label = `${t(`leagues.actions.${action}.label`)}: ${league.name}`;
    await send({ ...write, record: `league:${league.id}`, label }, { done: t(`leagues.actions.${action}.done`) });
    if (action === 'delete') go('/admin/leagues', { replace: true });
  }

  const statusActions = listLeagueActions(league, now);
  return { actions: countTeams(league) === 0 ? [...statusActions, 'delete'] : statusActions, runAction };
}
