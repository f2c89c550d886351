import { XP_BY_SOURCE } from '@pinnie/rules/cards';
import { useTranslation } from 'react-i18next';
import { IconDisc, List, ListRow, Sheet, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors } from '../../../theme/theme';
import { formatLevel } from '../cardText';
import LevelProgress from './LevelProgress';

const ICONS_BY_SOURCE = {
  games: 'tshirt-crew',
  fairGames: 'handshake',
  wins: 'thumb-up',
  playerOfGame: 'star',
  championships: 'trophy',
  classes: 'dumbbell',
};

const LevelSheet = ({ card, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet title={formatLevel(card.xp)} onClose={onClose}>
      <Text tone="muted">{t('cards.levelExplanation', { xp: format.number(card.xp) })}</Text>
      <LevelProgress xp={card.xp} color={colors.accent} />
      <List>
        {Object.entries(XP_BY_SOURCE).map(([source, xp]) => (
          <ListRow
            key={source}
            start={<IconDisc icon={ICONS_BY_SOURCE[source]} />}
            title={t(`cards.xpSources.${source}`)}
            subtitle={card.xpSources && t('cards.soFar', { total: card.xpSources[source] })}
            end={
              <Text variant="strong" tone="accent">
                {t('cards.xpEach', { xp })}
              </Text>
            }
          />
        ))}
      </List>
    </Sheet>
  );
};

export default LevelSheet;
