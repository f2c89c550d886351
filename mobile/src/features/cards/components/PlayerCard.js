import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon, Pinnie, Row, Stack, Tap, Text, explain } from '../../../components';
import { colors, pinnieColors, radius, sizes, space } from '../../../theme/theme';
import { formatLevel } from '../cardText';
import { usePressSpring } from '../usePressSpring';
import CareerFigures from './CareerFigures';
import JerseySheet from './JerseySheet';
import LevelProgress from './LevelProgress';
import LevelSheet from './LevelSheet';
import MeshPattern from './MeshPattern';
import StyleTagsSheet from './StyleTagsSheet';
import StyleTags from './StyleTags';

const SHEETS = { jersey: JerseySheet, level: LevelSheet, tags: StyleTagsSheet };

const PlayerCard = ({ card, isOwn }) => {
  const { t } = useTranslation();
  const { springStyle, pressHandlers } = usePressSpring();
  const [sheetKey, setSheetKey] = useState(null);
  const OpenSheet = SHEETS[sheetKey];
  const color = pinnieColors[card.jerseyColor];
  const jerseyTitle = t('cards.jersey.number', { number: card.jerseyNumber });
  const openJersey = () =>
    isOwn ? setSheetKey('jersey') : explain({ title: jerseyTitle, body: t('cards.jersey.explanation') });

  return (
    <>
      <Animated.View style={[styles.card, { backgroundColor: color }, springStyle]}>
        <MeshPattern />
        <Row gap="lg">
          <Tap label={isOwn ? t('cards.jersey.edit') : jerseyTitle} onPress={openJersey} {...pressHandlers}>
            <Pinnie number={card.jerseyNumber} size={82} fill={colors.ground} ink={color} />
            {isOwn && (
              <View style={[styles.editIcon, { backgroundColor: color }]}>
                <Icon name="pencil" size={13} tone="onAccent" />
              </View>
            )}
          </Tap>
          <Stack gap="none" grow>
            <Tap onPress={() => setSheetKey('level')} {...pressHandlers}>
              <Text variant="title" tone="onAccent" lines={2}>
                {card.displayName}
              </Text>
              <Text variant="strong" tone="onAccent">
                {formatLevel(card.xp)}
              </Text>
            </Tap>
            {card.tags.length > 0 && (
              <Tap style={styles.tags} onPress={() => setSheetKey('tags')} {...pressHandlers}>
                <StyleTags tags={card.tags} color={color} />
              </Tap>
            )}
          </Stack>
        </Row>
        <Tap style={styles.level} onPress={() => setSheetKey('level')} {...pressHandlers}>
          <LevelProgress xp={card.xp} color={colors.onAccent} />
        </Tap>
        <CareerFigures totals={card} isOnColor />
      </Animated.View>
      {OpenSheet && <OpenSheet card={card} onClose={() => setSheetKey(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.hero, overflow: 'hidden' },
  editIcon: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.ground,
    borderRadius: radius.pill,
  },
  tags: { minHeight: sizes.touch, justifyContent: 'center', marginBottom: -space.sm },
  level: { minHeight: sizes.touch, justifyContent: 'center' },
});

export default PlayerCard;
