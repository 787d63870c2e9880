import { anatomy } from "./anatomy";
import { behaviour } from "./behaviour";
import { dental } from "./dental";
import { digestive } from "./digestive";
import { ears } from "./ears";
import { endocrine } from "./endocrine";
import { equine } from "./equine";
import { exotics } from "./exotics";
import { eyes } from "./eyes";
import { farm } from "./farm";
import { general } from "./general";
import { heart } from "./heart";
import { infections } from "./infections";
import { injuries } from "./injuries";
import { laboratory } from "./laboratory";
import { musculoskeletal } from "./musculoskeletal";
import { nervous } from "./nervous";
import { notes } from "./notes";
import { procedures } from "./procedures";
import { reproductive } from "./reproductive";
import { respiratory } from "./respiratory";
import { skin } from "./skin";
import { species } from "./species";
import { tests } from "./tests";
import { tumours } from "./tumours";
import { urinary } from "./urinary";

const TOPICS = {
  general,
  digestive,
  dental,
  respiratory,
  heart,
  urinary,
  reproductive,
  endocrine,
  skin,
  ears,
  eyes,
  nervous,
  behaviour,
  musculoskeletal,
  injuries,
  tumours,
  infections,
  equine,
  farm,
  exotics,
  laboratory,
  tests,
  procedures,
  anatomy,
  species,
  notes,
};

export type SynonymTopic = keyof typeof TOPICS;

/**
 * Model-written. A group holds ways of saying one thing, with its usual name first. It never links
 * a sign to a disease or a drug, which would be advice. UK and US spellings, plurals and tenses
 * meet by rule and need no entry.
 */
export const BUILT_IN_SYNONYMS: Record<SynonymTopic, readonly (readonly string[])[]> = TOPICS;
