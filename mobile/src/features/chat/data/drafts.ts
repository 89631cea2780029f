import {queryClient} from '@api';
import {useDebounced} from '@utils/useDebounced';
import {useEffect, useEffectEvent, useState} from 'react';

const DRAFTS_KEY = ['chat', 'draft'];

// Drafts live with the cache, which is saved for each user and wiped at sign-out.
queryClient.setQueryDefaults(DRAFTS_KEY, {meta: {persist: true}});

/** What is typed in a conversation and not yet sent. It outlives the screen and a restart. */
export function useDraft(id: string): [string, (change: (text: string) => string) => void] {
  const [text, setText] = useState(
    () => queryClient.getQueryData<string>([...DRAFTS_KEY, id]) ?? '',
  );
  const save = useEffectEvent(() => {
    const queryKey = [...DRAFTS_KEY, id];
    if (text) queryClient.setQueryData(queryKey, text);
    else queryClient.removeQueries({queryKey});
  });
  const settled = useDebounced(text);
  const empty = text === '';
  useEffect(() => save(), [settled, empty]);
  useEffect(() => () => save(), []);
  return [text, setText];
}
