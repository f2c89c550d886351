import { getLevel } from '@pinnie/rules/cards';
import { useTranslation } from 'react-i18next';
import { ProgressBar, Stack, Text } from '../../../components';
import { tint } from '../../../theme/theme';

const LevelProgress = ({ xp, color }) => {
  const { t } = useTranslation();
  const { level, minXp, nextXp } = getLevel(xp);
  const label = t('cards.xpToLevel', { xp: nextXp - xp, level: level + 1 });
  return (
    <Stack gap="xs">
      <ProgressBar label={label} share={(xp - minXp) / (nextXp - minXp)} color={color} trackColor={tint(color, 0.2)} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Stack>
  );
};

export default LevelProgress;
