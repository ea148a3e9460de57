import { type ReactElement, useEffect } from 'react';
import { Bell } from '../components/Bell';
import { CourseCard } from '../components/CourseCard';
import { Logo } from '../components/Logo';
import { Button, IconButton, Inline, List, Menu, Screen, Text } from '../components/ui';
import { courseText as text } from '../constants/courses';
import { useSession } from '../contexts/session';
import { useCourses } from '../hooks/courses';
import { useUnreadCount } from '../hooks/notifications';
import type { ScreenProps } from '../navigation/routes';
import { forgetCoursesBut } from '../services/liveUpdates';
import { UnsentNotice } from './parts/UnsentNotice';

export function MyCoursesScreen({ navigation }: ScreenProps<'MyCourses'>): ReactElement {
  const { user } = useSession();
  const courses = useCourses();
  const unread = useUnreadCount();
  const isAdmin = user.role === 'admin';
  useEffect(() => courses.items && forgetCoursesBut(courses.items), [courses.items]);

  const tools = user.role !== 'student' && (
    <Inline wrap>
      <Button
        compact
        icon="add"
        label={text.newCourse}
        onPress={() => navigation.navigate('ChannelEditor')}
      />
      {isAdmin && (
        <>
          <Button
            compact
            kind="secondary"
            icon="people-outline"
            label={text.members}
            onPress={() => navigation.navigate('Members')}
          />
          <Menu
            label={text.more}
            icon="ellipsis-horizontal"
            items={[
              { label: text.storage, icon: 'server-outline', onPress: () => navigation.navigate('Storage') },
              {
                label: text.deletedChannels,
                icon: 'trash-outline',
                onPress: () => navigation.navigate('DeletedChannels'),
              },
            ]}
          />
        </>
      )}
    </Inline>
  );

  return (
    <Screen
      title={text.myCourses}
      subtitle={user.institutionName}
      leading={<Logo size={32} />}
      actions={
        <>
          <Bell unread={unread} onPress={() => navigation.navigate('Notifications')} />
          <IconButton
            icon="person-circle-outline"
            size={26}
            label={text.account}
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
    >
      <List
        query={courses}
        items={courses.items}
        gap="ms"
        header={
          <>
            <Text variant="heading" numberOfLines={2}>
              {text.greeting(user.displayName)}
            </Text>
            {tools}
            <UnsentNotice />
          </>
        }
        empty={{
          icon: 'school-outline',
          title: isAdmin ? text.firstCourse : text.noCourses,
          message: isAdmin ? text.firstCourseHint : text.noCoursesHint,
        }}
        renderItem={(course) => (
          <CourseCard
            course={course}
            teaching={!isAdmin && course.myRole === 'instructor'}
            onPress={() => navigation.navigate('CourseHome', { courseId: course.id })}
          />
        )}
      />
    </Screen>
  );
}
