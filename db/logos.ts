import { eq } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { Logo } from '@/types/records';

import { invoices, logos, profiles } from './schema';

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

export function hasLogo(database: Database, hash: string): boolean {
  const row = database.select({ hash: logos.hash }).from(logos).where(eq(logos.hash, hash)).get();
  return row !== undefined;
}

export function storeLogo(database: Database, logo: Logo): void {
  database.insert(logos).values(logo).onConflictDoNothing().run();
}

export function deleteLogo(database: Database, hash: string): void {
  database.delete(logos).where(eq(logos.hash, hash)).run();
}

/** Returns the hash of every logo that the profile or a sent invoice uses. */
export function listUsedLogoHashes(database: Database): string[] {
  return database
    .select({ hash: profiles.logoHash })
    .from(profiles)
    .union(database.select({ hash: invoices.logoHash }).from(invoices))
    .all()
    .flatMap((row) => row.hash ?? []);
}
