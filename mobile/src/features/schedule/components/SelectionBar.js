import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, Stack, Strip, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { formatMatchup } from '../../games/gameText';
import { attachTeams } from '../labels';
import PlacementSheet from './PlacementSheet';

/** What can be done with the selected game, besides pressing a slot for it. */
const SelectionBar = ({ editor }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const game = attachTeams(editor.board, editor.selectedGame);
  const changeGame = change => editor.applyChanges([{ gameId: game.id, ...change }]);
  const deselectGame = () => editor.selectGameId(null);
  const unplaceGame = () => {
    deselectGame();
    return changeGame({ startsAt: null });
  };

  const buttons = (
    <>
      {game.startsAt && (
        <Button
          kind="secondary"
          icon={game.isPinned ? 'pin-off' : 'pin'}
          label={t(game.isPinned ? 'schedule.unpin' : 'schedule.pin')}
          onPress={() => changeGame({ isPinned: !game.isPinned })}
        />
      )}
      <Button
        kind="secondary"
        icon="clock-edit-outline"
        label={t('schedule.setTime')}
        onPress={() => setSheetOpen(true)}
      />
      <Button
        kind="secondary"
        icon="swap-vertical"
        label={t('schedule.swapSides')}
        onPress={() => changeGame({ swapsSides: true })}
      />
      {game.startsAt && <Button kind="danger" label={t('schedule.takeOut')} onPress={unplaceGame} />}
    </>
  );

  return (
    <>
      <Row>
        <Stack gap="none" role="status" style={styles.summary}>
          <Text variant="lead" lines={1}>
            {formatMatchup(game)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('schedule.selectionHint')}
          </Text>
        </Stack>
        {isWide && <Row wrap>{buttons}</Row>}
        <IconButton icon="close" label={t('schedule.deselect')} onPress={deselectGame} />
      </Row>
      {!isWide && <Strip>{buttons}</Strip>}
      {isSheetOpen && (
        <PlacementSheet
          game={game}
          onSave={placement => changeGame(placement).then(deselectGame)}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ summary: { flex: 1, minWidth: '30%' } });

export default SelectionBar;
