import { useTranslation } from 'react-i18next';
import { Columns, DatePicker, EmptyState, PagedList, Screen, SearchField } from '../../../components';
import { useParam } from '../../../navigation';
import { useDateParam } from '../../console/useDateParam';
import { useChangeLog } from '../changeLogApi';
import EntryList from '../components/EntryList';

const ChangeLogScreen = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useParam('q', '');
  const [date, setDate] = useDateParam(null);
  const log = useChangeLog({ q: query, date });
  const empty =
    query || date ? (
      <EmptyState title={t('common.noMatches')} body={t('changeLog.noMatchesBody')} />
    ) : (
      <EmptyState icon="history" title={t('changeLog.empty')} body={t('changeLog.emptyBody')} />
    );
  const datePicker = (
    <DatePicker
      label={t('changeLog.day')}
      placeholder={t('changeLog.anyDay')}
      value={date}
      onChange={setDate}
      clearable
    />
  );

  return (
    <Screen title={t('common.menu.changeLog')} subtitle={t('changeLog.subtitle')}>
      <Columns side={datePicker} sideWidth={240}>
        <SearchField label={t('changeLog.search')} initial={query} onSearch={setQuery} />
      </Columns>
      <PagedList list={log} empty={empty}>
        {entries => <EntryList entries={entries} />}
      </PagedList>
    </Screen>
  );
};

export default ChangeLogScreen;
