import { createContext } from "react";

/** True while a confirmation waits for its answer. */
export const IsConfirmingContext = createContext(false);
