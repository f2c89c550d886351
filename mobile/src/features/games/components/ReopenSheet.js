import { isFinished } from '@pinnie/rules/games';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../components';
import { createReopenWrite, useSendRecovery } from '../gameWrites';
import CorrectionPreview from './CorrectionPreview';

const ReopenSheet = ({ game, onClose }) => {
  const { t } = useTranslation();
  const send = useSendRecovery(game.id);
  // Read once, because the optimistic status changes while the write is in flight.
  const [hasResult] = useState(isFinished(game));
  async function reopenGame() {
    onClose();
    await send(createReopenWrite(game), { done: t('games.reopen.done') });
  }
  return (
    <Sheet
      title={t('games.reopen.title')}
      onClose={onClose}
      footer={<Button label={t('games.reopen.submit')} onPress={reopenGame} />}
    >
      <Text tone="muted">{t(hasResult ? 'games.reopen.finishedBody' : 'games.reopen.cancelledBody')}</Text>
      {hasResult && <CorrectionPreview url={`/games/${game.id}/reopen-preview`} body={{}} />}
    </Sheet>
  );
};

export default ReopenSheet;
