import {
  findCallLink,
  listLinkedCallIds,
  putCallLink,
  removeCallLink,
  removeLinksToCall,
} from "@/utils/records/call-links";
import { listGroup } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

const LINK = { date: "2027-01-21", callId: "call-1", isManual: true };
const SAME_DATE_LINK = { ...LINK, callId: "call-2" };
const SAME_CALL_LINK = { ...LINK, date: "2027-01-05" };

const records = [SAME_DATE_LINK, SAME_CALL_LINK, LINK].reduce(putCallLink, EMPTY_RECORDS);

const listJanuaryLinks = (sourceRecords) => listGroup(sourceRecords, "callLinks", "2027-01");

test("finds a link by its date and its call", () => {
  expect(findCallLink(records, LINK)).toEqual(LINK);
});

test("lists the calls of one date", () => {
  expect(listLinkedCallIds(listJanuaryLinks(records), "2027-01-21")).toEqual(["call-2", "call-1"]);
});

test("removing a link keeps those of other dates and other calls", () => {
  expect(listJanuaryLinks(removeCallLink(records, LINK))).toEqual([SAME_DATE_LINK, SAME_CALL_LINK]);
});

test("removing the links to a call keeps those of other calls", () => {
  expect(listJanuaryLinks(removeLinksToCall(records, "call-1"))).toEqual([SAME_DATE_LINK]);
});
