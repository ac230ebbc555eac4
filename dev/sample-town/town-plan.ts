// The fictional town, drawn on a straight grid that the generator warps. A vertex is "east,north" in metres.
import type { ElementTags } from "./extract-builder";

export const TOWN_NAME = "Wrenfield";

export const ROADS: [highway: string, name: string, vertices: string][] = [
  ["primary", "High Street", "60,-420 60,480"],
  ["primary", "North Road", "60,480 60,850 -60,1400"],
  ["primary", "South Road", "60,-420 60,-900 200,-1400"],
  ["secondary", "Mill Road", "60,-20 620,-20"],
  ["secondary", "Bridge Road", "620,-20 1050,-20 1600,120"],
  ["secondary", "Heath Road", "60,-420 -900,-420 -1600,-620"],
  ["tertiary", "Windmill Way", "-560,-420 -560,620 -400,850 60,850"],
  ["tertiary", "Park Road", "60,480 -560,480"],
  ["tertiary", "Riverside Drive", "460,-20 460,560 330,750 60,750"],
  ["tertiary", "Tannery Road", "460,-20 460,-640 340,-800 60,-800"],
  ["tertiary", "Eastfield Road", "820,-20 820,560 1000,800 1600,950"],
  ["residential", "Orchard Lane", "60,25 -560,25"],
  ["residential", "Alder Close", "60,205 -440,205"],
  ["residential", "Hazel Grove", "60,115 -560,115"],
  ["residential", "Beech Avenue", "60,-75 -560,-75"],
  ["residential", "Station Terrace", "60,-175 -560,-175"],
  ["residential", "Foundry Street", "60,-330 -560,-330"],
  ["residential", "Cross Street", "-260,-175 -260,115"],
  ["residential", "Church Street", "60,160 460,160"],
  ["residential", "Market Street", "60,70 460,70"],
  ["residential", "Quarry Hill", "60,-115 400,-115"],
  ["residential", "Coopers Yard", "460,-195 170,-195"],
  ["residential", "School Lane", "60,300 460,300"],
  ["residential", "Glebe Road", "290,-20 290,300"],
  ["residential", "Linden Avenue", "60,470 460,470"],
  ["residential", "Maple Crescent", "150,470 150,660 360,660 360,470"],
  ["residential", "Rowan Court", "255,470 255,600"],
  ["residential", "Chestnut Drive", "60,570 -560,570"],
  ["residential", "Larch Way", "60,660 -440,660"],
  ["residential", "Juniper Close", "60,755 -360,755"],
  ["residential", "Holly Road", "-190,480 -190,850"],
  ["residential", "Meadow Crescent", "-560,340 -980,340 -980,-130 -560,-130"],
  ["residential", "Clover Close", "-560,245 -880,245"],
  ["residential", "Barley Way", "-560,150 -980,150"],
  ["residential", "Harvest Road", "-560,55 -980,55"],
  ["residential", "Poppy Close", "-560,-35 -880,-35"],
  ["residential", "Kiln Lane", "-560,-335 -850,-335"],
  ["residential", "Weavers Row", "60,-350 460,-350"],
  ["residential", "Chapel Street", "60,-440 460,-440"],
  ["residential", "Albion Street", "60,-530 460,-530"],
  ["residential", "Fullers Close", "60,-620 380,-620"],
  ["residential", "Dyers Close", "60,-710 320,-710"],
  ["residential", "Skylark Drive", "-480,-420 -480,-790 60,-790"],
  ["residential", "Finch Road", "60,-515 -480,-515"],
  ["residential", "Heron Way", "60,-605 -480,-605"],
  ["residential", "Swallow Close", "60,-697 -390,-697"],
  ["residential", "Robin Lane", "-200,-420 -200,-605"],
  ["residential", "Willow Crescent", "820,350 1100,350 1100,80 820,80"],
  ["residential", "Osier Close", "820,260 1030,260"],
  ["residential", "Reed Close", "820,170 1030,170"],
  ["residential", "Ferry Lane", "870,-20 870,-170 1100,-170"],
];

export const RIVER_NAME = "River Wren";
export const RIVER_VERTICES = "420,1400 690,950 560,600 700,300 530,60 690,-200 560,-520 760,-850 620,-1400";

export const LINES: [tags: ElementTags, vertices: string][] = [
  [{ railway: "rail" }, "-1700,-200 -900,-260 700,-270 1700,-420"],
  [{ waterway: "stream", name: "Otter Brook" }, "1600,-640 1200,-760 1000,-620 850,-700 670,-700"],
  [{ highway: "footway" }, "60,300 -100,290 -230,400 -400,440 -560,400"],
  [{ highway: "footway" }, "-190,480 -170,380 -260,280 -480,280 -480,205 -440,205"],
  [{ highway: "track" }, "-560,570 -760,600 -860,780 -1100,820 -1400,1000"],
  [{ highway: "track" }, "-480,-605 -700,-640 -850,-850 -1400,-900"],
];

/** Areas with rounded corners and no houses. */
export const AREAS: [tags: ElementTags, vertices: string][] = [
  [{ leisure: "park", name: "Jubilee Park" }, "40,255 40,465 -545,465 -545,255"],
  [{ natural: "water", name: "Swan Pond" }, "-290,320 -290,380 -390,405 -470,370 -440,315"],
  [{ natural: "wood", name: "Badger Wood" }, "-640,440 -620,720 -500,950 -820,1000 -1080,880 -1020,620 -860,430"],
  [{ leisure: "park", name: "Wrenfield Common" }, "-540,-480 -540,-860 -800,-980 -1060,-830 -1000,-520 -850,-475"],
  [{ natural: "wood", name: "Quarry Wood" }, "740,-380 1080,-420 1140,-600 1060,-900 860,-880 700,-560"],
  [{ leisure: "park", name: "Mill Green" }, "505,150 505,520 560,480 640,300"],
  [{ amenity: "school", name: "Wrenfield School" }, "110,318 110,425 290,425 290,318"],
  [{ leisure: "pitch" }, "300,335 300,425 410,425 410,335"],
];

export const PUBLIC_BUILDINGS: [tags: ElementTags, vertices: string][] = [
  [{ railway: "station", name: "Wrenfield Station" }, "-150,-236 -80,-236 -80,-254 -150,-254"],
  [{ amenity: "townhall", name: "Town Hall" }, "90,215 135,215 135,250 90,250"],
  [{ amenity: "library", name: "Library" }, "225,215 265,215 265,245 225,245"],
];

export const PLACES: [place: string, name: string, vertex: string][] = [
  ["town", TOWN_NAME, "0,0"],
  ["neighbourhood", "Westmead", "-780,110"],
  ["neighbourhood", "Parkside", "-200,680"],
  ["neighbourhood", "Eastfield", "960,220"],
  ["neighbourhood", "Southgate", "-220,-640"],
];
