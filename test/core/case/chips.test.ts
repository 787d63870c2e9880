import { splitChips } from "@/core/case/chips";

test.each([
  ["Vomiting, lethargy; PU/PD", ["Vomiting", "lethargy", "PU/PD"]],
  ["vomiting,lethargy", ["vomiting", "lethargy"]],
  ["1,25-dihydroxyvitamin D", ["1,25-dihydroxyvitamin D"]],
  ["PTH, 1,25-dihydroxyvitamin D", ["PTH", "1,25-dihydroxyvitamin D"]],
  ["Mass (left flank, 3 cm), pain", ["Mass (left flank, 3 cm)", "pain"]],
  ["- cough\r\n- sneeze\r\n", ["cough", "sneeze"]],
  ["1. cough\n2) -ve FeLV", ["cough", "-ve FeLV"]],
  ["- FeLV, - FIV", ["- FeLV", "- FIV"]],
  ["+ Coombs\n- FeLV", ["+ Coombs", "- FeLV"]],
  ["Cough, cough, COUGH", ["Cough"]],
  [" , ;", []],
])("the list %j becomes %j", (text, chips) => {
  expect(splitChips(text)).toEqual(chips);
});
