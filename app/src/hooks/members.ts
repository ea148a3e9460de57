import { type CourseRole, courseRoutes } from '@vlm/contract/courses';
import { memberRoutes } from '@vlm/contract/members';
import { memberText } from '../constants/members';
import { showSnack } from '../lib/feedback';
import { useRouteMutation } from './api';

export const memberQueries = [memberRoutes.list, memberRoutes.get, memberRoutes.courses];

/** Moves a user from one role in a course to another, where `null` is not enrolled. */
export function useSetEnrolment(): (
  who: { courseId: string; userId: string },
  from: CourseRole | null,
  to: CourseRole | null,
) => void {
  const grant = useRouteMutation(courseRoutes.grant, { refresh: memberQueries });
  const revoke = useRouteMutation(courseRoutes.revoke, { refresh: memberQueries });
  return ({ courseId, userId }, from, to) => {
    const params = { id: courseId, userId };
    if (to) return grant.mutate({ params, body: { role: to } });
    const undo = {
      label: memberText.undo,
      onPress: () => grant.mutate({ params, body: { role: from ?? 'student' } }),
    };
    revoke.mutate({ params }, { onSuccess: () => showSnack(memberText.revoked, undo) });
  };
}
