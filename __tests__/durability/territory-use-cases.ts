import { createDoorFixture, STREET, TERRITORY } from "@/__tests__/support/territory-fixtures";
import { createCall } from "@/services/calls";
import {
  deleteDoor,
  deleteStreet,
  deleteTerritory,
  finishTerritory,
  markDoNotCall,
  recordAttempt,
  saveStreet,
  saveTerritory,
  updateDoor,
} from "@/services/territories";
import { listRecords } from "@/utils/records/collections";

function drawDoor({ records, flag }) {
  return listRecords(records.doors).at(flag ? 0 : -1) ?? createDoorFixture("1");
}

export const TERRITORY_USE_CASES = {
  saveTerritory: (context, { date }) => saveTerritory(context, { ...TERRITORY, returnBy: date }),
  saveStreet: (context, { amount }) =>
    saveStreet(context, STREET, [{ label: String(amount) }, { label: "green gate" }]),
  recordAttempt: (context, source) => recordAttempt(context, drawDoor(source), "notAtHome"),
  markDoNotCall: (context, source) => markDoNotCall(context, drawDoor(source)),
  updateDoor: (context, source) => updateDoor(context, drawDoor(source), { note: "Dog" }),
  createDoorCall: (context, source) =>
    createCall(
      context,
      { name: "Ana", address: "", priority: "high", magazineRoute: false, notes: "" },
      {},
      drawDoor(source),
    ),
  deleteDoor: (context, source) => deleteDoor(context, drawDoor(source)),
  deleteStreet: (context) => deleteStreet(context, STREET),
  finishTerritory: (context) => finishTerritory(context, TERRITORY.id),
  deleteTerritory: (context) => deleteTerritory(context, TERRITORY.id),
};
