import { usageRoutes } from '@vlm/contract/usage';
import type { Rule } from '../support/access';

export const rules: Rule[] = [
  { route: usageRoutes.disk, allow: 'admin' },
  { route: usageRoutes.courses, allow: 'admin' },
];
