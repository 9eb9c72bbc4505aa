import { sumJobTotals, type Client, type Job } from '@mastrino/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ClientHeading } from '../../components/ClientHeading';
import { DetailRow } from '../../components/DetailRow';
import { TotalsFigures } from '../../components/TotalsFigures';

const DETAIL_FIELD_NAMES = [
  'address',
  'phone',
  'vatNumber',
  'taxCode',
  'recipientCode',
  'certifiedEmail',
  'notes',
] as const;

export function ClientOverview({ client, jobs }: { client: Client; jobs: readonly Job[] }) {
  const { t } = useTranslation();
  const detailRows = DETAIL_FIELD_NAMES.flatMap((fieldName) => {
    const value = client[fieldName];
    return value ? (
      <DetailRow
        key={fieldName}
        label={t(fieldName === 'notes' ? 'common.notes' : `clients.${fieldName}`)}
        value={value}
      />
    ) : (
      []
    );
  });
  return (
    <>
      <Card>
        <ClientHeading name={client.name} subtitle={t('common.jobCount', { count: jobs.length })} />
        {jobs.length > 0 && <TotalsFigures totals={sumJobTotals(jobs)} />}
      </Card>
      {detailRows.length > 0 && <Card>{detailRows}</Card>}
    </>
  );
}
