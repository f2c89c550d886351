import { useTranslation } from 'react-i18next';
import { useIsShown } from '../navigation/ShownContext';
import { useIsSlow } from '../utils/useAfterDelay';
import Banner from './Banner';
import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import Spinner from './Spinner';
import Stack from './Stack';

/** Draws a read's loading and failed states, and otherwise `children(data)`. */
const Loaded = ({ read, skeleton = <Skeleton />, children }) => {
  const { t } = useTranslation();
  const { data, error } = read;
  // A covered screen skips its reads. Its spinner would render on every frame and starve lazily loaded screens.
  const isSlow = useIsSlow(useIsShown() && data === undefined && !error);
  const retry = { label: t('common.retry'), kind: 'secondary', onPress: () => read.refetch() };

  if (data !== undefined) {
    return (
      <>
        {error?.status > 0 && (
          <Banner title={t('outbox.showingSaved')} body={error.message}>
            <Button {...retry} />
          </Banner>
        )}
        {children(data)}
      </>
    );
  }
  if (error?.status === 0)
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="attention"
        title={t('common.notSavedOffline')}
        body={error.message}
        action={retry}
      />
    );
  if (error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="loss"
        title={t('common.loadFailed')}
        body={error.message}
        action={retry}
      />
    );
  return (
    <Stack>
      {isSlow && <Spinner />}
      {skeleton}
    </Stack>
  );
};

export default Loaded;
