import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonText } from '../constants/common';
import { shadows, space } from '../lib/tokens';
import { Logo } from './Logo';
import { Card, Column, Inline, Text } from './ui';

interface Props {
  heading: string;
  /** Beneath the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that come before a sign-in. */
export function Welcome({ heading, footer, children }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView role="main" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
          <Column width="form" style={styles.column}>
            <Inline gap="ms" style={styles.brand}>
              <Logo size={40} />
              <Text variant="title">{commonText.appName}</Text>
            </Inline>
            <Text variant="display" heading={1} center>
              {heading}
            </Text>
            <Card style={styles.card}>{children}</Card>
            {footer}
          </Column>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroll: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
  column: { gap: space.lg },
  brand: { justifyContent: 'center' },
  card: { gap: space.md, padding: space.lg, boxShadow: shadows.floating },
});
