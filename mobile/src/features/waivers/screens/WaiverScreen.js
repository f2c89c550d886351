import { useTranslation } from 'react-i18next';
import { useMe, useSend } from '../../../api';
import { Banner, Button, EmptyState, Loaded, Screen, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { goBack } from '../../../navigation';
import WaiverText from '../components/WaiverText';
import { useWaiver, useWaiverStatus } from '../waiversApi';

const RequiredWaiver = ({ waiver: { id, acceptedAt }, isAccepted }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const send = useSend();
  const record = `waiverAcceptance:${id}`;

  async function acceptWaiver() {
    await send(
      { method: 'POST', url: `/waivers/${id}/acceptances`, record, label: t('waivers.acceptLabel') },
      { done: t('waivers.accepted') },
    );
    goBack();
  }

  return (
    <Loaded read={useWaiver(id)}>
      {waiver => (
        <>
          {isAccepted && (
            <Banner
              tone="win"
              icon="check-circle"
              title={t('waivers.accepted')}
              body={acceptedAt && format.when(acceptedAt)}
            >
              <WaitingBadge record={record} />
            </Banner>
          )}
          <WaiverText waiver={waiver} />
          {!isAccepted && (
            <>
              <Text tone="muted">{t('waivers.consent', { name: me.displayName })}</Text>
              <Button icon="check" label={t('waivers.accept')} onPress={acceptWaiver} />
            </>
          )}
        </>
      )}
    </Loaded>
  );
};

const WaiverScreen = () => {
  const { t } = useTranslation();
  const status = useWaiverStatus();
  return (
    <Screen narrow title={t('waivers.title')}>
      <Loaded read={status}>
        {({ waiver }) =>
          waiver ? (
            <RequiredWaiver waiver={waiver} isAccepted={status.isAccepted} />
          ) : (
            <EmptyState
              icon="file-sign"
              title={t('waivers.notRequired')}
              action={{ label: t('common.goHome'), to: '/play' }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
};

export default WaiverScreen;
