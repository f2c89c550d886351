import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconDisc, List, ListRow } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { pinnieColors } from '../../../theme/theme';
import GameStatusBadge from '../../games/components/GameStatusBadge';
import { useSports } from '../../sports/sportsApi';
import { formatMatchup } from '../../games/gameText';
import { formatSlot } from '../formatClosure';

const COLLAPSED_ROW_COUNT = 8;

const GameRow = ({ game, isPreview }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sport = useSports().get(game.sport);
  const willBeSuspended = isPreview && game.previousStatus === 'in_progress';
  const details = [formatSlot(game, format), willBeSuspended && t('closures.willSuspend')];
  return (
    <ListRow
      start={<IconDisc icon={sport.icon} color={pinnieColors[sport.color]} />}
      title={formatMatchup(game)}
      subtitle={details.filter(Boolean).join('\n')}
      end={
        isPreview ? (
          willBeSuspended && <GameStatusBadge status="in_progress" />
        ) : (
          <GameStatusBadge status={game.status} />
        )
      }
      to={isPreview ? undefined : `/games/${game.id}`}
    />
  );
};

const EventList = ({ games, classes = [], isPreview }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(false);
  const rows = [
    ...classes.map(row => (
      <ListRow
        key={row.id}
        start={<IconDisc icon="dumbbell" tone="info" />}
        title={row.title}
        subtitle={formatSlot(row, format)}
      />
    )),
    ...games.map(game => <GameRow key={game.id} game={game} isPreview={isPreview} />),
  ];
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT;
  return (
    <>
      <List>{isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}</List>
      {isCollapsed && (
        <Button
          kind="secondary"
          label={t('closures.showAll', { total: rows.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
};

export default EventList;
