import { type UserRole, userRole } from '@vlm/contract/auth';
import type { ReactElement } from 'react';
import { memberText, roleNames } from '../../constants/members';
import { ChoiceGroup } from '../ui';

const options = userRole.options.map((value) => ({ value, label: roleNames[value] }));

export function RoleChoice(props: { value: UserRole; onChange(role: UserRole): void }): ReactElement {
  return (
    <ChoiceGroup chips label={memberText.role} hint={memberText.roleHint} options={options} {...props} />
  );
}
