import { verdicts, verdictTones, type Tally, type Verdict } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { Badge, Row } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { reportTones, verdictIcons } from './report-looks';

export function VerdictBadge({
  verdict,
  count,
}: {
  verdict: Verdict;
  count?: number;
}): ReactElement {
  const name = useT()(`task.verdict.${verdict}`);
  return (
    <Badge
      label={count === undefined ? name : `${name} ${count}`}
      icon={verdictIcons[verdict]}
      tone={reportTones[verdictTones[verdict]]}
    />
  );
}

export function TallyBadges({ tally }: { tally: Tally }): ReactElement {
  return (
    <Row wrap gap="xs">
      {verdicts
        .filter((verdict) => tally[verdict] > 0)
        .map((verdict) => (
          <VerdictBadge key={verdict} verdict={verdict} count={tally[verdict]} />
        ))}
    </Row>
  );
}
