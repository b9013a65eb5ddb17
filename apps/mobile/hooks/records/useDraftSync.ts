import { dayLabel } from '@insights/domain/date-labels';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { send } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import type { Send } from '@/lib/draft-queue/deliver';
import { cacheDay } from '@/lib/records/record-cache';
import { toast } from '@/lib/toast';
import { draftsOf } from '@/store/drafts';
import { useSession } from '@/store/session';
import { refreshCompany } from '../useCompanies';
import { useUser } from '../useUser';

/** Names the token itself, so that a queue can never leave under whoever signs in next. */
function sendAs(userId: string): Send {
  return async (request) => {
    const { session } = useSession.getState();
    if (session?.user.id !== userId) throw new ApiError(401, { code: 'signed_out', message: 'Sign in again.' });
    return send({ ...request, token: session.token });
  };
}

/** Uploads the signed-in user's queue: now, when the connection or the app comes back, and after each back-off. */
export function useDraftSync(): void {
  const userId = useUser().id;
  const client = useQueryClient();

  useEffect(() => {
    const { uploader, typed } = draftsOf(userId);
    const stopUploads = uploader.start({
      send: sendAs(userId),
      onOutcome(action, outcome) {
        if (outcome.record !== undefined) cacheDay(client, action.company.id, action.date, outcome.record);
        if (outcome.refusal)
          toast.problem(`Not applied: ${dayLabel(action.date, 'short')}. ${outcome.refusal.message}`);
        else if (outcome.version !== undefined) typed.follow(action, outcome.version);
      },
      onRest: (companyIds) => companyIds.forEach((id) => void refreshCompany(client, id)),
    });
    const runIf = (back: boolean): void => void (back && uploader.run());
    const stops = [stopUploads, onlineManager.subscribe(runIf), focusManager.subscribe(runIf)];
    return () => stops.forEach((stop) => stop());
  }, [client, userId]);
}
