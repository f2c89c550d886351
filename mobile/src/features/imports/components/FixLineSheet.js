import { SIDES } from '@pinnie/rules/games';
import { correctionSchema } from '@pinnie/rules/imports';
import { clockOf, dayOf } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { Banner, DateField, FormSheet, Row, SelectField, TextField, TimeField, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const FixLineSheet = ({ line, teams, onSave, onClose }) => {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const getTeamName = side => teams.find(team => team.id === line[`${side}TeamId`])?.name;
  const initialValues = {
    ...line.fields,
    line: line.line,
    date: line.startsAt ? dayOf(line.startsAt, zone) : (line.date ?? undefined),
    time: line.startsAt ? clockOf(line.startsAt, zone) : (line.time ?? undefined),
    home: getTeamName('home'),
    away: getTeamName('away'),
  };
  const form = useForm(correctionSchema, initialValues, correction => {
    onSave(correction);
    onClose();
  });
  const getFieldProps = name => ({ form, name, label: t(`rules.imports.fields.${name}`) });
  const teamOptions = teams.map(team => ({ value: team.name, label: team.name }));

  return (
    <FormSheet form={form} title={t('imports.line', { line: line.line })} action={t('imports.apply')} onClose={onClose}>
      <Banner tone="loss" title={line.problems.map(problem => problem.message).join('\n')} />
      <Row align="flex-start">
        <DateField grow {...getFieldProps('date')} />
        <TimeField grow {...getFieldProps('time')} />
      </Row>
      {SIDES.map(side => (
        <SelectField key={side} options={teamOptions} {...getFieldProps(side)} />
      ))}
      <TextField placeholder={t('rules.games.unannounced')} {...getFieldProps('venue')} />
      <Row align="flex-start">
        {SIDES.map(side => (
          <TextField key={side} grow kind="number" {...getFieldProps(`${side}Score`)} />
        ))}
      </Row>
    </FormSheet>
  );
};

export default FixLineSheet;
