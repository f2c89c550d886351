import { useTranslation } from 'react-i18next';
import CardPoster from './CardPoster';
import ShareButton from './ShareButton';

const ShareCardButton = ({ card }) => {
  const { t } = useTranslation();
  return (
    <ShareButton
      isIconOnly
      label={t('sharing.shareCard')}
      title={card.displayName}
      renderPoster={ref => <CardPoster ref={ref} card={card} />}
    />
  );
};

export default ShareCardButton;
