export const dental: readonly (readonly string[])[] = [
  ["tartar", "dental calculus"],
  ["periodontal disease", "periodontitis", "gum disease", "dental disease"],
  ["gingivitis", "inflamed gums", "gum inflammation"],
  ["halitosis", "bad breath", "smelly breath"],
  ["tooth resorption", "resorptive lesion", "FORL", "neck lesion"],
  ["gingivostomatitis", "stomatitis", "FCGS"],
  ["tooth root abscess", "periapical abscess", "dental abscess"],
  ["fractured tooth", "broken tooth", "tooth fracture", "chipped tooth"],
  ["retained deciduous teeth", "persistent deciduous teeth", "retained baby teeth"],
  ["malocclusion", "misaligned teeth"],
];
