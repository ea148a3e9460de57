import type { ReactElement } from 'react';
import { DiskCard } from '../components/DiskCard';
import { Badge, Inline, List, Row, Screen, Text } from '../components/ui';
import { storageText as text } from '../constants/storage';
import { useCourseUsage, useDiskUsage } from '../hooks/storage';
import { formatBytes } from '../lib/format';

export function StorageScreen(): ReactElement {
  const disk = useDiskUsage();
  const courses = useCourseUsage();
  const refetch = () => Promise.all([disk.refetch(), courses.refetch()]);

  return (
    <Screen title={text.title}>
      <List
        query={{ ...courses, error: courses.error ?? disk.error, refetch }}
        items={courses.items}
        header={
          <>
            {disk.data && <DiskCard disk={disk.data} />}
            {!!courses.items?.length && (
              <Text variant="title" heading={2}>
                {text.byCourse}
              </Text>
            )}
          </>
        }
        empty={{ icon: 'server-outline', title: text.noCourses, message: text.noCoursesHint }}
        renderItem={(course) => (
          <Row
            icon={course.deleted ? 'trash-outline' : 'school-outline'}
            title={course.name}
            subtitle={text.parts(course)}
            value={formatBytes(course.videoBytes + course.fileBytes)}
          >
            {course.deleted && (
              <Inline>
                <Badge label={text.deleted} tone="warning" />
              </Inline>
            )}
          </Row>
        )}
      />
    </Screen>
  );
}
