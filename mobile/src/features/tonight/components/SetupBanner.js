import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { listSetupSteps } from '../listSetupSteps';
import { useTasks } from '../tonightApi';

/** Links to the next setup step until the school has a schedule. It is hidden while that step is `screenStepKey`. */
const SetupBanner = ({ screenStepKey }) => {
  const { t } = useTranslation();
  const setup = useTasks().data?.setup;
  const steps = setup ? listSetupSteps(setup) : [];
  const nextStep = steps.find(step => !step.isDone);
  if (!nextStep || nextStep.key === screenStepKey) return null;
  return (
    <Banner
      tone="accent"
      icon={nextStep.icon}
      title={t('tonight.setup.next', { step: t(`tonight.setup.${nextStep.key}.title`) })}
      body={t('tonight.setup.progress', { done: steps.filter(step => step.isDone).length, total: steps.length })}
      to={nextStep.path}
    />
  );
};

export default SetupBanner;
