import { dayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import {
  Columns,
  DatePicker,
  EmptyState,
  Icon,
  List,
  ListRow,
  PagedList,
  Pinnie,
  Screen,
  SearchField,
  Section,
  Table,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import { useDateParam } from '../../console/useDateParam';
import { useChangeLog } from '../changeLogApi';

const renderActor = entry => <Pinnie name={entry.actorName} color={entry.actorColor} />;

const renderChange = entry => (
  <>
    {renderActor(entry)}
    <Text grow>{entry.text}</Text>
    {Boolean(entry.link) && <Icon name="chevron-right" tone="muted" />}
  </>
);

const EntryTable = ({ entries }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = [
    { key: 'createdAt', title: t('changeLog.time'), width: 190, render: entry => format.when(entry.createdAt) },
    { key: 'text', title: t('changeLog.change'), render: renderChange },
  ];
  return <Table label={t('common.menu.changeLog')} columns={columns} rows={entries} linkOf={entry => entry.link} />;
};

const EntriesByDay = ({ entries }) => {
  const format = useFormat();
  return Object.entries(groupBy(entries, entry => dayOf(entry.createdAt, format.zone))).map(([day, dayEntries]) => (
    <Section key={day} title={upperFirst(format.day(day))}>
      <List>
        {dayEntries.map(entry => (
          <ListRow
            key={entry.id}
            start={renderActor(entry)}
            title={entry.text}
            subtitle={format.time(entry.createdAt)}
            to={entry.link ?? undefined}
          />
        ))}
      </List>
    </Section>
  ));
};

const ChangeLogScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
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
        {entries => (isWide ? <EntryTable entries={entries} /> : <EntriesByDay entries={entries} />)}
      </PagedList>
    </Screen>
  );
};

export default ChangeLogScreen;
