const wordsOf = (text: string): string[] => text.trim().split(/\s+/);

/** Commonest first. */
const REAL_WORDS = wordsOf(`
  the and on with to of in for was is a at owner after normal left right days has but mild pain
  eating weeks well today exam still been from abdomen vomiting blood weight chest heart fluids
  since over skin swelling drinking again bright both discharge lame recheck then this had very
  advised improved palpation soft clear temperature diarrhoea lethargic appetite urine ear eye
  mass hind fore limb moderate severe marked slight chronic acute history started given daily
  twice last night morning home surgery wound teeth dental lungs murmur pulse rate rhythm pink
  membranes dehydrated painful swollen enlarged lymph nodes liver kidney bladder spleen stomach
  coughing sneezing itching scratching licking straining bleeding healing walking breathing
  vomited noticed reported discussed admitted discharged referred sedated removed flushed sutured
  cleaned repeated monitored reduced increased raised low high small large firm dry wet hot cold
  red pale yellow quiet alert responsive comfortable stable worse better sudden gradual months
  years hours week month diet food water hay grass treats exercise rest walk garden field stall
  radiographs ultrasound bloods sample biopsy culture cytology results showed confirmed suspected
  likely possible infection inflammation fracture lesion lesions ulcer abscess tumour lump cyst
  fever emesis nausea anorexia lethargy polyuria polydipsia pruritus alopecia erythema oedema
  effusion anaemia jaundice dyspnoea tachycardia bradycardia pyrexia ataxia seizure seizures
  collapse tremor weakness lameness stiffness colic bloat mastitis otitis dermatitis cystitis
  pancreatitis gastritis enteritis pneumonia arthritis diabetes hypothyroidism hyperthyroidism
  pyometra renal hepatic cardiac respiratory urinary abdominal thoracic cranial caudal dorsal
  ventral lateral medial distal proximal bilateral nasal ocular oral rectal anal glands stifle hock
  elbow hip shoulder carpus spine neck tail paw hoof foot claw coat mouth tongue gums cornea pupil
  eyelid canal udder rumen uterus colon intestine pancreas thyroid trachea joint joints tendon
  ligament muscle bone nerve vein catheter drain bandage dressing collar splint cast anaesthetic
  analgesia antibiotics steroids insulin vaccine booster worming flea ticks mites worms faeces
  stool mucus pus crusts scabs tartar gingivitis crackles wheeze reflex reflexes gait posture
  condition score body loss gain thirst hunger sleep behaviour anxious nervous friendly aggressive
  outdoor indoor rescue kennel flock herd litter puppy kitten foal calf lamb pregnant lactating
  neutered entire glucose urea creatinine calcium potassium sodium protein albumin bilirubin
  cortisol ketones crystals platelets neutrophils bacteria yeast virus toxin foreign obstruction
  rupture torsion prolapse hernia trauma bite sting burn graze laceration bruising necrosis
  thickened distended tense tender smooth irregular mobile fixed round deep superficial diffuse
  focal multiple single intermittent persistent recurrent progressive resolved unchanged otherwise
  unremarkable prognosis guarded good poor fair plan review follow continue stop change check watch
  keep bring call phone visit yesterday tomorrow before during until without under around between
  about more less some any all only also now when while if because however seems looks feels found
  seen heard took went came ate drank passed jumped fell chewed swallowed sock stick stone toy
  stairs sofa car fence gate river beach holiday winter summer spring autumn
`);

const PREFIXES = ["", ...wordsOf("hyper hypo peri para endo dys poly neo sub inter micro pan")];

const ROOTS = wordsOf(`
  aden angi arthr blephar bronch burs cardi cephal cheil chol chondr col cyst dacry dermat duoden
  encephal enter fibr gastr gingiv gloss haem hepat hist hyster ile kerat lamin laryng leuc lip
  lymph mast mening metr myel nephr neur odont omphal orch oste ot pharyng phleb pleur pneum pod
  proct pyel rhin sial splen spondyl stomat synov thromb trache typhl
`);

const ENDINGS = wordsOf(`
  itis osis oma opathy ectomy otomy ostomy oplasty opexy oscopy ography algia aemia uria olysis
  omegaly openia oplasia orrhoea orrhagia ospasm ostasis otrophy ocele ocyte ogenic oid ic al ous
  ectasia olith
`);

// A prime that divides none of the three lengths visits every combination once, in a mixed order.
const STRIDE = 7919;

function composedWords(): string[] {
  const total = PREFIXES.length * ROOTS.length * ENDINGS.length;
  return Array.from({ length: total }, (_, rank) => {
    const code = (rank * STRIDE) % total;
    const stem = Math.floor(code / PREFIXES.length);
    const ending = ENDINGS[Math.floor(stem / ROOTS.length)];
    return `${PREFIXES[code % PREFIXES.length]}${ROOTS[stem % ROOTS.length]}${ending}`;
  });
}

/** About 25,000 distinct words by rank: real ones, then a long tail of medical-looking ones. */
export function rankedVocabulary(): string[] {
  return Array.from(new Set(REAL_WORDS.concat(composedWords())));
}
