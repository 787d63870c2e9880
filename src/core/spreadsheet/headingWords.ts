import type { CaseField } from "../case/case";

/** Columns that list tests. Any other column of diagnostics is one test, named by its heading. */
export const TEST_LISTS = `diagnostic tests, diagnostics, tests, investigations, tests and results,
  diagnostics and results, diagnostic tests and results, tests performed, tests done, tests run,
  diagnostics performed, diagnostic procedures, lab tests, test name, work up, diagnostic work up`;

export const TEST_RESULTS = "test results, results, lab results, diagnostic results";

/** The headings that people give each field, the surest first. Plurals and spacing don't matter. */
export const HEADINGS: Record<CaseField, string> = {
  title: "title, case title, case name, case, subject, headline, topic",
  dateSeen: `date seen, date, visit date, date of visit, consult date, consultation date, exam date,
    case date, date of presentation, date presented, appointment date, admission date, admitted,
    procedure date, surgery date, date of service, dos, seen, seen on, date time, timestamp, when`,
  status: "status, case status, open closed",
  patientName: "patient name, patient, pet name, animal name, pt name, name, pet, pt, animal",
  species: "species, spp, sp, animal type, type of animal, pet type, patient type",
  breed: "breed",
  age: "age",
  sex: "sex, gender, m f, sex status, sex neuter status, sex and neuter status",
  weightKg: "weight, wt, body weight, body wt, bw, bwt, wgt, mass, kg, lb",
  complaint: `presenting complaint, complaint, chief complaint, presenting problem, pc, cc, mpc, c o,
    reason for visit, reason for consult, reason for referral, visit reason, reason, rfv,
    presentation, presented for, problem, problem list`,
  symptoms: "symptoms, clinical signs, signs, presenting signs, signs and symptoms, cs",
  history: `history, hx, anamnesis, subjective, narrative, clinical notes, case notes, notes,
    summary, description, details, background, comments, remarks, free text`,
  examFindings: `exam findings, examination findings, physical exam, physical examination,
    clinical exam, clinical examination, clinical findings, findings, exam, examination, pe, ce,
    o e, objective`,
  diagnostics: `${TEST_LISTS}, ${TEST_RESULTS}, labs, lab work, lab findings, bloods, blood work,
    cbc, haematology, hematology, biochemistry, urinalysis, imaging, imaging findings, radiographs,
    rads, x rays, ultrasound, cytology, histopathology, histology`,
  diagnoses: `diagnoses, diagnosis, final diagnosis, definitive diagnosis, dx, final dx, diag,
    assessment, condition, disease`,
  differentials: `differentials, differential diagnoses, differential diagnosis, ddx, dd, diff dx,
    diffs, rule outs, r o`,
  treatmentPlan: `treatment plan, treatment, tx, plan, management, therapy, rx, medications, meds,
    drugs, procedures, surgery`,
  outcome: "outcome, case outcome, follow up, follow up notes, progress",
  lessonsLearned: `lessons learned, lessons learnt, lessons, learning points, learning outcomes,
    learning, what i learned, what i learnt, reflection, takeaways, take home`,
  tags: "tags, keywords, labels, category, categories",
};

/** A longer heading with one of these is about something else: "Owner name", "Date of birth". */
export const OTHER_SUBJECTS = `owner, client, vet, clinician, surgeon, doctor, nurse, supervisor,
  student, practice, clinic, hospital, id, no, number, ref, code, birth, death, discharge, next, due,
  created, updated, modified, exported, cost, fee, price, score, by, ideal, target, change, loss,
  gain, unit`;

/** Too general to decide a longer heading: "Drug name", "Vaccination status", "Body condition". */
export const WHOLE_HEADING_ONLY = `case, subject, name, patient, pet, pt, animal, status, seen, when,
  mass, kg, lb, sp, cc, cs, ce, dd, condition, surgery, objective, progress, admitted, details`;

export const COMMON_SPECIES = `dog, cat, horse, cow, cattle, sheep, goat, pig, rabbit, bird, canine,
  feline, equine, bovine, ovine, caprine, porcine, avian, k9, fel, donkey, alpaca, llama, guinea pig, ferret,
  hamster, rat, chicken, reptile, tortoise, snake, lizard`;
