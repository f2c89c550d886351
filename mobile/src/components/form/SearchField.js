import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterDelay } from '../../utils/useAfterDelay';
import IconButton from '../IconButton';
import Input from './Input';

/** Calls `onSearch(text)` when typing pauses. */
const SearchField = ({ label, onSearch, initial = '', ...props }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const settled = useAfterDelay(text.trim(), 150);
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    search(settled);
  }, [settled]);

  const clear = text !== '' && (
    <IconButton icon="close" tone="muted" label={t('common.clear')} onPress={() => setText('')} />
  );
  return (
    <Input
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      maxLength={60}
      autoCorrect={false}
      end={clear}
      {...props}
    />
  );
};

export default SearchField;
