import { fold } from '@pinnie/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../Icon';
import List from '../List';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import Text from '../Text';
import PickerBox from './PickerBox';
import SearchField from './SearchField';

const SEARCHABLE_FROM = 13;

/** One of many `options`, each `{ value, label, note, icon }`, chosen in a sheet. */
const Select = ({ label, options, value, onChange, clearable, ...props }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState(null);
  const matching = options.filter(option => search !== null && fold(option.label).includes(fold(search)));
  const choose = option => {
    setSearch(null);
    return onChange(option.value);
  };

  return (
    <>
      <PickerBox
        label={label}
        icon="chevron-down"
        text={options.find(option => option.value === value)?.label}
        onPress={() => setSearch('')}
        onClear={clearable && (() => onChange(null))}
        {...props}
      />
      {search !== null && (
        <Sheet title={label} onClose={() => setSearch(null)}>
          {options.length >= SEARCHABLE_FROM && <SearchField label={t('common.search')} onSearch={setSearch} />}
          {matching.length ? (
            <List>
              {matching.map(option => (
                <ListRow
                  key={String(option.value)}
                  title={option.label}
                  subtitle={option.note}
                  start={option.icon && <Icon name={option.icon} tone="muted" />}
                  end={option.value === value && <Icon name="check" tone="accent" />}
                  onPress={() => choose(option)}
                />
              ))}
            </List>
          ) : (
            <Text tone="muted">{t('common.noMatches')}</Text>
          )}
        </Sheet>
      )}
    </>
  );
};

export default Select;
