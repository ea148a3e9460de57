import type { RosterRow } from '@vlm/contract/members';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { roleNames, rosterText as text } from '../../constants/members';
import type { Tone } from '../../lib/tokens';
import { Badge, Inline, List, Notice, Row, Text } from '../ui';

/** In the order in which rows are listed. */
const tones: Record<RosterRow['outcome'], Tone> = {
  invalid: 'danger',
  duplicate: 'warning',
  invite: 'success',
  reinvite: 'info',
  enrol: 'info',
  unchanged: 'neutral',
};

export function RosterPreview({ rows, header }: { rows: RosterRow[]; header?: ReactNode }): ReactElement {
  const groups = useMemo(
    () =>
      Object.keys(tones)
        .map((outcome) => rows.filter((row) => row.outcome === outcome))
        .filter((group) => group.length > 0),
    [rows],
  );
  const items = useMemo(() => groups.flat(), [groups]);
  const problems = groups.find((group) => group[0]!.outcome === 'invalid')?.length;
  return (
    <List
      items={items}
      keyExtractor={({ row }) => String(row)}
      empty={{ icon: 'people-outline', title: text.run(0) }}
      header={
        <>
          {header}
          <Notice tone="warning" text={problems ? text.leftOut(problems) : undefined} />
          <Inline wrap>
            {groups.map((group) => {
              const { outcome } = group[0]!;
              return (
                <Badge
                  key={outcome}
                  tone={tones[outcome]}
                  label={`${text.outcomes[outcome]}: ${group.length.toLocaleString('en')}`}
                />
              );
            })}
          </Inline>
        </>
      }
      renderItem={({ row, displayName, email, role, outcome, problem }) => (
        <Row
          title={displayName || email || text.row(row)}
          subtitle={[text.row(row), email, !problem && roleNames[role]].filter(Boolean).join(' · ')}
          value={<Badge tone={tones[outcome]} label={text.outcomes[outcome]} />}
        >
          {!!problem && (
            <Text variant="small" color={outcome === 'invalid' ? 'danger' : 'warning'}>
              {problem}
            </Text>
          )}
        </Row>
      )}
    />
  );
}
