import about from "./about.json";
import address from "./address.json";
import agenda from "./agenda.json";
import backup from "./backup.json";
import calendar from "./calendar.json";
import callEditor from "./call-editor.json";
import calls from "./calls.json";
import common from "./common.json";
import dayEditor from "./day-editor.json";
import figures from "./figures.json";
import goals from "./goals.json";
import location from "./location.json";
import mapRegions from "./map-regions.json";
import map from "./map.json";
import notes from "./notes.json";
import plan from "./plan.json";
import privacy from "./privacy.json";
import publications from "./publications.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import route from "./route.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import startup from "./startup.json";
import studies from "./studies.json";
import submission from "./submission.json";
import territories from "./territories.json";
import timer from "./timer.json";
import transfer from "./transfer.json";
import validation from "./validation.json";
import visits from "./visits.json";
import welcome from "./welcome.json";

export const pt = {
  about,
  address,
  agenda,
  backup,
  calendar,
  callEditor,
  calls,
  common,
  dayEditor,
  figures,
  goals,
  location,
  map,
  mapRegions,
  notes,
  plan,
  privacy,
  publications,
  reminders,
  reports,
  route,
  settings,
  sharing,
  startup,
  studies,
  submission,
  territories,
  timer,
  transfer,
  validation,
  visits,
  welcome,
};
