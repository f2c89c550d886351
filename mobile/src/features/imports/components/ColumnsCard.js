import { IMPORT_FIELDS } from '@pinnie/rules/imports';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Labeled, Row, Select, Sheet, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';

/** Shows which column of the file feeds each field, and lets the admin correct the guess. */
const ColumnsCard = ({ importer: { preview, choices, updateChoices } }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [isEditing, setEditing] = useState(false);
  const { header, sample, missingFields } = preview.data;
  const columns = { ...preview.data.columns, ...choices.columns };
  const getFieldName = field => t(`rules.imports.fields.${field}`);
  const options = range(Math.max(header.length, sample.length)).map(index => ({
    value: index,
    label: header[index] || t('imports.columnNumber', { number: index + 1 }),
    note: sample[index],
  }));
  const editButton = (
    <Button
      kind={missingFields.length ? 'primary' : 'secondary'}
      icon="table-cog"
      label={t('imports.changeColumns')}
      onPress={() => setEditing(true)}
    />
  );

  return (
    <>
      {isWide ? (
        <Card gap="sm">
          <Text variant="heading" level={2}>
            {t('imports.columns')}
          </Text>
          {IMPORT_FIELDS.filter(field => options[columns[field]]).map(field => (
            <Row key={field} spread>
              <Text tone="muted">{getFieldName(field)}</Text>
              <Text variant="strong" lines={1}>
                {options[columns[field]].label}
              </Text>
            </Row>
          ))}
          {editButton}
        </Card>
      ) : (
        editButton
      )}
      {isEditing && (
        <Sheet
          title={t('imports.columns')}
          onClose={() => setEditing(false)}
          footer={<Button label={t('common.done')} onPress={() => setEditing(false)} />}
        >
          <Text tone="muted">{t('imports.columnsBody')}</Text>
          {IMPORT_FIELDS.map(field => (
            <Labeled
              key={field}
              label={getFieldName(field)}
              error={missingFields.includes(field) && t('rules.validation.required')}
            >
              <Select
                clearable
                label={getFieldName(field)}
                placeholder={t('imports.noColumn')}
                options={options}
                value={columns[field]}
                onChange={index => updateChoices({ columns: { ...choices.columns, [field]: index } })}
              />
            </Labeled>
          ))}
        </Sheet>
      )}
    </>
  );
};

export default ColumnsCard;
