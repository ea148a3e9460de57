import type { UserRole } from '@vlm/contract/auth';
import type { CourseRole } from '@vlm/contract/courses';
import type { ReactElement } from 'react';
import { memberText as text, roleNames } from '../../constants/members';
import { Badge, Button, Menu } from '../ui';

interface Props {
  /** The person or course that the row names. */
  subject: string;
  /** Decides what "Enrol" makes them. */
  userRole: UserRole;
  role: CourseRole | null;
  onChange(role: CourseRole | null): void;
}

export function EnrolmentControl({ subject, userRole, role, onChange }: Props): ReactElement {
  if (!role)
    return (
      <Button
        compact
        kind="text"
        icon="add"
        label={text.enrol}
        accessibilityLabel={text.enrolWhom(subject)}
        onPress={() => onChange(userRole === 'student' ? 'student' : 'instructor')}
      />
    );
  return (
    <>
      <Badge label={roleNames[role]} tone={role === 'instructor' ? 'info' : 'success'} />
      <Menu
        label={text.changeEnrolment(subject)}
        title={subject}
        items={[
          role === 'student'
            ? { label: text.makeInstructor, icon: 'easel-outline', onPress: () => onChange('instructor') }
            : { label: text.makeStudent, icon: 'school-outline', onPress: () => onChange('student') },
          { label: text.revoke, icon: 'remove-circle-outline', danger: true, onPress: () => onChange(null) },
        ]}
      />
    </>
  );
}
