import { Platform } from 'react-native';

export { KeyboardAvoidingView } from 'react-native-keyboard-controller';

// The numeric keypad has a minus sign on Android, but not on iOS.
export const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const SUBMITTING_KINDS = ['password', 'newPassword', 'code'];

/**
 * Returns the return key's props for a single-line field of `kind`. People press it to dismiss the keyboard, so it
 * submits only credentials. Setting `enterKeyHint` also adds a Done button to iOS number pads, which have no return key.
 */
export const getReturnKeyProps = (kind, submit) =>
  SUBMITTING_KINDS.includes(kind) ? { enterKeyHint: 'go', onSubmitEditing: submit } : { enterKeyHint: 'done' };
