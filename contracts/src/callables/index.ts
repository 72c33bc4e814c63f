import type { z } from "zod";
import { accountCallables } from "./account";
import { applicationCallables } from "./applications";
import { catalogueCallables } from "./catalogue";
import { circulationCallables } from "./circulation";
import { memberCallables } from "./members";
import { pinResetCallables } from "./pin-reset";
import { reportCallables } from "./reports";
import { sessionCallables } from "./session";
import { suggestionCallables } from "./suggestions";
import { visitCallables } from "./visits";

/** The request and response schema of every callable function, by name. */
export const callables = {
  ...sessionCallables,
  ...accountCallables,
  ...catalogueCallables,
  ...circulationCallables,
  ...applicationCallables,
  ...pinResetCallables,
  ...memberCallables,
  ...visitCallables,
  ...suggestionCallables,
  ...reportCallables,
};

type Callables = typeof callables;

export type CallableName = keyof Callables;
/** The data that a client sends. */
export type CallableRequest<Name extends CallableName> = z.input<Callables[Name]["request"]>;
/** The same data after parsing, as a controller receives it. */
export type ParsedRequest<Name extends CallableName> = z.output<Callables[Name]["request"]>;
export type CallableResponse<Name extends CallableName> = z.output<Callables[Name]["response"]>;
