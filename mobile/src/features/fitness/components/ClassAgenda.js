import { dayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import upperFirst from 'lodash/upperFirst';
import { List, Section } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** Renders `classes` as one list for each local day. `renderRow(fitnessClass)` returns a keyed row. */
const ClassAgenda = ({ classes, renderRow }) => {
  const format = useFormat();
  const classesByDay = groupBy(classes, ({ startsAt }) => dayOf(startsAt, format.zone));
  return Object.entries(classesByDay).map(([day, dayClasses]) => (
    <Section key={day} title={upperFirst(format.longDate(day))}>
      <List>{dayClasses.map(renderRow)}</List>
    </Section>
  ));
};

export default ClassAgenda;
