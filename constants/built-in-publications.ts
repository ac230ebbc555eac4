import { PUBLICATION_KINDS, type Publication, type PublicationKind } from "@/schemas/publication";

/** The reserved item of each kind, which holds counts that name no title. */
export const OTHER_PUBLICATION_IDS: Record<PublicationKind, string> = {
  book: "other-book",
  brochure: "other-brochure",
  magazine: "other-magazine",
  tract: "other-tract",
  video: "other-video",
};

/** Titles by id. Stored records and call files reference these ids, so an id is never changed or removed. */
const TITLES_BY_KIND: Record<PublicationKind, Record<string, string>> = {
  book: {
    "book-enjoy-life": "Enjoy Life Forever!",
    "book-bible": "New World Translation of the Holy Scriptures",
    "book-teach-us": "What Can the Bible Teach Us?",
    "book-lessons": "Lessons You Can Learn From the Bible",
  },
  brochure: {
    "brochure-enjoy-life": "Enjoy Life Forever!—Introductory Bible Lessons",
    "brochure-listen-live": "Listen to God and Live Forever",
    "brochure-listen": "Listen to God",
    "brochure-return": "Return to Jehovah",
    "brochure-family": "Your Family Can Be Happy",
    "brochure-created": "Was Life Created?",
    "brochure-origin": "The Origin of Life—Five Questions Worth Asking",
    "brochure-young-people": "Answers to 10 Questions Young People Ask",
  },
  magazine: {
    "magazine-watchtower": "The Watchtower",
    "magazine-awake": "Awake!",
  },
  tract: {
    "tract-enjoy-life": "Can We Enjoy Life Forever?",
    "tract-family": "How Can You Have a Happy Family?",
    "tract-true-god": "Who Is the True God?",
    "tract-prayers": "Is Anyone Listening to Our Prayers?",
    "tract-advice": "Does Jesus' Advice Work Today?",
    "tract-kingdom": "How Will God's Kingdom Solve Our Problems?",
    "tract-pain": "Is Living Without Pain or Sadness Possible?",
    "tract-loved-ones": "Will You Ever See Your Loved Ones Who Have Died?",
    "tract-religions": "Do All Religions Please God?",
    "tract-meeting": "Meeting invitation",
    "tract-memorial": "Memorial invitation",
    "tract-convention": "Convention invitation",
    "tract-contact-card": "Contact card",
  },
  video: {
    "video-why-study": "Why Study the Bible?",
    "video-bible-study": "What Happens at a Bible Study?",
    "video-kingdom-hall": "What Happens at a Kingdom Hall?",
  },
};

export const BUILT_IN_PUBLICATIONS: readonly Publication[] = PUBLICATION_KINDS.flatMap((kind) => {
  const titles = { ...TITLES_BY_KIND[kind], [OTHER_PUBLICATION_IDS[kind]]: "Other" };
  return Object.entries(titles).map(([id, title]) => ({ id, kind, title, builtIn: true, hidden: false }));
});
