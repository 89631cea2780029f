import type {AssistantMessage, AssistantReply, AssistantRequest} from '@amps/core';
import {api, mapPages, queryClient, usePagedQuery, type Pages} from '@api';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';

const queryKey = ['assistant'];

/** Newest first. */
export function useHistory(): ReturnType<typeof usePagedQuery<AssistantMessage>> {
  return usePagedQuery<AssistantMessage>({queryKey, path: '/assistant/messages', persist: true});
}

export function useAsk(): UseMutationResult<AssistantReply, Error, AssistantRequest> {
  return useMutation({
    mutationFn: request => api.post<AssistantReply>('/assistant', request),
    onSuccess: remember,
  });
}

async function remember({question, requestsLeft, ...answer}: AssistantReply): Promise<void> {
  // A fetch that began before the answer would overwrite it.
  await queryClient.cancelQueries({queryKey});
  const isNew = ({id}: AssistantMessage): boolean => id !== answer.id && id !== question.id;
  const updated = queryClient.setQueryData<Pages<AssistantMessage>>(queryKey, pages =>
    mapPages(pages, (items, page) =>
      page === 0 ? [answer, question, ...items.filter(isNew)] : items,
    ),
  );
  if (!updated) await queryClient.invalidateQueries({queryKey});
}
