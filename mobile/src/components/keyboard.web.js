export { KeyboardAvoidingView } from 'react-native';

// Safari's numeric keypad has no minus sign.
export const SIGNED_KEYBOARD_TYPE = 'default';

export const getReturnKeyProps = (_kind, submit) => ({ onSubmitEditing: submit });
