import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import type { RpcReply } from '../../api/contract';
import { useFormat } from '../../i18n/use-format';
import { Card, Row } from '../../ui/stack';
import { Table, type TableData } from '../../ui/table';
import { Text } from '../../ui/text';
import { useTwoColumns } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useFigures } from './use-figures';

type Report = RpcReply<'get_reports'>;

export function Totals({ totals }: Pick<Report, 'totals'>): ReactElement {
  const { t } = useLingui();
  const { count, minutes, percent, decimal } = useFigures();
  const tiles = [
    [t`Joined`, count(totals.joined)],
    [t`Served`, count(totals.served)],
    [t`Average wait`, minutes(totals.average_wait_minutes)],
    [t`Median wait`, minutes(totals.median_wait_minutes)],
    [t`9 in 10 called within`, minutes(totals.p90_wait_minutes)],
    [t`Average rating`, decimal(totals.average_stars)],
    [t`No-shows`, percent(totals.no_show_rate)],
    [t`Walk-aways`, percent(totals.walk_away_rate)],
  ];

  const width = useTwoColumns() ? '22%' : '40%';
  return (
    <Row wrap style={{ alignItems: 'stretch' }}>
      {tiles.map(([label, value]) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={label}
          accessibilityValue={{ text: value }}
          style={{ flexGrow: 1, flexBasis: width, gap: 0, padding: space.md, justifyContent: 'space-between' }}
        >
          <Text variant="caption" ink="muted">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

function TableCard({ title, ...table }: TableData & { title: string }): ReactElement {
  return (
    <Card gap="sm" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 400 }}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <Table label={title} stacked={!useTwoColumns()} {...table} />
    </Card>
  );
}

export function StaffFigures({ staff }: Pick<Report, 'staff'>): ReactNode {
  const { t } = useLingui();
  const { count, minutes } = useFigures();
  const rows = staff.map((each) => [
    each.email ?? t`A deleted account`,
    count(each.served),
    count(each.no_shows),
    minutes(each.average_service_minutes),
  ]);
  return (
    rows.length > 0 && (
      <TableCard
        title={t`By staff member`}
        headings={[t`Called by`, t`Served`, t`No-shows`, t`Time each`]}
        rows={rows}
      />
    )
  );
}

export function BranchesCompared({ branches = [] }: { branches?: RpcReply<'compare_branches'> }): ReactNode {
  const { t } = useLingui();
  const { venueName } = useFormat();
  const { count, minutes, percent, decimal } = useFigures();
  const rows = branches.map(({ totals, ...name }) => [
    venueName(name),
    count(totals.served),
    minutes(totals.average_wait_minutes),
    percent(totals.no_show_rate),
    decimal(totals.average_stars),
  ]);
  return (
    rows.length > 1 && (
      <TableCard
        title={t`Branches side by side`}
        headings={[t`Branch`, t`Served`, t`Wait`, t`No-shows`, t`Rating`]}
        rows={rows}
      />
    )
  );
}
