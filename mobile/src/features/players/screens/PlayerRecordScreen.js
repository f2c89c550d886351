import { useTranslation } from 'react-i18next';
import { Columns, Grid, Loaded, Pinnie, Screen, StatTile, Tabs } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import AccountDetails from '../components/AccountDetails';
import ConductHistory from '../components/ConductHistory';
import ConductStatus from '../components/ConductStatus';
import PlayerGames from '../components/PlayerGames';
import { STAT_DIGITS } from '../components/PlayerTable';
import PlayerTeams from '../components/PlayerTeams';
import { usePlayerRecord } from '../playersApi';

const FOUR_TILE_MIN_WIDTH = 1200;
const TAB_PANELS = { teams: PlayerTeams, games: PlayerGames, conduct: ConductHistory };

const PlayerRecord = ({ player }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, width } = useLayout();
  const [tabParam, setTab] = useParam('tab');
  const tabs = Object.keys(TAB_PANELS);
  const tab = tabs.includes(tabParam) ? tabParam : 'teams';
  const TabPanel = TAB_PANELS[tab];
  const side = (
    <>
      <ConductStatus player={player} />
      <AccountDetails player={player} />
    </>
  );
  return (
    <Columns side={side} sideFirst={!isWide} sideWidth={360}>
      <Grid columns={width >= FOUR_TILE_MIN_WIDTH ? 4 : 2}>
        {Object.entries(STAT_DIGITS).map(([key, digits]) => (
          <StatTile key={key} accent label={t(`players.sorts.${key}`)} value={format.number(player[key], digits)} />
        ))}
      </Grid>
      <Tabs options={tabs.map(value => ({ value, label: t(`players.tabs.${value}`) }))} value={tab} onChange={setTab} />
      <TabPanel player={player} />
    </Columns>
  );
};

const PlayerRecordScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = usePlayerRecord(route.params.id);
  return (
    <Screen
      title={read.data?.displayName ?? t('players.player')}
      subtitle={read.data?.email}
      icons={read.data && <Pinnie number={read.data.jerseyNumber} color={read.data.jerseyColor} size={48} />}
    >
      <Loaded read={read}>{player => <PlayerRecord player={player} />}</Loaded>
    </Screen>
  );
};

export default PlayerRecordScreen;
