import { memberRoutes } from '@vlm/contract/members';
import type { Rule } from '../support/access';

export const rules: Rule[] = [
  {
    route: memberRoutes.invite,
    allow: 'admin',
    call: () => ({ body: { email: 'invited@example.edu', displayName: 'New', role: 'student' } }),
  },
];
