import type { QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { memberClient } from '@/services/apiClients';

import { type ApiMutation, useApiMutation } from './useApiMutation';

type EditorMutations<Input> = {
  saveMutation: ApiMutation<Input>;
  deleteMutation: ApiMutation<string>;
};

/** PUT and DELETE for one item of `collectionUrl`. A new item keeps one id across retries. */
export function useEditorMutations<Input>(
  collectionUrl: string,
  existingId: string | undefined,
  invalidatedKeys: QueryKey[],
): EditorMutations<Input> {
  const [itemId] = useState(() => existingId ?? randomUUID());
  const saveMutation = useApiMutation(
    (input: Input) => memberClient.put(`${collectionUrl}/${itemId}`, input),
    invalidatedKeys,
  );
  const deleteMutation = useApiMutation(
    (id: string) => memberClient.delete(`${collectionUrl}/${id}`),
    invalidatedKeys,
  );
  return { saveMutation, deleteMutation };
}
