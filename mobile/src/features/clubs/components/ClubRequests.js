import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Button, IconButton, List, PagedList, PlayerRow, Section, Skeleton, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { getMemberRecord, removeMember, setMemberState, useRequests } from '../clubsApi';

const RequestRow = ({ club, request }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const { userId, displayName: name } = request;
  const approveRequest = () => send(setMemberState(club, userId, 'member'), { done: t('clubs.approved', { name }) });
  const declineRequest = () => send(removeMember(club, userId), { done: t('clubs.declined') });
  const actions = (
    <>
      <IconButton icon="close" tone="muted" label={`${t('clubs.decline')}: ${name}`} onPress={declineRequest} />
      <Button
        label={t('clubs.approve')}
        accessibilityLabel={`${t('clubs.approve')}: ${name}`}
        onPress={approveRequest}
      />
    </>
  );
  return (
    <PlayerRow
      player={request}
      subtitle={format.ago(request.requestedAt)}
      badge={<WaitingBadge record={getMemberRecord(club.id, userId)} />}
      action={actions}
    />
  );
};

const ClubRequests = ({ club }) => {
  const { t } = useTranslation();
  const requests = useRequests(club.id);
  return (
    <Section title={t('clubs.requestsToJoin')}>
      <PagedList list={requests} skeleton={<Skeleton count={1} height={56} />}>
        {items => (
          <List>
            {items.map(request => (
              <RequestRow key={request.userId} club={club} request={request} />
            ))}
          </List>
        )}
      </PagedList>
    </Section>
  );
};

export default ClubRequests;
