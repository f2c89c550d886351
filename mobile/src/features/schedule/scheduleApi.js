import { applyDraftEdit } from '@pinnie/rules/schedule';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead, useSend, useWaiting } from '../../api';
import { useLeagues } from '../leagues/leaguesApi';

export const DRAFT_RECORD = 'scheduleDraft';

const DRAFT_TOPICS = ['scheduleDraft', 'games', 'leagues', 'venues', 'classes', 'staff:blockedTimes'];

const getDraftUrl = draft => `/schedule/drafts/${draft.id}`;

/** An edit applies only to the version that it was made on, so one that the read already shows is skipped. */
function applyWaitingWrite(draft, { method, url, data, state }) {
  if (!draft || !url.startsWith(getDraftUrl(draft)) || state === 'refused') return draft;
  if (method === 'DELETE') return null;
  // The server may still refuse to publish, so the draft stays until it has answered.
  if (url.endsWith('/publish')) return state === 'sent' ? null : draft;
  return data.version === draft.version ? applyDraftEdit(draft, data) : draft;
}

/** Reads the admin's draft with its waiting edits applied. `draft` is null if there is none. */
export function useDraft() {
  const read = useRead('/schedule/draft', { topics: DRAFT_TOPICS });
  const writes = useWaiting(DRAFT_RECORD);
  const storedDraft = read.data?.draft;
  const draft = useMemo(() => writes.reduce(applyWaitingWrite, storedDraft), [writes, storedDraft]);
  return { read, draft, context: read.data?.context };
}

export function useDraftWrites(draft) {
  const { t } = useTranslation();
  const send = useSend();
  const sendWrite = (name, write, options) =>
    send({ ...write, record: DRAFT_RECORD, label: t(`schedule.writes.${name}`) }, options);
  return {
    generateDraft: settings => sendWrite('generate', { method: 'POST', url: '/schedule/drafts', data: settings }),
    editDraft: edit =>
      sendWrite('edit', { method: 'PATCH', url: getDraftUrl(draft), data: { ...edit, version: draft.version } }),
    discardDraft: () =>
      sendWrite('discard', { method: 'DELETE', url: getDraftUrl(draft) }, { done: t('schedule.discarded') }),
    publishDraft: () =>
      sendWrite(
        'publish',
        { method: 'POST', url: `${getDraftUrl(draft)}/publish`, data: { version: draft.version }, perishable: true },
        { done: t('schedule.published') },
      ),
  };
}

export const useUnfinishedLeagues = () => useLeagues({ status: 'open,active,playoffs', limit: 200 });

export const useDivisionTeams = divisionId =>
  useRead(divisionId ? `/divisions/${divisionId}/teams` : null, { topics: [`division:${divisionId}`] });
