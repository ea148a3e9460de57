import type { Category, ListedCourse } from '@vlm/contract/courses';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { courseText, subjectOf } from '../constants/courses';
import { space } from '../lib/tokens';
import { Badge, Card, Icon, IconDisc, type IconName, Inline, Text, useRoom } from './ui';

const categoryIcons: Record<Category, IconName> = {
  math: 'calculator',
  science: 'flask',
  humanities: 'library',
  languages: 'language',
  business: 'briefcase',
  arts: 'color-palette',
  technology: 'hardware-chip',
  other: 'school',
};

function Fact({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={16} />
      <Text variant="small" color="subtle">
        {children}
      </Text>
    </Inline>
  );
}

interface Props {
  course: ListedCourse;
  teaching: boolean;
  onPress(): void;
}

export function CourseCard({ course, teaching, onPress }: Props): ReactElement {
  const { narrow } = useRoom();
  const subject = subjectOf(course);
  return (
    <Card onPress={onPress}>
      <Inline gap="ms">
        {!narrow && <IconDisc name={categoryIcons[course.category]} />}
        <Text variant="title" style={styles.name}>
          {course.name}
        </Text>
      </Inline>
      {!!course.description && (
        <Text variant="small" color="subtle" numberOfLines={2}>
          {course.description}
        </Text>
      )}
      <Inline wrap style={styles.facts}>
        {course.unreadCount > 0 && <Badge tone="solid" label={courseText.unread(course.unreadCount)} />}
        <Fact icon="play-circle-outline">{courseText.videos(course.videoCount)}</Fact>
        {!!subject && <Fact icon="pricetag-outline">{subject}</Fact>}
        {teaching && <Badge tone="info" label={courseText.teaching} />}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 }, facts: { columnGap: space.md } });
