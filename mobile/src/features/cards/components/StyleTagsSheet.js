import { useTranslation } from 'react-i18next';
import { IconDisc, List, ListRow, Sheet, Text } from '../../../components';
import { useSports } from '../../sports/sportsApi';
import { getMetricName } from '../cardText';

const ICONS_BY_TAG = {
  goToScorer: 'target',
  captain: 'crown',
  onFire: 'fire',
  fairPlayer: 'handshake',
  allRounder: 'shape',
  reliable: 'calendar-check',
};

const StyleTagRow = ({ tag }) => {
  const { t, i18n } = useTranslation();
  const sport = useSports().get(tag.sport);
  const explanation = t(tag.stat ? 'cards.statTagExplanation' : `cards.tags.${tag.code}.explanation`, {
    value: tag.value.toLocaleString(i18n.language),
    threshold: tag.threshold.toLocaleString(i18n.language),
    sport: sport.name,
    stat: getMetricName(sport, tag.stat),
  });
  return (
    <ListRow
      start={<IconDisc icon={ICONS_BY_TAG[tag.code] ?? sport.icon} />}
      title={t(`cards.tags.${tag.code}.title`)}
      subtitle={explanation}
    />
  );
};

const StyleTagsSheet = ({ card, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cards.playingStyle')} onClose={onClose}>
      <Text tone="muted">{t('cards.playingStyleExplanation')}</Text>
      <List>
        {card.tags.map(tag => (
          <StyleTagRow key={tag.code} tag={tag} />
        ))}
      </List>
    </Sheet>
  );
};

export default StyleTagsSheet;
