import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen } from '../../../components';
import ScoresheetEditor from '../components/ScoresheetEditor';
import { useScoresheet } from '../scoringApi';

const ScoreEntryScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = useScoresheet(route.params.id);
  if (read.data?.home && read.data.away) return <ScoresheetEditor key={read.data.id} storedScoresheet={read.data} />;

  return (
    <Screen title={t('common.menu.scores')}>
      <Loaded read={read}>
        {game => (
          <EmptyState
            icon="tournament"
            title={t('scoring.teamsUnknown')}
            body={t('scoring.teamsUnknownBody')}
            action={{ label: t('scoring.openGame'), to: `/games/${game.id}` }}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default ScoreEntryScreen;
