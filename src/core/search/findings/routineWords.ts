import { respell } from "../analysis/spelling";
import { stem } from "../analysis/stem";
import { wordList } from "../analysis/wordList";

/** Words that qualify a finding or a diagnosis and say nothing alone. */
const QUALIFIERS = `left right bilateral bilaterally unilateral both lhs rhs upper lower side
  cranial caudal dorsal ventral medial lateral proximal distal mid front back inner outer acute
  chronic subacute recurrent early late mild mildly moderate moderately severe severely marked
  markedly slight slightly minor major small large little big partial complete primary secondary
  general generalised localised focal diffuse multiple grade stage type possible possibly poss
  probable probably prob suspect susp presumed presumptive likely unlikely confirmed query unknown
  idiopathic disease disorder syndrome condition problem issue due`;

/** The words of any consultation, whatever it was about. */
const ROUTINE = `owner client patient pet mr mrs name report say think thought feel felt seem appear
  look notice note see seen saw find found show present presentation came come brought bring
  visit consult consultation appointment appt exam examine examination clinical clinically physical
  pe ce cx hx history check recheck review revisit resee reex rv rc re ex assess assessment plan
  advise advice adv discuss disc explain recommend rec suggest offer decline consider decide aware
  want wish need require try trial start continue cont finish give gave given take took taken put
  get got go went gone going done doing make made keep kept leave use apply dispense disp book call
  phone ring monitor repeat treat treatment tx rx medication meds tablet dose course injection inj
  daily sid bid tid today yesterday tomorrow tonight morning afternoon evening night overnight day
  week wk month year hour hr hrs minute min sec second time ago last next first previous previously
  prev recently usual usually always often sometimes once twice already soon sooner later long
  monday tuesday wednesday thursday friday saturday sunday weekend one two three four few several
  couple lot bit quite approx about amount less least most same such well better worse bad best can
  could may might maybe must unable able up down out off away home house room here where how why
  self himself herself itself nothing anything something thing else rest other area region size
  concern worry happy alert responsive active lovely nice abnormal abnormality palpation palp
  palpate auscultation ausc rate rhythm temperature temp rr crt mm mms mucous membrane
  colour bcs body score weight wt kg mg ml cm bpm dude eddu eduf edud ddue qar ini vet nurse cost
  estimate insurance food diet feed water actually generally especially definitely initially through
  between near along within per via my me you your sure unsure know cause result sample test high low
  chat keen pleased cover maintenance jan feb mar apr jun jul aug sep sept oct nov dec january
  february march april june july august september october november december`;

const stemsOf = (words: string): Set<string> =>
  new Set(wordList(words).map((word) => stem(respell(word))));

export const qualifierStems = (): Set<string> => stemsOf(QUALIFIERS);
export const routineStems = (): Set<string> => stemsOf(`${QUALIFIERS} ${ROUTINE}`);
