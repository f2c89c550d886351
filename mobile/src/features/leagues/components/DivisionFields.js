import { MAX_DIVISIONS } from '@pinnie/rules/leagues';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, Row, Section, TextField } from '../../../components';
import { space } from '../../../theme/theme';
import PlayingTimeFields from './PlayingTimeFields';

export const NEW_DIVISION = { name: '', maxTeams: 8, nights: [], fromTime: null, toTime: null };

const DivisionFields = ({ form }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'divisions' });
  return (
    <Section title={t('leagues.divisions')}>
      {fields.map((field, index) => (
        <Card key={field.id} gap="lg">
          <Row gap="md" align="flex-start">
            <TextField
              grow
              form={form}
              name={`divisions.${index}.name`}
              label={t('leagues.fields.divisionName')}
              autoCapitalize="words"
            />
            <View style={styles.maxTeams}>
              <TextField
                form={form}
                name={`divisions.${index}.maxTeams`}
                label={t('leagues.fields.maxTeams')}
                kind="number"
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={t('leagues.removeDivision', { number: index + 1 })}
                onPress={() => remove(index)}
                style={styles.remove}
              />
            )}
          </Row>
          <PlayingTimeFields form={form} prefix={`divisions.${index}.`} areHoursOptional />
        </Card>
      ))}
      {fields.length < MAX_DIVISIONS && (
        <Button kind="dashed" icon="plus" label={t('leagues.addDivision')} onPress={() => append(NEW_DIVISION)} />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  maxTeams: { width: 84 },
  remove: { marginTop: space.xl + 2, marginHorizontal: -space.sm },
});

export default DivisionFields;
