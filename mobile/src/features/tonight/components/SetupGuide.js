import { useTranslation } from 'react-i18next';
import { useMe, useRuntime } from '../../../api';
import { Badge, Button, Card, IconDisc, ProgressBar, Row, Stack, Text } from '../../../components';
import { shareLink } from '../../../services/shareLink';
import { listSetupSteps } from '../listSetupSteps';

const SetupStep = ({ step, league, isCurrent }) => {
  const { t } = useTranslation();
  const { serverUrl } = useRuntime();
  const shareLeague = () => shareLink(league.name, `${serverUrl}/leagues/${league.id}`);
  const action = step.key === 'teams' ? { onPress: shareLeague } : { to: step.path };
  const pendingTone = isCurrent ? 'accent' : 'muted';
  const values = { league: league?.name, minRoster: league?.minRoster, ready: league?.eligibleTeamCount };
  return (
    <Row gap="md" align={isCurrent ? 'flex-start' : 'center'}>
      <IconDisc icon={step.isDone ? 'check-bold' : step.icon} tone={step.isDone ? 'win' : pendingTone} size={40} />
      <Stack gap="sm" align="flex-start" grow>
        <Text variant="lead" tone={isCurrent ? 'text' : 'muted'}>
          {t(`tonight.setup.${step.key}.title`)}
        </Text>
        {isCurrent && (
          <>
            <Text tone="muted">{t(`tonight.setup.${step.key}.body`, values)}</Text>
            <Button label={t(`tonight.setup.${step.key}.action`)} {...action} />
          </>
        )}
      </Stack>
      {step.isDone && <Badge tone="win" label={t('common.done')} />}
    </Row>
  );
};

const SetupGuide = ({ setup }) => {
  const { t } = useTranslation();
  const steps = listSetupSteps(setup);
  const currentStep = steps.find(step => !step.isDone);
  const doneCount = steps.filter(step => step.isDone).length;
  const progress = t('tonight.setup.progress', { done: doneCount, total: steps.length });
  return (
    <Card highlight gap="xl">
      <Stack gap="sm">
        <Text variant="figure" level={2}>
          {t('tonight.setup.title', { school: useMe().school.name })}
        </Text>
        <Text tone="muted">{progress}</Text>
        <ProgressBar label={progress} share={doneCount / steps.length} height={6} />
      </Stack>
      {steps.map(step => (
        <SetupStep key={step.key} step={step} league={setup.league} isCurrent={step === currentStep} />
      ))}
    </Card>
  );
};

export default SetupGuide;
