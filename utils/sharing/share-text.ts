import type { SharedCall } from "@/schemas/share-packet";
import type { SharedText } from "@/types/adapters/sharing";
import { joinDetails } from "@/utils/appointments/appointment-text";
import { getCallTitle } from "@/utils/calls/call-text";
import { formatCoordinates, getCallCoordinates } from "@/utils/common/distance";
import { normalizeSearchText } from "@/utils/common/search-text";
import type { Translator } from "@/utils/common/translator";
import { createPublicationCatalog } from "@/utils/publications/publication-catalog";
import { describePlacements } from "@/utils/publications/publication-text";
import { sortVisitsNewestFirst } from "@/utils/visits/visit-dates";

const MAX_SLUG_LENGTH = 40;
const MAP_SEARCH_URL = "https://www.google.com/maps/search/?api=1&query=";

/** Returns a file name without extension, such as `call-ines-carrasco-3f9a1c`. It has only `a-z`, `0-9` and `-`. */
export function createCallFileStem(callName: string, uniqueSuffix: string): string {
  const text = `call ${normalizeSearchText(callName).slice(0, MAX_SLUG_LENGTH)} ${uniqueSuffix}`;
  return text.replace(/[^a-z0-9]+/g, "-");
}

/** Replaces line breaks and other control characters, which would end a mail header. */
function toMailHeaderText(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, " ").trim();
}

function joinLines(lines: readonly (string | false | undefined)[]): string {
  return lines.filter(Boolean).join("\n");
}

function describeDetails(translator: Translator, call: SharedCall["call"]): string {
  const { t, formatDate, formatTime } = translator;
  const { time, topic } = call.appointment ?? {};
  const coordinates = getCallCoordinates(call);
  return joinLines([
    getCallTitle(translator, call),
    call.name && call.address,
    coordinates && t("sharing.mail.map", { url: MAP_SEARCH_URL + formatCoordinates(coordinates).replace(", ", "%2C") }),
    call.phoneNote && t("sharing.mail.phone", { phoneNote: call.phoneNote }),
    t(`calls.group.${call.priority}`),
    call.magazineRoute && t("calls.magazineRoute"),
    call.nextVisit &&
      t("sharing.nextVisit", { date: joinDetails([formatDate(call.nextVisit, "fullDate"), time && formatTime(time)]) }),
    topic && t("agenda.topicLine", { topic }),
  ]);
}

function describeVisits(translator: Translator, { visits, publications }: SharedCall): string[] {
  const { t, formatDate } = translator;
  const catalog = createPublicationCatalog(publications);
  return sortVisitsNewestFirst(visits).map(({ date, outcome, notes, placements }) =>
    joinLines([
      `${formatDate(date, "shortDateYear")} · ${t(`visits.outcome.${outcome}`)}`,
      notes,
      ...describePlacements(translator, placements, catalog).map(({ publication, text }) =>
        t(publication.kind === "video" ? "sharing.mail.shown" : "sharing.mail.placed", { title: text }),
      ),
    ]),
  );
}

/** Returns the whole call as plain text, for a reader who does not have the app. */
export function describeSharedCall(translator: Translator, sharedCall: SharedCall): SharedText {
  const { call } = sharedCall;
  const paragraphs = [describeDetails(translator, call), call.notes, ...describeVisits(translator, sharedCall)];
  return {
    subject: translator.t("sharing.mail.subject", { name: toMailHeaderText(getCallTitle(translator, call)) }),
    body: paragraphs.filter(Boolean).join("\n\n"),
  };
}
