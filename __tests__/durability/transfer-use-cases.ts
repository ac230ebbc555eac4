import { importContent } from "@/__tests__/support/transfer";
import { createConversation, createTimeEntry, createWitnessWorkBackup } from "@/__tests__/support/transfer-files";

export const TRANSFER_USE_CASES = {
  importDays: (context, { date, otherDate, amount, flag }) =>
    importContent(
      context,
      `Date,Minutes,Titles,Notes\n${date},${amount},Book: Atlas,Rain\n${otherDate.slice(0, 7)},${amount}`,
      flag ? "add" : "keep",
    ),
  importCalls: (context, { callRecord: { call }, date }) =>
    importContent(context, `Name;Address;Date\n${call.name};${call.address};${date}\nMina;;${date}`),
  importDoors: (context, { amount }) => importContent(context, `Territory,Street,Door\n14,Mill Road,${amount}0`),
  importWitnessWork: (context, { date, amount }) => {
    const backup = createWitnessWorkBackup({
      entries: [createTimeEntry(date, 0, amount, { credit: true, tag: "LDC" })],
      conversations: [createConversation(date, { isBibleStudy: true })],
      preferencesStore: { role: "regularPioneer" },
    });
    return importContent(context, JSON.stringify(backup), "add");
  },
};
