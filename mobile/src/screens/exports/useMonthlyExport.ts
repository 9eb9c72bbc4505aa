import { useMemo, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGuard } from '../../hooks/useProGuard';
import { useTable } from '../../hooks/useTables';
import { listMonthClients, readMonthSnapshots } from '../../services/exports/exportSelection';
import { useDocumentShare } from './useDocumentShare';

export function useMonthlyExport(initialMonth: string) {
  const { database } = useAccount();
  const jobTable = useTable('job');
  const clientTable = useTable('client');
  const runWithPro = useProGuard();
  const { activeExport, shareMonth } = useDocumentShare();
  const [month, setMonth] = useState(initialMonth);

  const clients = useMemo(
    () => listMonthClients(jobTable, clientTable, month),
    [jobTable, clientTable, month],
  );
  const sharing = useAsyncAction(async () =>
    shareMonth(month, await readMonthSnapshots(database, month)),
  );

  return { month, setMonth, clients, activeExport, startExport: () => runWithPro(sharing.run) };
}
