import { useNavigation } from '@react-navigation/native';
import type { UserRole } from '@vlm/contract/auth';
import { type Member, memberRoutes } from '@vlm/contract/members';
import { type ReactElement, useState } from 'react';
import { EnrolmentControl } from '../components/members/EnrolmentControl';
import { InviteLink } from '../components/members/InviteLink';
import { RoleChoice } from '../components/members/RoleChoice';
import {
  Badge,
  Button,
  Card,
  Dialog,
  Inline,
  List,
  Notice,
  QueryView,
  Row,
  Screen,
  SearchBox,
  Tabs,
  Text,
} from '../components/ui';
import { commonText } from '../constants/common';
import { memberText as text } from '../constants/members';
import { useSession } from '../contexts/session';
import { usePagedQuery, useRouteMutation, useRouteQuery } from '../hooks/api';
import { useDebounced } from '../hooks/forms';
import { memberQueries, useSetEnrolment } from '../hooks/members';
import { confirm } from '../lib/feedback';
import type { ScreenProps } from '../navigation/routes';
import { RenameDialog } from './parts/RenameDialog';

function Profile({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const isSelf = useSession().user.id === member.id;
  const [renaming, setRenaming] = useState(false);
  const params = { id: member.id };
  const update = useRouteMutation(memberRoutes.update, {
    refresh: memberQueries,
    onSuccess: () => isSelf && navigation.reset({ routes: [{ name: 'MyCourses' }] }),
  });
  const reissue = useRouteMutation(memberRoutes.reissue, { refresh: memberQueries });
  const remove = useRouteMutation(memberRoutes.remove, {
    refresh: [memberRoutes.list],
    onSuccess: navigation.goBack,
  });

  async function setRole(role: UserRole): Promise<void> {
    if (role === member.role) return;
    const question = isSelf
      ? text.confirmStepDown
      : role === 'admin' && text.confirmAdmin(member.displayName);
    if (!question || (await confirm(question))) update.mutate({ params, body: { role } });
  }

  return (
    <Card title={member.displayName}>
      <Inline wrap>
        <Text selectable color="subtle">
          {member.email}
        </Text>
        {!member.joined && <Badge tone="warning" label={text.invited} />}
      </Inline>
      <Notice tone="danger" title={text.mailFailed} text={member.mailError ?? undefined} />
      <RoleChoice value={member.role} onChange={setRole} />
      <Inline wrap>
        <Button
          compact
          kind="secondary"
          icon="create-outline"
          label={text.rename}
          onPress={() => setRenaming(true)}
        />
        {!isSelf && (
          <>
            <Button
              compact
              kind="secondary"
              icon="key-outline"
              label={member.joined ? text.resetPassword : text.newInvite}
              loading={reissue.isPending}
              onPress={() => reissue.mutate({ params })}
            />
            <Button
              compact
              kind="secondary"
              icon="trash-outline"
              label={text.remove}
              loading={remove.isPending}
              onPress={async () =>
                (await confirm(text.confirmRemove(member.displayName))) && remove.mutate({ params })
              }
            />
          </>
        )}
      </Inline>
      {renaming && <RenameDialog member={member} onClose={() => setRenaming(false)} />}
      {reissue.data && (
        <Dialog visible title={text.codeTitle(member.displayName)} onClose={reissue.reset}>
          <InviteLink issued={reissue.data} />
        </Dialog>
      )}
    </Card>
  );
}

const tabs = [
  { value: 'enrolled', label: text.enrolledTab },
  { value: 'all', label: text.allCourses },
] as const;

function Enrolments({ member }: { member: Member }): ReactElement {
  const [tab, setTab] = useState<'enrolled' | 'all'>('enrolled');
  const [typed, setTyped] = useState('');
  const q = useDebounced(tab === 'all' ? typed.trim() : '');
  const courses = usePagedQuery(memberRoutes.courses, {
    params: { id: member.id },
    query: { q, enrolled: tab === 'enrolled' },
    keepPrevious: true,
    persist: false,
  });
  const setEnrolment = useSetEnrolment();
  return (
    <List
      query={courses}
      items={courses.items}
      header={
        <>
          <Profile member={member} />
          <Tabs options={tabs} value={tab} onChange={setTab} />
          {tab === 'all' && <SearchBox label={text.searchCourses} value={typed} onChangeText={setTyped} />}
        </>
      }
      empty={
        tab === 'all'
          ? { icon: 'search', title: q ? commonText.noMatches : text.noCourses }
          : {
              icon: 'school-outline',
              title: text.noEnrolments,
              action: { label: text.chooseCourses, onPress: () => setTab('all') },
            }
      }
      renderItem={({ id, name, role }) => (
        <Row
          key={id}
          title={name}
          actions={
            <EnrolmentControl
              subject={name}
              userRole={member.role}
              role={role}
              onChange={(to) => setEnrolment({ courseId: id, userId: member.id }, role, to)}
            />
          }
        />
      )}
    />
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const query = useRouteQuery(memberRoutes.get, { params: { id: route.params.userId } });
  return (
    <Screen title={text.member} subtitle={query.data?.displayName}>
      <QueryView query={query}>{(member) => <Enrolments member={member} />}</QueryView>
    </Screen>
  );
}
