import { MAX_COPIED_LEAGUES } from '@pinnie/rules/leagues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../api';
import { EmptyState, Icon, List, ListRow, Loaded, Sheet } from '../../../components';
import { useFilterOptions } from '../leaguesApi';
import CopyLeaguesSheet from './CopyLeaguesSheet';

/** Asks for a season, then hands its leagues to `CopyLeaguesSheet`. */
const CopySeasonSheet = ({ onCopied, onClose }) => {
  const { t } = useTranslation();
  const [season, setSeason] = useState(null);
  const options = useFilterOptions();
  const leagues = useRead(season && '/leagues', { params: { season, limit: MAX_COPIED_LEAGUES }, save: false });

  if (leagues.data) {
    const title = `${t('leagues.copy.season')}: ${season}`;
    return <CopyLeaguesSheet title={title} leagues={leagues.data.items} onCopied={onCopied} onClose={onClose} />;
  }
  return (
    <Sheet title={t('leagues.copy.source')} onClose={onClose}>
      <Loaded read={season ? leagues : options}>
        {({ seasons }) =>
          seasons.length ? (
            <List>
              {seasons.map(name => (
                <ListRow
                  key={name}
                  title={name}
                  end={<Icon name="chevron-right" tone="muted" />}
                  onPress={() => setSeason(name)}
                />
              ))}
            </List>
          ) : (
            <EmptyState icon="content-copy" title={t('leagues.copy.noSeasons')} />
          )
        }
      </Loaded>
    </Sheet>
  );
};

export default CopySeasonSheet;
