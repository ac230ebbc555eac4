import type { Schedule } from "@/schemas/appointment";
import { MAX_TOPIC_LENGTH } from "@/schemas/limits";
import type { VisitOutcome } from "@/schemas/visit";
import type { Contact, Conversation } from "@/schemas/witnesswork";
import { toLocalDate, toLocalTime } from "@/utils/common/local-date";
import { toSingleLine } from "@/utils/common/single-line";

import type { ImportedCall, ImportedVisit } from "../import-batch";

export interface ContactOptions {
  /** Older files key a custom field by its label, which then has no entry here. */
  fieldLabelsById: ReadonlyMap<string, string>;
  /** False for older files, in which every visit has a follow-up, requested or not. */
  areFollowUpsExplicit: boolean;
}

function listFieldLines(customFields: Contact["customFields"], { fieldLabelsById }: ContactOptions): string[] {
  return Object.entries(customFields ?? {})
    .filter(([, value]) => value !== "")
    .map(([id, value]) => `${fieldLabelsById.get(id) ?? id}: ${value}`);
}

function formatAddress({ address }: Contact): string {
  if (!address) return "";
  const { line1, line2, city, state, zip, country } = address;
  return [line1, line2, city, `${state} ${zip}`, country].map(toSingleLine).filter(Boolean).join(", ");
}

/** Returns the latest requested follow-up that no answered visit has come after. */
function findOpenFollowUp(conversations: readonly Conversation[], options: ContactOptions): Conversation["followUp"] {
  const lastAnsweredIndex = conversations.findLastIndex(({ notAtHome }) => !notAtHome);
  const followUp = conversations
    .slice(Math.max(lastAnsweredIndex, 0))
    .map((conversation) => conversation.followUp)
    .findLast((other) => other && (options.areFollowUpsExplicit || other.topic !== "" || other.notifyMe));
  return followUp?.dismissed ? undefined : followUp;
}

function convertFollowUp({ date, topic, notifyMe }: NonNullable<Conversation["followUp"]>): Schedule {
  const instant = new Date(date);
  return {
    nextVisit: toLocalDate(instant),
    appointment: {
      time: toLocalTime(instant),
      topic: (topic.length <= MAX_TOPIC_LENGTH && topic) || undefined,
      remind: notifyMe === true,
    },
  };
}

function getOutcome({ notAtHome, isBibleStudy }: Conversation, isFirstAnswered: boolean): VisitOutcome {
  if (notAtHome) return "notAtHome";
  if (isBibleStudy) return "study";
  return isFirstAnswered ? "firstCall" : "returnVisit";
}

/** `conversations` are the contact's own, oldest first. The texts of the result are not checked against limits. */
export function convertContact(
  contact: Contact,
  conversations: readonly Conversation[],
  options: ContactOptions,
): ImportedCall {
  const answeredConversations = conversations.filter(({ notAtHome }) => !notAtHome);
  const visits = conversations.map((conversation): ImportedVisit => {
    const outcome = getOutcome(conversation, conversation === answeredConversations[0]);
    return {
      date: toLocalDate(new Date(conversation.date)),
      outcome,
      notes: [conversation.note, ...listFieldLines(conversation.customFields, options)].filter(Boolean).join("\n"),
      placements: {},
      isCountedStudy: outcome === "study" && (conversation.ownCredit ?? !conversation.receivedAt),
    };
  });
  const followUp = findOpenFollowUp(conversations, options);
  const longTopic = followUp && followUp.topic.length > MAX_TOPIC_LENGTH ? followUp.topic : "";
  return {
    call: {
      name: toSingleLine(contact.name),
      address: formatAddress(contact),
      lat: contact.coordinate?.latitude,
      lng: contact.coordinate?.longitude,
      phoneNote: contact.phone || undefined,
      priority: contact.isFavorite ? "high" : "medium",
      magazineRoute: false,
      notes: [contact.email, ...listFieldLines(contact.customFields, options), longTopic].filter(Boolean).join("\n"),
      study: answeredConversations.at(-1)?.isBibleStudy ? {} : undefined,
      ...(followUp && convertFollowUp(followUp)),
    },
    visits,
  };
}
