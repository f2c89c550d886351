import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../utils/useAnnouncement';
import Banner from '../Banner';

/** Why a form was not saved. Put it just above the submit button. */
const FormError = ({ form }) => {
  const { t } = useTranslation();
  const { root, ...fields } = useFormState({ control: form.control }).errors;
  const title = root?.message ?? (Object.keys(fields).length > 0 && t('common.checkFields'));
  useAnnouncement(title);
  return Boolean(title) && <Banner role="alert" aria-live="assertive" tone="loss" title={title} />;
};

export default FormError;
