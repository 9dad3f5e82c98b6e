import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addEntry } from '@/__tests__/support/factories';
import { createBackup } from '@/services/backup/create-backup';

jest.mock('@/domain/limits', () => ({
  ...jest.requireActual('@/domain/limits'),
  MAX_BACKUP_BYTES: 1000,
}));

test('writes no backup above the size limit', async () => {
  const device = await createTestDependencies();
  addEntry(device, null, { description: 'x'.repeat(1000) });

  await expect(createBackup(device)).rejects.toMatchObject({ refusal: 'tooLarge' });
  expect(device.files.listFileNames()).toEqual([]);
});
