import { StyleSheet, View } from 'react-native';
import { pinnieColors, sizes, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import BackButton from './BackButton';
import Glow from './Glow';
import Pinnie from './Pinnie';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/**
 * A `hero` for `Screen`: the crest of `name` in `color`, with `badges`, `subtitle` and `actions`. `icons` go in the
 * toolbar, and `children` under the name.
 */
const CrestHero = ({ name, color, subtitle, badges, actions, icons, children }) => {
  const { isWide } = useLayout();
  const actionRow = actions && <Row wrap>{actions}</Row>;
  return (
    <Stack style={[styles.hero, isWide && styles.wideHero]}>
      <Row gap="xs" style={styles.toolbar}>
        <BackButton />
        <Stack grow />
        {icons}
      </Row>
      <Row gap="lg">
        <View>
          <View style={styles.glow}>
            <Glow color={pinnieColors[color]} opacity={0.28} />
          </View>
          <Pinnie name={name} color={color} size={isWide ? 96 : 76} />
        </View>
        <Stack gap="xs" grow>
          {badges && <Row wrap>{badges}</Row>}
          <Text variant={isWide ? 'display' : 'title'} level={1}>
            {name}
          </Text>
          <Text tone="muted">{subtitle}</Text>
          {children}
        </Stack>
        {isWide && actionRow}
      </Row>
      {!isWide && actionRow}
    </Stack>
  );
};

const styles = StyleSheet.create({
  hero: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xl,
  },
  wideHero: { paddingHorizontal: space.xxl + space.xs, paddingVertical: space.xl },
  toolbar: { marginHorizontal: -space.md },
  glow: { position: 'absolute', top: -80, right: -120, bottom: -80, left: -120, pointerEvents: 'none' },
});

export default CrestHero;
