import { createContext } from "react";

/** Why no form can be saved now. Undefined when they can. */
export const ReadOnlyReasonContext = createContext<string | undefined>(undefined);
