/** The side of the logo's square view box. */
export const LOGO_SIZE = 100;

const DOOR_FRAME =
  "M22 84V17a7 7 0 0 1 7-7H71a7 7 0 0 1 7 7V81.5a2.5 2.5 0 0 1-5 0V17a2 2 0 0 0-2-2H29a2 2 0 0 0-2 2V84Z";
const DOOR_LEAF = "M24 19C39 18 53 21 62 27a4 4 0 0 1 2 3.5V90a2 2 0 0 1-3 1.7C51 86 38 83.5 24 84Z";
const RULED_LINES =
  "M33 32Q44 32.5 54 36.5a1.6 1.6 0 0 1-1.2 3Q43.5 35.7 33 35.2a1.6 1.6 0 0 1 0-3.2ZM33 42Q44 42.5 54 46.5a1.6 1.6 0 0 1-1.2 3Q43.5 45.7 33 45.2a1.6 1.6 0 0 1 0-3.2Z";
const DOOR_KNOB = "M50.5 62a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0Z";

/** A door that opens like a page. Each path is filled with the even-odd rule. */
export const LOGO_PATHS = [DOOR_FRAME, DOOR_LEAF + RULED_LINES + DOOR_KNOB];
