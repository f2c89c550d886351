import { SIDES, isCalledOff, isFinished } from '@pinnie/rules/games';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Columns, Row, Screen, Stack, Tabs, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import HeaderButton from '../../console/components/HeaderButton';
import ForfeitSheet from '../../games/components/ForfeitSheet';
import GameFacts from '../../games/components/GameFacts';
import GameStatusBadge from '../../games/components/GameStatusBadge';
import ResultSheet from '../../games/components/ResultSheet';
import { getVenueName } from '../../games/gameText';
import { getGameRecord } from '../../games/gameWrites';
import { listStatLines } from '../scoresheetWrites';
import { usePrintScoresheets } from '../usePrintScoresheets';
import { useScoreEditor } from '../useScoreEditor';
import CheckInPanel from './CheckInPanel';
import NextGameBanner from './NextGameBanner';
import ScoreControls from './ScoreControls';
import ScoreHistory from './ScoreHistory';
import ScoringPanel from './ScoringPanel';
import SportsmanshipPanel from './SportsmanshipPanel';
import TeamScores from './TeamScores';

const TABS = ['checkIn', 'scoring', 'sportsmanship', 'history'];
const TEAM_PANELS = { checkIn: CheckInPanel, scoring: ScoringPanel, sportsmanship: SportsmanshipPanel };

const ScoresheetEditor = ({ storedScoresheet }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, isCompact } = useLayout();
  const printScoresheets = usePrintScoresheets();
  const editor = useScoreEditor(storedScoresheet);
  const { scoresheet } = editor;
  const [defaultTab] = useState(scoresheet.status === 'scheduled' ? 'checkIn' : 'scoring');
  const [tabParam, setTab] = useParam('tab');
  const [selection, setSelection] = useState({ side: 'home', userId: null });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const selectSide = side => setSelection({ side, userId: null });

  const tab = TABS.includes(tabParam) ? tabParam : defaultTab;
  const TeamPanel = TEAM_PANELS[tab];
  const PanelLayout = isCompact ? Stack : Row;
  const visibleSides = !isCompact || tab === 'sportsmanship' ? SIDES : [selection.side];
  const isScorable = !isCalledOff(scoresheet) && scoresheet.status !== 'forfeit';
  const controls = isScorable && (
    <ScoreControls
      editor={editor}
      selection={selection}
      tab={tab}
      onChangeTab={setTab}
      onSelectSide={selectSide}
      onForfeit={() => setOpenSheet('forfeit')}
      onFinish={() => setOpenSheet('result')}
    />
  );
  const sideColumn = (
    <>
      {controls && <Card gap="sm">{controls}</Card>}
      <GameFacts game={scoresheet} />
    </>
  );
  const headerIcons = (
    <Row>
      <Stack gap="xs" align="flex-end">
        {scoresheet.status !== 'scheduled' && <GameStatusBadge status={scoresheet.status} />}
        <WaitingBadge record={getGameRecord(scoresheet.id)} />
      </Stack>
      <HeaderButton
        icon="printer-outline"
        label={t('scoring.printOne')}
        onPress={() => printScoresheets([scoresheet])}
      />
    </Row>
  );

  return (
    <Screen
      title={t('common.menu.scores')}
      subtitle={`${getVenueName(scoresheet)} · ${format.when(scoresheet.startsAt)}`}
      icons={headerIcons}
      footer={!isWide && tab !== 'history' && controls}
    >
      {!isScorable && (
        <Banner
          title={t(`scoring.notScorable.${scoresheet.status}`)}
          body={t('scoring.notScorableBody')}
          to={`/games/${scoresheet.id}`}
        />
      )}
      {isFinished(scoresheet) && !editor.hasCorrection && <NextGameBanner finishedGame={scoresheet} />}
      <Columns side={isWide && sideColumn}>
        <TeamScores scoresheet={scoresheet} selectedSide={selection.side} onSelect={selectSide} />
        <Tabs
          options={TABS.map(value => ({ value, label: t(`scoring.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'history' ? (
          <ScoreHistory scoresheet={scoresheet} onRestored={editor.resetEdits} />
        ) : (
          <PanelLayout gap="md" align={isCompact ? 'stretch' : 'flex-start'}>
            {visibleSides.map(side => (
              <Stack key={side} gap="sm" grow={!isCompact}>
                <TeamPanel
                  editor={editor}
                  side={side}
                  isScorable={isScorable}
                  selectedUserId={selection.userId}
                  onSelect={userId => setSelection({ side, userId })}
                />
              </Stack>
            ))}
          </PanelLayout>
        )}
        <Button kind="quiet" label={t('scoring.openGame')} to={`/games/${scoresheet.id}`} />
      </Columns>
      {openSheet === 'forfeit' && <ForfeitSheet game={scoresheet} onClose={closeSheet} />}
      {openSheet === 'result' && (
        <ResultSheet
          game={scoresheet}
          stats={listStatLines(scoresheet)}
          lines={scoresheet.players}
          onSaved={editor.resetEdits}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

export default ScoresheetEditor;
