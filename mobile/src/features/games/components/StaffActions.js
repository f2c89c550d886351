import { isCalledOff } from '@pinnie/rules/games';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsAdmin } from '../../../api';
import { Button, Card, Row, Section } from '../../../components';
import CallOffSheet from './CallOffSheet';
import ForfeitSheet from './ForfeitSheet';
import ReopenSheet from './ReopenSheet';
import RescheduleSheet from './RescheduleSheet';
import ResultSheet from './ResultSheet';

const ACTIONS = {
  result: { icon: 'flag-checkered', Sheet: ResultSheet, isScoring: true },
  correct: { icon: 'pencil', Sheet: ResultSheet, isScoring: true },
  forfeit: { icon: 'flag-variant', Sheet: ForfeitSheet, isScoring: true },
  changeForfeit: { icon: 'flag-variant', Sheet: ForfeitSheet, isScoring: true },
  edit: { icon: 'calendar-edit', Sheet: RescheduleSheet },
  reschedule: { icon: 'calendar-edit', Sheet: RescheduleSheet, kind: 'primary' },
  postpone: { icon: 'calendar-clock', Sheet: CallOffSheet },
  suspend: { icon: 'pause', Sheet: CallOffSheet },
  cancel: { icon: 'calendar-remove', Sheet: CallOffSheet, kind: 'danger' },
  reopen: { icon: 'restore', Sheet: ReopenSheet },
};

const ACTIONS_BY_STATUS = {
  scheduled: ['result', 'forfeit', 'edit', 'postpone', 'cancel'],
  in_progress: ['result', 'suspend', 'edit'],
  postponed: ['reschedule', 'cancel'],
  final: ['correct', 'reopen', 'edit'],
  forfeit: ['changeForfeit', 'reopen'],
  cancelled: ['reopen'],
};

const StaffActions = ({ game }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [openAction, setOpenAction] = useState(null);
  const hasTeams = Boolean(game.home && game.away);
  const actions = ACTIONS_BY_STATUS[game.status].filter(action => (ACTIONS[action].isScoring ? hasTeams : isAdmin));
  const OpenSheet = ACTIONS[openAction]?.Sheet;
  if (actions.length === 0) return null;

  return (
    <Section title={t('games.manage')}>
      <Card gap="sm">
        {hasTeams && !isCalledOff(game) && (
          <Button icon="counter" label={t('games.actions.keepScore')} to={`/admin/games/${game.id}/score`} />
        )}
        <Row wrap>
          {actions.map(action => (
            <Button
              key={action}
              kind={ACTIONS[action].kind ?? 'secondary'}
              icon={ACTIONS[action].icon}
              label={t(`games.actions.${action}`)}
              onPress={() => setOpenAction(action)}
              style={styles.action}
            />
          ))}
        </Row>
      </Card>
      {OpenSheet && <OpenSheet game={game} action={openAction} onClose={() => setOpenAction(null)} />}
    </Section>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

export default StaffActions;
