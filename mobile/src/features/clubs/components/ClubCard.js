import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pinnie, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { pinnieColors, space, tint } from '../../../theme/theme';
import MembershipBadge from './MembershipBadge';

const ClubCard = ({ club }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card flush to={`/clubs/${club.id}`}>
      <Row gap="md" style={[styles.section, { backgroundColor: tint(pinnieColors[club.color], 0.1) }]}>
        <Pinnie name={club.name} color={club.color} size={44} />
        <Stack gap="none" grow>
          <Text variant="heading" lines={2}>
            {club.name}
          </Text>
          <Text variant="caption" tone="muted">
            {t('clubs.memberCount', { count: club.memberCount })}
          </Text>
        </Stack>
        <MembershipBadge state={club.myState} />
      </Row>
      <Stack gap="sm" style={[styles.section, styles.body]}>
        {Boolean(club.description) && (
          <Text tone="muted" lines={2}>
            {club.description}
          </Text>
        )}
        <Row>
          <Icon name="calendar-blank" size={16} tone="muted" />
          <Text variant="label" tone={club.nextEventAt ? 'text' : 'muted'} grow>
            {club.nextEventAt ? format.when(club.nextEventAt) : t('clubs.noEvents')}
          </Text>
          {club.requestCount > 0 && (
            <Text variant="label" tone="attention">
              {t('clubs.requestCount', { count: club.requestCount })}
            </Text>
          )}
        </Row>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.lg, paddingVertical: space.md },
  body: { flexGrow: 1, justifyContent: 'space-between' },
});

export default ClubCard;
