export const behaviour: readonly (readonly string[])[] = [
  ["anxiety", "anxious", "fearful"],
  ["aggression", "aggressive"],
  ["noise phobia", "noise aversion", "firework phobia"],
  ["vocalising", "vocalisation", "yowling", "crying", "yelping", "whining"],
  ["restless", "restlessness", "unsettled", "agitated"],
  ["stereotypy", "compulsive behaviour", "repetitive behaviour"],
];
