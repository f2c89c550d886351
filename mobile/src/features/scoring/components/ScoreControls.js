import { SIDES } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { listTeamPlayers } from '../scoresheetWrites';
import Keypad from './Keypad';

const CheckInControls = ({ scoresheet, selectedSide, onSelectSide, onForfeit, onStart }) => {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isScheduled = scoresheet.status === 'scheduled';
  const otherSide = SIDES.find(side => side !== selectedSide);
  const hasCheckIns = side => listTeamPlayers(scoresheet, side).some(player => player.checkedIn);
  // A phone shows one roster at a time, so the second team is easy to skip.
  const isOtherTeamNext = isCompact && isScheduled && hasCheckIns(selectedSide) && !hasCheckIns(otherSide);
  return (
    <>
      {isOtherTeamNext && (
        <Button
          label={t('scoring.checkInTeam', { team: scoresheet[otherSide].name })}
          onPress={() => onSelectSide(otherSide)}
        />
      )}
      <Row>
        {isScheduled && <Button kind="secondary" label={t('games.actions.forfeit')} onPress={onForfeit} />}
        <Button
          grow
          kind={isOtherTeamNext ? 'secondary' : 'primary'}
          label={t(isScheduled ? 'scoring.startScoring' : 'scoring.backToScoring')}
          onPress={onStart}
        />
      </Row>
    </>
  );
};

/** The controls for `tab`. They are docked at the bottom on a phone, and in the side column on a desktop. */
const ScoreControls = ({ editor, selection, tab, onChangeTab, onSelectSide, onForfeit, onFinish }) => {
  const { t } = useTranslation();
  const { scoresheet } = editor;
  if (tab === 'checkIn')
    return (
      <CheckInControls
        scoresheet={scoresheet}
        selectedSide={selection.side}
        onSelectSide={onSelectSide}
        onForfeit={onForfeit}
        onStart={() => onChangeTab('scoring')}
      />
    );

  const player = selection.userId && scoresheet.players.find(({ userId }) => userId === selection.userId);
  const team = scoresheet[selection.side].name;
  const correctionLabel = t(editor.hasCorrection ? 'scoring.reviewCorrection' : 'games.actions.correct');
  const isFinal = scoresheet.status === 'final';
  return (
    <>
      {tab === 'scoring' && (
        <>
          <Row>
            <Text variant="label" tone="muted" lines={1} grow>
              {player ? `${player.displayName} · ${team}` : t('scoring.teamOnly', { team })}
            </Text>
            <Text role="status" variant="label" tone={editor.hasCorrection ? 'attention' : 'text'}>
              {t(editor.hasCorrection ? 'scoring.unsavedScore' : 'scoring.score', {
                homeScore: scoresheet.homeScore ?? 0,
                awayScore: scoresheet.awayScore ?? 0,
              })}
            </Text>
          </Row>
          <Keypad
            sportKey={scoresheet.sport}
            hasPlayer={Boolean(player)}
            onPressKey={key => editor.pressKey({ ...selection, key })}
          />
        </>
      )}
      <Row>
        {tab === 'scoring' && (
          <Button
            kind="dashed"
            icon="undo"
            label={t('common.undo')}
            disabled={!editor.canUndo}
            onPress={editor.undoKeyPress}
          />
        )}
        <Button
          grow
          kind={isFinal && !editor.hasCorrection ? 'secondary' : 'primary'}
          label={isFinal ? correctionLabel : t('games.markFinal')}
          onPress={onFinish}
        />
      </Row>
    </>
  );
};

export default ScoreControls;
