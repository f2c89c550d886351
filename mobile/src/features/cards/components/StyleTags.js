import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';

const MAX_VISIBLE_TAGS = 2;

const StyleTags = ({ tags, color }) => {
  const { t } = useTranslation();
  const labels = tags.slice(0, MAX_VISIBLE_TAGS).map(tag => t(`cards.tags.${tag.code}.title`));
  if (tags.length > MAX_VISIBLE_TAGS) labels.push(`+${tags.length - MAX_VISIBLE_TAGS}`);
  return (
    <Row wrap gap="xs">
      {labels.map(label => (
        <View key={label} style={styles.tag}>
          <Text variant="badge" color={color}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: { paddingVertical: space.xs, paddingHorizontal: 7, borderRadius: radius.badge, backgroundColor: colors.ground },
});

export default StyleTags;
