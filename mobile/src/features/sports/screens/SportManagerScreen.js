import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Grid,
  Icon,
  IconDisc,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  WaitingBadge,
} from '../../../components';
import { pinnieColors } from '../../../theme/theme';
import SportSheet from '../components/SportSheet';
import { useSports } from '../sportsApi';

const SportGrid = ({ sports, onEdit }) => (
  <Grid min={300}>
    {sports.map(sport => (
      <Card key={sport.key} onPress={onEdit && (() => onEdit(sport))}>
        <Row gap="md">
          <IconDisc icon={sport.icon} color={pinnieColors[sport.color]} size={44} />
          <Stack gap="none" grow>
            <Text variant="lead">{sport.name}</Text>
            <Text variant="caption" tone="muted">
              {sport.stats.map(stat => stat.name).join(', ')}
            </Text>
          </Stack>
          {onEdit && <Icon name="pencil-outline" tone="muted" />}
        </Row>
      </Card>
    ))}
  </Grid>
);

const SportManagerScreen = () => {
  const { t } = useTranslation();
  const [customSports, builtInSports] = partition(useSports().all, 'isOwn');
  const [editor, setEditor] = useState(null);
  return (
    <Screen
      title={t('sports.title')}
      badge={<WaitingBadge record="sports" />}
      actions={<Button icon="plus" label={t('sports.add')} onPress={() => setEditor({})} />}
    >
      <Section title={t('sports.custom')}>
        {customSports.length ? (
          <SportGrid sports={customSports} onEdit={sport => setEditor({ sport })} />
        ) : (
          <EmptyState icon="whistle" title={t('sports.none')} body={t('sports.noneBody')} />
        )}
      </Section>
      <Section title={t('sports.builtIn')}>
        <SportGrid sports={builtInSports} />
      </Section>
      {editor && <SportSheet sport={editor.sport} onClose={() => setEditor(null)} />}
    </Screen>
  );
};

export default SportManagerScreen;
