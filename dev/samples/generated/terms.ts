// Every list here has its commonest item first.
const listOf = (text: string): string[] => text.trim().split(/\s*[,\n]\s*/);

export interface Species {
  name: string;
  breeds: string[];
  grams: [lightest: number, heaviest: number];
}

const species = (name: string, lightKg: number, heavyKg: number, breeds: string): Species => ({
  name,
  breeds: listOf(breeds),
  grams: [lightKg * 1000, heavyKg * 1000],
});

export const SPECIES = [
  species("Dog", 2, 60, "Labrador, Crossbreed, Cocker Spaniel, Border Collie, Pug, Whippet"),
  species("Cat", 2, 8, "Domestic Shorthair, Maine Coon, Siamese, Ragdoll, Bengal"),
  species("Horse", 200, 750, "Thoroughbred, Cob, Warmblood, Shetland"),
  species("Cattle", 40, 900, "Holstein, Limousin, Jersey, Hereford"),
  species("Rabbit", 1, 6, "Mini Lop, Netherland Dwarf, Lionhead"),
  species("Sheep", 4, 110, "Texel, Suffolk, Mule"),
  species("Guinea pig", 0.5, 1.5, "Abyssinian, Peruvian"),
  species("Goat", 3, 90, "Saanen, Pygmy, Boer"),
  species("Chicken", 1, 4, "Hybrid layer, Silkie"),
  species("Pig", 5, 300, "Large White, Kunekune"),
  species("Ferret", 0.5, 2, "Sable, Albino"),
  species("Tortoise", 0.25, 4, "Hermann's, Horsfield's"),
];

export const PATIENT_NAMES = listOf(`
  Bella, Milo, Luna, Poppy, Teddy, Daisy, Biscuit, Pepper, Willow, Bramble, Ziggy, Clover, Mochi
  Pickle, Nutmeg, Storm, Truffle, Maple, Pebble, Fudge, Smudge, Juniper, Comet, Marmalade, Zoë
`);

export const SYMPTOMS = listOf(`
  vomiting, lethargy, diarrhoea, inappetence, lameness, weight loss, coughing, pruritus, PU/PD
  pyrexia, abdominal pain, sneezing, nasal discharge, dyspnoea, head shaking, straining, collapse
  haematuria, seizures, ataxia, alopecia, pale gums, drooling, ocular discharge, swelling
  constipation, head tilt, jaundice, exercise intolerance, regurgitation, tremors, halitosis
  recumbency, milk drop, polyphagia, stiffness, melaena, blindness, weight gain, bloating
`);

export const DIAGNOSES = listOf(`
  Gastroenteritis, Otitis externa, Periodontal disease, Osteoarthritis, Atopic dermatitis
  Pancreatitis, Chronic kidney disease, Abscess, Diabetes mellitus, Cystitis, Foreign body
  Hyperthyroidism, Hypothyroidism, Pyometra, Corneal ulcer, Cruciate ligament rupture, Pneumonia
  Mitral valve disease, Lymphoma, Mast cell tumour, Colic, Laminitis, Mastitis, Gut stasis
  Idiopathic epilepsy, Urolithiasis, Conjunctivitis, Pyoderma, Hyperadrenocorticism, Asthma
  Hypoadrenocorticism, Intervertebral disc disease, Coccidiosis, Hypocalcaemia, Ketosis, Lipoma
  Haemolytic anaemia, Hepatic lipidosis, Cardiomyopathy, Vestibular disease, Glaucoma, Mange
  Patellar luxation, Displaced abomasum, Pregnancy toxaemia, Insulinoma, Flystrike, Peritonitis
`);

export const TEST_NAMES = listOf(`
  Haematology, Biochemistry, Urinalysis, Radiographs, Abdominal ultrasound, Cytology, Total T4
  Blood glucose, Electrolytes, Faecal egg count, Culture and sensitivity, Blood pressure, ECG
  Echocardiography, Histopathology, Skin scrape, Fluorescein stain, ACTH stimulation, CT, MRI
`);

export const TAGS = listOf(`
  medicine, surgery, emergency, out of hours, dermatology, imaging, endocrine, dentistry, farm
  orthopaedics, cardiology, exotics, oncology, neurology, revise, ophthalmology, reproduction
  anaesthesia, toxicology, referral, first solo, case report
`);

export const SHORTHAND = listOf("V+, D+, BAR, NAD, PU/PD, QAR, DUDE, V+/D+, CRT <2s, WNL, O, Hx");

export const MEASURES: { label: string; low: number; high: number; unit: string }[] = [
  { label: "HR", low: 36, high: 220, unit: " bpm" },
  { label: "RR", low: 10, high: 70, unit: "" },
  { label: "T", low: 37, high: 40, unit: ".5 °C" },
  { label: "BCS", low: 2, high: 8, unit: "/9" },
  { label: "PCV", low: 12, high: 60, unit: "%" },
];
