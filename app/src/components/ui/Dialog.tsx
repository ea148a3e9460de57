import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../../constants/common';
import { colors, radius, shadows, sizes, space } from '../../lib/tokens';
import { IconButton } from './Button';
import { useFocusRecovery } from './focus';
import { KeyboardRoom } from './KeyboardRoom';
import { Inline } from './Layout';
import { useRoom } from './room';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** iOS only: the sheet has left the screen, and another may be shown. */
  onClosed?(): void;
  /** Takes most of the screen's height, for a `List`. */
  tall?: boolean;
  /** Scrolls, title and all, when the children are too high. */
  scroll?: boolean;
  /** Floats in the middle on a phone too. */
  centred?: boolean;
  children: ReactNode;
}

/** A panel over the screen: at its foot on a phone, in its middle on a wide one. */
export function Sheet(props: SheetProps): ReactElement {
  const { visible, title, onClose, onClosed, tall, scroll, centred, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  const floats = useWindowDimensions().width > 600 || centred;
  const { narrow } = useRoom();
  useFocusRecovery(visible);
  const content = (
    <>
      <Inline style={styles.head}>
        <Text variant="title" heading={2} numberOfLines={scroll ? undefined : 2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={commonText.close} onPress={onClose} />
      </Inline>
      {children}
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardRoom style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.place,
            floats && styles.middle,
            floats && narrow && styles.tight,
            { paddingTop: top + space.md },
          ]}
        >
          <View
            style={[styles.panel, floats ? styles.floating : { paddingBottom: bottom }, tall && styles.tall]}
          >
            {scroll ? <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView> : content}
          </View>
        </View>
      </KeyboardRoom>
    </Modal>
  );
}

interface DialogProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  /** Buttons, the main one last. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Dialog({ actions, children, ...rest }: DialogProps): ReactElement {
  return (
    <Sheet centred scroll {...rest}>
      <View style={styles.body}>
        {children}
        {!!actions && (
          <Inline wrap style={styles.actions}>
            {actions}
          </Inline>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  place: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', padding: space.md },
  tight: { padding: space.xs },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  floating: { maxWidth: sizes.dialog, borderRadius: radius.lg },
  tall: { height: 640 },
  head: { alignItems: 'flex-start', paddingStart: space.md, paddingEnd: space.xs, paddingVertical: space.sm },
  title: { flex: 1, paddingVertical: 10 },
  body: { gap: space.md, padding: space.md, paddingTop: space.xs },
  actions: { justifyContent: 'flex-end' },
});
