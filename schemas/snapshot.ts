import { z } from "zod";

import type { CollectionName } from "./collections";
import type { RecordLists } from "./records";
import type { Settings } from "./settings";

/** The field that every version of the snapshot has. */
export const snapshotVersionSchema = z.looseObject({ schemaVersion: z.int().min(1) });

/** The content of a backup. */
export type Snapshot = RecordLists & { schemaVersion: number; settings: Settings };
export type SnapshotSection = CollectionName | "settings";
