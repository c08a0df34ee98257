// The root of the back office's web bundle.
export { BackOffice as Root } from "./back-office";
