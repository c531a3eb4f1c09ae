import type { ColumnDefinitionBuilder, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const createTables: Migration = {
  async up({ schema }) {
    await schema
      .createTable('model_calls')
      .addColumn('subject', 'text', required)
      .addColumn('number', 'integer', required)
      .addColumn('slot', 'integer', required)
      .addColumn('day', 'date', required)
      .addColumn('state', 'text', required)
      .addColumn('started_at', 'timestamptz', required)
      .addColumn('fingerprint', 'text')
      .addPrimaryKeyConstraint('model_calls_pkey', ['subject', 'number'])
      .execute();
    await schema.createIndex('model_calls_day').on('model_calls').column('day').execute();

    await schema
      .createTable('free_calls')
      .addColumn('day', 'date', required)
      .addColumn('shard', 'integer', required)
      .addColumn('calls', 'integer', required)
      .addPrimaryKeyConstraint('free_calls_pkey', ['day', 'shard'])
      .execute();

    await schema
      .createTable('subscription_links')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('replaces', 'text', required)
      .addColumn('subject', 'text', required)
      .execute();
    await schema
      .createIndex('subscription_links_replaces')
      .on('subscription_links')
      .column('replaces')
      .execute();

    await schema
      .createTable('report_counts')
      .addColumn('day', 'date', required)
      .addColumn('reason', 'text', required)
      .addColumn('reports', 'integer', required)
      .addPrimaryKeyConstraint('report_counts_pkey', ['day', 'reason'])
      .execute();
  },
};
