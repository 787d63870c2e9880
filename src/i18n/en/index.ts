import { backup } from "./backup";
import { caseLog } from "./caseLog";
import { caseload } from "./caseload";
import { cases } from "./cases";
import { common } from "./common";
import { compare } from "./compare";
import { detail } from "./detail";
import { editor } from "./editor";
import { history } from "./history";
import { home } from "./home";
import { lessons } from "./lessons";
import { library } from "./library";
import { recovery } from "./recovery";
import { search } from "./search";
import { settings } from "./settings";
import { spreadsheet } from "./spreadsheet";
import { study } from "./study";
import { synonyms } from "./synonyms";

export const en = {
  backup,
  caseLog,
  caseload,
  cases,
  common,
  compare,
  detail,
  editor,
  history,
  home,
  lessons,
  library,
  recovery,
  search,
  settings,
  spreadsheet,
  study,
  synonyms,
} as const;
