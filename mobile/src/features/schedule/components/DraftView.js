import { listDraftProblems } from '@pinnie/rules/schedule';
import { weekStartOf } from '@pinnie/rules/time';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, IconButton, Row, Screen, WaitingBadge, confirm } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import { DRAFT_RECORD, useDraftWrites } from '../scheduleApi';
import { useDraftEditor } from '../useDraftEditor';
import DraftCalendar from './DraftCalendar';
import DraftMenu from './DraftMenu';
import FairnessPanel from './FairnessPanel';
import LeftOutPanel from './LeftOutPanel';
import ProblemsPanel from './ProblemsPanel';
import SelectionBar from './SelectionBar';
import UnplacedPanel from './UnplacedPanel';

const LABELED_ACTIONS_MIN_WIDTH = 1280;

/** `onFinish` is called just before the draft is published, discarded or replaced. */
const DraftView = ({ draft, context, onPlan, onFinish, ...menuActions }) => {
  const { t } = useTranslation();
  const { isWide, width } = useLayout();
  const { generateDraft, publishDraft } = useDraftWrites(draft);
  const editor = useDraftEditor(draft, context);
  const { board, now, selectedGame } = editor;
  const problems = useMemo(() => listDraftProblems(board, draft.settings, now), [board, draft.settings, now]);
  const placedGames = board.games.filter(game => !game.isPublished);
  const unplacedCount = board.draftGames.length - placedGames.length;
  const firstGameDate = min(placedGames.map(game => game.date)) ?? draft.settings.firstDate;
  const [shownDate, showDate] = useParam('date', firstGameDate);
  const [, showPublishedWeek] = useParam('week');

  async function confirmPublish() {
    const body = [
      t('schedule.publishBody'),
      unplacedCount > 0 && t('schedule.publishWithout', { count: unplacedCount }),
    ];
    const title = t('schedule.publishTitle', { count: placedGames.length });
    if (!(await confirm({ title, body: body.filter(Boolean).join(' '), action: t('schedule.publishAction') }))) return;
    onFinish();
    await publishDraft();
    showDate(null);
    showPublishedWeek(weekStartOf(firstGameDate));
  }

  const generateAgain = () => {
    onFinish();
    return generateDraft(draft.settings);
  };

  const leagues = uniqBy(context.divisions, 'leagueId');
  const scope =
    leagues.length === 1
      ? `${leagues[0].leagueName}, ${leagues[0].season}`
      : t('schedule.leagueCount', { count: leagues.length });
  const publishButton = (
    <Button
      grow={!isWide}
      label={t('schedule.publish', { count: placedGames.length })}
      disabled={!placedGames.length}
      onPress={confirmPublish}
    />
  );
  const undoProps = { icon: 'undo', label: t('common.undo'), disabled: !editor.canUndo, onPress: editor.undoEdit };
  const generateProps = { icon: 'autorenew', label: t('schedule.generateAgain'), onPress: generateAgain };
  const importProps = { icon: 'file-upload-outline', label: t('schedule.import'), to: '/admin/schedule/import' };
  const wideActions = (
    <>
      {[undoProps, importProps, generateProps].map(props =>
        width >= LABELED_ACTIONS_MIN_WIDTH ? (
          <Button key={props.icon} kind="secondary" {...props} />
        ) : (
          <IconButton key={props.icon} filled {...props} />
        ),
      )}
      {publishButton}
    </>
  );
  const phoneActions = (
    <Row>
      <IconButton filled {...undoProps} />
      <IconButton filled {...generateProps} />
      {publishButton}
    </Row>
  );
  const alerts = (
    <>
      <ProblemsPanel editor={editor} problems={problems} onShowDate={showDate} />
      <UnplacedPanel editor={editor} onPlan={onPlan} />
    </>
  );
  const fairness = <FairnessPanel editor={editor} problems={problems} onShowDate={showDate} />;
  const extras = (
    <>
      <LeftOutPanel board={board} />
      <DraftMenu editor={editor} title={scope} onPlan={onPlan} onFinish={onFinish} {...menuActions} />
    </>
  );

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={t('schedule.draftSubtitle', { scope })}
      badge={
        <>
          <Badge tone="attention" label={t('schedule.draft')} />
          <WaitingBadge record={DRAFT_RECORD} />
        </>
      }
      actions={isWide && wideActions}
      footer={selectedGame ? <SelectionBar editor={editor} /> : !isWide && phoneActions}
    >
      <DraftCalendar
        editor={editor}
        problems={problems}
        shownDate={shownDate}
        onShowDate={showDate}
        panels={{ alerts, fairness, extras }}
      />
    </Screen>
  );
};

export default DraftView;
