import { useEffect, useId } from 'react';
import { useIsShown } from '../navigation/ShownContext';
import PromptHost from './PromptHost';
import { registerSheet, useIsSheetCovered } from './prompts';
import SheetFrame from './SheetFrame';

/** A bottom sheet on a phone and a dialog on a desktop, open while it is rendered. Takes `title`, `onClose`, `footer` and `width`. */
const Sheet = props => {
  const sheetId = useId();
  const isShown = useIsShown();
  const isCovered = useIsSheetCovered(sheetId);
  useEffect(() => (isShown ? registerSheet(sheetId) : undefined), [isShown, sheetId]);
  return isShown && <SheetFrame {...props} isCovered={isCovered} overlay={<PromptHost sheetId={sheetId} />} />;
};

export default Sheet;
