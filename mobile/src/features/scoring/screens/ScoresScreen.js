import { isCalledOff } from '@pinnie/rules/games';
import { addDays } from '@pinnie/rules/time';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import upperFirst from 'lodash/upperFirst';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin, useRequest } from '../../../api';
import { EmptyState, PagedList, Screen, Tabs } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import DayPicker from '../../console/components/DayPicker';
import HeaderButton from '../../console/components/HeaderButton';
import { useDateParam } from '../../console/useDateParam';
import ResultGrid from '../components/ResultGrid';
import { fetchScoresheets, useGamesMissingScores, useGamesOnDate } from '../scoringApi';
import { useDiscardGuard } from '../useDiscardGuard';
import { usePrintScoresheets } from '../usePrintScoresheets';

const isPrintable = game => Boolean(game.home && game.away) && !isCalledOff(game);

const PrintButton = ({ date }) => {
  const { t } = useTranslation();
  const request = useRequest();
  const printScoresheets = usePrintScoresheets();
  const printDate = async () => printScoresheets((await fetchScoresheets(request, date)).filter(isPrintable));
  return <HeaderButton icon="printer-outline" label={t('scoring.printAll')} onPress={printDate} />;
};

const ScoresScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useIsAdmin();
  const [tab, setTab] = useParam('tab');
  const [date, setDate] = useDateParam(format.today());
  const showsMissing = tab === 'missing';
  const gamesOnDate = useGamesOnDate(date);
  const missingGames = useGamesMissingScores();

  // Held here so that unsaved cells survive a change of date or tab.
  const [inputByGame, setInputByGame] = useState({});
  const setInput = useCallback((gameId, input) => {
    const isBlank = !input.home && !input.away;
    setInputByGame(current => (isBlank ? omit(current, gameId) : { ...current, [gameId]: input }));
  }, []);
  useDiscardGuard(!isEmpty(inputByGame));

  const missingCount = `${missingGames.items.length}${missingGames.hasMore ? '+' : ''}`;
  const tabs = [
    { value: 'date', label: t('scoring.byDay') },
    {
      value: 'missing',
      label: t(missingGames.items.length ? 'scoring.missingCount' : 'scoring.missing', { missingCount }),
    },
  ];
  const emptyState = showsMissing ? (
    <EmptyState icon="check-all" tone="win" title={t('scoring.noneMissing')} body={t('scoring.noneMissingBody')} />
  ) : (
    <EmptyState
      icon="calendar-blank"
      title={t('scoring.noGames', { date: format.longDate(date) })}
      body={t(isAdmin ? 'scoring.noGamesBody' : 'scoring.scorekeeperScope')}
      action={{ label: t('scoring.showNextDay'), kind: 'secondary', onPress: () => setDate(addDays(date, 1)) }}
    />
  );

  return (
    <Screen
      large={!isAdmin}
      title={t('common.menu.scores')}
      subtitle={showsMissing ? t('scoring.missingSubtitle') : upperFirst(format.longDate(date))}
      icons={!showsMissing && gamesOnDate.items.some(isPrintable) && <PrintButton date={date} />}
    >
      <Tabs options={tabs} value={showsMissing ? 'missing' : 'date'} onChange={setTab} />
      {!showsMissing && <DayPicker date={date} onChange={setDate} />}
      <PagedList list={showsMissing ? missingGames : gamesOnDate} empty={emptyState}>
        {games => (
          <ResultGrid storedGames={games} showsDate={showsMissing} inputByGame={inputByGame} onInput={setInput} />
        )}
      </PagedList>
    </Screen>
  );
};

export default ScoresScreen;
