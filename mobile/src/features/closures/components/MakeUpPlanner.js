import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreview } from '../../../api';
import { Banner, Button, Card, EmptyState, Loaded, Row, Stack, Text } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useLayout } from '../../../theme/useLayout';
import { useClosureWrites } from '../closuresApi';
import EventList from './EventList';
import MakeUpOptionsSheet from './MakeUpOptionsSheet';
import ProposalTable from './ProposalTable';

const DEFAULT_OPTIONS = { firstDate: null, lastDate: null, venues: [] };

const Proposals = ({ proposals, unplacedGames, onAccept, onEditOptions }) => {
  const { t } = useTranslation();
  const Actions = useLayout().isCompact ? Stack : Row;
  const [excludedIds, setExcludedIds] = useState([]);
  const slots = proposals
    .filter(({ game }) => !excludedIds.includes(game.id))
    .map(({ game, startsAt, venue }) => ({ gameId: game.id, startsAt, venue }));
  const gameCount = proposals.length + unplacedGames.length;

  if (gameCount === 0) {
    const action = { label: t('closures.makeUps.openTonight'), kind: 'secondary', to: '/admin/tonight' };
    return <EmptyState icon="calendar-check" tone="win" title={t('closures.makeUps.empty')} action={action} />;
  }
  return (
    <>
      <Card highlight>
        <Stack gap="none">
          <Text variant="heading" level={2}>
            {t('closures.makeUps.found', { placed: proposals.length, count: gameCount })}
          </Text>
          <Text tone="muted">{t('closures.makeUps.foundBody')}</Text>
        </Stack>
        <Actions gap="sm">
          {slots.length > 0 && (
            <Button
              icon="check"
              label={t('closures.makeUps.accept', { count: slots.length })}
              onPress={() => onAccept(slots)}
            />
          )}
          <Button kind="secondary" icon="tune-variant" label={t('closures.makeUps.options')} onPress={onEditOptions} />
        </Actions>
      </Card>
      {proposals.length > 0 && (
        <ProposalTable
          proposals={proposals}
          excludedIds={excludedIds}
          onToggle={id => setExcludedIds(xor(excludedIds, [id]))}
        />
      )}
      {unplacedGames.length > 0 && (
        <>
          <Banner
            title={t('closures.makeUps.unplaced', { count: unplacedGames.length })}
            body={t('closures.makeUps.unplacedBody')}
          />
          <EventList games={unplacedGames} />
        </>
      )}
    </>
  );
};

const ProposalLoader = ({ query, ...props }) => (
  <Loaded read={usePreview('/make-ups/preview', query)}>{data => <Proposals {...data} {...props} />}</Loaded>
);

/** Proposes slots for the postponed games of `closureId`, or of the whole school without it. */
const MakeUpPlanner = ({ closureId }) => {
  const { acceptMakeUps } = useClosureWrites();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isEditingOptions, setEditingOptions] = useState(false);
  // Remounts the loader, so that outdated proposals cannot be accepted while new ones load.
  const [revision, setRevision] = useState(0);

  const acceptSlots = slots => acceptMakeUps(slots).finally(() => setRevision(revision + 1));
  const applyOptions = values => {
    setOptions(values);
    setEditingOptions(false);
    setRevision(revision + 1);
  };

  return (
    <>
      <QueuedWrites record="makeUps" icon="calendar-sync" />
      <ProposalLoader
        key={revision}
        query={{ ...options, closureId }}
        onAccept={acceptSlots}
        onEditOptions={() => setEditingOptions(true)}
      />
      {isEditingOptions && (
        <MakeUpOptionsSheet options={options} onSubmit={applyOptions} onClose={() => setEditingOptions(false)} />
      )}
    </>
  );
};

export default MakeUpPlanner;
