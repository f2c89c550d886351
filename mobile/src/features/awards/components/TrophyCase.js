import { useTranslation } from 'react-i18next';
import { EmptyState, List, ListRow, Loaded, Section, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { usePlayerAwards } from '../awardsApi';
import { formatHonorValue } from '../awardText';
import AchievementBadge from './AchievementBadge';
import AwardGrid from './AwardGrid';
import HonorMedal from './HonorMedal';
import TrophyTile from './TrophyTile';

const HonorList = ({ honors }) => {
  const format = useFormat();
  return (
    <List>
      {honors.map(honor => (
        <ListRow
          key={honor.id}
          to={`/trophies/${honor.leagueId}`}
          start={<HonorMedal icon={honor.icon} tier={honor.tier} />}
          title={honor.title}
          subtitle={[`${honor.leagueName} · ${honor.season}`, formatHonorValue(honor, format)]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
    </List>
  );
};

const TrophyCase = ({ card, isOwn }) => {
  const { t } = useTranslation();
  const read = usePlayerAwards(card.userId);
  return (
    <Loaded read={read} skeleton={<Skeleton count={2} height={170} />}>
      {({ trophies, honors }) => (
        <>
          <Section title={t('awards.trophyCase')} link={{ label: t('common.menu.champions'), to: '/champions' }}>
            {trophies.length ? (
              <AwardGrid>
                {trophies.map(trophy => (
                  <TrophyTile key={trophy.id} trophy={trophy} />
                ))}
              </AwardGrid>
            ) : (
              <EmptyState
                icon="trophy-outline"
                title={t('awards.noTrophies')}
                body={t('awards.noTrophiesBody')}
                action={isOwn && { label: t('leagues.browse'), to: '/leagues' }}
              />
            )}
          </Section>
          {honors.length > 0 && (
            <Section title={t('awards.honors')}>
              <HonorList honors={honors} />
            </Section>
          )}
          {card.playerOfGameCount > 0 && (
            <List>
              <ListRow
                start={<AchievementBadge icon="star" tier="gold" size={44} />}
                title={t('cards.playerOfGame')}
                subtitle={t('awards.playerOfGameNote')}
                end={
                  <Text variant="figure" tone="accent">
                    ×{card.playerOfGameCount}
                  </Text>
                }
              />
            </List>
          )}
        </>
      )}
    </Loaded>
  );
};

export default TrophyCase;
