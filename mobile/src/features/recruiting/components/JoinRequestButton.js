import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Button } from '../../../components';
import MemberWaitingBadge from '../../teams/components/MemberWaitingBadge';
import { useRecruitingActions } from '../recruitingApi';

const JoinRequestButton = ({ team, hasRequested }) => {
  const { t } = useTranslation();
  const me = useMe();
  const { requestToJoin, cancelRequest } = useRecruitingActions(team);
  return (
    <>
      <MemberWaitingBadge team={team} userId={me.id} />
      {hasRequested ? (
        <Button kind="quiet" label={t('recruiting.cancelRequest')} onPress={cancelRequest} />
      ) : (
        <Button kind="secondary" label={t('recruiting.askToJoin')} onPress={requestToJoin} />
      )}
    </>
  );
};

export default JoinRequestButton;
