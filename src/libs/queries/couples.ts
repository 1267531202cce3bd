import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';

import { FILE_TRANSFER_TIMEOUT_MS } from '../../services/http.service';
import type {
  Couple,
  CreateCoupleBody,
  Invite,
  JoinCoupleBody,
  Me,
} from '../../types/api.generated';
import { refreshQueries } from '../cache/queryClient';
import { queryKeys } from '../cache/queryKeys';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { downloadFile } from '../storage/downloadFile';
import { EXPORT_DIRECTORY } from '../storage/userData';

export function useCreateCouple(): UseMutationResult<Couple, Error, CreateCoupleBody> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async body => (await http.post<Couple>('/couples', body)).data,
    onSuccess: couple => updateCouple(queryClient, () => couple),
    onSettled: () => refreshMe(queryClient),
  });
}

export function useJoinCouple(): UseMutationResult<Couple, Error, JoinCoupleBody> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async body => (await http.post<Couple>('/couples/join', body)).data,
    onSuccess: couple => updateCouple(queryClient, () => couple),
    onSettled: () => refreshMe(queryClient),
  });
}

export function useRenewInvite(): UseMutationResult<Invite, Error, void> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async () => (await http.post<Invite>('/couples/invite')).data,
    onSuccess: invite => updateCouple(queryClient, couple => couple && { ...couple, invite }),
    onSettled: () => refreshMe(queryClient),
  });
}

export function useLeaveCouple(): UseMutationResult<void, Error, void> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async () => {
      await http.post('/couples/leave');
    },
    onSuccess: () => updateCouple(queryClient, () => null),
    onSettled: () => refreshMe(queryClient),
  });
}

/** Downloads a couple's history as a CSV file, and opens the share sheet with it. */
export function useExportHistory(): UseMutationResult<void, Error, { coupleId: string }> {
  const { fileStorage, share } = useServices();
  const { http } = useSession();
  return useMutation({
    mutationFn: async ({ coupleId }) => {
      const fileName = `twoyes-history-${formatISO(new Date(), { representation: 'date' })}.csv`;
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const uri = await downloadFile(http, fileStorage, {
        url: `/couples/${coupleId}/export`,
        params: { timeZone },
        timeout: FILE_TRANSFER_TIMEOUT_MS,
        path: `${EXPORT_DIRECTORY}/${fileName}`,
      });
      await share.shareFile({ uri, fileName, mimeType: 'text/csv' });
    },
  });
}

function updateCouple(
  queryClient: QueryClient,
  getCouple: (couple: Couple | null) => Couple | null,
): void {
  queryClient.setQueryData<Me>(queryKeys.me, me => me && { ...me, couple: getCouple(me.couple) });
}

/** Also needed after a failure: the write may have succeeded and only its response been lost. */
function refreshMe(queryClient: QueryClient): void {
  refreshQueries(queryClient, queryKeys.me);
}
