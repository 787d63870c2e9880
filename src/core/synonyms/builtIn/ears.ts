export const ears: readonly (readonly string[])[] = [
  ["otitis", "otitis externa", "OE", "ear infection", "infected ear", "ear inflammation"],
  ["otitis media", "middle ear infection"],
  ["otitis interna", "inner ear infection"],
  ["aural haematoma", "ear haematoma"],
  ["head shaking", "shaking head", "shaking his head", "shaking her head"],
  ["ear wax", "cerumen", "wax", "waxy", "ceruminous"],
  ["otorrhoea", "ear discharge", "aural discharge"],
  ["deafness", "deaf", "hearing loss"],
];
