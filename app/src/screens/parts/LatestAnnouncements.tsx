import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Column, Icon, Text, Touchable } from '../../components/ui';
import { boardText as text } from '../../constants/discussion';
import { useThreads } from '../../hooks/board';
import { useCourse } from '../../hooks/courses';
import { colors, sizes, space } from '../../lib/tokens';
import type { TabProps } from '../../navigation/routes';
import { UnsentNotice } from './UnsentNotice';

/** Below this height, a second line would take too much from the tab beneath. */
const TALL_WINDOW = 700;

function Line({ title, label, onPress }: { title: string; label: string; onPress(): void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.line}>
      <Icon name="megaphone" size={16} color="primaryDeep" />
      <Text variant="label" numberOfLines={1} style={styles.shrink}>
        {title}
      </Text>
    </Touchable>
  );
}

function Latest({ courseId }: TabProps): ReactElement | null {
  const navigation = useNavigation();
  const course = useCourse(courseId).data;
  const { items = [] } = useThreads(courseId, 'announcements');
  const { height, fontScale } = useWindowDimensions();
  const room = height / fontScale < TALL_WINDOW ? 1 : 2;
  const shown = items.filter(({ queued }) => !queued).slice(0, room);
  // With the board off, this is an instructor's only way to post one.
  const postsHere = course?.myRole === 'instructor' && !course.settings.boardEnabled;
  if (shown.length === 0 && !postsHere) return null;
  const openAll = (): void => navigation.navigate('Announcements', { courseId });

  return (
    <View role="region" aria-label={text.announcements} style={styles.strip}>
      <Column style={styles.row}>
        <View style={styles.fill}>
          {shown.length === 0 && (
            <Line title={text.announcements} label={text.announcements} onPress={openAll} />
          )}
          {shown.map(({ id, title }) => (
            <Line
              key={id}
              title={title}
              label={`${text.announcement}: ${title}`}
              onPress={() => navigation.navigate('Thread', { threadId: id })}
            />
          ))}
        </View>
        {shown.length > 0 && (postsHere || items.length > shown.length) && (
          <Button
            compact
            kind="text"
            label={text.all}
            accessibilityLabel={text.allAnnouncements}
            onPress={openAll}
          />
        )}
      </Column>
    </View>
  );
}

/** The top of Course Home. */
export function LatestAnnouncements({ courseId }: TabProps): ReactElement {
  return (
    <>
      <Latest courseId={courseId} />
      <Column>
        <UnsentNotice courseId={courseId} style={styles.unsent} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderColor: colors.tintStrong, backgroundColor: colors.tint },
  row: { flexDirection: 'row', alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  unsent: { marginTop: space.sm },
});
