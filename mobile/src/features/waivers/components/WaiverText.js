import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** A waiver's title, version and text, which `maxLines` can shorten. */
const WaiverText = ({ waiver, maxLines, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" level={2}>
          {waiver.title}
        </Text>
        <Text variant="caption" tone="muted">
          {t('waivers.version', { version: waiver.version })} · {format.fullDate(waiver.publishedAt)}
        </Text>
      </Stack>
      <Text selectable lines={maxLines}>
        {maxLines ? waiver.body.replace(/\s+/g, ' ') : waiver.body}
      </Text>
      {children}
    </Card>
  );
};

export default WaiverText;
