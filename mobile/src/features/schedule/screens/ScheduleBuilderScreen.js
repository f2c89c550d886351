import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../../components';
import { useParam } from '../../../navigation';
import AddGameSheet from '../components/AddGameSheet';
import DraftView from '../components/DraftView';
import GeneratingView from '../components/GeneratingView';
import PublishedView from '../components/PublishedView';
import SetupSheet from '../components/SetupSheet';
import { useDraft } from '../scheduleApi';

const ScheduleBuilderScreen = () => {
  const { t } = useTranslation();
  const { read, draft, context } = useDraft();
  const [leagueId, setLeagueId] = useParam('leagueId');
  const [openSheet, setOpenSheet] = useState(null);
  const [view, setView] = useParam('view');
  const closeSheet = () => {
    setOpenSheet(null);
    setLeagueId(null);
  };

  if (!read.data) {
    return (
      <Screen title={t('schedule.title')}>
        <Loaded read={read} />
      </Screen>
    );
  }

  // A link from a league asks to plan that league, unless the draft already does.
  const isLeagueInDraft = context?.divisions.some(division => division.leagueId === leagueId);
  const requestedLeagueId = isLeagueInDraft ? null : leagueId;
  const actions = { onPlan: () => setOpenSheet('setup'), onAddGame: () => setOpenSheet('addGame') };

  function renderView() {
    if (!draft) return <PublishedView {...actions} />;
    if (view === 'published') return <PublishedView onOpenDraft={() => setView(null)} {...actions} />;
    if (draft.status !== 'ready') return <GeneratingView draft={draft} />;
    return (
      <DraftView
        key={draft.id}
        draft={draft}
        context={context}
        onFinish={closeSheet}
        onShowPublished={() => setView('published')}
        {...actions}
      />
    );
  }

  return (
    <>
      {renderView()}
      {(openSheet === 'setup' || Boolean(requestedLeagueId)) && (
        <SetupSheet draft={draft} leagueId={requestedLeagueId} onGenerated={() => setView(null)} onClose={closeSheet} />
      )}
      {openSheet === 'addGame' && <AddGameSheet onClose={closeSheet} />}
    </>
  );
};

export default ScheduleBuilderScreen;
