import { useCallback } from 'react';

import { useQuery } from '@/hooks/use-query';
import { findReservingConceptId } from '@/services/invoice-editor/concepts';

export function useReservingConceptId(clientId: string): string | undefined {
  return useQuery(
    useCallback((database) => findReservingConceptId(database, clientId), [clientId]),
  );
}
