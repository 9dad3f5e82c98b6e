import { router } from 'expo-router';

import type { InvoiceProblem } from '@/domain/invoice/problems';

export type MissingFieldsProblem = Extract<InvoiceProblem, { fields: unknown }>;

export function isMissingFieldsProblem(problem: InvoiceProblem): problem is MissingFieldsProblem {
  return 'fields' in problem;
}

/** Opens the profile or the client at the first missing field. Saving there returns here. */
export function openMissingField(problem: MissingFieldsProblem, clientId: string): void {
  const pathname = problem.type === 'missingProfileFields' ? '/profile' : `/client/${clientId}`;
  router.push(`${pathname}?focus=${problem.fields[0]}`);
}
