import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, IconDisc, Row, Text } from '../../../components';
import { space } from '../../../theme/theme';

const MenuTile = ({ item, count }) => {
  const { t } = useTranslation();
  return (
    <Card to={item.path} gap="sm" style={styles.tile}>
      <Row spread align="flex-start">
        <IconDisc icon={item.icon} />
        {count > 0 && <Badge tone="loss" label={count} />}
      </Row>
      <Text variant="strong" lines={2}>
        {t(`common.menu.${item.key}`)}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({ tile: { padding: space.md } });

export default MenuTile;
