import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pinnie, Stack, Text } from '../../../components';
import { colors, tint } from '../../../theme/theme';

const ChampionCard = ({ team }) => {
  const { t } = useTranslation();
  return (
    <Card highlight to={`/teams/${team.id}`} style={styles.card}>
      <Pinnie name={team.name} color={team.color} size={48} />
      <Stack gap="none" grow>
        <Text variant="badge" tone="accent">
          {t('playoffs.champions')}
        </Text>
        <Text variant="figure">{team.name}</Text>
      </Stack>
      <Icon name="trophy" tone="accent" size={40} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', backgroundColor: tint(colors.accent, 0.1) },
});

export default ChampionCard;
