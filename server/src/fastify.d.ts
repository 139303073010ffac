import type { Member } from '@atiya/core/schemas/member';
import type { Society } from '@atiya/core/schemas/society';

import type { Clock } from './adapters/clock';
import type { MediaStorage } from './adapters/mediaStorage';
import type { SkyDataSource } from './adapters/skyDataSource';
import type { Database } from './database/connection';
import type { TransactionCallback } from './database/restrictedTransaction';
import type { AccessLevel } from './plugins/authentication';

declare module 'fastify' {
  interface FastifyInstance {
    /** Bypasses row-level security. docs/architecture.md lists each use. */
    privilegedDatabase: Database;
    clock: Clock;
    mediaStorage: MediaStorage;
    skyDataSource: SkyDataSource;
    society: Society;
  }

  interface FastifyRequest {
    member: Member | null;
    /** Runs `callback` in one transaction, under row-level security for `member`. */
    runTransaction<Result>(callback: TransactionCallback<Result>): Promise<Result>;
  }

  interface FastifyContextConfig {
    access?: AccessLevel;
  }
}
