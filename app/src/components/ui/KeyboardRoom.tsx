import { type ReactElement, useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, type KeyboardAvoidingViewProps, Platform } from 'react-native';
import { keyboardStore } from '../../lib/keyboard';

/** Keeps its children above the keyboard. */
export function KeyboardRoom(props: KeyboardAvoidingViewProps): ReactElement {
  const open = useSyncExternalStore(keyboardStore.subscribe, keyboardStore.get);
  // Edge to edge, Android reports a closed keyboard as high as both system bars, which would leave a gap.
  return <KeyboardAvoidingView behavior="padding" enabled={open || Platform.OS !== 'android'} {...props} />;
}
