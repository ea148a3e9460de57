import { type UserRole, userRole } from '@vlm/contract/auth';
import { type Member, memberRoutes } from '@vlm/contract/members';
import { type ReactElement, useState } from 'react';
import { EnrolmentControl } from '../components/members/EnrolmentControl';
import { Badge, Button, Inline, List, type Option, Row, Screen, SearchBox, Tabs } from '../components/ui';
import { commonText } from '../constants/common';
import { memberText as text, roleNames, rosterText } from '../constants/members';
import { usePagedQuery } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { useDebounced } from '../hooks/forms';
import { useSetEnrolment } from '../hooks/members';
import type { ScreenProps } from '../navigation/routes';
import { InviteDialog } from './parts/InviteDialog';

type Filter = 'everyone' | 'enrolled' | UserRole;

const everyone: Option<Filter> = { value: 'everyone', label: text.everyone };
const courseTabs: Option<Filter>[] = [{ value: 'enrolled', label: text.inCourse }, everyone];
const roleTabs = [everyone, ...userRole.options.map((value) => ({ value, label: text.roleTabs[value] }))];

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>): ReactElement {
  const courseId = route.params?.courseId;
  const course = useCourse(courseId).data;
  const [filter, setFilter] = useState<Filter>(courseId ? 'enrolled' : 'everyone');
  const [typed, setTyped] = useState('');
  const [inviting, setInviting] = useState(false);
  const q = useDebounced(typed.trim());
  const members = usePagedQuery(memberRoutes.list, {
    query: { q, courseId, enrolled: filter === 'enrolled', role: userRole.safeParse(filter).data },
    courseId,
    keepPrevious: true,
    persist: q === '',
  });
  const setEnrolment = useSetEnrolment();

  const renderMember = (member: Member): ReactElement => (
    <Row
      key={member.id}
      title={member.displayName}
      subtitle={member.email}
      value={
        !courseId && (
          <Badge label={roleNames[member.role]} tone={member.role === 'student' ? 'neutral' : 'info'} />
        )
      }
      onPress={() => navigation.navigate('Member', { userId: member.id })}
      actions={
        courseId && (
          <EnrolmentControl
            subject={member.displayName}
            userRole={member.role}
            role={member.courseRole}
            onChange={(role) => setEnrolment({ courseId, userId: member.id }, member.courseRole, role)}
          />
        )
      }
    >
      {member.mailError ? (
        <Badge tone="danger" label={text.mailFailed} />
      ) : (
        !member.joined && <Badge tone="warning" label={text.invited} />
      )}
    </Row>
  );

  return (
    <Screen title={text.members} subtitle={course?.name} home={{ courseId, tab: 'Videos' }}>
      <List
        query={members}
        items={members.items}
        header={
          <>
            <Inline wrap>
              <Button
                compact
                icon="person-add-outline"
                label={text.invite}
                onPress={() => setInviting(true)}
              />
              <Button
                compact
                kind="secondary"
                icon="document-text-outline"
                label={rosterText.title}
                onPress={() => navigation.navigate('RosterImport', courseId ? { courseId } : undefined)}
              />
            </Inline>
            <SearchBox label={text.search} value={typed} onChangeText={setTyped} />
            <Tabs options={courseId ? courseTabs : roleTabs} value={filter} onChange={setFilter} />
          </>
        }
        empty={
          q
            ? { icon: 'search', title: commonText.noMatches }
            : {
                icon: 'people-outline',
                title: text.nobody,
                message: courseId ? text.nobodyInCourseHint : text.nobodyHint,
              }
        }
        renderItem={renderMember}
      />
      {inviting && <InviteDialog courseId={courseId} onClose={() => setInviting(false)} />}
    </Screen>
  );
}
