import type { AuthRepository } from "./auth/auth-repository";
import type { BackupRepository } from "./backups/backup-repository";
import type { UploadLimits } from "./backups/upload-limits";
import type { RateLimitRepository } from "./http/rate-limit-repository";
import type { ServerKeys } from "./keys";
import type { Mailer } from "./mail/mailer";
import type { AreaRenderer } from "./map/area-packs";
import type { MapCacheRepository } from "./map/map-repository";
import type { PlaceRepository } from "./places/place-repository";
import type { Quotas } from "./quotas";

export interface Repositories {
  auth: AuthRepository;
  backups: BackupRepository;
  mapCache: MapCacheRepository;
  places: PlaceRepository;
  rateLimits: RateLimitRepository;
  /** Rejects when the storage is unreachable. */
  checkHealth: () => Promise<void>;
}

export interface Clock {
  getNow: () => Date;
}

/** The dependencies of every route. */
export interface ServerContext {
  repositories: Repositories;
  mailer: Mailer;
  areaRenderer: AreaRenderer;
  clock: Clock;
  keys: ServerKeys;
  quotas: Quotas;
  /** Replaces the default limits on the uploads in progress. */
  uploadLimits?: UploadLimits;
}
