import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Sheet, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import AwardPoster from '../../sharing/components/AwardPoster';
import ShareSheet from '../../sharing/components/ShareSheet';
import { formatRarity } from '../awardText';
import { MEASURE_LINKS } from '../measureLinks';
import AchievementBadge from './AchievementBadge';
import AchievementProgress from './AchievementProgress';

/** An achievement's details. For the owner of an earned one, the details are its shareable poster. */
const AchievementSheet = ({ achievement, card, isOwn, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, description, requirement, icon, tier, earnedAt, gameId, isManual, note } = achievement;
  const earnedText =
    earnedAt && t(isManual ? 'awards.givenOn' : 'awards.earnedOn', { date: format.fullDate(earnedAt) });
  const caption = [earnedText, formatRarity(achievement)].filter(Boolean).join(' · ');
  const gameButton = Boolean(gameId) && (
    <Button kind="secondary" label={t('awards.seeGame')} to={`/games/${gameId}`} onPress={onClose} />
  );

  if (isOwn && earnedAt) {
    const award = { kind: 'achievement', title, icon, tier, description: description || requirement };
    const renderPoster = ref => <AwardPoster ref={ref} award={award} holderName={card.displayName} caption={caption} />;
    return (
      <ShareSheet title={title} renderPoster={renderPoster} action={gameButton} onClose={onClose}>
        {Boolean(note) && <Banner tone="accent" icon="message-text" title={t('awards.staffNote')} body={note} />}
      </ShareSheet>
    );
  }

  const link = isOwn && MEASURE_LINKS[achievement.measure];
  const footer = link ? <Button label={t(link.labelKey)} to={link.path} onPress={onClose} /> : gameButton;
  return (
    <Sheet title={title} width={400} footer={footer} onClose={onClose}>
      <Stack align="center">
        <AchievementBadge icon={icon} tier={tier} size={104} isLocked={!earnedAt} />
        <Badge tone={tier} label={t(`awards.tiers.${tier}`)} />
        <Text variant="lead" align="center">
          {requirement}
        </Text>
        {Boolean(description) && <Text align="center">{description}</Text>}
        <AchievementProgress achievement={achievement} />
        <Text tone="muted" align="center">
          {caption}
        </Text>
      </Stack>
    </Sheet>
  );
};

export default AchievementSheet;
