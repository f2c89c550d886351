import { ALERT_SWITCHES } from '@pinnie/rules/notices';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { Card, Section, Text, Toggle } from '../../../components';

const AlertsSection = ({ profile: { emailOptIn, mutedAlerts }, onChange }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.notifications')}>
      <Card>
        <Toggle
          label={t('settings.emailOptIn')}
          hint={t('settings.emailOptInHint')}
          value={emailOptIn}
          onChange={value => onChange({ emailOptIn: value })}
        />
      </Card>
      <Card>
        <Text variant="caption" tone="muted">
          {t('settings.alertsNote')}
        </Text>
        {ALERT_SWITCHES.map(kind => (
          <Toggle
            key={kind}
            label={t(`settings.alerts.${kind}.label`)}
            hint={t(`settings.alerts.${kind}.hint`)}
            value={!mutedAlerts.includes(kind)}
            onChange={() => onChange({ mutedAlerts: xor(mutedAlerts, [kind]) })}
          />
        ))}
      </Card>
    </Section>
  );
};

export default AlertsSection;
