import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const hidden: object = { visibility: 'hidden' };

/** A screen or a tab. On the web, one that is left only moves behind the others, where the keyboard would still reach it. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.fill, isBehind && hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
