import { integer, text } from 'drizzle-orm/sqlite-core';

// No table has a foreign key: sync can deliver a record before the one that it refers to.

export const syncedColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
};

export const deletableColumns = {
  ...syncedColumns,
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
};

export const addressColumns = {
  street: text('street').notNull(),
  postcode: text('postcode').notNull(),
  city: text('city').notNull(),
  country: text('country').notNull(),
};
