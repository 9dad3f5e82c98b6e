import { listConcepts } from '@/db/concepts';
import { getProfileOrEmpty } from '@/db/profile';
import { runTransaction } from '@/db/transaction';
import { hasStaleZeroRateReason, type VatStatusChange } from '@/domain/invoice/rerating';
import type { ProfileFormOutput } from '@/domain/schemas/profile-form';
import { saveRecords } from '@/services/save-records';
import { saveSetting } from '@/services/save-setting';
import type { WriteContext } from '@/types/dependencies';
import type { VatStatus } from '@/types/records';

import { listReratedRecords } from './rerate';

function rerateRecords(context: WriteContext, vatStatus: VatStatus): void {
  const { templates, entries, concepts } = listReratedRecords(context.database, vatStatus);
  saveRecords(context, 'template', templates);
  saveRecords(context, 'entry', entries);
  saveRecords(context, 'concept', concepts);
}

function clearStaleZeroRateReasons(context: WriteContext, change: VatStatusChange): void {
  const staleConcepts = listConcepts(context.database).filter((concept) =>
    hasStaleZeroRateReason(concept, change),
  );
  saveRecords(
    context,
    'concept',
    staleConcepts.map((concept) => ({ ...concept, zeroRateReason: null })),
  );
}

/** Saves the profile and, with `shouldRerate`, the rates that follow from its VAT status. */
export function saveProfile(
  context: WriteContext,
  fields: Partial<ProfileFormOutput>,
  { shouldRerate }: { shouldRerate: boolean },
): void {
  const { database } = context;

  runTransaction(database, () => {
    const previousProfile = getProfileOrEmpty(database);
    saveRecords(context, 'profile', [{ ...previousProfile, ...fields }]);
    saveSetting(database, 'hasSeenOnboarding', true);

    const previousStatus = previousProfile.vatStatus;
    const { vatStatus = previousStatus } = fields;
    if (shouldRerate) rerateRecords(context, vatStatus);
    if (vatStatus !== previousStatus) {
      clearStaleZeroRateReasons(context, { previousStatus, vatStatus, shouldRerate });
    }
  });
}
