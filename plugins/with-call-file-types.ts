import type { ConfigPlugin } from "expo/config-plugins";

/** Bluetooth delivers a call file as text, and some mail and chat apps give a JSON attachment no specific type. */
const ANDROID_MIME_TYPES = [
  "application/json",
  "text/plain",
  "application/octet-stream",
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
];
const IOS_CONTENT_TYPES = ["public.json", "public.plain-text", "public.delimited-values-text"];

/** Lists the app under "Open with" for call files, backups and spreadsheets. */
export const withCallFileTypes: ConfigPlugin = (config) => ({
  ...config,
  android: {
    ...config.android,
    intentFilters: [
      ...(config.android?.intentFilters ?? []),
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
      },
      // Expo adds the app's URL schemes to the existing VIEW filters. A link has no MIME type, so it needs its own.
      { action: "VIEW", category: ["DEFAULT", "BROWSABLE"] },
    ],
  },
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Doorleaf call",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: IOS_CONTENT_TYPES,
        },
      ],
      // iOS then passes a copy inside the app's sandbox, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
});
