import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Input, Labeled, List, ListRow, Sheet, Stack, Text } from '../../../components';
import { go } from '../../../navigation';
import { useKeys } from '../../../services/useKeys';
import { useAfterDelay } from '../../../utils/useAfterDelay';
import { useSearch } from '../tonightApi';
import { useResultGroups } from '../useResultGroups';

const DEBOUNCE_MS = 150;
const ARROW_OFFSETS = { ArrowDown: 1, ArrowUp: -1 };
const NO_MATCHES = { players: [], teams: [], leagues: [] };

const SearchSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const [isSubmitted, setSubmitted] = useState(false);
  const inputRef = useRef(null);
  const activeRowRef = useRef(null);
  const query = useAfterDelay(text.trim(), DEBOUNCE_MS);
  const search = useSearch(query);
  const groups = useResultGroups(query, (query && search.data) || NO_MATCHES);
  const results = groups.flatMap(([, groupResults]) => groupResults);
  const activeResult = results[activeIndex];
  const isCurrent = query === text.trim() && (!query || search.isFresh || Boolean(search.error));

  const openResult = ({ path }) => {
    onClose();
    go(path, { inOwnTab: path.startsWith('/admin') });
  };
  const changeText = nextText => {
    setText(nextText);
    setActiveIndex(0);
    setSubmitted(false);
  };
  useKeys(event => {
    if (!ARROW_OFFSETS[event.key]) return;
    event.preventDefault();
    setActiveIndex(clamp(activeIndex + ARROW_OFFSETS[event.key], 0, results.length - 1));
  });

  // Focus scrolls the active row into view. The first row leaves focus in the input, so that typing can continue.
  useEffect(() => {
    (activeIndex > 0 ? activeRowRef : inputRef).current?.focus();
  }, [activeIndex]);

  // Enter may be pressed before the results for the typed text have arrived.
  const openActiveResult = useEffectEvent(() => activeResult && openResult(activeResult));
  useEffect(() => {
    if (isSubmitted && isCurrent) openActiveResult();
  }, [isSubmitted, isCurrent]);

  return (
    <Sheet title={t('common.search')} width={600} onClose={onClose}>
      <Input
        ref={inputRef}
        autoFocus
        role="searchbox"
        icon="magnify"
        label={t('tonight.search.label')}
        placeholder={t('tonight.search.label')}
        value={text}
        maxLength={60}
        autoCorrect={false}
        autoCapitalize="none"
        blurOnSubmit={false}
        onChangeText={changeText}
        onSubmitEditing={() => setSubmitted(true)}
      />
      <Stack style={styles.results}>
        {search.error && <Text tone="attention">{search.error.message}</Text>}
        {groups.map(([key, groupResults]) => (
          <Labeled key={key} label={t(`tonight.search.${key}`)}>
            <List>
              {groupResults.map(({ path, ...row }) => (
                <ListRow
                  key={path}
                  {...row}
                  ref={path === activeResult?.path ? activeRowRef : undefined}
                  highlight={path === activeResult?.path}
                  onPress={() => openResult({ path })}
                />
              ))}
            </List>
          </Labeled>
        ))}
        {isCurrent && !search.error && !results.length && (
          <Text tone="muted">{t('tonight.search.empty', { query })}</Text>
        )}
      </Stack>
    </Sheet>
  );
};

// A constant minimum height keeps the input in place while the results change.
const styles = StyleSheet.create({ results: { minHeight: 560 } });

export default SearchSheet;
