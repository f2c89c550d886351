import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../../api';
import { Banner, Button, Row, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, space } from '../../../theme/theme';
import AwardPoster from '../../sharing/components/AwardPoster';
import { usePosterShare } from '../../sharing/usePosterShare';
import { sortByPrestige } from '../sortAwards';
import AwardEmblem from './AwardEmblem';
import Confetti from './Confetti';

const AwardPicker = ({ label, awards, selected, onSelect }) => (
  <Row wrap gap="xs" align="stretch" role="radiogroup" aria-label={label} style={styles.picker}>
    {awards.map(award => (
      <Tap
        key={award.id}
        role="radio"
        aria-checked={award === selected}
        onPress={() => onSelect(award.id)}
        style={[styles.option, award === selected && styles.selectedOption]}
      >
        <AwardEmblem award={award} size={40} />
        <Text variant="caption" align="center" lines={2}>
          {award.title}
        </Text>
      </Tap>
    ))}
  </Row>
);

const CelebrationModal = ({ awards, onDismiss }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const { displayName } = useMe();
  const [selectedId, setSelectedId] = useState(null);
  const sortedAwards = sortByPrestige(awards);
  const award = sortedAwards.find(({ id }) => id === selectedId) ?? sortedAwards[0];
  const { posterRef, sharePoster } = usePosterShare(award.title);
  const title = t('awards.celebrationTitle', { count: awards.length });

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <View
        testID="unlock-celebration"
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.column}>
          <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
            <Text variant="title" level={2} align="center">
              {title}
            </Text>
            <AwardPoster
              ref={posterRef}
              award={award}
              holderName={displayName}
              caption={format.fullDate(award.earnedAt)}
            />
            {Boolean(award.note) && (
              <Banner tone="accent" icon="message-text" title={t('awards.staffNote')} body={award.note} />
            )}
            {awards.length > 1 && (
              <AwardPicker label={title} awards={sortedAwards} selected={award} onSelect={setSelectedId} />
            )}
          </ScrollView>
          <Row>
            <Button grow kind="secondary" icon="share-variant" label={t('common.share')} onPress={sharePoster} />
            <Button grow label={t('awards.dismissCelebration')} onPress={onDismiss} />
          </Row>
        </View>
        <Confetti />
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ground },
  column: { width: '100%', maxWidth: 374, flexShrink: 1, gap: space.lg, padding: space.lg },
  scroll: { flexGrow: 0 },
  content: { gap: space.lg },
  picker: { justifyContent: 'center' },
  option: { width: '32%', alignItems: 'center', gap: space.xs, padding: space.sm, borderRadius: radius.button },
  selectedOption: { backgroundColor: colors.raised },
});

export default CelebrationModal;
