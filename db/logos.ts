import { eq } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { Logo } from '@/types/records';

import { logos } from './schema';

export function getLogo(database: Database, hash: string): Logo | undefined {
  return database.select().from(logos).where(eq(logos.hash, hash)).get();
}

export function listLogoHashes(database: Database): string[] {
  return database
    .select({ hash: logos.hash })
    .from(logos)
    .all()
    .map((row) => row.hash);
}

export function storeLogo(database: Database, logo: Logo): void {
  database.insert(logos).values(logo).onConflictDoNothing().run();
}

export function deleteLogo(database: Database, hash: string): void {
  database.delete(logos).where(eq(logos.hash, hash)).run();
}
