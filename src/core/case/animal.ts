// The first animal with a matching name wins, so "guinea pig" stands before "pig".
const NAMES = {
  hamster: "guinea ?-?pig|cavy|cavies|hamster|gerbil|chinchilla|degu",
  dog: "dog|canine|puppy|puppies|bitch",
  cat: "cat|feline|kitten",
  horse: "horse|equine|pony|ponies|foal|mare|donkey|mule",
  cow: "cow|cattle|bovine|calf|calves|heifer|bull|steer",
  rabbit: "rabbit|lagomorph|bunny|hare",
  sheep: "sheep|ovine|ewe|lamb|ram",
  goat: "goat|caprine",
  pig: "pig|porcine|swine|piglet|sow",
  mouse: "mouse|mice",
  rat: "rat|rodent",
  otter: "ferret|otter|mink",
  parrot: "parrot|budgie|budgerigar|cockatiel|cockatoo|macaw|parakeet|conure|psittacine",
  chicken: "chicken|hen|poultry|cockerel|rooster",
  duck: "duck|goose|geese|waterfowl",
  bird: "bird|avian|pigeon|canary|finch",
  lizard: "lizard|reptile|gecko|iguana|chameleon|dragon|skink",
  snake: "snake|python|boa",
  turtle: "tortoise|turtle|terrapin|chelonian",
  frog: "frog|toad|amphibian",
  fish: "fish|koi|goldfish",
  llama: "alpaca|llama|camelid",
  hedgehog: "hedgehog",
  deer: "deer|cervine",
} as const;

export type Animal = keyof typeof NAMES;

const PATTERNS = (Object.keys(NAMES) as Animal[]).map((animal) => ({
  animal,
  pattern: new RegExp(`\\b(?:${NAMES[animal]})s?\\b`, "i"),
}));

/** Which picture suits a species as the user wrote it. */
export function animalOf(species: string): Animal | undefined {
  return PATTERNS.find(({ pattern }) => pattern.test(species))?.animal;
}
