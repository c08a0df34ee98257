const ERROR_NAME_PATTERN = /^[A-Za-z]*Error$/;
/** An AppError's "not_found", or an Expo module's "ERR_FILE_NOT_FOUND". */
const ERROR_CODE_PATTERN = /^([a-z_]+|ERR_[A-Z_]+)$/;
const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/;

/**
 * A copy of `error` with only its type, code and stack frames. The message is dropped whole,
 * because no filter can tell which of its words are a name, a figure or a token.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);

  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : "Error";
  const code = "code" in error && typeof error.code === "string" ? error.code : "";
  const message = ERROR_CODE_PATTERN.test(code) ? `${name} ${code}` : name;
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(message), { stack: [message, ...frames].join("\n") });
}
