import { dayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, List, Pinnie, Section, Stack, Table, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';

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

// Not a ListRow, which would truncate a long entry.
const EntryRow = ({ entry }) => {
  const format = useFormat();
  const Container = entry.link ? Tap : View;
  return (
    <Container to={entry.link} style={styles.row}>
      {renderActor(entry)}
      <Stack gap="none" grow>
        <Text>{entry.text}</Text>
        <Text variant="caption" tone="muted">
          {format.time(entry.createdAt)}
        </Text>
      </Stack>
      {Boolean(entry.link) && <Icon name="chevron-right" tone="muted" />}
    </Container>
  );
};

const EntriesByDay = ({ entries }) => {
  const format = useFormat();
  return Object.entries(groupBy(entries, entry => dayOf(entry.createdAt, format.zone))).map(([day, dayEntries]) => (
    <Section key={day} title={upperFirst(format.day(day))}>
      <List>
        {dayEntries.map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </List>
    </Section>
  ));
};

const EntryList = ({ entries }) =>
  useLayout().isWide ? <EntryTable entries={entries} /> : <EntriesByDay entries={entries} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});

export default EntryList;
