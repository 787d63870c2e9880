export { BackButton, Header } from "./Header";
export { ListBody } from "./ListBody";
export { Screen } from "./Screen";
export { ScrollBody } from "./ScrollBody";
export { WhenLoaded } from "./WhenLoaded";
