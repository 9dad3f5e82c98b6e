import { and, eq } from 'drizzle-orm';

import type { Database } from '@/types/database';
import type { Template } from '@/types/records';

import { templates } from './schema';

export function listTemplates(database: Database, clientId: string): Template[] {
  return database
    .select()
    .from(templates)
    .where(and(eq(templates.clientId, clientId), eq(templates.deleted, false)))
    .orderBy(templates.name)
    .all();
}
