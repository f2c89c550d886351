import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, List, Pills, Text } from '../../../components';
import FixLineSheet from './FixLineSheet';
import LineRow from './LineRow';

const OUTCOMES = ['problem', 'new', 'result', 'skipped', 'excluded'];
const PAGE_SIZE = 50;

/** Asks what the file leaves ambiguous. `name` is the field of the import that takes the answer. */
const AmbiguityQuestion = ({ name, values, importer }) => {
  const { t } = useTranslation();
  const question = t(`imports.${name}.question`);
  return (
    <Card stripe="attention" gap="xs">
      <Text variant="strong">{question}</Text>
      <Pills
        wrap
        label={question}
        options={values.map(value => ({ value, label: t(`imports.${name}.${value}`) }))}
        value={importer.choices[name]}
        onChange={value => importer.updateChoices({ [name]: value })}
      />
    </Card>
  );
};

const ImportPreview = ({ importer }) => {
  const { t } = useTranslation();
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [editedLine, setEditedLine] = useState(null);
  const { lines, teams, missingFields, needsDateOrder, needsMeridiem } = importer.preview.data;

  if (missingFields.length) {
    const fields = missingFields.map(field => t(`rules.imports.fields.${field}`)).join(', ');
    return (
      <EmptyState
        icon="table-question"
        tone="attention"
        title={t('imports.missingColumns')}
        body={t('imports.missingColumnsBody', { fields })}
      />
    );
  }
  if (!lines.length)
    return <EmptyState icon="table-question" title={t('imports.noLines')} body={t('imports.noLinesBody')} />;

  const counts = countBy(lines, 'outcome');
  const outcome = counts[chosenOutcome] ? chosenOutcome : null;
  const matchingLines = lines.filter(line => !outcome || line.outcome === outcome);
  const options = [
    { value: null, label: `${t('common.all')} · ${lines.length}` },
    ...OUTCOMES.filter(value => counts[value]).map(value => ({
      value,
      label: `${t(`imports.outcomes.${value}`)} · ${counts[value]}`,
    })),
  ];

  /** Corrects every occurrence of a misspelled team name, since files repeat them. */
  const replaceTeamName = (text, name) =>
    importer.correctLines(
      lines.flatMap(({ line, fields }) =>
        ['home', 'away'].filter(field => fields[field] === text).map(field => ({ line, [field]: name })),
      ),
    );

  return (
    <>
      {needsDateOrder && <AmbiguityQuestion name="dateOrder" values={['monthFirst', 'dayFirst']} importer={importer} />}
      {needsMeridiem && <AmbiguityQuestion name="meridiem" values={['pm', 'am']} importer={importer} />}
      <Pills label={t('imports.filter')} options={options} value={outcome} onChange={setChosenOutcome} />
      <List>
        {matchingLines.slice(0, shownCount).map(line => (
          <LineRow
            key={line.line}
            line={line}
            teams={teams}
            onFix={() => setEditedLine(line)}
            onToggle={() => importer.toggleExcluded([line.line])}
            onReplaceTeam={replaceTeamName}
          />
        ))}
      </List>
      {matchingLines.length > shownCount && (
        <Button kind="secondary" label={t('common.showMore')} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
      {editedLine && (
        <FixLineSheet
          line={editedLine}
          teams={teams}
          onSave={correction => importer.correctLines([correction])}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
};

export default ImportPreview;
