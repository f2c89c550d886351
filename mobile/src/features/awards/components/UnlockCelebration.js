import { Suspense, lazy, useState } from 'react';
import { useSend, useWaiting } from '../../../api';
import { useHasOpenSheet } from '../../../components/prompts';
import { SEEN_AWARDS_RECORD, markAwardsSeen, useUnseenAwards } from '../awardsApi';

const CelebrationModal = lazy(() => import('./CelebrationModal'));

/** Shows all of the user's unseen awards in one modal, over any screen. It waits while a sheet is open. */
const UnlockCelebration = () => {
  const send = useSend();
  const hasOpenSheet = useHasOpenSheet();
  const unseenAwards = useUnseenAwards().data?.items ?? [];
  const queuedIds = useWaiting(SEEN_AWARDS_RECORD).flatMap(write => write.data.awardIds);
  const [dismissedIds, setDismissedIds] = useState([]);
  const awards = unseenAwards.filter(({ id }) => !queuedIds.includes(id) && !dismissedIds.includes(id));

  function dismissAwards() {
    const awardIds = awards.map(award => award.id);
    setDismissedIds([...dismissedIds, ...awardIds]);
    return send(markAwardsSeen(awardIds));
  }

  if (!awards.length || hasOpenSheet) return null;
  return (
    <Suspense>
      <CelebrationModal awards={awards} onDismiss={dismissAwards} />
    </Suspense>
  );
};

export default UnlockCelebration;
