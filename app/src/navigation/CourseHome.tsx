import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { Course, CourseSettings } from '@vlm/contract/courses';
import type { Notification } from '@vlm/contract/notifications';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui';
import { courseText } from '../constants/courses';
import { useMarkSeen } from '../hooks/notifications';
import { colors, fonts, sizes } from '../lib/tokens';
import { BoardScreen } from '../screens/BoardScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { CourseHomeScreen } from '../screens/CourseHomeScreen';
import { FilesScreen } from '../screens/FilesScreen';
import { GradesScreen } from '../screens/GradesScreen';
import { NotesScreen } from '../screens/NotesScreen';
import { QuizzesScreen } from '../screens/QuizzesScreen';
import { VideosScreen } from '../screens/VideosScreen';
import { Layer } from './Layer';
import type { CourseTab, ScreenProps, TabParams, TabProps } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

interface TabEntry {
  name: CourseTab;
  icon: IconName;
  Content: ComponentType<TabProps>;
  setting?: keyof CourseSettings;
}

const tabs: TabEntry[] = [
  { name: 'Videos', icon: 'play-circle', Content: VideosScreen },
  { name: 'Chat', icon: 'chatbubbles', Content: ChatScreen, setting: 'chatEnabled' },
  { name: 'Board', icon: 'clipboard', Content: BoardScreen, setting: 'boardEnabled' },
  { name: 'Notes', icon: 'document-text', Content: NotesScreen },
  { name: 'Quizzes', icon: 'help-circle', Content: QuizzesScreen, setting: 'quizzesEnabled' },
  { name: 'Grades', icon: 'ribbon', Content: GradesScreen },
  { name: 'Files', icon: 'folder', Content: FilesScreen, setting: 'filesEnabled' },
];

/** The targets of notifications that have no screen of their own. */
const listedTargets: Partial<Record<CourseTab, Notification['targetType']>> = {
  Grades: 'gradeItem',
  Files: 'file',
};

/** The narrowest window that holds the names of all seven tabs. */
const LABELS_FIT = 300;

function Scene({
  courseId,
  tab,
  children,
}: TabProps & { tab: CourseTab; children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  useMarkSeen((one) => focused && one.courseId === courseId && listedTargets[tab] === one.targetType);
  return <Layer>{children}</Layer>;
}

function CourseTabs({ course }: { course: Course }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tab.Navigator
      backBehavior="none"
      screenLayout={({ route, children }) => (
        <Scene courseId={course.id} tab={route.name}>
          {children}
        </Scene>
      )}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.primaryDeep,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarShowLabel: width >= LABELS_FIT,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: 58 + bottom, paddingHorizontal: Math.max(0, (width - sizes.page) / 2) },
      }}
    >
      {tabs
        .filter(({ setting }) => !setting || course.settings[setting])
        .map(({ name, icon, Content }) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title: `${courseText.tabs[name]} · ${course.name}`,
              tabBarLabel: courseText.tabs[name],
              tabBarAccessibilityLabel: courseText.tabs[name],
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : (`${icon}-outline` as IconName)}
                  size={22}
                  color={focused ? 'primaryDeep' : 'muted'}
                />
              ),
            }}
          >
            {() => <Content courseId={course.id} />}
          </Tab.Screen>
        ))}
    </Tab.Navigator>
  );
}

export function CourseHome({ route }: ScreenProps<'CourseHome'>): ReactElement {
  return (
    <CourseHomeScreen courseId={route.params.courseId}>
      {(course) => <CourseTabs course={course} />}
    </CourseHomeScreen>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: fonts.medium,
    fontWeight: '400',
    fontSize: 11,
    lineHeight: 14,
    marginHorizontal: -5,
    maxWidth: 80,
  },
});
