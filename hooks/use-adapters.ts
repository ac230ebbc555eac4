import type { Adapters, NativeViews } from "@/types/adapters";

import { createRequiredContext } from "./create-required-context";

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>("AdaptersContext");
export const [NativeViewsContext, useNativeViews] = createRequiredContext<NativeViews>("NativeViewsContext");
