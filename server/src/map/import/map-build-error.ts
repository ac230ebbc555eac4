/** Invalid input. The command prints `message` without a stack trace. */
export class MapBuildError extends Error {}
