import { useTranslation } from 'react-i18next';
import { Button, Row, WaitingBadge } from '../../../components';
import { useFollowStatus, useFollowToggle } from '../scoreboardApi';

export const FollowToggle = ({ team, isStoredFollowing }) => {
  const { t } = useTranslation();
  const { isFollowing, toggleFollow, record } = useFollowToggle(team, isStoredFollowing);
  return (
    <Row>
      <WaitingBadge record={record} />
      <Button
        kind="secondary"
        icon={isFollowing ? 'star' : 'star-outline'}
        label={t(isFollowing ? 'scoreboard.following' : 'scoreboard.follow')}
        onPress={toggleFollow}
      />
    </Row>
  );
};

const FollowButton = ({ team }) => {
  const status = useFollowStatus(team.id).data;
  if (!status || status.leagueStatus === 'complete') return null;
  return <FollowToggle team={team} isStoredFollowing={status.isFollowing} />;
};

export default FollowButton;
