import { isCalledOff } from '@pinnie/rules/games';
import { addDays } from '@pinnie/rules/time';
import { day } from '@pinnie/rules/validation';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsAdmin, useRequest } from '../../../api';
import { Button, DatePicker, EmptyState, IconButton, PagedList, Row, Screen, Stack, Tabs } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import ResultGrid from '../components/ResultGrid';
import { fetchScoresheets, useGamesMissingScores, useGamesOnDate } from '../scoringApi';
import { useDiscardGuard } from '../useDiscardGuard';
import { usePrintScoresheets } from '../usePrintScoresheets';

const dateSchema = day().required();
const isPrintable = game => Boolean(game.home && game.away) && !isCalledOff(game);

const PrintButton = ({ date }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const request = useRequest();
  const printScoresheets = usePrintScoresheets();
  const printDate = async () => printScoresheets((await fetchScoresheets(request, date)).filter(isPrintable));
  const props = { icon: 'printer', label: t('scoring.printAll'), onPress: printDate };
  return isWide ? <Button kind="secondary" {...props} /> : <IconButton filled {...props} />;
};

const DateSelector = ({ date, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row style={styles.dateSelector}>
      <IconButton
        filled
        icon="chevron-left"
        label={t('scoring.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Stack grow>
        <DatePicker label={t('scoring.date')} value={date} onChange={onChange} />
      </Stack>
      <IconButton filled icon="chevron-right" label={t('scoring.nextDay')} onPress={() => onChange(addDays(date, 1))} />
    </Row>
  );
};

const ScoresScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useIsAdmin();
  const [tab, setTab] = useParam('tab');
  const [dateParam, setDate] = useParam('date');
  const date = dateSchema.isValidSync(dateParam) ? dateParam : format.today();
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
      large
      title={t('common.menu.scores')}
      subtitle={showsMissing ? t('scoring.missingSubtitle') : format.longDate(date)}
      icons={!showsMissing && gamesOnDate.items.some(isPrintable) && <PrintButton date={date} />}
    >
      <Tabs options={tabs} value={showsMissing ? 'missing' : 'date'} onChange={setTab} />
      {!showsMissing && <DateSelector date={date} onChange={setDate} />}
      <PagedList list={showsMissing ? missingGames : gamesOnDate} empty={emptyState}>
        {games => (
          <ResultGrid storedGames={games} showsDate={showsMissing} inputByGame={inputByGame} onInput={setInput} />
        )}
      </PagedList>
    </Screen>
  );
};

const styles = StyleSheet.create({ dateSelector: { maxWidth: 400 } });

export default ScoresScreen;
