import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../../constants/common';
import { onlineStore } from '../../lib/online';
import { colors, sizes, space } from '../../lib/tokens';
import type { CourseTab } from '../../navigation/routes';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { KeyboardRoom } from './KeyboardRoom';
import { Column, Inline, Page, type Width } from './Layout';
import { useRoom } from './room';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** On the right of the header. */
  actions?: ReactNode;
  /** Replaces the back arrow. */
  leading?: ReactNode;
  /** Shows a cross in place of the back arrow. */
  modal?: boolean;
  /** Where the back arrow leads when the screen was opened by a link or a reload. */
  home?: { courseId: string | undefined; tab: CourseTab };
  /** Wraps the children in a scrolling `Page`. Otherwise they get all the room, as a `List` needs. */
  scroll?: boolean;
  /** Pinned beneath the content, and above the keyboard. */
  footer?: ReactNode;
  width?: Width;
  /** Leaves out the header and the safe area, and keeps the children mounted. */
  fullScreen?: boolean;
  /** The children keep clear of the home bar themselves, as a tab bar does. */
  toBottomEdge?: boolean;
  children?: ReactNode;
}

/** With less than this left for the title, the actions move to a line of their own. */
const TITLE_WIDTH = 72;

function OfflineBanner(): ReactElement | null {
  if (useSyncExternalStore(onlineStore.subscribe, onlineStore.get)) return null;
  return (
    <Inline role="status" style={styles.offline}>
      <Icon name="cloud-offline-outline" size={16} color="onDark" />
      <Text variant="caption" color="onDark" style={styles.shrink}>
        {commonText.offlineBanner}
      </Text>
    </Inline>
  );
}

function Header({ title, subtitle, actions, leading, modal, home, width }: Props): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useRoom();

  function goBack(): void {
    if (home?.courseId && navigation.getState()?.routes.at(-2)?.name === 'MyCourses')
      navigation.dispatch(StackActions.replace('CourseHome', { courseId: home.courseId, screen: home.tab }));
    else navigation.goBack();
  }

  return (
    <Column width={width} style={styles.bar}>
      {leading ?? (
        <IconButton
          icon={modal ? 'close' : 'arrow-back'}
          label={modal ? commonText.cancel : commonText.back}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <View style={[styles.titles, { flexBasis: TITLE_WIDTH * fontScale }]}>
        <Text variant="title" heading={1} numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!actions && (
        <Inline gap="xs" style={styles.actions}>
          {actions}
        </Inline>
      )}
    </Column>
  );
}

/** The frame of every stack screen: header, offline banner, safe area and room for the keyboard. */
export function Screen(props: Props): ReactElement {
  const { title, scroll, footer, width, fullScreen, toBottomEdge, children } = props;
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const sides = !fullScreen && { paddingLeft: left, paddingRight: right };
  const paddingBottom = fullScreen || toBottomEdge ? 0 : bottom;
  return (
    <KeyboardRoom keyboardVerticalOffset={-paddingBottom} style={styles.screen}>
      {!fullScreen && (
        <View role="banner" style={[styles.header, sides, { paddingTop: top }]}>
          <Header {...props} />
          <OfflineBanner />
        </View>
      )}
      <View role="main" style={[styles.fill, sides, !footer && { paddingBottom }]}>
        {scroll ? <Page width={width}>{children}</Page> : children}
      </View>
      {!!footer && (
        <View style={[styles.footer, sides, { paddingBottom }]}>
          <Column width={width} style={styles.footerContent}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: sizes.header,
    paddingVertical: space.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  actions: { marginStart: 'auto' },
  back: { marginStart: -space.ms, marginEnd: -space.xs },
  offline: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.dark },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: space.sm, paddingVertical: space.ms },
});
