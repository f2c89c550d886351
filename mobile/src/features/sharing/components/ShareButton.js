import { useState } from 'react';
import { Button, IconButton } from '../../../components';
import ShareSheet from './ShareSheet';

/** Opens a `ShareSheet` with the remaining props. */
const ShareButton = ({ label, isIconOnly, kind = 'secondary', ...sheetProps }) => {
  const [isOpen, setOpen] = useState(false);
  const buttonProps = { icon: 'share-variant', label, onPress: () => setOpen(true) };
  return (
    <>
      {isIconOnly ? <IconButton {...buttonProps} /> : <Button kind={kind} {...buttonProps} />}
      {isOpen && <ShareSheet {...sheetProps} onClose={() => setOpen(false)} />}
    </>
  );
};

export default ShareButton;
