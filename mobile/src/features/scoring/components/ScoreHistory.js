import { isFinished } from '@pinnie/rules/games';
import { createRestoreChange } from '@pinnie/rules/scoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Badge, Button, EmptyState, List, ListRow, PagedList, confirm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import ForfeitSheet from '../../games/components/ForfeitSheet';
import ResultSheet from '../../games/components/ResultSheet';
import { formatResult } from '../../games/gameText';
import { createScoreWrite } from '../../games/gameWrites';
import { useScoreWrites } from '../scoringApi';

const WRITE_ACTIONS = { in_progress: 'running', final: 'final', forfeit: 'forfeit' };

/** The last applied write is current, unless the game has been reopened or suspended since. */
function findCurrentWrite(writes, scoresheet) {
  const lastApplied = writes.find(write => write.applied);
  return lastApplied?.change.status === scoresheet.status ? lastApplied : null;
}

const ScoreHistory = ({ scoresheet, onRestored }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const writes = useScoreWrites(scoresheet.id);
  const [correction, setCorrection] = useState(null);
  const currentWrite = findCurrentWrite(writes.items, scoresheet);
  const CorrectionSheet = correction?.status === 'forfeit' ? ForfeitSheet : ResultSheet;

  function formatChange(change) {
    if (change.status === 'forfeit') return formatResult({ ...scoresheet, ...change });
    if (!(change.status in WRITE_ACTIONS)) return t('scoring.tabs.sportsmanship');
    return `${t('scoring.score', change)} · ${t(`rules.games.status.${change.status}`)}`;
  }

  async function confirmRestore(change) {
    const isConfirmed = await confirm({
      title: t('scoring.history.restoreTitle', { result: formatChange(change) }),
      body: t('scoring.history.restoreBody'),
      action: t('scoring.history.restore'),
    });
    if (!isConfirmed) return;
    await send(createScoreWrite(scoresheet, WRITE_ACTIONS[change.status], change), {
      done: t('scoring.history.restored'),
    });
    onRestored();
  }

  function renderWrite(write) {
    const result = formatChange(write.change);
    const change = write !== currentWrite && createRestoreChange(scoresheet, write.change);
    return (
      <ListRow
        key={write.id}
        title={result}
        subtitle={[write.authorName, format.when(write.madeAt)].filter(Boolean).join(' · ')}
        badge={!write.applied && <Badge tone="attention" label={t('scoring.history.overruled')} />}
        end={write === currentWrite && <Badge label={t('scoring.history.current')} />}
        action={
          change && (
            <Button
              kind="quiet"
              label={t('scoring.history.restore')}
              accessibilityLabel={t('scoring.history.restoreResult', { result })}
              onPress={() => (isFinished(scoresheet) ? setCorrection(change) : confirmRestore(change))}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <PagedList
        list={writes}
        empty={<EmptyState icon="history" title={t('scoring.history.empty')} body={t('scoring.history.emptyBody')} />}
      >
        {items => <List>{items.map(renderWrite)}</List>}
      </PagedList>
      {correction && (
        <CorrectionSheet
          game={{ ...scoresheet, ...correction }}
          stats={correction.stats}
          onSaved={onRestored}
          onClose={() => setCorrection(null)}
        />
      )}
    </>
  );
};

export default ScoreHistory;
