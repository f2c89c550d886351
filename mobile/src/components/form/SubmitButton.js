import { useFormState } from 'react-hook-form';
import Button from '../Button';

const SubmitButton = ({ form, ...props }) => {
  const { isSubmitting } = useFormState({ control: form.control });
  return <Button onPress={form.submit} isBusy={isSubmitting} {...props} />;
};

export default SubmitButton;
