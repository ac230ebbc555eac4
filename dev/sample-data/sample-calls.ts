import type { Call } from "@/schemas/call";
import type { VisitOutcome } from "@/schemas/visit";

type SampleVisit = [daysAgo: number, outcome: VisitOutcome, notes?: string, publicationId?: string, lesson?: number];

export interface SampleCall
  extends
    Pick<Call, "name" | "address" | "priority">,
    Partial<
      Pick<Call, "lat" | "lng" | "phoneNote" | "notes" | "magazineRoute" | "appointment" | "study" | "isArchived">
    > {
  /** Days from today. */
  nextVisitOffset?: number;
  /** Oldest first. */
  visits: SampleVisit[];
}

/** Invented people. A call with an address has the coordinates of that house in the sample town. */
export const SAMPLE_CALLS: SampleCall[] = [
  {
    name: "Nadia Haddad",
    address: "7 Orchard Lane",
    lat: 40.869972,
    lng: -119.070339,
    priority: "high",
    phoneNote: "555-0142, after 3",
    notes: "Nurse on early shifts. Use the side door.",
    nextVisitOffset: 0,
    appointment: { time: "16:00", topic: "Why there are so many translations", remind: true, intervalWeeks: 1 },
    study: { publicationId: "book-enjoy-life", lesson: 12 },
    visits: [
      [33, "firstCall", "Recently lost her father.", "tract-prayers"],
      [14, "returnVisit", "Agreed to try a lesson next week.", "book-enjoy-life"],
      [12, "notAtHome"],
      [7, "study", "She asked why there are so many translations.", undefined, 11],
    ],
  },
  {
    name: "Tomas Lindqvist",
    address: "41 Alder Close",
    lat: 40.871238,
    lng: -119.075187,
    priority: "high",
    notes: "Teaches biology. Likes to see the evidence.",
    nextVisitOffset: -2,
    visits: [
      [30, "firstCall", "Talked about design in nature.", "brochure-created"],
      [9, "returnVisit", "Had read half the brochure. Next time: why is there suffering?", "video-why-study"],
    ],
  },
  {
    name: "Mrs Okafor",
    address: "28 Mill Road",
    lat: 40.869941,
    lng: -119.065693,
    priority: "medium",
    magazineRoute: true,
    notes: "Needs large print. Ring twice.",
    nextVisitOffset: 0,
    visits: [
      [56, "firstCall", "", "magazine-awake"],
      [28, "returnVisit", "Her granddaughter is visiting in spring.", "magazine-watchtower"],
    ],
  },
  {
    name: "Man with the beagle",
    address: "3 Station Terrace",
    lat: 40.868137,
    lng: -119.069461,
    priority: "medium",
    nextVisitOffset: 2,
    appointment: { time: "10:00", topic: "What the Kingdom will do" },
    visits: [[5, "firstCall", "Walks the dog around ten.", "tract-kingdom"]],
  },
  {
    name: "Bao Nguyen",
    address: "16 Church Street",
    lat: 40.871503,
    lng: -119.067464,
    priority: "low",
    magazineRoute: true,
    nextVisitOffset: 2,
    visits: [
      [47, "firstCall"],
      [19, "returnVisit", "", "magazine-awake"],
    ],
  },
  {
    name: "Inés Carrasco",
    address: "19 Beech Avenue",
    lat: 40.868805,
    lng: -119.071702,
    priority: "high",
    phoneNote: "555-0177",
    notes: "Prefers Spanish. Two children at school.",
    nextVisitOffset: 5,
    appointment: { time: "10:30", intervalWeeks: 1 },
    study: { publicationId: "brochure-enjoy-life", lesson: 2 },
    visits: [
      [23, "firstCall", "", "brochure-family"],
      [16, "returnVisit", "Asked how to teach her children to pray.", "brochure-enjoy-life"],
      [2, "study", "Stopped halfway.", undefined, 2],
    ],
  },
  {
    name: "Walter Brandt",
    address: "2 Quarry Hill",
    lat: 40.868935,
    lng: -119.068385,
    priority: "low",
    magazineRoute: true,
    nextVisitOffset: 6,
    appointment: { intervalWeeks: 4 },
    visits: [
      [43, "firstCall"],
      [15, "returnVisit", "Recovering from a knee operation.", "magazine-watchtower"],
    ],
  },
  {
    name: "Priya Raman",
    address: "12 Alder Close",
    lat: 40.871959,
    lng: -119.071595,
    priority: "medium",
    nextVisitOffset: 9,
    visits: [
      [12, "firstCall", "", "tract-family"],
      [5, "returnVisit", "Busy, but asked us to come back."],
    ],
  },
  {
    name: "Daniel Osei",
    address: "22 Orchard Lane",
    lat: 40.870113,
    lng: -119.072335,
    priority: "high",
    nextVisitOffset: 13,
    visits: [
      [8, "firstCall", "Wonders why religions disagree.", "tract-religions"],
      [1, "returnVisit", "Away next week.", "video-bible-study"],
    ],
  },
  {
    name: "Green gate past the well",
    address: "",
    lat: 40.87505,
    lng: -119.07875,
    priority: "medium",
    nextVisitOffset: 16,
    visits: [[19, "firstCall", "Elderly couple, very hospitable.", "tract-enjoy-life"]],
  },
  {
    name: "Chloé Marchand",
    address: "8 Mill Road",
    lat: 40.869901,
    lng: -119.068101,
    priority: "low",
    study: { publicationId: "brochure-enjoy-life", lesson: 1, pausedSchedule: {} },
    visits: [
      [61, "firstCall", "", "tract-meeting"],
      [40, "notAtHome"],
      [26, "notAtHome"],
    ],
  },
  {
    name: "Sam from the market",
    address: "",
    priority: "medium",
    phoneNote: "555-0119, text first",
    visits: [[16, "firstCall", "Runs the fruit stall on Saturdays.", "tract-contact-card"]],
  },
  {
    name: "Harold Finch",
    address: "",
    priority: "low",
    notes: "Moved to live with his daughter.",
    isArchived: true,
    visits: [[90, "firstCall"]],
  },
];
