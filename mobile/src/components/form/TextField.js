import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import { SIGNED_KEYBOARD_TYPE, getReturnKeyProps } from '../keyboard';
import Input from './Input';
import Labeled from './Labeled';
import { useField } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  email: { ...VERBATIM, icon: 'email-outline', inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, icon: 'lock-outline', autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, icon: 'lock-outline', autoComplete: 'new-password' },
  code: { icon: 'key-outline', autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' },
  number: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  signed: { keyboardType: SIGNED_KEYBOARD_TYPE, selectTextOnFocus: true },
};

/** `kind` picks the keypad and the like. `limit` shows how many characters are used. */
const TextField = ({ form, name, label, hint, kind, limit, grow, ...props }) => {
  const { t } = useTranslation();
  const { value, onChange, onBlur, ref, error } = useField(form, name);
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const text = String(value ?? '');
  const reveal = isSecret && (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setRevealed(!isRevealed)}
    />
  );

  return (
    <Labeled label={label} aside={limit && `${text.length}/${limit}`} hint={hint} error={error} grow={grow}>
      <Input
        ref={ref}
        label={label}
        value={text}
        onChangeText={typed => onChange(kind === 'decimal' ? typed.replace(',', '.') : typed)}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        secureTextEntry={isSecret && !isRevealed}
        end={reveal}
        {...(!props.multiline && getReturnKeyProps(kind, form.submit))}
        {...KINDS[kind]}
        {...props}
      />
    </Labeled>
  );
};

export default TextField;
