import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components';
import { usePosterShare } from '../usePosterShare';

/** Previews `renderPoster(ref)` above a Share button. `title` also names the file, and `action` is a second button. */
const ShareSheet = ({ title, renderPoster, action, onClose, children }) => {
  const { t } = useTranslation();
  const { posterRef, sharePoster } = usePosterShare(title);
  const footer = (
    <>
      {action}
      <Button icon="share-variant" label={t('sharing.shareImage')} onPress={sharePoster} />
    </>
  );
  return (
    <Sheet title={title} width={400} footer={footer} onClose={onClose}>
      {renderPoster(posterRef)}
      {children}
    </Sheet>
  );
};

export default ShareSheet;
